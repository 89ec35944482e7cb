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
import { publishEvent } from '../../events.ts';
import { invite } from '../../orders.ts';
import { members } from '../callers.ts';

/** The owner is a volunteer at this door. */
const door =
  (body = () => undefined) =>
  async ({ admin, owner }) => {
    const event = await publishEvent(admin);
    const [ticket] = (await invite(admin, event)).tickets;
    const params = { id: event.id, userId: owner.id, ticketId: ticket.id };
    await admin.call(addDoorKeeper, { params });
    return { params, body: body({ event, ticket }) };
  };

const keepers = (status) => members(404, { admin: status, owner: status });

export const rows = [
  { endpoint: getDoorList, gives: keepers(200), request: door() },
  { endpoint: scanTicket, gives: keepers(200), request: door(({ ticket }) => ({ id: 'scan', code: ticket.code })) },
  { endpoint: reportOfflineScans, gives: keepers(200), request: door(() => ({ scans: [] })) },
  { endpoint: undoAdmission, gives: keepers(204), request: door() },
  {
    endpoint: sellAtDoor,
    gives: keepers(201),
    request: door(({ event }) => ({ tickets: [{ typeId: event.ticketTypes[0].id, quantity: 1 }] })),
  },
  { endpoint: listDoorKeepers, gives: members(404, { admin: 200 }), request: door() },
  { endpoint: addDoorKeeper, gives: members(403, { blocked: 404, admin: 204 }), request: door() },
  { endpoint: removeDoorKeeper, gives: members(403, { admin: 204, owner: 204 }), request: door() },
  { endpoint: listMyDoors, gives: members(200) },
];
