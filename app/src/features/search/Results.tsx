import type { listOpportunities } from '@coulisses/contract/opportunities';
import type { SearchKind } from '@coulisses/contract/search';
import type { ReactElement, ReactNode } from 'react';
import { OpportunityRow } from '@/features/opportunities/OpportunityRow';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { ownerName } from '@/features/projects/wording';
import type { ItemOf, PagedResult } from '@/platform/api/hooks';
import { OrganisationRow } from '@/ui/ListRow';
import { PagedList } from '@/ui/PagedList';
import type { EmptyProps } from '@/ui/states';
import { FoundPersonRow } from './FoundPersonRow';
import { Reasons } from './Reasons';
import type { endpoints, Filters } from './use-search';

export function foundOpportunity(found: ItemOf<typeof listOpportunities>): ReactElement {
  return <OpportunityRow inset opportunity={found} below={<Reasons titled of={found} />} />;
}

const rows: { [Kind in SearchKind]: (found: ItemOf<(typeof endpoints)[Kind]>, filters: Filters) => ReactElement } = {
  people: (found, filters) => <FoundPersonRow person={found} filters={filters} />,
  organisations: (found) => <OrganisationRow inset organisation={found} below={<Reasons of={found} />} />,
  projects: (found) => (
    <ProjectRow inset project={found} byline={ownerName(found)} below={<Reasons titled of={found} />} />
  ),
  opportunities: foundOpportunity,
};

interface Props {
  kind: SearchKind;
  filters: Filters;
  /** From `useResults`, for the same kind. */
  pages: PagedResult<{ id: string }>;
  empty: EmptyProps;
  header?: ReactElement;
}

export function Results({ kind, filters, ...list }: Props): ReactNode {
  return <PagedList {...list} renderItem={(found) => rows[kind](found as never, filters)} />;
}
