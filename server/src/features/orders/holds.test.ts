import { invalidInput } from '@coulisses/contract/core/problem';
import { replaceEvent } from '@coulisses/contract/events';
import {
  createOrder,
  notSoldHere,
  placesGone,
  refundOrder,
  salesEnded,
  tooManyHolds,
  unknownTicketType,
} from '@coulisses/contract/orders';
import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { refusal, statusesOf, times } from '../../../test/answers.ts';
import { atTheDoor, eventInput, freeEntry, publishEvent, soldOutside } from '../../../test/events.ts';
import { linkIn } from '../../../test/mailbox.ts';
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
import { boxOffice, headingsTo, minutes, textOf, wait } from '../../../test/selling.ts';
import { onPostgres } from '../../../test/storage.ts';
import { startWorld, test } from '../../../test/world.ts';

const tryToHold = (world, event, options) => world.visitor.send(createOrder, orderRequest(event, options));

describe('200 simultaneous buyers of 15 places', () => {
  async function rush(world) {
    const office = await boxOffice(world, { capacity: 15 });
    const answers = await times(200, (n) => tryToHold(world, office.event, { email: `buyer${n}@example.test` }));
    return { office, answers, held: answers.filter(({ status }) => status === 201).map(({ body }) => body) };
  }

  test('get exactly 15, numbered 1 to 15', async ({ world }) => {
    const { office, answers, held } = await rush(world);
    expect(statusesOf(answers)).toEqual([...Array(15).fill(201), ...Array(185).fill(409)]);

    await Promise.all(held.map(async (order) => payAt(world, await startPayment(world, order), 'thrice')));
    expect(await office.sales()).toMatchObject({ sold: 15, held: 0, placesRemaining: 0, paidOnline: 15 * 1800 });
    const serials = (await office.guests()).flatMap(({ tickets }) => tickets.map(({ serial }) => serial));
    expect(serials.sort((a, b) => a - b)).toEqual(Array.from({ length: 15 }, (_, at) => at + 1));
  });

  // SQLite has one writer, so there is no lock to take away.
  test.runIf(onPostgres)('oversell on PostgreSQL once the lock is taken away', async ({ world }) => {
    const { query } = pg.Client.prototype;
    const unlocked = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (statement, ...rest) {
      const text = statement.text?.replace(/(from "events" .+) for no key update$/, '$1');
      return query.call(this, text === statement.text ? statement : { text, values: statement.values }, ...rest);
    });
    onTestFinished(() => unlocked.mockRestore());

    expect((await rush(world)).held.length).toBeGreaterThan(15);
  });
});

test('an order holds its places for 15 minutes, then lapses', async ({ world }) => {
  const { event, sales } = await boxOffice(world, { capacity: 3 });
  const order = await hold(world, event, { quantity: 2 });
  expect(order).toMatchObject({ status: 'held', places: 2, total: 3600, expiresAt: '2027-01-15T10:15:00.000Z' });
  expect(await tryToHold(world, event, { quantity: 2 })).toMatchObject({
    ...refusal(placesGone),
    body: { message: 'Only 1 place is left.' },
  });

  await wait(world, minutes(14));
  expect(await sales()).toMatchObject({ held: 2, placesRemaining: 1 });
  await wait(world, minutes(1));
  expect(await sales()).toMatchObject({ held: 0, placesRemaining: 3 });
  expect(await startPayment(world, order)).toBe(new URL(order.url).pathname);
  expect(await textOf(visit(world, order.url))).toContain('Your hold has ended');

  await wait(world, minutes(8 * 24 * 60));
  expect((await visit(world, order.url)).status).toBe(404);
});

test('a repeated request gives the same order, even though it took the last place', async ({ world }) => {
  const { event, sales } = await boxOffice(world, { capacity: 1 });
  const orders = await times(3, () => hold(world, event, { headers: { 'idempotency-key': 'once' } }));
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect((await sales()).held).toBe(1);
});

test('an order needs 1 to 10 places of this event, before it starts', async ({ world }) => {
  const { admin, event } = await boxOffice(world);
  const typeId = event.ticketTypes[0].id;
  for (const quantities of [[0], [11], [6, 5], []]) {
    const tickets = quantities.map((quantity) => ({ typeId, quantity }));
    expect(await tryToHold(world, event, { tickets })).toMatchObject(refusal(invalidInput, 'tickets'));
  }
  expect(
    (
      await tryToHold(world, event, {
        tickets: [
          { typeId, quantity: 3 },
          { typeId, quantity: -1 },
        ],
      })
    ).status,
  ).toBe(400);
  expect(await tryToHold(world, { ...(await publishEvent(admin)), id: event.id })).toMatchObject(
    refusal(unknownTicketType),
  );
  expect(await tryToHold(world, { ...event, id: (await publishEvent(admin, soldOutside)).id })).toMatchObject(
    refusal(notSoldHere),
  );

  world.travel(Date.parse(event.startsAt) - world.now() - 1);
  expect((await tryToHold(world, event)).status).toBe(201);
  world.travel(1);
  expect(await tryToHold(world, event)).toMatchObject(refusal(salesEnded));
});

test('one address, or one network, cannot empty a hall for nothing', async () => {
  const world = await startWorld({ TRUSTED_PROXIES: '127.0.0.1' });
  const { event, sales } = await boxOffice(world, { capacity: 100, ticketTypes: [freeEntry] });
  const take = (email, network) =>
    tryToHold(world, event, { email, quantity: 10, headers: { 'x-forwarded-for': network } });

  expect(statusesOf(await times(4, (n) => take('one@example.test', `192.0.2.${n}`)))).toEqual([201, 201, 429, 429]);
  const answers = await times(8, (n) => take(`many${n}@example.test`, '198.51.100.1'));
  expect(statusesOf(answers)).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  expect(answers.find(({ status }) => status === 429)).toMatchObject(refusal(tooManyHolds));
  expect((await take('other@example.test', '203.0.113.1')).status).toBe(201);
  expect((await sales()).placesRemaining).toBe(20);
});

test('one network holds at most half of a small hall, and more as its holds are confirmed', async ({ world }) => {
  const { event, sales } = await boxOffice(world, { capacity: 30, ticketTypes: [freeEntry] });
  const answers = await times(30, (n) => tryToHold(world, event, { email: `pupil${n}@example.test` }));
  expect(statusesOf(answers)).toEqual([...Array(15).fill(201), ...Array(15).fill(429)]);

  await wait(world, minutes(15));
  for (const n of [1, 2, 3]) await reserve(world, event, { email: `class${n}@example.test`, quantity: 10 });
  expect(await sales()).toMatchObject({ sold: 30, placesRemaining: 0 });
});

describe('a reservation with nothing to pay online', () => {
  test('is confirmed by a tap behind the link in its mail, and by nothing else', async ({ world }) => {
    const { event, sales } = await boxOffice(world, { ticketTypes: [atTheDoor] });
    const order = await hold(world, event, { quantity: 2 });
    const link = linkIn((await world.mailTo(buyer.email))[0]);
    expect(await (await visit(world, order.url)).text()).not.toContain('/confirm/');
    expect((await submit(world, `${order.url}/confirm/${order.url.split('/').at(-1)}`)).status).toBe(404);
    await submit(world, `${order.url}/pay`);
    for (const _ of [1, 2]) expect(await textOf(visit(world, link))).toContain('Confirm my booking');
    expect(await sales()).toMatchObject({ sold: 0, held: 2 });

    await times(2, () => submit(world, link));
    expect(await sales()).toMatchObject({ sold: 2, held: 0, paidOnline: 0, dueAtDoor: 2000 });
    expect(await headingsTo(world, buyer.email)).toEqual(['Confirm your booking', 'Your tickets']);
    expect(world.stripe.store.all('session')).toEqual([]);
  });

  test('lapses if that link is followed too late', async ({ world }) => {
    const { event, sales } = await boxOffice(world, { ticketTypes: [freeEntry] });
    await hold(world, event);
    const link = linkIn((await world.mailTo(buyer.email))[0]);
    world.travel(minutes(15));
    await submit(world, link);
    await world.runJobs();
    expect(await sales()).toMatchObject({ sold: 0, held: 0 });
  });
});

describe('the waiting list', () => {
  const [first, second, third, fourth] = ['first', 'second', 'third', 'fourth'].map((name) => `${name}@example.test`);

  async function queue(world, changes) {
    const office = await boxOffice(world, { capacity: 2, ...changes });
    const seats = await times(2, () => invite(office.admin, office.event));
    for (const email of [first, second, first, third, fourth])
      await submit(world, `${office.event.url}/waiting-list`, { email });
    const calls = () =>
      Promise.all(
        [first, second, third, fourth].map(
          async (email) =>
            (await headingsTo(world, email)).filter((heading) => heading === 'A place has come back').length,
        ),
      );
    return { ...office, seats, calls };
  }

  test('is mailed in order, one person for each place, and moves on when they do not book', async ({ world }) => {
    const { admin, event, seats, calls, sales } = await queue(world);
    await wait(world, minutes(1));
    expect([await calls(), (await sales()).waiting]).toEqual([[0, 0, 0, 0], 4]);

    await admin.call(refundOrder, { params: { id: seats[0].id } });
    await wait(world, minutes(1));
    await wait(world, minutes(29));
    expect(await calls()).toEqual([1, 0, 0, 0]);
    expect(linkIn((await world.mailTo(first))[0])).toBe(event.bookingUrl);

    await wait(world, minutes(1));
    await buy(world, event, { email: second });
    await wait(world, minutes(60));
    expect(await calls()).toEqual([1, 1, 0, 0]);
  });

  test('is called when the hall grows, and forgotten when the date starts', async ({ world }) => {
    const { admin, event, params, calls } = await queue(world, { ticketTypes: [freeEntry] });
    await admin.call(replaceEvent, { params, body: { ...eventInput, ticketTypes: event.ticketTypes, capacity: 4 } });
    await wait(world, minutes(1));
    await reserve(world, event, { email: first });
    await wait(world, minutes(1));
    expect(await calls()).toEqual([1, 1, 0, 0]);

    await wait(world, event.startsAt);
    expect(await world.services.database.read().db.selectFrom('waitingList').selectAll().execute()).toEqual([]);
  });
});
