import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { eventDetail } from './events.ts';

export const aboveCapacity = problem(400, 'above_capacity', {
  en: 'This is more than the capacity of {capacity, number}.',
  fr: 'Ce nombre dépasse la jauge de {capacity, number}.',
});
export const notSoldOutside = problem(409, 'not_sold_outside', {
  en: 'This is only for a date that an outside box office sells, and that has a capacity.',
  fr: 'Cela ne concerne qu’une date vendue par une billetterie externe, avec une jauge.',
});
export const badSignature = problem(401, 'bad_signature', {
  en: 'The signature does not match, or its time is more than five minutes off.',
  fr: 'La signature ne correspond pas, ou son heure diffère de plus de cinq minutes.',
});

export const setPlacesRemaining = endpoint({
  method: 'PUT',
  path: '/events/:id/places',
  summary: 'Say how many places an outside box office has left',
  audience: 'member',
  body: z.object({ placesRemaining: z.int().min(0) }),
  reply: eventDetail,
});

const reportKey = z.object({ key: z.string(), reportUrl: z.string() });

export const getReportKey = endpoint({
  method: 'GET',
  path: '/events/:id/report-key',
  summary: 'Read the key with which an outside box office signs its reports, for every date of the run',
  audience: 'member',
  reply: reportKey,
});

export const renewReportKey = endpoint({
  method: 'POST',
  path: '/events/:id/report-key',
  summary: 'Replace that key',
  audience: 'member',
  reply: reportKey,
});

export const reportBooking = endpoint({
  method: 'POST',
  path: '/events/:id/booking-reports',
  summary: 'As an outside box office, report how many places a booking now has; repeating a report changes nothing',
  audience: 'public',
  body: z.object({
    reference: z.string().regex(/^[!-~]{1,100}$/),
    /** Zero once it is cancelled. */
    places: z.int().min(0).max(1000),
    /** Unix seconds. */
    timestamp: z.int().min(0),
    /** Hex HMAC-SHA256, under the report key, of `{event id}.{timestamp}.{places}.{reference}`. */
    signature: z.string().max(200),
  }),
  reply: z.object({ placesRemaining: z.number().nullable() }),
});
