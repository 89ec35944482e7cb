import type { Language } from '@coulisses/contract/core/language';
import { ICalEventStatus } from 'ical-generator';
import { calendarText } from '../../platform/calendar-text.ts';
import { eventPath } from './paths.ts';
import type { EventWithRun } from './tables.ts';
import { wordEvent } from './wording.ts';

export function calendarFile(event: EventWithRun, origin: string, language: Language, now: number): string {
  const { title, venue, address } = wordEvent(event, language);
  return calendarText({ product: 'Tickets', origin, language, now }, [
    {
      id: event.id,
      sequence: event.revision,
      start: new Date(event.startsAt),
      end: new Date(event.endsAt),
      summary: title,
      description: event.run.description || null,
      location: `${venue}, ${address}`,
      url: origin + eventPath(event.id),
      status: event.cancelledAt === null ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    },
  ]);
}
