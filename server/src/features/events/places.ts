import type { EventStatus } from '@coulisses/contract/events';
import type { Transaction } from '../../platform/db/database.ts';
import { prepared, preparedChange } from '../../platform/db/prepared.ts';
import { found } from '../../platform/refusal.ts';
import type { EventRow } from './tables.ts';

export function placesRemaining({ capacity, sold, held }: Pick<EventRow, 'capacity' | 'sold' | 'held'>): number | null {
  // An outside box office can report more than the capacity.
  return capacity === null ? null : Math.max(0, capacity - sold - held);
}

export function hasRoomFor(event: EventRow, places: number): boolean {
  return (placesRemaining(event) ?? places) >= places;
}

export function statusOf(event: Pick<EventRow, 'startsAt' | 'endsAt' | 'cancelledAt'>, now: number): EventStatus {
  if (event.cancelledAt !== null) return 'cancelled';
  if (now < event.startsAt) return 'upcoming';
  return now < event.endsAt ? 'started' : 'over';
}

type Counts = Pick<EventRow, 'sold' | 'held' | 'lastSerial'>;

const addTo = prepared((db, { id, sold, held, lastSerial }: Counts & { id: string }) =>
  db
    .updateTable('events')
    .set((eb) => ({
      sold: eb('sold', '+', sold),
      held: eb('held', '+', held),
      lastSerial: eb('lastSerial', '+', lastSerial),
    }))
    .where('id', '=', id)
    .returning(['sold', 'held', 'lastSerial']),
);

const addHeld = preparedChange((db, { id, places }: { id: string; places: number }) =>
  db
    .updateTable('events')
    .set((eb) => ({ held: eb('held', '+', places) }))
    .where('id', '=', id),
);

/** On a date that the caller has locked. A rush of buyers waits for this, so it reads no count back. */
export async function addToHeld(tx: Transaction, id: string, places: number): Promise<void> {
  await addHeld(tx, { id, places });
}

/** Adds to the counts of a date that the caller has locked, and gives the new ones. */
export async function addToCounts(tx: Transaction, id: string, added: Partial<Counts>): Promise<Counts> {
  return found((await addTo(tx, { id, sold: 0, held: 0, lastSerial: 0, ...added }))[0]);
}
