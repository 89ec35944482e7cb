import type { BodyInput } from '@coulisses/contract/core/endpoint';
import type { createEvent, EventDate, EventDetail, replaceEvent } from '@coulisses/contract/events';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import type { FormFor } from '@/ui/form/use-form';

export type EventForm = FormFor<typeof createEvent>;
export type EventValues = BodyInput<typeof createEvent>;

/** Arithmetic on the face of a clock, `YYYY-MM-DDTHH:mm`: 20:00 a day later is 20:00, whatever the clocks do that night. */
export function shifted(time: string, ms: number): string {
  return new Date(Date.parse(`${time}Z`) + ms).toISOString().slice(0, 16);
}

export function between(from: string, to: string): number {
  return Date.parse(`${to}Z`) - Date.parse(`${from}Z`);
}

/** The date that was opened comes first. The run's past and cancelled dates are left as they are. */
export function valuesOf(event: EventDetail): BodyInput<typeof replaceEvent> {
  const { title, description, field, venueName, address, ticketed, boxOffice, timeZone } = event;
  const atVenue = ({ startsAt, endsAt, capacity }: EventDate): Pick<EventDate, 'startsAt' | 'endsAt' | 'capacity'> => ({
    startsAt: wallTime(startsAt, timeZone),
    endsAt: wallTime(endsAt, timeZone),
    capacity,
  });
  return {
    ...atVenue(event),
    title,
    description,
    field,
    venueName,
    address,
    ticketed,
    imageId: event.image?.id ?? null,
    imageDescription: event.image?.description ?? '',
    projectId: event.project?.id ?? null,
    cityId: event.city.id,
    ticketTypes: boxOffice === 'website' ? event.ticketTypes : [],
    bookingUrl: boxOffice === 'outside' ? event.bookingUrl : null,
    priceLabel: boxOffice === 'outside' ? event.priceLabel : null,
    moreDates: event.dates
      .filter(({ id, status }) => id !== event.id && status === 'upcoming')
      .map((date) => ({ id: date.id, ...atVenue(date) })),
  };
}
