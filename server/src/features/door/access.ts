import { notFound } from '@coulisses/contract/core/problem';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { bookedEvent, isStaff, lockBookedEvent } from '../events/access.ts';
import type { EventWithRun } from '../events/tables.ts';

async function checkKeeper(read: Reading, viewer: Viewer, event: EventWithRun): Promise<EventWithRun> {
  if (await isStaff(read, viewer, event)) return event;
  throw new Refusal(notFound);
}

/** A date whose door the viewer keeps, as an admin or as a volunteer. */
export async function keptDoor(read: Reading, viewer: Viewer, eventId: string): Promise<EventWithRun> {
  return checkKeeper(read, viewer, await bookedEvent(read, eventId));
}

/** Doors take turns on the date's lock, with each other and with refunds. */
export async function lockKeptDoor(tx: Transaction, viewer: Viewer, eventId: string): Promise<EventWithRun> {
  return checkKeeper(tx, viewer, await lockBookedEvent(tx, eventId));
}
