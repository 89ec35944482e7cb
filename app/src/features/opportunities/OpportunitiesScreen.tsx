import { mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { SearchPane } from '@/features/search/SearchPane';
import { useSearch } from '@/features/search/use-search';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Hairline, Row } from '@/ui/layout';
import { HeaderButton, Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { words } from '@/ui/words';
import { opportunityPhrases } from './wording';

const phrases = {
  ...opportunityPhrases,
  search: { en: 'Trade, title or organisation', fr: 'Métier, intitulé ou structure' },
  none: { en: 'No opportunities match these filters', fr: 'Aucune offre ne correspond à ces filtres' },
  mine: { en: 'My opportunities', fr: 'Mes offres' },
  of: { en: 'Opportunities of {name}', fr: 'Offres de {name}' },
};

export function OpportunitiesScreen(): ReactNode {
  const t = useTranslate();
  const search = useSearch('opportunities');
  return (
    <Screen
      title={t(words.opportunities)}
      header="tab"
      actions={<HeaderButton label={t(phrases.myApplications)} href="/applications" />}
    >
      <SearchBox label={t(phrases.search)} value={search.typed} onChange={search.type} />
      <SearchPane search={search} none={phrases.none} header={<AdminShortcuts />} />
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
