import type { Language } from '@coulisses/contract/core/language';
import type { Pay } from '@coulisses/contract/opportunities';
import type { OptionSide, OptionStatus } from '@coulisses/contract/rules/option-status';
import type { Json } from '../../platform/db/json.ts';

/** An option, or with `applicationId` an offer. Once confirmed, either is a booking. */
export interface OptionRow {
  id: string;
  /** Whose days they are. */
  userId: string;
  /** An organisation, or the person who owns the project. */
  hirerId: string;
  /** Who asked. Null once they have deleted their account. */
  authorId: string | null;
  projectId: string | null;
  applicationId: string | null;
  /** The credit that a booking wrote, and that its cancellation withdraws. */
  creditId: string | null;
  status: OptionStatus;
  from: string | null;
  to: string | null;
  expiresAt: number;
  /** Rises with each option that the person accepts. */
  turn: number | null;
  /** What the two sides were last told. Null unless it is accepted, and while a booking has its days. */
  rank: number | null;
  confirmedAt: number | null;
  endedBy: OptionSide | null;
  updatedAt: number;
  role: string;
  pay: Json<Pay> | null;
  message: string;
  reason: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    options: OptionRow;
    /** The pairs that the person said can share days, each stored both ways round. */
    optionFits: { optionId: string; otherId: string };
    calendarSubscriptions: { userId: string; token: string; language: Language };
  }
}
