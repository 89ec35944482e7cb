import type { Language } from '@coulisses/contract/core/language';
import type { Device } from '@coulisses/contract/sessions';

export interface SessionRow extends Device {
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
    /** With an `accountId`, its codes give that account this address, and sign no one in. */
    signInRequests: { id: string; email: string; accountId: string | null; tries: number; expiresAt: number };
    /** The keyed hashes of a request's codes and links. */
    signInSecrets: { hash: string; requestId: string; expiresAt: number };
  }
}
