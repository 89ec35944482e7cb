import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { id, instant, line, searchText } from './core/values.ts';
import { eventCard, ticketType } from './events.ts';
import { ticket, ticketChoice } from './orders.ts';
import { personSummary } from './summaries.ts';

export const maxDoorKeepers = 50;
export const maxOfflineScans = 500;

/** What the door knows of a ticket. A volunteer reads it, so it has no e-mail address. */
const doorTicket = ticket.extend({
  orderId: z.string(),
  name: z.string(),
  cancelled: z.boolean(),
  /** When a door that was offline let it in again, or although it was cancelled. */
  extraEntries: z.array(instant),
});
export type DoorTicket = z.infer<typeof doorTicket>;

const doorList = z.object({
  event: eventCard,
  ticketTypes: z.array(ticketType),
  /** By name. */
  tickets: z.array(doorTicket),
  savedAt: instant,
});
export type DoorList = z.infer<typeof doorList>;

const scanOutcomes = ['admitted', 'already-used', 'cancelled', 'other-date', 'unknown'] as const;
export type ScanOutcome = (typeof scanOutcomes)[number];

const scan = z.object({
  /** Made by the device for each scan. Sending a scan again, online or in a report, gives the same outcome. */
  id,
  /** Whatever the camera read, or the code of a ticket found by name. */
  code: z.string().max(4000),
});

const scanResult = z.object({
  id: z.string(),
  outcome: z.enum(scanOutcomes),
  /** Of this date only. Its `admittedAt` says when it was used. */
  ticket: doorTicket.nullable(),
  /** For `other-date`: when the ticket's own date, in the same run, starts. */
  otherStartsAt: instant.nullable(),
});
export type ScanResult = z.infer<typeof scanResult>;

export const getDoorList = endpoint({
  method: 'GET',
  path: '/events/:id/door',
  summary: 'Read every ticket of a date whose door you keep, to save for offline use, or find them by name',
  audience: 'member',
  query: z.object({ q: searchText.default('') }),
  reply: doorList,
});

export const scanTicket = endpoint({
  method: 'POST',
  path: '/events/:id/scans',
  summary: 'Admit a ticket, exactly once',
  audience: 'member',
  body: scan,
  reply: scanResult,
});

export const reportOfflineScans = endpoint({
  method: 'POST',
  path: '/events/:id/offline-scans',
  summary: 'Report who was let in while offline; `already-used` marks a double entry',
  audience: 'member',
  body: z.object({ scans: z.array(scan.extend({ at: z.iso.datetime({ offset: true }) })).max(maxOfflineScans) }),
  reply: z.object({ results: z.array(scanResult) }),
});

export const undoAdmission = endpoint({
  method: 'DELETE',
  path: '/events/:id/admissions/:ticketId',
  summary: 'Take back an admission made by mistake',
  audience: 'member',
});

export const sellAtDoor = endpoint({
  method: 'POST',
  path: '/events/:id/door-sales',
  summary: 'Sell places on the spot, for money taken there, and admit them',
  audience: 'member',
  creates: true,
  body: z.object({ name: line({ max: 100 }).default(''), tickets: ticketChoice }),
  reply: z.object({ id: z.string(), tickets: z.array(doorTicket) }),
});

export const listDoorKeepers = endpoint({
  method: 'GET',
  path: '/events/:id/door-keepers',
  summary: 'List the volunteers who keep the door of a date that you run',
  audience: 'member',
  reply: pageOf(personSummary),
});

export const addDoorKeeper = endpoint({
  method: 'PUT',
  path: '/events/:id/door-keepers/:userId',
  summary: 'Give someone the door of this date, and nothing else',
  audience: 'member',
});

export const removeDoorKeeper = endpoint({
  method: 'DELETE',
  path: '/events/:id/door-keepers/:userId',
  summary: 'Take it back, or step down yourself',
  audience: 'member',
});

export const listMyDoors = endpoint({
  method: 'GET',
  path: '/me/doors',
  summary: 'List the dates whose door you were given, soonest first',
  audience: 'member',
  reply: pageOf(eventCard),
});
