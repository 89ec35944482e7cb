import { day, minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { enqueue, type JobName } from '../../platform/jobs/job.ts';
import { type Outcome, pushesPerRequest } from '../../platform/push/gateway.ts';
import type { News } from './tables.ts';

/** News that an outage has held this long is no longer worth a buzz. */
const pushLifeMs = day;
const receiptWaitMs = 15 * minute;
/** Expo keeps a receipt no longer. */
const receiptLifeMs = day;

/** `alerts` runs it: the icon's badge counts messages too, which stand above this feature. */
export const sendPushJob: JobName<string> = { name: 'send-push' };

export async function queuePushes(tx: Transaction, userIds: string[], news: News): Promise<void> {
  const { db, now } = tx;
  const devices = await db.selectFrom('devices').select('id').where('userId', 'in', userIds).forKeyShare().execute();
  for (let start = 0; start < devices.length; start += pushesPerRequest) {
    const pushId = newId(now);
    const recipients = devices.slice(start, start + pushesPerRequest).map(({ id }) => ({ pushId, deviceId: id }));
    await db
      .insertInto('pushes')
      .values({ ...news, id: pushId, expiresAt: now + pushLifeMs })
      .execute();
    await db.insertInto('pushRecipients').values(recipients).execute();
    await enqueue(tx, sendPushJob, pushId);
  }
}

/** Takes the outcomes by device. The push stays queued for the devices that were throttled, and for no other. */
export async function settlePush(tx: Transaction, pushId: string, outcomes: Map<string, Outcome>): Promise<void> {
  const { db, now } = tx;
  const having = (status: Outcome['status']): string[] =>
    [...outcomes].flatMap(([deviceId, outcome]) => (outcome.status === status ? deviceId : []));

  const throttled = having('throttled');
  if (throttled.length === 0) await db.deleteFrom('pushes').where('id', '=', pushId).execute();
  else
    await db.deleteFrom('pushRecipients').where('pushId', '=', pushId).where('deviceId', 'not in', throttled).execute();
  await db.deleteFrom('devices').where('id', 'in', having('unregistered')).execute();

  // A device may have signed out while its push was on the way.
  const present = await db
    .selectFrom('devices')
    .select('id')
    .where('id', 'in', having('accepted'))
    .forKeyShare()
    .execute();
  const receipts = present.flatMap(({ id: deviceId }) => {
    const outcome = outcomes.get(deviceId);
    if (outcome?.status !== 'accepted' || !outcome.receiptId) return [];
    return { id: outcome.receiptId, deviceId, dueAt: now + receiptWaitMs, expiresAt: now + receiptLifeMs };
  });
  if (receipts.length > 0) await db.insertInto('pushReceipts').values(receipts).execute();
}

/** Takes the outcomes by receipt. One that was asked for and is not ready is asked for again later. */
export async function settleReceipts(tx: Transaction, asked: string[], outcomes: Map<string, Outcome>): Promise<void> {
  const { db, now } = tx;
  const unregistered = asked.filter((id) => outcomes.get(id)?.status === 'unregistered');
  const gone = db.selectFrom('pushReceipts').select('deviceId').where('id', 'in', unregistered);
  await db.deleteFrom('devices').where('id', 'in', gone).execute();
  await db
    .deleteFrom('pushReceipts')
    .where('id', 'in', [...outcomes.keys()])
    .execute();
  await db
    .updateTable('pushReceipts')
    .set({ dueAt: now + receiptWaitMs })
    .where('id', 'in', asked)
    .execute();
}
