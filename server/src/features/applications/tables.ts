import type { ApplicationStatus } from '@coulisses/contract/rules/application-status';

export interface ApplicationRow {
  id: string;
  opportunityId: string;
  /** Its opportunity's, so that an index can give an organisation's latest applications. */
  orgId: string;
  /** Null once the applicant has deleted their account. */
  applicantId: string | null;
  status: ApplicationStatus;
  createdAt: number;
  updatedAt: number;
  /** The first time that the organisation answered. */
  answeredAt: number | null;
  /** When the admins were reminded of it. */
  remindedAt: number | null;
  /** When the applicant was told that the reply-by date had passed. An answer clears it. */
  overdueAt: number | null;
  /** When its notes and document were erased, long after the opportunity closed. */
  erasedAt: number | null;
  note: string;
  answer: string;
  privateNote: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    applications: ApplicationRow;
    /** By organisation. Null while it has too few applications to judge by. */
    answerRates: { id: string; percent: number | null };
  }
}
