import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { type DestinationStream, pino } from 'pino';
import { gate } from './features/sessions/gate.ts';
import { features } from './features.ts';
import { migrations } from './migrations/all.ts';
import type { Clock } from './platform/clock.ts';
import { type Config, SetupError } from './platform/config.ts';
import { migrate } from './platform/db/migrate.ts';
import { openDatabase } from './platform/db/open.ts';
import { diskStore } from './platform/files/disk-store.ts';
import { sweepAnsweredRequests } from './platform/http/idempotency.ts';
import { createHttpServer } from './platform/http/server.ts';
import { claimInstallation } from './platform/installation.ts';
import { createJobRunner, type JobRunner } from './platform/jobs/runner.ts';
import { sweepLimitCounts } from './platform/limits.ts';
import { createMailer } from './platform/mail/mailer.ts';
import { deliverMail } from './platform/mail/outbox.ts';
import { connectPayments } from './platform/payments/connect.ts';
import type { StripeStandIn } from './platform/payments/stand-in/stand-in.ts';
import { createPushGateway } from './platform/push/gateway.ts';
import type { Services } from './platform/services.ts';

const platformJobs = [deliverMail, sweepLimitCounts, sweepAnsweredRequests];

export interface Surroundings {
  clock: Clock;
  /** Where the log goes, and in local mode each mail. */
  output: DestinationStream;
  /** Lets a test of production mode put a stand-in on loopback in Stripe's place. No setting can. */
  stripePort?: () => number;
}

export interface RunningServer {
  /** Where it listens, from this machine. */
  url: string;
  services: Services;
  /** Not yet started, so that the caller decides when jobs run. */
  jobs: JobRunner;
  /** In local mode. */
  standIn: StripeStandIn | undefined;
  stop(): Promise<void>;
}

export async function startServer(
  settings: Config,
  { clock, output, stripePort }: Surroundings,
): Promise<RunningServer> {
  const config = { ...settings };
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(config, clock);
  try {
    await migrate(database, migrations);
    const keys = await claimInstallation(database, config);
    const { payments, standIn } = connectPayments(config, keys, clock, stripePort);
    const services: Services = {
      config,
      database,
      log: pino({ level: config.logLevel }, output),
      keys,
      payments,
      mailer: createMailer(config, (text) => output.write(text)),
      push: createPushGateway(config),
      files: diskStore(join(config.dataDir, 'files')),
    };
    const jobs = await createJobRunner(services, [
      ...platformJobs,
      ...features.flatMap((feature) => feature.jobs ?? []),
    ]);
    const http = await createHttpServer(services, gate, standIn ? [...features, standIn] : features);
    await http.listen({ host: config.host, port: config.port }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? new SetupError(`Port ${config.port} is in use. Set PORT to another.`) : error;
    });
    // With PORT=0 the system chooses the port, and links must follow.
    const { port } = http.server.address() as AddressInfo;
    config.port = port;
    config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);

    function closeHttp(): Promise<void> {
      // A connection that goes idle after closing has begun would otherwise wait out its keep-alive.
      const reaper = setInterval(() => http.server.closeIdleConnections(), 50);
      return http.close().finally(() => clearInterval(reaper));
    }

    let stopping: Promise<void> | undefined;
    function stop(): Promise<void> {
      stopping ??= closeHttp().then(jobs.stop).then(database.close);
      return stopping;
    }
    return { url: `http://127.0.0.1:${port}`, services, jobs, standIn, stop };
  } catch (error) {
    await database.close();
    throw error;
  }
}
