import { limitReached } from '@coulisses/contract/core/problem';
import { maxDoorKeepers } from '@coulisses/contract/door';
import { notSoldHere } from '@coulisses/contract/orders';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { day } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { Refusal } from '../../platform/refusal.ts';
import { doorStaysOpenMs } from '../events/access.ts';
import type { EventWithRun } from '../events/tables.ts';
import { wordEvent } from '../events/wording.ts';
import { notify } from '../notifications/notify.ts';
import { inOrder, peopleById } from '../summaries/queries.ts';

/** Blocks hide no one here: an admin must see, and be able to remove, everyone who can read the guests' names. */
export async function keepersOf(read: Reading, eventId: string): Promise<PersonSummary[]> {
  const rows = await read.db.selectFrom('doorKeepers').select('userId').where('eventId', '=', eventId).execute();
  const ids = rows.map(({ userId }) => userId);
  return inOrder(ids, await peopleById(read, ids));
}

export async function appointKeeper(
  tx: Transaction,
  viewer: Viewer,
  event: EventWithRun,
  userId: string,
): Promise<void> {
  if (event.run.boxOffice !== 'website') throw new Refusal(notSoldHere);
  const keepers = await keepersOf(tx, event.id);
  if (keepers.some(({ id }) => id === userId)) return;
  if (keepers.length >= maxDoorKeepers) throw new Refusal(limitReached, { values: { limit: maxDoorKeepers } });
  await tx.db.insertInto('doorKeepers').values({ eventId: event.id, userId }).execute();
  await notify(tx, [userId], {
    type: 'follower',
    title: { en: 'You are on the door', fr: 'Vous êtes au contrôle des billets' },
    body: {
      en: 'You can check tickets for “{title}” on {dayEn}.',
      fr: 'Vous pouvez contrôler les billets de « {title} » le {dayFr}',
    },
    values: { title: event.run.title, dayEn: wordEvent(event, 'en').shortDay, dayFr: wordEvent(event, 'fr').shortDay },
    targetId: event.id,
    path: `/events/${event.id}/door`,
    actorId: viewer.id,
  });
}

export async function dismissKeeper({ db }: Transaction, eventId: string, userId: string): Promise<void> {
  await db.deleteFrom('doorKeepers').where('eventId', '=', eventId).where('userId', '=', userId).execute();
}

/** Forgets the volunteers of doors that have closed, and of dates that were deleted. */
export const sweepDoorKeepers: Job<null> = {
  name: 'sweep-door-keepers',
  everyMs: day,
  async run({ database }) {
    await database.write(({ db, now }) => {
      const open = db
        .selectFrom('events')
        .select('id')
        .where('endsAt', '>', now - doorStaysOpenMs);
      return db.deleteFrom('doorKeepers').where('eventId', 'not in', open).execute();
    });
  },
};
