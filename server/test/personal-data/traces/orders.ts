import { cancelEvent } from '@coulisses/contract/events';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { atTheDoor, freeEntry, fullPrice, publishEvent } from '../../events.ts';
import { buy, hold, invite, reserve, startPayment, submit } from '../../orders.ts';

export async function leave({ world, person: { email }, marker }) {
  const admin = await world.admin();
  const event = await publishEvent(admin, { ticketTypes: [fullPrice, freeEntry, atTheDoor] });
  await buy(world, event, { email, name: marker('paidOrderName') });
  await reserve(world, event, { email, name: marker('freeOrderName'), type: 1 });
  await hold(world, event, { email, name: marker('heldOrderName'), type: 2 });
  await startPayment(world, await hold(world, event, { email, name: marker('payingOrderName') }));
  await invite(admin, event, { email, name: marker('invitedName') });

  const folding = await world.admin();
  const lastShow = await publishEvent(folding);
  await buy(world, lastShow, { email, name: marker('archivedOrderName') });
  await folding.call(cancelEvent, { params: { id: lastShow.id } });
  await world.runJobs();
  await folding.call(deleteOrganisation, { params: { id: folding.orgId } });

  const full = await publishEvent(admin, { capacity: 1 });
  await invite(admin, full);
  await submit(world, `${full.url}/waiting-list`, { email });
}

export const stays = ['paidOrderName', 'archivedOrderName', 'email'].map((label) => ({
  label,
  tables: ['orders', 'archivedOrders'],
  because: 'Accounting needs a paid order, and its tickets stay valid.',
}));

export const impersonal = {
  tickets: 'Codes, serial numbers and prices; the name is on the order.',
  payments: 'Amounts, and the provider’s references.',
};
