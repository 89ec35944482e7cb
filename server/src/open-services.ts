import { mkdir } from 'node:fs/promises';
import { type DestinationStream, pino } from 'pino';
import { migrations } from './migrations/all.ts';
import type { Clock } from './platform/clock.ts';
import type { Config } from './platform/config.ts';
import { migrate } from './platform/db/migrate.ts';
import { openDatabase } from './platform/db/open.ts';
import { createFetcher } from './platform/fetcher.ts';
import { openFiles } from './platform/files/open.ts';
import { claimInstallation } from './platform/installation.ts';
import { createMailer } from './platform/mail/mailer.ts';
import { connectPayments } from './platform/payments/connect.ts';
import type { StripeStandIn } from './platform/payments/stand-in/stand-in.ts';
import { createPushGateway } from './platform/push/gateway.ts';
import type { Services } from './platform/services.ts';

export interface Surroundings {
  clock: Clock;
  /** Where the log goes, and in local mode each mail. */
  output: DestinationStream;
  /** Lets a test of production mode put a stand-in on loopback in Stripe's place. No setting can. */
  stripePort?: () => number;
}

/** Everything that the server and the operator's commands work through. The caller closes the database. */
export async function openServices(
  config: Config,
  { clock, output, stripePort }: Surroundings,
): Promise<{ services: Services; standIn: StripeStandIn | undefined }> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(config, clock);
  try {
    const keys = await database.write(async (tx) => {
      await migrate(tx, migrations);
      return claimInstallation(tx, config);
    });
    database.keyWith(keys);
    const { payments, standIn } = connectPayments(config, keys, clock, stripePort);
    const services: Services = {
      config,
      database,
      log: pino({ level: config.logLevel }, output),
      keys,
      payments,
      mailer: createMailer(config, (text) => output.write(text)),
      fetcher: createFetcher(),
      push: await createPushGateway(config),
      files: await openFiles(config),
    };
    return { services, standIn };
  } catch (error) {
    await database.close();
    throw error;
  }
}
