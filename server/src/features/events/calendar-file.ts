import type { Language } from '@coulisses/contract/core/language';
import ical, { ICalEventStatus } from 'ical-generator';
import { eventPath } from './cards.ts';
import type { EventWithRun } from './tables.ts';
import { wordEvent } from './wording.ts';

/** Its id and sequence make a calendar replace an earlier copy of the same date. */
export function calendarFile(event: EventWithRun, origin: string, language: Language, now: number): string {
  const { title, venue, address } = wordEvent(event, language);
  return ical({
    prodId: { company: 'Coulisses', product: 'Tickets', language: language.toUpperCase() },
    events: [
      {
        id: `${event.id}@${new URL(origin).hostname}`,
        sequence: event.revision,
        stamp: new Date(now),
        start: new Date(event.startsAt),
        end: new Date(event.endsAt),
        summary: title,
        description: event.run.description || null,
        location: `${venue}, ${address}`,
        url: origin + eventPath(event.id),
        status: event.cancelledAt === null ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
      },
    ],
  }).toString();
}
