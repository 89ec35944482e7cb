import { type DateInput, endsBeforeStart, timePassed, timeSkipped } from '@coulisses/contract/events';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { Temporal } from 'temporal-polyfill';
import { Refusal } from '../../platform/refusal.ts';
import type { EventRow } from './tables.ts';

type Times = Pick<EventRow, 'startsAt' | 'endsAt'>;

interface Scheduling {
  timeZone: string;
  now: number;
  /** What goes before a field's name in a refusal, such as `moreDates.2.`. */
  prefix: string;
  before?: Times;
}

export function scheduleDate(input: DateInput, { timeZone, now, prefix, before }: Scheduling): Times {
  const instantOf = (name: keyof Times): number => {
    const typed = input[name];
    if (/(Z|[+-]\d\d:\d\d)$/.test(typed)) return Date.parse(typed);
    // The editor sends back what it was shown, without seconds, and that must not count as a new time.
    if (before && wallTime(before[name], timeZone) === typed) return before[name];
    const wall = Temporal.PlainDateTime.from(typed);
    const zoned = wall.toZonedDateTime(timeZone);
    if (!zoned.toPlainDateTime().equals(wall)) throw new Refusal(timeSkipped, { field: prefix + name });
    return zoned.epochMilliseconds;
  };
  const [startsAt, endsAt] = [instantOf('startsAt'), instantOf('endsAt')];
  if (startsAt <= now && startsAt !== before?.startsAt) throw new Refusal(timePassed, { field: `${prefix}startsAt` });
  if (endsAt <= startsAt) throw new Refusal(endsBeforeStart, { field: `${prefix}endsAt` });
  return { startsAt, endsAt };
}
