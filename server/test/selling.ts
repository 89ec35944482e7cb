import { join } from 'node:path';
import { getSales, listGuests } from '@coulisses/contract/orders';
import Fastify from 'fastify';
import { convert } from 'html-to-text';
import { expect, onTestFinished } from 'vitest';
import { createStripeStandIn } from '../src/platform/payments/stand-in/stand-in.ts';
import { publishEvent } from './events.ts';
import { startProductionWorld } from './production.ts';
import { migratedStorage } from './storage.ts';

export const minutes = (count) => count * 60_000;

/** A production world with Stripe's keys, whose Stripe is a stand-in on a loopback port of its own. */
export async function startSellingWorld() {
  const keys = { secretKey: 'sk_test_selling', webhookSecret: 'whsec_selling' };
  const storage = await migratedStorage();
  const server = Fastify({ forceCloseConnections: true });
  const port = () => server.server.address().port;
  const world = await startProductionWorld({
    ...storage,
    STRIPE_SECRET_KEY: keys.secretKey,
    STRIPE_WEBHOOK_SECRET: keys.webhookSecret,
    stripePort: port,
  });
  const stripe = createStripeStandIn({
    ...keys,
    file: join(storage.DATA_DIR, 'stand-in.db'),
    clock: world.now,
    origin: () => `http://127.0.0.1:${port()}`,
    webhookUrl: () => `${world.url}/webhooks/stripe`,
  });
  stripe.conditions.approvesAtOnce = false;
  await server.register(stripe.mount).listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { ...world, stripe };
}

/** An event with its organiser, and what the organiser can see of it. */
export async function boxOffice(world, changes) {
  const admin = await world.admin();
  const event = await publishEvent(admin, changes);
  const params = { id: event.id };
  const guests = async (q) => (await admin.call(listGuests, { params, query: { q } })).items;
  return {
    admin,
    event,
    params,
    guests,
    order: async ({ id }) => (await guests()).find((order) => order.id === id),
    /** It also checks the stored counts against the rows that they count. */
    async sales() {
      const sales = await admin.call(getSales, { params });
      const orders = await world.services.database
        .read()
        .db.selectFrom('orders')
        .selectAll()
        .where('eventId', '=', event.id)
        .execute();
      const places = (status) => orders.reduce((sum, order) => sum + (order.status === status ? order.places : 0), 0);
      expect(sales).toMatchObject({ sold: places('confirmed'), held: places('held') });
      return sales;
    },
  };
}

/** Moves the clock on, and runs the jobs that fall due. */
export async function wait(world, ms) {
  world.travel(ms);
  await world.runJobs();
}

/** The part of each subject before its colon, which says what the mail is. */
export const headingsTo = async (world, address) =>
  (await world.mailTo(address)).map(({ subject }) => subject.split(/\s?:/)[0]);

export const refundsMade = (world) => world.stripe.store.all('intent').flatMap(({ refunds }) => refunds);

/** What a page says, with plain spaces. */
export const textOf = async (response) =>
  convert(await (await response).text(), {
    wordwrap: false,
    selectors: ['h1', 'h2', 'h3'].map((selector) => ({ selector, options: { uppercase: false } })),
  }).replace(/\s+/g, ' ');
