import type { DiplomaSummary } from '@coulisses/contract/diplomas';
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

/** Apart from memberships, so that no reader of those can take an invitation for a right. */
export interface InvitationRow {
  id: string;
  orgId: string;
  userId: string;
  role: Role;
  invitedById: string;
}

export interface DiplomaRow {
  id: string;
  careerEntryId: string;
  userId: string;
  schoolId: string;
  status: DiplomaSummary['status'];
  /** Null too once they have deleted their account. */
  confirmedById: string | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    organisations: OrganisationRow;
    invitations: InvitationRow;
    diplomas: DiplomaRow;
    memberships: { orgId: string; userId: string; role: Role; createdAt: number };
  }
}
