import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { gate } from './features/sessions/gate.ts';
import { features } from './features.ts';
import { openServices, type Surroundings } from './open-services.ts';
import { type Config, SetupError } from './platform/config.ts';
import { lockFolder } from './platform/db/folder-lock.ts';
import { sweepAnsweredRequests } from './platform/http/idempotency.ts';
import { createHttpServer } from './platform/http/server.ts';
import { createJobRunner, type JobRunner } from './platform/jobs/runner.ts';
import { sweep } from './platform/jobs/sweep.ts';
import { sweepLimitCounts } from './platform/limits.ts';
import { mailJobs } from './platform/mail/outbox.ts';
import type { StripeStandIn } from './platform/payments/stand-in/stand-in.ts';
import type { Services } from './platform/services.ts';

const platformJobs = [...mailJobs, sweep('backups'), sweepLimitCounts, sweepAnsweredRequests];

export interface RunningServer {
  /** Where it listens, from this machine. */
  url: string;
  metricsPort: number | undefined;
  services: Services;
  /** Not yet started, so that the caller decides when jobs run. */
  jobs: JobRunner;
  /** In local mode. */
  standIn: StripeStandIn | undefined;
  stop(): Promise<void>;
}

export async function startServer(settings: Config, surroundings: Surroundings): Promise<RunningServer> {
  const config = { ...settings };
  // Closed in reverse, at a stop or at a failed start: requests drain, then jobs, then the database.
  await using starting = new AsyncDisposableStack();
  starting.defer(lockFolder(config));
  const { services, standIn } = await openServices(config, surroundings);
  starting.defer(services.database.close);
  services.database.limitWaits();
  const jobs = await createJobRunner(services, [...platformJobs, ...features.flatMap((feature) => feature.jobs ?? [])]);
  starting.defer(jobs.stop);
  const http = await createHttpServer(services, gate, standIn ? [...features, standIn] : features);
  starting.defer(() => drain(http));
  const metrics =
    config.metrics &&
    (await (
      await import('./platform/metrics.ts')
    )
      .serveMetrics(http, services, config.metrics)
      .catch(explainPort('METRICS_PORT')));
  if (metrics) starting.defer(metrics.stop);
  await http.listen({ host: config.host, port: config.port }).catch(explainPort('PORT'));

  // With PORT=0 the system chooses the port, and links must follow.
  const { port } = http.server.address() as AddressInfo;
  config.port = port;
  config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);

  const running = starting.move();
  let stopping: Promise<void> | undefined;
  function stop(): Promise<void> {
    stopping ??= running.disposeAsync();
    return stopping;
  }
  return { url: `http://127.0.0.1:${port}`, metricsPort: metrics?.port, services, jobs, standIn, stop };
}

function drain(http: FastifyInstance): Promise<void> {
  // A connection that goes idle after closing has begun would otherwise wait out its keep-alive.
  const reaper = setInterval(() => http.server.closeIdleConnections(), 50);
  return http.close().finally(() => clearInterval(reaper));
}

function explainPort(setting: string): (error: Error & { code?: string; port?: number }) => never {
  return (error) => {
    throw error.code === 'EADDRINUSE'
      ? new SetupError(`Port ${error.port} is in use. Set ${setting} to another.`)
      : error;
  };
}
