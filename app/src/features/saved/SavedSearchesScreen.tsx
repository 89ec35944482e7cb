import { listSavedSearches } from '@coulisses/contract/saved';
import { mdiBellOffOutline, mdiBellOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { kindLabels } from '@/features/search/wording';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { ActionRow } from '@/ui/ListRow';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { words } from '@/ui/words';
import { savedPhrases } from './wording';

const phrases = {
  none: { en: 'No saved searches', fr: 'Aucune recherche enregistrée' },
  how: {
    en: 'Search for people or opportunities, then save the search to be told of new matches.',
    fr: 'Cherchez des personnes ou des offres, puis enregistrez la recherche pour en suivre les nouveautés.',
  },
  muted: { en: 'Alerts off', fr: 'Sans alerte' },
};

export function SavedSearchesScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t(savedPhrases.searches)}>
      <PagedList
        pages={usePages(listSavedSearches)}
        renderItem={({ id, kind, label, alerts }) => (
          <ActionRow
            inset
            icon={alerts ? mdiBellOutline : mdiBellOffOutline}
            label={label}
            detail={dotted(t(kindLabels[kind]), !alerts && t(phrases.muted))}
            href={`/searches/${id}`}
          />
        )}
        empty={{
          icon: mdiBellOutline,
          title: t(phrases.none),
          text: t(phrases.how),
          action: { label: t(words.search), href: '/search' },
        }}
      />
    </Screen>
  );
}
