import type { Field } from '@coulisses/contract/fields';
import type {
  ContractType,
  EmploymentKind,
  EntryFee,
  ListingSource,
  OpportunityStatus,
  Pay,
} from '@coulisses/contract/opportunities';
import type { OrganisationType } from '@coulisses/contract/summaries';
import type { Json } from '../../platform/db/json.ts';

export interface OpportunityRow {
  id: string;
  /** Null for a listing from one of the operator's sources. */
  orgId: string | null;
  /** Null unless gathered. */
  source: Json<ListingSource> | null;
  /** The byline of an archived opportunity whose organisation is deleted. */
  formerOrganisation: Json<{ name: string; type: OrganisationType; cityId: string }> | null;
  projectId: string | null;
  title: string;
  field: Field;
  tradeId: string | null;
  contractType: ContractType | null;
  employmentKind: EmploymentKind | null;
  cityId: string;
  deadline: string | null;
  closesAt: number;
  /** When it was closed or archived, which may be long before its deadline. */
  closedAt: number | null;
  startsOn: string | null;
  endsOn: string | null;
  /** Null without an organisation. */
  replyBy: string | null;
  /** The end of that day, in the city's time zone. */
  replyDueAt: number | null;
  pay: Json<Pay> | null;
  entryFee: Json<EntryFee> | null;
  status: OpportunityStatus;
  isPublic: 0 | 1;
  /** Given once, when first opened. The list is in its order. */
  publicationId: string | null;
  publishedAt: number | null;
  createdAt: number;
  description: string;
  requirements: string;
}

/** One that an organisation here runs, as is any that has applications. */
export type OwnedOpportunity = OpportunityRow & { orgId: string };

declare module '../../platform/db/database.ts' {
  interface Tables {
    opportunities: OpportunityRow;
  }
}
