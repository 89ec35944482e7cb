import { fillPath } from '@coulisses/contract/core/endpoint';
import { notFound } from '@coulisses/contract/core/problem';
import { createEvent, type EventDetail, getEvent, listEvents, listManagedEvents } from '@coulisses/contract/events';
import { getReportKey, renewReportKey, reportBooking, setPlacesRemaining } from '@coulisses/contract/outside-sales';
import { type Call, type Route, route } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { isAdmin, representedOrganisation } from '../organisations/access.ts';
import {
  lockManagedEvent,
  lockManagedRun,
  lockVisibleEvent,
  managedEvent,
  reachableEvent,
  visibleEvent,
} from './access.ts';
import { checkSignature, correctPlaces, recordReport, reportKeyOf, retireReportKey } from './outside-sales.ts';
import { loadEvent, managedEvents } from './queries.ts';
import { addRun } from './save-run.ts';
import { checkCanCharge } from './sellers.ts';
import { whatsOn } from './whats-on.ts';

type Showing = Pick<Call<typeof getEvent>, 'read' | 'viewer' | 'services'>;

export async function showEvent({ read, viewer, services }: Showing, id: string): Promise<EventDetail> {
  return loadEvent(read, services.config.publicUrl, viewer, await reachableEvent(read, viewer, id));
}

async function showReportKey(
  { read, viewer, services }: Showing,
  id: string,
): Promise<{ key: string; reportUrl: string }> {
  const { run } = await managedEvent(read, viewer, id);
  const reportUrl = `${services.config.publicUrl}/api${fillPath(reportBooking.path, { id })}`;
  return { key: reportKeyOf(services.keys, run), reportUrl };
}

export const routes: Route[] = [
  route(listEvents, ({ query, read, services }) => whatsOn(read, services.config.publicUrl, query)),

  route(listManagedEvents, async ({ params, query, viewer, read, services }) => {
    // Even of an organisation that a moderator has removed.
    if (!(await isAdmin(read, viewer, params.id))) throw new Refusal(notFound);
    return managedEvents(read, services.config.publicUrl, params.id, query);
  }),

  route(getEvent, (call) => showEvent(call, call.params.id)),

  route(createEvent, async (call) => {
    const { body, viewer, create, services } = call;
    const id = await create(async (tx) => {
      const organisation = await representedOrganisation(tx, viewer, body.orgId);
      await checkCanCharge(tx, services, organisation.id, body);
      return addRun(tx, viewer, organisation, body);
    });
    return showEvent(call, id);
  }),

  route(setPlacesRemaining, async (call) => {
    const { params, body, viewer, write } = call;
    await write(async (tx) => correctPlaces(tx, await lockManagedEvent(tx, viewer, params.id), body.placesRemaining));
    return showEvent(call, params.id);
  }),

  route(getReportKey, (call) => showReportKey(call, call.params.id)),

  route(renewReportKey, async (call) => {
    const { params, viewer, write } = call;
    await write(async (tx) => retireReportKey(tx, (await lockManagedRun(tx, viewer, params.id)).run));
    return showReportKey(call, params.id);
  }),

  route(reportBooking, async ({ params, body, read, write, services }) => {
    checkSignature(services.keys, read.now, await visibleEvent(read, params.id), body);
    return {
      placesRemaining: await write(async (tx) => recordReport(tx, await lockVisibleEvent(tx, params.id), body)),
    };
  }),
];
