import type { Field } from '@coulisses/contract/fields';
import type { ContractType, EmploymentKind, EntryFee, OpportunityStatus, Pay } from '@coulisses/contract/opportunities';
import type { OrganisationType } from '@coulisses/contract/summaries';
import type { Json } from '../../platform/db/json.ts';

export interface OpportunityRow {
  id: string;
  orgId: string;
  /** The byline of an archived opportunity whose organisation is deleted. */
  formerOrganisation: Json<{ name: string; type: OrganisationType; cityId: string }> | null;
  projectId: string | null;
  title: string;
  field: Field;
  tradeId: string;
  contractType: ContractType;
  employmentKind: EmploymentKind | null;
  cityId: string;
  deadline: string;
  closesAt: number;
  startsOn: string | null;
  endsOn: string | null;
  pay: Json<Pay>;
  entryFee: Json<EntryFee> | null;
  status: OpportunityStatus;
  /** Given once, when first opened. The list is in its order. */
  publicationId: string | null;
  publishedAt: number | null;
  createdAt: number;
  description: string;
  requirements: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    opportunities: OpportunityRow;
  }
}
