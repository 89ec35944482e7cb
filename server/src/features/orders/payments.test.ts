import { createHmac } from 'node:crypto';
import { scanTicket } from '@coulisses/contract/door';
import { cardsUnavailable, createEvent, sellerNotReady } from '@coulisses/contract/events';
import {
  cardsPaused,
  createOrder,
  getSeller,
  providerDown,
  refundOrder,
  startSellerOnboarding,
  tooManyHolds,
} from '@coulisses/contract/orders';
import { describe, expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { atTheDoor, eventInput, freeEntry, fullPrice, publishEvent, soldOutside } from '../../../test/events.ts';
import { buy, buyer, hold, orderRequest, payAt, reserve, startPayment, submit, visit } from '../../../test/orders.ts';
import { startProductionWorld } from '../../../test/production.ts';
import { boxOffice, headingsTo, minutes, refundsMade, startSellingWorld, textOf, wait } from '../../../test/selling.ts';
import { startWorld, test } from '../../../test/world.ts';

const other = { name: 'Bakary Sissoko', email: 'bakary@example.test' };

/** Holds places and pays for them, with the webhook as told. */
async function payWith(world, event, webhook, options) {
  const order = await hold(world, event, options);
  await payAt(world, await startPayment(world, order), webhook);
  return order;
}

/** A second checkout that names the order, as a double tap or another program could make. */
function anotherSession(world, changes) {
  const [first] = world.stripe.store.all('session');
  return world.stripe.ledger.openSession({ ...first, ...changes }, () => '').id;
}

test('the card pays the organiser for the online part of an order only', async ({ world }) => {
  const { event, order: seen } = await boxOffice(world, { ticketTypes: [fullPrice, freeEntry, atTheDoor] });
  const order = await buy(world, event, { tickets: event.ticketTypes.map(({ id }) => ({ typeId: id, quantity: 2 })) });

  const [{ id: account }] = world.stripe.store.all('account');
  expect(world.stripe.store.all('session')).toMatchObject([
    { account, amount_total: 3600, currency: 'eur', status: 'complete' },
  ]);
  expect(await seen(order)).toMatchObject({ status: 'confirmed', places: 6, total: 3600, dueAtDoor: 2000 });
});

test('the return page and three copies of the webhook at once give two tickets and one mail, and leave 12 of 14', async ({
  world,
}) => {
  const { event, order: seen, sales } = await boxOffice(world, { capacity: 14 });
  const order = await payWith(world, event, 'never', { quantity: 2 });
  const [session] = world.stripe.store.all('session');

  const [page] = await Promise.all([
    textOf(visit(world, session.success_url)),
    world.stripe.webhooks.send('checkout.session.completed', session.account, session, 'thrice'),
  ]);

  expect(page).toContain('Your booking is confirmed');
  expect((await seen(order)).tickets.map(({ serial }) => serial)).toEqual([1, 2]);
  expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets']);
  expect(await sales()).toMatchObject({ placesRemaining: 12, held: 0 });
});

test('the return page alone is enough', async ({ world }) => {
  const { event } = await boxOffice(world);
  const order = await payWith(world, event, 'never');
  expect(await textOf(visit(world, `${order.url}?paid`))).toContain('No. 0001');
});

test('paying in the hold’s last minute gives the ticket, though the webhook is 15 minutes late', async ({ world }) => {
  const { event, order: seen } = await boxOffice(world, { capacity: 1 });
  const order = await hold(world, event);
  const checkout = await startPayment(world, order);
  await wait(world, minutes(14.5));
  await payAt(world, checkout, 'late');

  await wait(world, minutes(1));
  expect((await world.visitor.send(createOrder, orderRequest(event, other))).status).toBe(409);
  await wait(world, minutes(14));
  await world.stripe.webhooks.sendLate();

  expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets']);
  expect(await seen(order)).toMatchObject({ status: 'confirmed', refund: null });
  expect(refundsMade(world)).toEqual([]);
});

describe('a payment that arrives after its hold was released', () => {
  async function releasedWhilePaid(world, webhook) {
    const office = await boxOffice(world, { capacity: 1 });
    const order = await payWith(world, office.event, webhook);
    world.stripe.conditions.api = 'down';
    await wait(world, minutes(41));
    expect((await office.sales()).held).toBe(1);
    await wait(world, minutes(1));
    expect((await office.sales()).held).toBe(0);
    world.stripe.conditions.api = 'up';
    return { ...office, late: order };
  }

  test('is refunded once and its buyer told, while the other buyer’s ticket stands', async ({ world }) => {
    const { event, late, order: seen, sales } = await releasedWhilePaid(world, 'late');
    const winner = await buy(world, event, other);

    await Promise.all([world.stripe.webhooks.sendLate(), visit(world, late.url), wait(world, minutes(5))]);
    await world.runJobs();

    expect(await seen(winner)).toMatchObject({ status: 'confirmed', refund: null });
    expect(await seen(late)).toMatchObject({ status: 'lapsed', refund: 'done', tickets: [] });
    expect(refundsMade(world)).toMatchObject([{ amount: 1800 }]);
    expect(await world.mailTo(buyer.email)).toMatchObject([
      { text: expect.stringMatching(/places had gone[\s\S]+€18 is being refunded/) },
    ]);
    expect(await sales()).toMatchObject({ sold: 1, paidOnline: 1800, refunded: 1800 });
  });

  test('buys the place if it is still free, even with no webhook and no return', async ({ world }) => {
    const { late, order: seen, sales } = await releasedWhilePaid(world, 'never');
    await wait(world, minutes(5));
    expect(await seen(late)).toMatchObject({ status: 'confirmed', refund: null });
    expect(await sales()).toMatchObject({ sold: 1, held: 0 });
  });
});

test('an order paid twice has the second payment refunded, and its ticket stays valid', async ({ world }) => {
  const { admin, event, params, order: seen } = await boxOffice(world);
  const order = await buy(world, event);
  const second = await world.stripe.ledger.pay(anotherSession(world));

  expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets', 'Payment refunded']);
  expect(refundsMade(world)).toMatchObject([{ payment_intent: second.payment_intent }]);
  const { status, tickets } = await seen(order);
  expect([status, tickets.length]).toEqual(['confirmed', 1]);
  expect((await admin.call(scanTicket, { params, body: { id: 'scan', code: tickets[0].code } })).outcome).toBe(
    'admitted',
  );
});

test('retrying the failed refund of a second payment leaves the order confirmed', async ({ world }) => {
  const { admin, event, order: seen } = await boxOffice(world);
  const order = await buy(world, event);
  world.stripe.conditions.refunds = 'failed';
  await world.stripe.ledger.pay(anotherSession(world));
  await world.runJobs();
  expect(await seen(order)).toMatchObject({ status: 'confirmed', refund: 'failed' });

  world.stripe.conditions.refunds = 'succeeded';
  await admin.call(refundOrder, { params: { id: order.id } });
  await world.runJobs();
  expect(await seen(order)).toMatchObject({ status: 'confirmed', refund: 'done' });
});

test('with the tab closed and no webhook ever, the sweeper asks the provider and frees the places', async ({
  world,
}) => {
  const { event, sales } = await boxOffice(world, { capacity: 2 });
  world.stripe.conditions.webhooks = 'never';
  const order = await hold(world, event, { quantity: 2 });
  const checkout = await startPayment(world, order);

  await wait(world, minutes(14));
  expect([await startPayment(world, order), (await sales()).placesRemaining]).toEqual([checkout, 0]);

  await wait(world, minutes(1));
  expect(world.stripe.store.all('session')).toMatchObject([{ status: 'expired' }]);
  expect((await sales()).placesRemaining).toBe(2);
  expect(await textOf(payAt(world, checkout))).toContain('has expired');
});

test('two taps on Pay lead to one payment page', async ({ world }) => {
  const order = await hold(world, (await boxOffice(world)).event);
  expect(new Set(await times(3, () => startPayment(world, order))).size).toBe(1);
});

test('a payment of the wrong amount or currency is refunded, and one on another account is ignored', async ({
  world,
}) => {
  const { event, sales } = await boxOffice(world);
  await startPayment(world, await hold(world, event));
  const { ledger } = world.stripe;
  await ledger.pay(anotherSession(world, { lines: [{ name: 'Less', amount: 50, quantity: 1 }] }));
  await ledger.pay(anotherSession(world, { currency: 'cad' }));
  await ledger.pay(anotherSession(world, { account: ledger.openAccount().id }));
  await ledger.pay(anotherSession(world, { client_reference_id: null }));
  await world.runJobs();

  expect(await sales()).toMatchObject({ sold: 0, held: 1 });
  expect(refundsMade(world).map(({ amount }) => amount)).toEqual([50, 1800]);
});

test('a session that is complete but unpaid gives no ticket', async ({ world }) => {
  const { event, sales } = await boxOffice(world);
  await startPayment(world, await hold(world, event));
  const [session] = world.stripe.store.all('session');
  await world.stripe.webhooks.send(
    'checkout.session.completed',
    session.account,
    { ...session, status: 'complete' },
    'once',
  );
  expect((await sales()).sold).toBe(0);
});

test.for(['down', 'erring'])(
  'while the provider is %s the buyer keeps the hold, and pays once it is back',
  async (api, { world }) => {
    const { event, sales } = await boxOffice(world);
    await buy(world, event, other);
    world.stripe.conditions.api = api;

    const page = await submit(world, event.bookingUrl, { ...buyer, [`quantity.${event.ticketTypes[0].id}`]: '2' });
    const html = await page.text();
    expect(page.status).toBe(503);
    for (const text of [providerDown.message.en, buyer.name, buyer.email, '2 × Full price'])
      expect(html).toContain(text);

    world.stripe.conditions.api = 'up';
    await payAt(world, (await submit(world, html.match(/action="([^"]+\/pay)"/)[1])).headers.get('location'));
    expect(await sales()).toMatchObject({ sold: 3, held: 0 });
  },
);

test('a buyer who paid while the provider cannot be asked is told not to pay again', async ({ world }) => {
  const order = await payWith(world, (await boxOffice(world)).event, 'never');
  world.stripe.conditions.api = 'down';
  expect(await textOf(visit(world, `${order.url}?paid`))).toContain('do not pay again');
});

test('a payment under way survives a restart', async ({ world }) => {
  const order = await payWith(world, (await boxOffice(world)).event, 'never');
  await world.stop();
  const restarted = await startWorld(world.settings);
  await wait(restarted, minutes(15));
  expect(await headingsTo(restarted, buyer.email)).toEqual(['Your tickets']);
  expect(await textOf(visit(restarted, order.url))).toContain('No. 0001');
});

describe('in production', () => {
  const tryToPublish = (admin) => admin.send(createEvent, { body: { ...eventInput, orgId: admin.orgId } });

  async function onboard(world, admin) {
    const { url } = await admin.call(startSellerOnboarding, { params: { id: admin.orgId } });
    return submit(world, url);
  }

  test('without Stripe’s keys there are free, pay-at-the-door and outside bookings, and no stand-in', async () => {
    const world = await startProductionWorld();
    const { admin, event, sales } = await boxOffice(world, { ticketTypes: [freeEntry, atTheDoor] });
    await reserve(world, event);
    await reserve(world, event, { type: 1 });

    expect((await sales()).sold).toBe(2);
    expect((await publishEvent(admin, soldOutside)).boxOffice).toBe('outside');
    expect(await tryToPublish(admin)).toMatchObject(refusal(cardsUnavailable, 'ticketTypes'));
    expect(await admin.call(getSeller, { params: { id: admin.orgId } })).toEqual({ status: 'unavailable' });
    for (const path of ['/v1/accounts', '/webhooks/stripe'])
      expect((await fetch(world.url + path, { method: 'POST' })).status).toBe(404);
    expect(await textOf(visit(world, event.url))).not.toContain('Test server');
  });

  test('one of Stripe’s two keys alone stops the start', async () => {
    await expect(startProductionWorld({ STRIPE_SECRET_KEY: 'sk_test_alone' })).rejects.toThrow('STRIPE_WEBHOOK_SECRET');
  });

  test('one network cannot hold a small hall by going to pay and never paying', async () => {
    const world = await startSellingWorld();
    const admin = await world.admin();
    await onboard(world, admin);
    await admin.call(getSeller, { params: { id: admin.orgId } });
    const event = await publishEvent(admin, { capacity: 20 });
    await hold(world, event, { quantity: 10 });
    expect(await world.visitor.send(createOrder, orderRequest(event, other))).toMatchObject(refusal(tooManyHolds));
  });

  test('a sale opens once the organiser is onboarded, and pauses if Stripe stops their charges', async () => {
    const world = await startSellingWorld();
    const admin = await world.admin();
    const params = { id: admin.orgId };
    const status = async () => (await admin.call(getSeller, { params })).status;
    expect(await status()).toBe('none');
    await admin.call(startSellerOnboarding, { params });
    expect(await status()).toBe('incomplete');
    expect(await tryToPublish(admin)).toMatchObject(refusal(sellerNotReady, 'ticketTypes'));

    world.stripe.conditions.webhooks = 'never';
    expect(await textOf(visit(world, (await onboard(world, admin)).headers.get('location')))).toContain(
      'go back to Coulisses',
    );
    expect(await status()).toBe('ready');
    const event = await publishEvent(admin);
    await buy(world, event);
    expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets']);

    const accounts = world.stripe.store.all('account');
    expect(accounts).toHaveLength(1);
    world.stripe.conditions.webhooks = 'once';
    await world.stripe.ledger.setChargesEnabled(accounts[0].id, false);
    await world.runJobs();
    expect(await world.visitor.send(createOrder, orderRequest(event))).toMatchObject(refusal(cardsPaused));

    world.stripe.conditions.api = 'down';
    expect(await status()).toBe('incomplete');
    expect(await admin.send(startSellerOnboarding, { params })).toMatchObject(refusal(providerDown));
  });

  test('a webhook counts only with a right and recent signature', async () => {
    const world = await startSellingWorld();
    const admin = await world.admin();
    await onboard(world, admin);
    await world.runJobs();
    const order = await payWith(world, await publishEvent(admin), 'never');
    const [session] = world.stripe.store.all('session');
    const body = JSON.stringify({
      object: 'event',
      type: 'checkout.session.completed',
      account: session.account,
      data: { object: session },
    });
    async function deliver(secret, age = 0) {
      const time = world.now() / 1000 - age;
      const headers = {
        'stripe-signature': `t=${time},v1=${createHmac('sha256', secret).update(`${time}.${body}`).digest('hex')}`,
      };
      return (await fetch(`${world.url}/webhooks/stripe`, { method: 'POST', body, headers: secret ? headers : {} }))
        .status;
    }

    expect([await deliver(''), await deliver('whsec_other'), await deliver('whsec_selling', 301)]).toEqual([
      400, 400, 400,
    ]);
    expect(await world.mailTo(buyer.email)).toEqual([]);
    expect(await deliver('whsec_selling', 299)).toBe(204);
    expect(await headingsTo(world, buyer.email)).toEqual(['Your tickets']);
    expect(world.output.join()).not.toContain(order.url.split('/').at(-1));
  });
});
