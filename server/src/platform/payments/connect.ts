import { join } from 'node:path';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Keys } from '../keys.ts';
import { type Payments, webhookPath } from './payments.ts';
import { createStripeStandIn, type StripeStandIn } from './stand-in/stand-in.ts';
import { stripePayments } from './stripe-payments.ts';

interface Connected {
  payments?: Payments;
  standIn?: StripeStandIn;
}

/** A local server pays through a stand-in on its own port. A production one needs Stripe's keys, or takes no cards. */
export function connectPayments(config: Config, keys: Keys, clock: Clock, stripePort?: () => number): Connected {
  if (config.mode === 'production') return { payments: config.stripe && stripePayments(config.stripe, stripePort) };
  const testKeys = {
    secretKey: `sk_test_${keys.hash('stand-in', 'api')}`,
    webhookSecret: `whsec_${keys.hash('stand-in', 'webhooks')}`,
  };
  const standIn = createStripeStandIn({
    ...testKeys,
    clock,
    file: join(config.dataDir, 'test-payments.db'),
    origin: () => config.publicUrl,
    webhookUrl: () => `http://127.0.0.1:${config.port}${webhookPath}`,
  });
  return { payments: stripePayments(testKeys, () => config.port), standIn };
}
