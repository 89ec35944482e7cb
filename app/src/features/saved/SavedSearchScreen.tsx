import { deleteSavedSearch, getSavedSearch, type SavedSearch, setSearchAlerts } from '@coulisses/contract/saved';
import { mdiMagnify, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Results } from '@/features/search/Results';
import { useResults } from '@/features/search/use-search';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { IconButton } from '@/ui/Button';
import { Toggle } from '@/ui/form/ChoiceField';
import { Column, Hairline } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Loaded, Screen } from '@/ui/Screen';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { savedPhrases } from './wording';

const phrases = {
  alerts: { en: 'Tell me of new matches', fr: 'Me signaler les nouveautés' },
  soon: { en: 'Within about a quarter of an hour', fr: 'En un quart d’heure environ' },
  daily: { en: 'Once a day at most', fr: 'Une fois par jour au plus' },
  none: { en: 'No match for now', fr: 'Aucun résultat pour le moment' },
  deleteQuestion: { en: 'Delete this search?', fr: 'Supprimer cette recherche ?' },
  deleteText: { en: 'Its alerts will stop.', fr: 'Ses alertes s’arrêteront.' },
};

export function SavedSearchScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const search = useRead(getSavedSearch, { params });
  const remove = useAction(deleteSavedSearch, goBack);
  const question = { title: t(phrases.deleteQuestion), text: t(phrases.deleteText), action: t(words.delete) };
  return (
    <Screen
      title={search.data?.label ?? t(savedPhrases.searches)}
      actions={
        search.data && (
          <IconButton
            icon={mdiTrashCanOutline}
            label={t(words.delete)}
            onPress={() => remove.run({ params }, question)}
          />
        )
      }
    >
      <Loaded query={search}>{(loaded) => <Matches search={loaded} />}</Loaded>
    </Screen>
  );
}

function Matches({ search: { id, kind, query, alerts } }: { search: SavedSearch }): ReactNode {
  const t = useTranslate();
  const { pages } = useResults(kind, query);
  const change = useAction(setSearchAlerts);
  return (
    <>
      <Column inset>
        <Toggle
          label={t(phrases.alerts)}
          hint={t(kind === 'opportunities' ? phrases.soon : phrases.daily)}
          value={alerts}
          onChange={(on) => change.run({ params: { id }, body: { alerts: on } })}
        />
        <Hairline />
      </Column>
      <Results kind={kind} filters={query} pages={pages} empty={{ icon: mdiMagnify, title: t(phrases.none) }} />
    </>
  );
}
