import { type ContractType, listOpportunities } from '@coulisses/contract/opportunities';
import { contractLabels } from '@coulisses/contract/rules/opportunity-wording';
import { mdiBriefcaseSearchOutline, mdiPlus } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { useDebounced } from '@/platform/use-debounced';
import { Button } from '@/ui/Button';
import { ChipBar } from '@/ui/Chip';
import { optionsFrom } from '@/ui/Choices';
import { Column, Hairline, Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { CommonFilterChips, type CommonFilters, FilterChip } from '@/ui/pickers/FilterChip';
import { OptionPicker } from '@/ui/pickers/OptionList';
import { HeaderButton, Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { words } from '@/ui/words';
import { OpportunityRow } from './OpportunityRow';
import { opportunityPhrases } from './wording';

const phrases = {
  ...opportunityPhrases,
  search: { en: 'Trade, title or organisation', fr: 'Métier, intitulé ou structure' },
  none: { en: 'No opportunities match these filters', fr: 'Aucune offre ne correspond à ces filtres' },
  mine: { en: 'My opportunities', fr: 'Mes offres' },
  of: { en: 'Opportunities of {name}', fr: 'Offres de {name}' },
};

type Filters = CommonFilters & { contractType?: ContractType };

export function OpportunitiesScreen(): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const q = useDebounced(typed.trim());
  const pages = usePages(listOpportunities, { query: { ...filters, q }, keepPrevious: true });
  const change = (changed: Filters): void => setFilters({ ...filters, ...changed });
  const filtered = q !== '' || Object.values(filters).some(Boolean);

  function clear(): void {
    setTyped('');
    setFilters({});
  }

  return (
    <Screen
      title={t(words.opportunities)}
      header="tab"
      actions={<HeaderButton label={t(phrases.myApplications)} href="/applications" />}
    >
      <Column gap={6}>
        <SearchBox label={t(phrases.search)} value={typed} onChange={setTyped} />
        <ChipBar>
          <CommonFilterChips filters={filters} onChange={change} />
          <FilterChip<ContractType>
            name={t(phrases.contract)}
            shown={filters.contractType && t(contractLabels[filters.contractType])}
            onChange={(contractType) => change({ contractType })}
            picker={(props) => <OptionPicker {...props} options={optionsFrom(contractLabels, t)} />}
          />
        </ChipBar>
        <Hairline inset />
      </Column>
      <PagedList
        pages={pages}
        header={<AdminShortcuts />}
        renderItem={(opportunity) => <OpportunityRow inset opportunity={opportunity} />}
        empty={{
          icon: mdiBriefcaseSearchOutline,
          title: t(phrases.none),
          action: filtered && { label: t(words.clearFilters), onPress: clear },
        }}
      />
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
