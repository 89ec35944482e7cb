import {
  addDoorKeeper,
  getDoorList,
  listDoorKeepers,
  listMyDoors,
  removeDoorKeeper,
  reportOfflineScans,
  scanTicket,
  sellAtDoor,
  undoAdmission,
} from '@coulisses/contract/door';
import { type Route, route } from '../../platform/http/route.ts';
import { lockManagedEvent, managedEvent } from '../events/access.ts';
import { issueAtDoor } from '../orders/issue-tickets.ts';
import { holdUser } from '../profiles/access.ts';
import { keptDoor, lockKeptDoor } from './access.ts';
import { admit, admitOrder, takeBackAdmission } from './admit.ts';
import { appointKeeper, dismissKeeper, keepersOf } from './keepers.ts';
import { doorList, doorsOf, doorTickets } from './queries.ts';

export const routes: Route[] = [
  route(getDoorList, async ({ params, query, viewer, read, services }) =>
    doorList(read, services.config.publicUrl, await keptDoor(read, viewer, params.id), query.q),
  ),

  route(scanTicket, ({ params, body, viewer, write }) =>
    write(async (tx) => admit(tx, await lockKeptDoor(tx, viewer, params.id), body)),
  ),

  route(reportOfflineScans, async ({ params, body, viewer, read, write }) => {
    await keptDoor(read, viewer, params.id);
    // A transaction each, so that a long report does not keep the other doors waiting.
    const results = [];
    for (const scan of body.scans) {
      results.push(await write(async (tx) => admit(tx, await lockKeptDoor(tx, viewer, params.id), scan)));
    }
    return { results };
  }),

  route(undoAdmission, ({ params, viewer, write }) =>
    write(async (tx) => takeBackAdmission(tx, await lockKeptDoor(tx, viewer, params.id), params.ticketId)),
  ),

  route(sellAtDoor, async ({ params, body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      const event = await lockKeptDoor(tx, viewer, params.id);
      const orderId = await issueAtDoor(tx, event, body.name, body.tickets);
      await admitOrder(tx, event, orderId);
      return orderId;
    });
    return { id, tickets: await doorTickets(read, await keptDoor(read, viewer, params.id), { orderId: id }) };
  }),

  route(listDoorKeepers, async ({ params, viewer, read }) => ({
    items: await keepersOf(read, (await managedEvent(read, viewer, params.id)).id),
    nextCursor: null,
  })),

  route(addDoorKeeper, ({ params, viewer, write }) =>
    write(async (tx) => {
      const keeper = await holdUser(tx, viewer, params.userId);
      await appointKeeper(tx, viewer, await lockManagedEvent(tx, viewer, params.id), keeper.id);
    }),
  ),

  route(removeDoorKeeper, ({ params, viewer, write }) =>
    write(async (tx) => {
      if (params.userId !== viewer.id) await lockManagedEvent(tx, viewer, params.id);
      await dismissKeeper(tx, params.id, params.userId);
    }),
  ),

  route(listMyDoors, async ({ viewer, read, services }) => ({
    items: await doorsOf(read, services.config.publicUrl, viewer.id),
    nextCursor: null,
  })),
];
