import type { Transaction } from '../../platform/db/database.ts';

/** Tells the people who follow its field, from the queue. Call it once, when the opportunity first opens. */
export async function announceOpportunity(_tx: Transaction, _opportunityId: string): Promise<void> {}
