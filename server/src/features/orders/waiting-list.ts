import { type SqlBool, sql } from 'kysely';
import { minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import { isRemoved, lockBookedEvent, lockVisibleEvent } from '../events/access.ts';
import { bookingPath } from '../events/paths.ts';
import { placesRemaining, statusOf } from '../events/places.ts';
import { isReachable } from '../organisations/queries.ts';
import { checkOnSale } from './hold-places.ts';
import { placesAreBack } from './mail/letters.ts';
import { spendMail } from './mail/spend-mail.ts';

/** How long someone who was mailed has before the next in line is mailed about the same place. */
const headStartMs = 30 * minute;
const batchSize = 100;

/** Joining again keeps one's place in line, unless one has already been called. */
export async function joinWaitingList(tx: Transaction, eventId: string, email: string, network: string): Promise<void> {
  checkOnSale(await lockVisibleEvent(tx, eventId), tx.now);
  await spendMail(tx, email, network);
  const entry = { id: newId(tx.now), language: tx.language, calledAt: null };
  await tx.db
    .insertInto('waitingList')
    .values({ ...entry, eventId, email })
    .onConflict((conflict) =>
      conflict.columns(['email', 'eventId']).doUpdateSet(entry).where('waitingList.calledAt', 'is not', null),
    )
    .execute();
}

/** It looks each minute, so it need not know why places came back: a lapsed hold, a refund or a larger hall. */
export const callWaitingLists: Job<null> = {
  name: 'call-waiting-lists',
  everyMs: minute,
  async run({ database, config }) {
    const { db, now } = database.read();
    const stillFull = sql<SqlBool>`capacity is not null and sold + held >= capacity and "startsAt" > ${now} and "cancelledAt" is null`;
    const dates = db
      .selectFrom('events')
      .select('id as eventId')
      .where('id', 'in', db.selectFrom('waitingList').select('eventId'))
      .where(sql<SqlBool>`not (${stillFull})`);
    for (const { eventId } of await dates.execute()) {
      await database.write((tx) => callNext(tx, config.publicUrl, eventId));
    }
  },
};

async function callNext(tx: Transaction, origin: string, eventId: string): Promise<void> {
  const { db, now } = tx;
  const event = await lockBookedEvent(tx, eventId);
  if (statusOf(event, now) !== 'upcoming' || event.run.boxOffice !== 'website') {
    await db.deleteFrom('waitingList').where('eventId', '=', eventId).execute();
    return;
  }
  // The line keeps its order, since a removal or a suspension can be reversed.
  if ((await isRemoved(tx, event)) || !(await isReachable(tx, undefined, event.run.orgId))) return;
  const line = db.selectFrom('waitingList').where('eventId', '=', eventId);
  const { deciding } = await line
    .select((eb) => eb.fn.countAll<number>().as('deciding'))
    .where('calledAt', '>', now - headStartMs)
    .executeTakeFirstOrThrow();
  const unoffered = Math.min((placesRemaining(event) ?? Number.POSITIVE_INFINITY) - deciding, batchSize);
  if (unoffered <= 0) return;
  for (const entry of await line.selectAll().where('calledAt', 'is', null).orderBy('id').limit(unoffered).execute()) {
    await db.updateTable('waitingList').set({ calledAt: now }).where('id', '=', entry.id).execute();
    await queueMail(tx, placesAreBack(event, entry, origin + bookingPath(eventId)));
  }
}
