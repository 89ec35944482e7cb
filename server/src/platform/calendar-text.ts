import type { Language } from '@coulisses/contract/core/language';
import ical, { type ICalCalendarData, type ICalEventData } from 'ical-generator';

export type CalendarEntry = ICalEventData & { id: string };

interface Calendar extends Pick<ICalCalendarData, 'name' | 'ttl'> {
  product: string;
  origin: string;
  language: Language;
  now: number;
}

/** An entry's id and sequence make a calendar replace its earlier copy. */
export function calendarText({ product, origin, language, now, ...about }: Calendar, entries: CalendarEntry[]): string {
  const { hostname } = new URL(origin);
  return ical({
    ...about,
    prodId: { company: 'Coulisses', product, language: language.toUpperCase() },
    events: entries.map((entry) => ({ ...entry, id: `${entry.id}@${hostname}`, stamp: new Date(now) })),
  }).toString();
}
