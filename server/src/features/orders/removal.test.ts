import { addDoorKeeper, listMyDoors, scanTicket } from '@coulisses/contract/door';
import { cancelEvent, eventRemoved, getEvent, listManagedEvents, replaceEvent } from '@coulisses/contract/events';
import {
  createOrder,
  getSales,
  getSeller,
  giveTickets,
  listMyOrders,
  refundOrder,
  salesPaused,
} from '@coulisses/contract/orders';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { eventInput } from '../../../test/events.ts';
import { takeDown } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { buy, buyer, hold, invite, orderRequest, startPayment, submit, visit } from '../../../test/orders.ts';
import { boxOffice, headingsTo, minutes, refundsMade, textOf, wait } from '../../../test/selling.ts';
import { test } from '../../../test/world.ts';

const removable = { date: ({ id }) => id, run: ({ runId }) => runId, organisation: (event) => event.organisation.id };

test.for(Object.keys(removable))(
  'a moderator’s removal of its %s stops the sale, and strands neither organiser nor buyers',
  async (kind, { world }) => {
    const { admin, event, params, guests, sales } = await boxOffice(world);
    const [holder, volunteer, stranger] = [await world.member(buyer), await world.member(), await world.member()];
    const [kept, refunded] = [await buy(world, event), await buy(world, event, { email: 'other@example.test' })];
    const unpaid = await hold(world, event, { email: 'late@example.test' });
    await admin.call(addDoorKeeper, { params: { ...params, userId: volunteer.id } });
    await takeDown(world, { id: removable[kind](event) });

    for (const endpoint of [getEvent, getSales, cancelEvent]) {
      expect((await stranger.send(endpoint, { params })).status).toBe(404);
    }
    expect((await world.visitor.send(createOrder, orderRequest(event))).status).toBe(404);
    expect(await startPayment(world, unpaid)).toBe(new URL(unpaid.url).pathname);
    expect(await textOf(visit(world, unpaid.url))).toContain('Your hold has ended');
    expect(await admin.send(replaceEvent, { params, body: eventInput })).toMatchObject(refusal(eventRemoved));
    expect(await admin.send(giveTickets, { params, body: { ...buyer, quantity: 1 } })).toMatchObject(
      refusal(eventRemoved),
    );

    for (const person of [admin, volunteer, holder]) {
      expect(await person.call(getEvent, { params })).toMatchObject({ removed: true, bookingUrl: null });
    }
    const organisation = { params: { id: admin.orgId } };
    expect((await admin.call(listManagedEvents, organisation)).items).toMatchObject([{ removed: true, sold: 2 }]);
    expect((await admin.send(getSeller, organisation)).status).toBe(200);
    expect(await textOf(visit(world, kept.url))).toMatch(/A moderator has removed this event.+No\. 0001/);

    const [{ code }] = (await holder.call(listMyOrders)).items[0].tickets;
    expect((await volunteer.call(listMyDoors)).items).toMatchObject([params]);
    expect((await volunteer.call(scanTicket, { params, body: { id: 'scan', code } })).outcome).toBe('admitted');

    await admin.call(refundOrder, { params: { id: refunded.id } });
    await admin.call(cancelEvent, { params });
    await world.runJobs();
    expect(await guests()).toMatchObject([{ refund: 'done' }, { refund: 'done' }]);
    expect([refundsMade(world).length, (await sales()).sold]).toEqual([2, 0]);
  },
);

test('the waiting list is not invited to a removed event', async ({ world }) => {
  const { admin, event } = await boxOffice(world, { capacity: 1 });
  const seat = await invite(admin, event);
  await submit(world, `${event.url}/waiting-list`, buyer);
  await takeDown(world, { id: event.runId });
  await admin.call(refundOrder, { params: { id: seat.id } });
  await wait(world, minutes(1));
  expect(await headingsTo(world, buyer.email)).toEqual([]);
});

test('sales and the waiting list pause while every admin is suspended', async ({ world }) => {
  const { admin, event } = await boxOffice(world, { capacity: 1 });
  const seat = await invite(admin, event);
  await submit(world, `${event.url}/waiting-list`, buyer);
  await admin.call(refundOrder, { params: { id: seat.id } });
  await takeDown(world, admin);
  await wait(world, minutes(1));

  expect(await world.visitor.send(createOrder, orderRequest(event))).toMatchObject(refusal(salesPaused));
  expect(await headingsTo(world, buyer.email)).toEqual([]);

  await join(world, admin.orgId, await world.member());
  await wait(world, minutes(1));
  expect(await headingsTo(world, buyer.email)).toHaveLength(1);
  expect((await world.visitor.send(createOrder, orderRequest(event))).status).toBe(201);
});
