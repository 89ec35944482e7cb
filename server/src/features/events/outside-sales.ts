import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Body } from '@coulisses/contract/core/endpoint';
import { aboveCapacity, badSignature, notSoldOutside, type reportBooking } from '@coulisses/contract/outside-sales';
import { minute, second } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Keys } from '../../platform/keys.ts';
import { Refusal } from '../../platform/refusal.ts';
import { addToCounts, placesRemaining } from './places.ts';
import type { EventWithRun, RunRow } from './tables.ts';

type Report = Body<typeof reportBooking>;

const toleranceMs = 5 * minute;

export function reportKeyOf(keys: Keys, run: RunRow): string {
  return keys.hash('booking-report', `${run.id}:${run.reportKeyVersion}`);
}

export async function retireReportKey({ db }: Transaction, run: RunRow): Promise<void> {
  await db
    .updateTable('runs')
    .set({ reportKeyVersion: run.reportKeyVersion + 1 })
    .where('id', '=', run.id)
    .execute();
}

export function checkSignature(keys: Keys, now: number, event: EventWithRun, report: Report): void {
  const signed = [event.id, report.timestamp, report.places, report.reference].join('.');
  const expected = createHmac('sha256', reportKeyOf(keys, event.run)).update(signed).digest();
  const given = Buffer.from(report.signature, 'hex');
  const isFresh = Math.abs(now - report.timestamp * second) <= toleranceMs;
  if (!isFresh || given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new Refusal(badSignature);
  }
}

/** A report states what the booking is now, so a repeat, or one overtaken by a later one, changes nothing. */
export async function recordReport(tx: Transaction, event: EventWithRun, report: Report): Promise<number | null> {
  if (event.run.boxOffice !== 'outside') throw new Refusal(notSoldOutside);
  const { reference, places, timestamp } = report;
  const earlier = await tx.db
    .selectFrom('outsideBookings')
    .selectAll()
    .where((eb) => eb.and({ eventId: event.id, reference }))
    .executeTakeFirst();
  if (earlier && earlier.timestamp > timestamp) return placesRemaining(event);
  await tx.db
    .insertInto('outsideBookings')
    .values({ eventId: event.id, reference, places, timestamp })
    .onConflict((conflict) => conflict.columns(['eventId', 'reference']).doUpdateSet({ places, timestamp }))
    .execute();
  // The admin may already have given these places back by hand.
  const sold = Math.max(places - (earlier?.places ?? 0), -event.sold);
  return placesRemaining({ ...event, ...(await addToCounts(tx, event.id, { sold })) });
}

export async function correctPlaces(tx: Transaction, event: EventWithRun, remaining: number): Promise<void> {
  if (event.run.boxOffice !== 'outside' || event.capacity === null) throw new Refusal(notSoldOutside);
  if (remaining > event.capacity) {
    throw new Refusal(aboveCapacity, { field: 'placesRemaining', values: { capacity: event.capacity } });
  }
  await addToCounts(tx, event.id, { sold: event.capacity - remaining - event.sold });
}
