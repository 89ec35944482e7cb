import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { onTestFailed, onTestFinished, vi } from 'vitest';
import { createStripeStandIn } from '../../../src/platform/payments/stand-in/stand-in.ts';
import { times } from '../../answers.ts';
import { createCast } from '../../cast.ts';
import { productionSettings } from '../../production.ts';
import { startSmtpReceiver } from '../../smtp-receiver.ts';
import { startNode } from './node.ts';
import { startRelay } from './relay.ts';

export const until = (check) => vi.waitUntil(check, { timeout: 180_000, interval: 50 });

const stripeKeys = { secretKey: 'sk_test_faults', webhookSecret: 'whsec_faults' };

/**
 * A production installation on loopback. Each outside service, and the database and bucket if `settings` name them, is
 * reached through one of `relays`.
 */
export async function startSite({ nodeCount = 1, ...settings } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'coulisses-faults-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  let aheadMs = 0;
  let turn = 0;
  const now = () => Date.now() + aheadMs;
  const anyNode = () => nodes[turn++ % nodes.length];

  const smtp = await startSmtpReceiver();
  onTestFinished(smtp.stop);
  const expo = globalThis.expoStandIn.openAccount();
  const { stripe, stripeUrl } = await startStripe(folder, now, () => `${anyNode().url}/webhooks/stripe`);
  const relays = {
    mail: await startRelay(smtp.url),
    push: await startRelay(globalThis.expoStandIn.url),
    payments: await startRelay(stripeUrl),
    database: await startRelay(settings.DATABASE_URL),
    storage: await startRelay(settings.S3_ENDPOINT),
  };

  const relayed = {
    ...productionSettings,
    DATA_DIR: join(folder, 'data'),
    ...settings,
    LOG_LEVEL: 'warn',
    TRUSTED_PROXIES: '127.0.0.1',
    SMTP_URL: relays.mail.through(smtp.url),
    EXPO_ACCESS_TOKEN: expo.accessToken,
    EXPO_BASE_URL: relays.push.through(globalThis.expoStandIn.url),
    STRIPE_SECRET_KEY: stripeKeys.secretKey,
    STRIPE_WEBHOOK_SECRET: stripeKeys.webhookSecret,
    ...(settings.DATABASE_URL && { DATABASE_URL: relays.database.through(settings.DATABASE_URL) }),
    ...(settings.S3_ENDPOINT && { S3_ENDPOINT: relays.storage.through(settings.S3_ENDPOINT) }),
  };
  const log = [];
  onTestFailed(() =>
    console.error(...new Set(log.map(({ msg, job, err }) => `${msg} ${job ?? ''} ${err?.message}\n`))),
  );
  const nodes = await times(nodeCount, () => startNode(relayed, { stripePort: relays.payments.port, log }));
  const orderAll = (...order) =>
    Promise.all(nodes.filter((node) => node.isRunning()).map((node) => node.order(...order)));
  const nthMailTo = (address, n) => until(() => smtp.mailTo(address)[n - 1]);

  return {
    ...createCast({ url: nodes[0].url, nthMailTo, now }),
    settings: relayed,
    nodes,
    /** Each in turn, running or not, as a balancer without health checks would give them. */
    anyNode,
    relays,
    smtp,
    expo,
    stripe,
    log,
    now,
    async travel(ms) {
      aheadMs += ms;
      await orderAll('setClock', aheadMs);
    },
    finishJobs: () => orderAll('finishJobs'),
  };
}

async function startStripe(folder, clock, webhookUrl) {
  const server = Fastify({ forceCloseConnections: true });
  const origin = () => `http://127.0.0.1:${server.server.address().port}`;
  const stripe = createStripeStandIn({ ...stripeKeys, file: join(folder, 'stripe.db'), clock, origin, webhookUrl });
  await server.register(stripe.mount).listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { stripe, stripeUrl: origin() };
}
