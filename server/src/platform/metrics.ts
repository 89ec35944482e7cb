import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { second } from './clock.ts';
import type { Config } from './config.ts';
import { countJobs } from './jobs/queue-state.ts';
import { mailJobs } from './mail/outbox.ts';
import type { Services } from './services.ts';

export interface Metrics {
  port: number;
  stop(): Promise<void>;
}

/** On a port of their own, so that no rule of the proxy has to keep the public out. */
export async function serveMetrics(
  http: FastifyInstance,
  services: Services,
  { host, port }: NonNullable<Config['metrics']>,
): Promise<Metrics> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(http, registry);
  const readQueue = watchQueue(services, registry);
  const server = createServer(async (_, response) => {
    await readQueue();
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  await once(server.listen(port, host), 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => server[Symbol.asyncDispose]() };
}

function timeRequests(http: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'coulisses_request_seconds',
    help: 'Time taken to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    durations.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / second);
    done();
  });
}

function watchQueue({ database }: Services, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `coulisses_${name}`, help, labelNames, registers: [registry] });
  const up = gauge('database_up', '1 if the database answered this scrape');
  const jobs = gauge('jobs', 'Jobs that are due, retrying or failed for good', ['name', 'state']);
  const wait = gauge('job_wait_seconds', 'How long the oldest due job has waited');
  const failedMail = gauge('mail_failed', 'Mails that were given up');

  return async () => {
    const read = database.read();
    const counts = await countJobs(read).catch(() => undefined);
    up.set(counts ? 1 : 0);
    if (!counts) return;
    for (const metric of [jobs, failedMail]) metric.reset();
    for (const count of counts) {
      for (const state of ['due', 'retrying', 'failed'] as const) jobs.set({ name: count.name, state }, count[state]);
      if (mailJobs.some(({ name }) => name === count.name)) failedMail.inc(count.failed);
    }
    wait.set((read.now - Math.min(read.now, ...counts.flatMap(({ oldestDueAt }) => oldestDueAt ?? []))) / second);
  };
}
