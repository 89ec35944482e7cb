import type { Criteria } from '@coulisses/contract/saved';
import type { SearchKind } from '@coulisses/contract/search';
import type { Json } from '../../platform/db/json.ts';

export interface SavedSearchRow {
  id: string;
  userId: string;
  kind: SearchKind;
  query: Json<Criteria>;
  /** What was listed before this instant is not news. */
  checkedUpTo: number;
  /** When to look next. Null while its alerts are off. */
  dueAt: number | null;
}

export interface TalentListRow {
  id: string;
  orgId: string;
  name: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    savedOpportunities: { id: string; userId: string; opportunityId: string };
    savedSearches: SavedSearchRow;
    talentLists: TalentListRow;
    /** A note is the organisation's, and does not say who wrote it. */
    talentListEntries: { id: string; listId: string; userId: string; note: string };
  }
}
