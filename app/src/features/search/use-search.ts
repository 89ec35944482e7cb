import type { Field } from '@coulisses/contract/fields';
import { type ContractType, listOpportunities } from '@coulisses/contract/opportunities';
import { type SearchKind, searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import type { Results, Understood } from '@coulisses/contract/search-query';
import { useState } from 'react';
import { type PagedResult, usePages } from '@/platform/api/hooks';
import { useDebounced } from '@/platform/use-debounced';

export interface Filters {
  cityId?: string;
  radiusKm?: number;
  field?: Field;
  tradeId?: string;
  contractType?: ContractType;
  freeFrom?: string;
  freeTo?: string;
}

export type SearchQuery = Filters & { q: string };

export const endpoints = {
  people: searchPeople,
  organisations: searchOrganisations,
  projects: searchProjects,
  opportunities: listOpportunities,
};

export function takes(kind: SearchKind, filter: string): boolean {
  return filter in endpoints[kind].query.shape;
}

export interface Search {
  kind: SearchKind;
  typed: string;
  type(text: string): void;
  query: SearchQuery;
  change(filters: Filters): void;
  /** Whether there is a text or a filter. */
  narrowed: boolean;
  clear(): void;
}

/** The text and the filters of a search screen. A filter that this kind does not take is kept for the others. */
export function useSearch(kind: SearchKind): Search {
  const [typed, type] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const q = useDebounced(typed.trim());
  const taken = Object.entries(filters).filter(([name, value]) => value !== undefined && takes(kind, name));
  return {
    kind,
    typed,
    type,
    query: { ...Object.fromEntries(taken), q },
    change: (changed) => setFilters({ ...filters, ...changed }),
    narrowed: q !== '' || taken.some(([name]) => name !== 'radiusKm'),
    clear() {
      type('');
      setFilters({});
    },
  };
}

export function useResults(
  kind: SearchKind,
  query: SearchQuery,
): { pages: PagedResult<{ id: string }>; understood?: Understood } {
  const pages = usePages(endpoints[kind], { query, keepPrevious: true }) as PagedResult<{ id: string }>;
  return { pages, understood: (pages.data?.pages[0] as Results<unknown> | undefined)?.understood };
}
