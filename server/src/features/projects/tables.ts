import type { Field } from '@coulisses/contract/fields';
import type { CreditStatus } from '@coulisses/contract/rules/credit-status';
import type { ProjectStatus } from '@coulisses/contract/summaries';
import type { Json } from '../../platform/db/json.ts';

export interface ProjectRow {
  id: string;
  /** A person or an organisation. */
  ownerId: string;
  ownerType: 'user' | 'org';
  title: string;
  status: ProjectStatus;
  field: Field;
  startsOn: string | null;
  endsOn: string | null;
  coverId: string | null;
  createdAt: number;
  summary: string;
}

export interface CreditRow {
  id: string;
  /** Null once the project is deleted. */
  projectId: string | null;
  userId: string;
  role: string;
  status: CreditStatus;
  /** Who agreed for the project. Null once they have deleted their account. */
  vouchedById: string | null;
  /** What is kept of a deleted project. */
  formerProject: Json<{ title: string; year: number }> | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    projects: ProjectRow;
    credits: CreditRow;
  }
}
