import { includesDay, overlap, type Period } from '@coulisses/contract/rules/periods';
import type { Reading } from '../../platform/db/database.ts';
import type { OptionRow } from './tables.ts';

export type Dated = OptionRow & Period;

/** What can stand in the way of an option: the person's accepted options and bookings, and which can share days. */
export interface Commitments {
  /** In the order of their acceptance. */
  all: Dated[];
  fit(one: { id: string }, other: { id: string }): boolean;
}

export function isDated(option: OptionRow): option is Dated {
  return option.from !== null && option.to !== null;
}

/** Every accepted option, and the bookings that end on `since` or later. */
export async function commitmentsOf({ db, now }: Reading, userId: string, since: string): Promise<Commitments> {
  const rows = await db
    .selectFrom('options')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'accepted').and('expiresAt', '>', now),
        eb('status', '=', 'confirmed').and('to', '>=', since),
      ]),
    )
    .orderBy('turn')
    .execute();
  const ids = rows.map(({ id }) => id);
  const fits = await db.selectFrom('optionFits').selectAll().where('optionId', 'in', ids).execute();
  const pairs = new Set(fits.flatMap(({ optionId, otherId }) => [optionId + otherId, otherId + optionId]));
  return { all: rows.filter(isDated), fit: (one, other) => pairs.has(one.id + other.id) };
}

export function sharingDays({ all }: Commitments, option: Dated): Dated[] {
  return all.filter((other) => other.id !== option.id && overlap(option, other));
}

function rivalsOf(commitments: Commitments, option: Dated): Dated[] {
  return sharingDays(commitments, option).filter((other) => !commitments.fit(option, other));
}

export function isTaken(commitments: Commitments, option: Dated): boolean {
  return rivalsOf(commitments, option).some(({ status }) => status === 'confirmed');
}

/**
 * An accepted option's place in the queue on its worst day. One whose days are booked has none, and holds up no
 * other, since it could not be confirmed.
 */
export function rankOf(commitments: Commitments, option: Dated): number | null {
  if (isTaken(commitments, option)) return null;
  const ahead = rivalsOf(commitments, option).filter(
    (rival) => Number(rival.turn) < Number(option.turn) && !isTaken(commitments, rival),
  );
  // A queue is longest on a day when someone joins it.
  const days = [option, ...ahead].map(({ from }) => from).filter((day) => day >= option.from);
  return 1 + Math.max(...days.map((day) => ahead.filter((rival) => includesDay([rival], day)).length));
}
