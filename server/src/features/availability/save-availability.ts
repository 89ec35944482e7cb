import type { setMyAvailability } from '@coulisses/contract/availability';
import type { Body } from '@coulisses/contract/core/endpoint';
import { mergePeriods } from '@coulisses/contract/rules/periods';
import type { Transaction } from '../../platform/db/database.ts';
import { indexProfile } from '../profiles/index-profile.ts';

/** Expects the profile to be locked. */
export async function saveAvailability(
  tx: Transaction,
  userId: string,
  { findable, busy }: Body<typeof setMyAvailability>,
): Promise<void> {
  const { db } = tx;
  await clearAvailability(tx, userId);
  if (findable) await db.insertInto('findablePeople').values({ userId }).execute();
  const rows = mergePeriods(busy).map((period) => ({ ...period, userId }));
  if (rows.length > 0) await db.insertInto('busyPeriods').values(rows).execute();
  await indexProfile(tx, userId);
}

export async function clearAvailability({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('findablePeople').where('userId', '=', userId).execute();
  await db.deleteFrom('busyPeriods').where('userId', '=', userId).execute();
}
