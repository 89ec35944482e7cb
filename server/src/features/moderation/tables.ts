import type { Appeal, CaseStatus, Reason, Step, SubjectKind } from '@coulisses/contract/moderation';
import type { Json } from '../../platform/db/json.ts';

/** All the reports about one thing until a moderator decides, and what follows. */
export interface CaseRow {
  id: string;
  kind: SubjectKind;
  /** No reference: the case outlives what its author deletes. */
  subjectId: string;
  /** The person or the organisation that answers for it. */
  ownerId: string | null;
  status: CaseStatus;
  appeal: Appeal;
  /** Its place in the queue, while it awaits a moderator. */
  queueId: string | null;
  path: string | null;
  excerpt: string;
  createdAt: number;
  expiresAt: number;
}

/** What something said at one instant. */
export interface Snapshot {
  title: string;
  text: string;
  imageIds: string[];
}

interface CaseEntry {
  id: string;
  caseId: string;
  /** Null once they have deleted their account, and for the word filter. */
  byId: string | null;
  reason: Reason | null;
  note: string;
  createdAt: number;
}

export type ReportRow = CaseEntry & { evidence: Json<Snapshot> };
export type StepRow = CaseEntry & { action: Step['action'] };

declare module '../../platform/db/database.ts' {
  interface Tables {
    moderators: { userId: string };
    cases: CaseRow;
    reports: ReportRow;
    caseSteps: StepRow;
  }
}
