import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { minute } from '../clock.ts';
import type { Feature } from '../feature.ts';
import { serveFonts } from '../pages/fonts.ts';
import type { Services } from '../services.ts';
import { serveApiDocs } from './api-docs.ts';
import { answerError } from './errors.ts';
import { serveHealth } from './health.ts';
import { acceptJson } from './json-body.ts';
import { type Gate, mountRoutes } from './mount.ts';
import { setSecurityHeaders } from './security-headers.ts';
import { takeTurns } from './turns.ts';
import { serveWebApp } from './web-app.ts';

export async function createHttpServer(services: Services, gate: Gate, features: Feature[]): Promise<FastifyInstance> {
  const { config } = services;
  const server = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: 512 * 1024,
    requestTimeout: 10 * minute,
    // A request that arrives on an open connection during a stop is served, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  server.setErrorHandler(answerError);
  takeTurns(server);
  acceptJson(server);
  // The route's pattern and not its address, which can hold a token or someone's search.
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime }, 'request');
    done();
  });

  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  setSecurityHeaders(server, config);
  await server.register(cookie);
  await server.register(multipart);
  await serveApiDocs(server);

  serveHealth(server, services);
  mountRoutes(
    server,
    services,
    gate,
    features.flatMap((feature) => feature.routes ?? []),
  );
  for (const { mount } of features) if (mount) await server.register(async (scope) => mount(scope, services));
  serveFonts(server);
  await serveWebApp(server);
  return server;
}
