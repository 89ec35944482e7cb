import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { saying } from './core/problem.ts';
import { date } from './core/values.ts';

export const availabilityState = z.enum(['free', 'option', 'busy']);
export type AvailabilityState = z.infer<typeof availabilityState>;

export const lastDayBeforeFirst = {
  en: 'The last day cannot be before the first.',
  fr: 'Le dernier jour ne peut pas précéder le premier.',
};
export const lastDayTooEarly = { path: ['to'], ...saying(lastDayBeforeFirst) };

const period = z.object({ from: date, to: date }).refine(({ from, to }) => from <= to, lastDayTooEarly);

const periods = z.array(z.object({ from: z.string(), to: z.string() }));

const ownAvailability = z.object({
  findable: z.boolean(),
  /** The days that the person marked. */
  busy: periods,
  booked: periods,
  option: periods,
});
export type OwnAvailability = z.infer<typeof ownAvailability>;

/** `busy` makes no difference between marked and booked days. Any other day to come is free. */
const sharedAvailability = z.object({ calendar: z.object({ busy: periods, option: periods }).nullable() });
export type SharedAvailability = z.infer<typeof sharedAvailability>;

export const getMyAvailability = endpoint({
  method: 'GET',
  path: '/me/availability',
  summary: 'Read your busy days, and those booked or under option',
  audience: 'member',
  reply: ownAvailability,
});

export const setMyAvailability = endpoint({
  method: 'PUT',
  path: '/me/availability',
  summary: 'Replace your busy days, and choose whether you can be found by date',
  audience: 'member',
  body: z.object({ findable: z.boolean(), busy: z.array(period).max(500) }),
  reply: ownAvailability,
});

export const getAvailability = endpoint({
  method: 'GET',
  path: '/users/:id/availability',
  summary: 'Read which coming days someone has taken; null unless they chose to be found by date',
  audience: 'member',
  reply: sharedAvailability,
});
