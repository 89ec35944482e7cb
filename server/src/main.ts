import type { AddressInfo } from 'node:net';
import { gate } from './features/sessions/gate.ts';
import { features } from './features.ts';
import { openServices, type Surroundings } from './open-services.ts';
import { type Config, SetupError } from './platform/config.ts';
import { sweepAnsweredRequests } from './platform/http/idempotency.ts';
import { createHttpServer } from './platform/http/server.ts';
import { createJobRunner, type JobRunner } from './platform/jobs/runner.ts';
import { sweepLimitCounts } from './platform/limits.ts';
import { deliverMail, deliverUrgentMail } from './platform/mail/outbox.ts';
import type { StripeStandIn } from './platform/payments/stand-in/stand-in.ts';
import type { Services } from './platform/services.ts';

const platformJobs = [deliverMail, deliverUrgentMail, sweepLimitCounts, sweepAnsweredRequests];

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

export async function startServer(settings: Config, surroundings: Surroundings): Promise<RunningServer> {
  const config = { ...settings };
  const { services, standIn } = await openServices(config, surroundings);
  const { database } = services;
  try {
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
