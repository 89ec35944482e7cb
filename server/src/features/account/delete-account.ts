import type { Transaction } from '../../platform/db/database.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { eraseProjectsOf } from '../erasure/erase.ts';
import { personalData } from '../erasure/registry.ts';
import { lockAccount } from './access.ts';
import { scrubAccount } from './scrub-account.ts';

export async function eraseAccount(tx: Transaction, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  await eraseProjectsOf(tx, userId);
  for (const data of Object.values(personalData)) await data.erase(tx, userId);
  await enqueue(tx, scrubAccount, null);
}
