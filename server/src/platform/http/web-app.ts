import { notFound } from '@coulisses/contract/core/problem';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { builtFile } from '../../built-files.ts';
import { Refusal } from '../refusal.ts';

const namedByContent = /[.-][\da-f]{32}\./;

/** Serves the app's web build. Any other page address is one of the app's screens. */
export async function serveWebApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: builtFile('web'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header('cache-control', namedByContent.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/api\/|^[^?]*\./.test(request.url);
    if (!isScreen) throw new Refusal(notFound);
    return reply.sendFile('index.html');
  });
}
