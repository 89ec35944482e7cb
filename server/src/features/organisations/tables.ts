import type { Field } from '@coulisses/contract/fields';
import type { Role } from '@coulisses/contract/organisations';
import type { OrganisationType } from '@coulisses/contract/summaries';
import type { Json } from '../../platform/db/json.ts';

export interface OrganisationRow {
  id: string;
  name: string;
  type: OrganisationType;
  description: string;
  logoId: string | null;
  cityId: string;
  fields: Json<Field[]>;
  /** The admin who receives its messages. When they stop being one, the longest-standing admin takes over. */
  contactId: string;
  createdAt: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    organisations: OrganisationRow;
    memberships: { orgId: string; userId: string; role: Role; createdAt: number };
  }
}
