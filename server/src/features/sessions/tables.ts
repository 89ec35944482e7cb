import type { Language } from '@coulisses/contract/core/language';

export interface SessionRow {
  id: string;
  accountId: string;
  /** Which refresh token is the latest. */
  generation: number;
  createdAt: number;
  expiresAt: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    accounts: { id: string; email: string; language: Language; createdAt: number };
    sessions: SessionRow;
    signInRequests: { id: string; email: string; tries: number; expiresAt: number };
    /** The keyed hashes of a request's codes and links. */
    signInSecrets: { hash: string; requestId: string; expiresAt: number };
  }
}
