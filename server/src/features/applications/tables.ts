import type { ApplicationStatus } from '@coulisses/contract/rules/application-status';

export interface ApplicationRow {
  id: string;
  opportunityId: string;
  /** Null once the applicant has deleted their account. */
  applicantId: string | null;
  status: ApplicationStatus;
  createdAt: number;
  updatedAt: number;
  note: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    applications: ApplicationRow;
  }
}
