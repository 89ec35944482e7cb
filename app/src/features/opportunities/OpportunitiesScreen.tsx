import { mdiPlus } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ForYou, SavedOpportunities } from '@/features/saved/opportunity-lists';
import { SearchPane } from '@/features/search/SearchPane';
import { useSearch } from '@/features/search/use-search';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { Hairline, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { HeaderButton } from '@/ui/ScreenHeader';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';
import { words } from '@/ui/words';
import { opportunityPhrases } from './wording';

const phrases = {
  ...opportunityPhrases,
  search: { en: 'Trade, title or organisation', fr: 'Métier, intitulé ou structure' },
  none: { en: 'No opportunities match these filters', fr: 'Aucune offre ne correspond à ces filtres' },
  mine: { en: 'My opportunities', fr: 'Mes offres' },
  of: { en: 'Opportunities of {name}', fr: 'Offres de {name}' },
};

const views = {
  all: { en: 'All', fr: 'Toutes' },
  forYou: { en: 'For you', fr: 'Pour vous' },
  saved: { en: 'Saved', fr: 'Favoris' },
};

export function OpportunitiesScreen(): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<keyof typeof views>('all');
  const search = useSearch('opportunities');
  function type(text: string): void {
    setView('all');
    search.type(text);
  }
  return (
    <Screen
      title={t(words.opportunities)}
      header="tab"
      actions={<HeaderButton label={t(phrases.myApplications)} href="/applications" />}
    >
      <SearchBox label={t(phrases.search)} value={view === 'all' ? search.typed : ''} onChange={type} />
      <Segments options={optionsFrom(views, t)} chosen={view} onPick={(picked) => setView(picked)} />
      {view === 'all' ? (
        <SearchPane search={search} none={phrases.none} header={<AdminShortcuts />} />
      ) : (
        <Hairline inset />
      )}
      {view === 'forYou' && <ForYou />}
      {view === 'saved' && <SavedOpportunities />}
    </Screen>
  );
}

function AdminShortcuts(): ReactNode {
  const t = useTranslate();
  const managed = useManagedOrganisations();
  if (managed.length === 0) return null;
  return (
    <>
      <Row inset spread wrap>
        {managed.map(({ id, name }) => (
          <Button
            key={id}
            kind="text"
            label={managed.length > 1 ? t(phrases.of, { name }) : t(phrases.mine)}
            href={`/organisations/${id}/opportunities`}
          />
        ))}
        <Button kind="text" icon={mdiPlus} label={t(phrases.create)} href="/opportunities/new" />
      </Row>
      <Hairline inset />
    </>
  );
}
