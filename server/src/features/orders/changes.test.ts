import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteAccount } from '@coulisses/contract/account';
import { scanTicket, sellAtDoor } from '@coulisses/contract/door';
import {
  cancelEvent,
  capacityTooLow,
  deleteEvent,
  eventCancelled,
  eventHasOrders,
  getEvent,
  replaceEvent,
  salesUnderWay,
} from '@coulisses/contract/events';
import { createOrder, futureSales, listMyOrders, openRefunds, refundOrder } from '@coulisses/contract/orders';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { Command } from 'commander';
import { describe, expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { atTheDoor, daysLater, eventInput, freeEntry, fullPrice, soldOutside } from '../../../test/events.ts';
import {
  buy,
  buyer,
  hold,
  invite,
  orderRequest,
  payAt,
  reserve,
  startPayment,
  submit,
  visit,
} from '../../../test/orders.ts';
import { boxOffice, headingsTo, minutes, refundsMade, textOf, wait } from '../../../test/selling.ts';
import { attachmentOf } from '../../../test/tickets.ts';
import { test } from '../../../test/world.ts';
import { addArchivedSalesCommand } from '../../commands/archived-sales.ts';
import { moveOrders } from './move-orders.ts';

const tomorrow = { startsAt: '2027-01-16T20:00', endsAt: '2027-01-16T22:00' };

/** An event with one paid order of two places, whose ticket mail has gone. */
async function sold(world, changes) {
  const office = await boxOffice(world, changes);
  const { admin, event, params } = office;
  const order = await buy(world, event, { quantity: 2 });
  await world.runJobs();
  return {
    ...office,
    bought: order,
    seen: () => office.order(order),
    refund: () => admin.call(refundOrder, { params: { id: order.id } }),
    edit: (edits) =>
      admin.send(replaceEvent, { params, body: { ...eventInput, ticketTypes: event.ticketTypes, ...edits } }),
    dissolve: () => admin.send(deleteOrganisation, { params: { id: admin.orgId } }),
  };
}

describe('refunding an order', () => {
  test('frees its places, pays back once, tells the buyer once and leaves no gap in the numbers', async ({ world }) => {
    const { admin, event, bought, refund, seen, sales } = await sold(world);
    await times(3, refund);

    expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets', 'Booking cancelled']);
    expect(refundsMade(world)).toMatchObject([{ amount: 3600, status: 'succeeded' }]);
    expect(await seen()).toMatchObject({ status: 'cancelled', refund: 'done' });
    expect(await sales()).toMatchObject({ placesRemaining: 40, paidOnline: 0, refunded: 3600, openRefunds: 0 });
    expect(await textOf(visit(world, bought.url))).toContain('no longer valid. Your card has been refunded');
    expect((await invite(admin, event)).tickets[0].serial).toBe(3);
  });

  test.for(['down', 'erring'])('goes through later when the provider is %s', async (api, { world }) => {
    const { refund, seen } = await sold(world);
    world.stripe.conditions.api = api;
    await refund();
    await world.runJobs();
    expect((await seen()).refund).toBe('pending');

    world.stripe.conditions.api = 'up';
    await wait(world, minutes(1));
    expect([(await seen()).refund, refundsMade(world).length]).toEqual(['done', 1]);
  });

  test('stays pending until the provider says, even if that webhook is lost', async ({ world }) => {
    const { refund, seen } = await sold(world);
    Object.assign(world.stripe.conditions, { refunds: 'pending', webhooks: 'never' });
    await refund();
    await wait(world, minutes(60));
    expect((await seen()).refund).toBe('pending');

    await world.stripe.ledger.endPendingRefunds('succeeded');
    await wait(world, minutes(6 * 60));
    expect([(await seen()).refund, refundsMade(world).length]).toEqual(['done', 1]);
  });

  test('that fails warns the organiser once, and is retried only when they ask', async ({ world }) => {
    const { admin, refund, seen, sales } = await sold(world);
    world.stripe.conditions.refunds = 'pending';
    await refund();
    await world.runJobs();
    await world.stripe.ledger.endPendingRefunds('failed');
    world.stripe.conditions.refunds = 'succeeded';
    await wait(world, minutes(7 * 60));
    expect([(await seen()).refund, (await sales()).openRefunds]).toEqual(['failed', 1]);
    expect((await headingsTo(world, admin.email)).filter((heading) => heading === 'A refund failed')).toHaveLength(1);

    await refund();
    await world.runJobs();
    expect(refundsMade(world).map(({ status }) => status)).toEqual(['succeeded', 'failed']);
    expect((await seen()).refund).toBe('done');
  });

  test('from Stripe’s dashboard cancels its tickets, once the whole amount is back', async ({ world }) => {
    const { seen } = await sold(world);
    const [{ id, account }] = world.stripe.store.all('intent');
    await world.stripe.ledger.refund(id, account, 600);
    await world.runJobs();
    expect(await seen()).toMatchObject({ status: 'confirmed', refund: null });

    await world.stripe.ledger.refund(id, account);
    await world.runJobs();
    expect(await seen()).toMatchObject({ status: 'cancelled', refund: 'done' });
  });
});

describe('cancelling a date', () => {
  test('refunds and tells every holder, and leaves the other dates alone', async ({ world }) => {
    const { admin, event, params, sales } = await sold(world, {
      capacity: 100,
      ticketTypes: [fullPrice, freeEntry],
      moreDates: [daysLater(1)],
    });
    await reserve(world, event, { email: 'free@example.test', type: 1 });
    await times(60, () => invite(admin, event));
    await buy(world, { ...event, id: event.dates[1].id }, { email: 'next-day@example.test' });
    await world.runJobs();
    expect(await admin.send(deleteEvent, { params })).toMatchObject(refusal(eventHasOrders));

    await times(2, () => admin.call(cancelEvent, { params }));

    expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets', 'Date cancelled']);
    expect((await world.mailTo('free@example.test')).at(-1).text).toMatch(/^Date cancelled(?![\s\S]*refunded)/);
    expect(await headingsTo(world, 'next-day@example.test')).toEqual(['Your tickets']);
    expect(await sales()).toMatchObject({ sold: 0, refunded: 3600 });
    expect(refundsMade(world)).toHaveLength(1);
    expect(await world.visitor.send(createOrder, orderRequest(event))).toMatchObject(refusal(eventCancelled));
    expect(await (await visit(world, event.calendarUrl)).text()).toContain('STATUS:CANCELLED');
  });

  test('refunds a payment made at that moment, and closes the payment pages still open', async ({ world }) => {
    const { admin, event, params, sales } = await boxOffice(world);
    const [paying] = await times(2, async () => startPayment(world, await hold(world, event)));
    await admin.call(cancelEvent, { params });
    await payAt(world, paying);

    expect(await headingsTo(world, buyer.email)).toEqual(['Date cancelled']);
    expect(await sales()).toMatchObject({ sold: 0, held: 0, refunded: 1800 });
    expect(
      world.stripe.store
        .all('session')
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['complete', 'expired']);
  });
});

describe('editing an event that has orders', () => {
  test('mails a new time or venue with a calendar file that replaces the first, and nothing for other edits', async ({
    world,
  }) => {
    const { edit, seen } = await sold(world);
    await edit({ description: 'Longer.', ticketTypes: [{ ...fullPrice, price: 2500 }] });
    expect(await world.mailTo(buyer.email)).toHaveLength(1);
    expect((await seen()).tickets[0].price).toBe(1800);

    await edit({ startsAt: '2037-06-12T20:30' });
    await world.runJobs();
    await edit({ startsAt: '2037-06-12T20:30', venueName: 'Le Grand Parquet' });
    const mails = await world.mailTo(buyer.email);
    expect(mails.map(({ text }) => text.match(/\d\d:\d\d(?=–)/)[0])).toEqual(['20:00', '20:30', '20:30']);
    expect(mails[2].text).toMatch(/^New time or venue[\s\S]+Le Grand Parquet/);
    const calendars = mails.map((mail) => String(attachmentOf(mail, 'ics')));
    expect(calendars.map((file) => file.match(/SEQUENCE:(\d)/)[1])).toEqual(['0', '1', '2']);
    expect(new Set(calendars.map((file) => file.match(/UID:.+/)[0])).size).toBe(1);
  });

  test('cannot drop the capacity below sold plus held, nor change the box office or the currency', async ({
    world,
  }) => {
    const { event, edit } = await sold(world);
    await hold(world, event);
    expect(await edit({ capacity: 2 })).toMatchObject(refusal(capacityTooLow, 'capacity'));
    for (const edits of [soldOutside, { ticketed: false }, { ticketTypes: [{ ...fullPrice, currency: 'CHF' }] }]) {
      expect(await edit(edits)).toMatchObject(refusal(salesUnderWay));
    }
    expect((await edit({ capacity: 3 })).body.placesRemaining).toBe(0);
  });

  test('a date whose holds have all lapsed can be deleted', async ({ world }) => {
    const { admin, event, params } = await boxOffice(world);
    await startPayment(world, await hold(world, event));
    expect(await admin.send(deleteEvent, { params })).toMatchObject(refusal(eventHasOrders));
    await wait(world, minutes(15));
    expect((await admin.send(deleteEvent, { params })).status).toBe(204);
  });
});

describe('deleting an organisation', () => {
  test('is refused while it has future sales, then while a refund is open, each time with the way out', async ({
    world,
  }) => {
    const { admin, params, dissolve } = await sold(world);
    expect(await dissolve()).toMatchObject({
      ...refusal(futureSales),
      body: { message: expect.stringMatching(/Marée basse.+Cancel/) },
    });

    world.stripe.conditions.refunds = 'pending';
    await admin.call(cancelEvent, { params });
    expect(await dissolve()).toMatchObject(refusal(openRefunds));
    await world.runJobs();
    expect(await dissolve()).toMatchObject(refusal(openRefunds));

    await world.stripe.ledger.endPendingRefunds('succeeded');
    await world.runJobs();
    expect((await dissolve()).status).toBe(204);
    expect((await admin.send(getEvent, { params })).status).toBe(404);
  });

  test('takes its past events and their guest lists with it, and keeps its paid orders for the accounts', async ({
    world,
  }) => {
    const { admin, event, params, order, dissolve } = await sold(world, {
      ...tomorrow,
      ticketTypes: [fullPrice, atTheDoor],
    });
    await admin.call(refundOrder, { params: { id: (await buy(world, event)).id } });
    const cameIn = await order(await reserve(world, event, { type: 1, quantity: 2 }));
    await admin.call(scanTicket, { params, body: { id: 'scan', code: cameIn.tickets[0].code } });
    await reserve(world, event, { type: 1 });
    await invite(admin, event);
    const tickets = [{ typeId: event.ticketTypes[1].id, quantity: 1 }];
    const mistake = await admin.call(sellAtDoor, { params, body: { tickets } });
    await admin.call(refundOrder, { params: { id: mistake.id } });
    world.travel('2027-01-17T10:00:00Z');
    expect((await dissolve()).status).toBe(204);

    const { db } = world.services.database.read();
    for (const table of ['runs', 'events', 'orders', 'tickets', 'payments', 'admissions', 'sellers']) {
      expect(await db.selectFrom(table).selectAll().execute(), table).toEqual([]);
    }
    const archive = db.selectFrom('archivedOrders').selectAll().orderBy('firstSerial');
    expect(await archive.execute()).toMatchObject([
      {
        ...buyer,
        seller: event.organisation.name,
        title: event.title,
        firstSerial: 1,
        places: 2,
        paidByCard: 3600,
        refunded: 0,
      },
      { ...buyer, firstSerial: 3, paidByCard: 1800, refunded: 1800, chargeIds: expect.any(String) },
      { name: '', email: '', firstSerial: 4, paidByCard: 0, takenAtDoor: 1000, refunded: 0 },
      { paidByCard: 0, takenAtDoor: 1000, refunded: 1000 },
    ]);

    const file = join(world.services.config.dataDir, 'sales.csv');
    const program = new Command();
    addArchivedSalesCommand(program, (work) => work(world.services));
    await program.parseAsync(['archived-sales', 'export', admin.orgId, file, '--language', 'fr'], { from: 'user' });
    const rows = (await readFile(file, 'utf8')).trim().split('\r\n');
    expect(rows).toHaveLength(5);
    expect(rows.join()).toContain('Maëlle Roux;maelle@example.test;2 × Full price (18,00);1;36,00;0,00;0,00;EUR');

    await wait(world, '2037-12-31T23:00:00Z');
    expect(await archive.execute()).toHaveLength(4);
    await wait(world, '2038-02-01T00:00:00Z');
    expect(await archive.execute()).toEqual([]);
  });
});

test('a member sees the tickets booked with their address, until they delete their account', async ({ world }) => {
  const member = await world.member({ email: buyer.email });
  const { admin, event, params, bought, sales } = await sold(world, { ticketTypes: [fullPrice, freeEntry] });
  await reserve(world, event, { type: 1 });
  await hold(world, event);
  await buy(world, event, { email: 'someone-else@example.test' });
  const { items } = await member.call(listMyOrders);
  expect(items).toMatchObject([
    { url: bought.url, event: { title: 'Marée basse' }, tickets: [{ serial: 1 }, { serial: 2 }] },
    { total: 0 },
  ]);
  expect((await member.call(listMyOrders, { query: { when: 'past' } })).items).toEqual([]);

  await member.call(deleteAccount, { body: { confirm: 'DELETE' } });

  const scan = async ({ tickets }) =>
    (await admin.call(scanTicket, { params, body: { id: 'scan', code: tickets[0].code } })).outcome;
  expect([await scan(items[0]), await scan(items[1])]).toEqual(['admitted', 'cancelled']);
  expect(await sales()).toMatchObject({ sold: 3, held: 0 });
  await world.runJobs();
  expect((await (await world.member({ email: buyer.email })).call(listMyOrders)).items).toEqual([]);
});

test('orders and places in line follow an account to its new address', async ({ world }) => {
  const { event, guests, sales } = await sold(world, { capacity: 2 });
  const moved = await world.member({ email: 'moved@example.test' });
  for (const { email } of [buyer, moved]) await submit(world, `${event.url}/waiting-list`, { email });

  await world.services.database.write((tx) => moveOrders(tx, buyer.email, moved.email));

  expect((await moved.call(listMyOrders)).items).toMatchObject([{ places: 2 }]);
  expect((await (await world.member(buyer)).call(listMyOrders)).items).toEqual([]);
  expect([(await guests('moved')).length, (await sales()).waiting]).toEqual([1, 1]);
});
