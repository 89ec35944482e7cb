import {
  cancelEvent,
  createEvent,
  deleteEvent,
  getEvent,
  listEvents,
  listManagedEvents,
  replaceEvent,
} from '@coulisses/contract/events';
import { getReportKey, renewReportKey, reportBooking, setPlacesRemaining } from '@coulisses/contract/outside-sales';
import { eventInput, publishEvent, signedReport, soldOutside } from '../../events.ts';
import { everyone, members } from '../callers.ts';

const event =
  (body, changes) =>
  async ({ admin }) => ({ params: { id: (await publishEvent(admin, changes)).id }, body });

const report = async ({ world, admin }) => signedReport(world, admin, await publishEvent(admin, soldOutside));

export const rows = [
  { endpoint: listEvents, gives: members(200) },
  {
    endpoint: listManagedEvents,
    gives: members(404, { admin: 200 }),
    request: ({ admin }) => ({ params: { id: admin.orgId } }),
  },
  { endpoint: getEvent, gives: members(200), request: event() },
  {
    endpoint: createEvent,
    gives: members(403, { admin: 201 }),
    request: ({ admin }) => ({ body: { ...eventInput, orgId: admin.orgId } }),
  },
  { endpoint: replaceEvent, gives: members(403, { admin: 200 }), request: event(eventInput) },
  { endpoint: cancelEvent, gives: members(403, { admin: 200 }), request: event() },
  { endpoint: deleteEvent, gives: members(403, { admin: 204 }), request: event() },
  {
    endpoint: setPlacesRemaining,
    gives: members(403, { admin: 200 }),
    request: event({ placesRemaining: 3 }, soldOutside),
  },
  { endpoint: getReportKey, gives: members(404, { admin: 200 }), request: event() },
  { endpoint: renewReportKey, gives: members(403, { admin: 200 }), request: event() },
  { endpoint: reportBooking, gives: everyone(200), request: report },
  {
    endpoint: reportBooking,
    about: 'altered after signing',
    gives: everyone(401),
    async request(scene) {
      const { params, body } = await report(scene);
      return { params, body: { ...body, places: 9 } };
    },
  },
];
