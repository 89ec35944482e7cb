interface Shared {
  id: string;
  lastSeq: number;
  /** Orders the list. A message renews it, unless it heads both people's lists already. Null until the first. */
  activityId: string | null;
  orgId: string | null;
  opportunityId: string | null;
}

/** Both people are on one row, so that a message locks and changes that row alone. */
export interface ConversationRow extends Shared {
  /** The lower id of the two. Either is null once that person has deleted their account. */
  firstId: string | null;
  secondId: string | null;
  firstReadSeq: number;
  secondReadSeq: number;
}

/** A conversation as one of its two people sees it. */
export interface SideRow extends Shared {
  userId: string;
  otherId: string | null;
  readSeq: number;
}

export interface MessageRow {
  conversationId: string;
  seq: number;
  senderId: string | null;
  id: string;
  sentAt: number;
  text: string;
  /** By a moderator. */
  removed?: 0 | 1;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    conversations: ConversationRow;
    /** A view, with two rows for each conversation. */
    conversationSides: SideRow;
    messages: MessageRow;
  }
}
