import { Temporal } from 'temporal-polyfill';
import type { OpportunityRow } from './tables.ts';

/** A deadline lasts until the next day begins where the work is. */
export function endOfDay(date: string, timeZone: string): number {
  return Temporal.PlainDate.from(date).add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds;
}

const daysWithoutDeadline = 60;

/** The last day of a listing that states no deadline. */
export function lastUndatedDay(gatheredAt: number, timeZone: string): string {
  const gatheredOn = Temporal.Instant.fromEpochMilliseconds(gatheredAt).toZonedDateTimeISO(timeZone).toPlainDate();
  return gatheredOn.add({ days: daysWithoutDeadline }).toString();
}

export function acceptsApplications(
  { status, closesAt }: Pick<OpportunityRow, 'status' | 'closesAt'>,
  now: number,
): boolean {
  return status === 'open' && now < closesAt;
}
