import type { Endpoint } from '@coulisses/contract/core/endpoint';
import { problemReply } from '@coulisses/contract/core/problem';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';

const file = { type: 'string', format: 'binary' };

/** Serves the contract as a page at `/api/docs`, and as OpenAPI at `/api/docs/json`. */
export async function serveApiDocs(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Coulisses API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({
      url,
      schema: route.config?.endpoint ? describe(route.config.endpoint) : { hide: true },
    }),
  });
  // The base layout has no top bar, whose logo carries an inline style that our policy refuses.
  await server.register(swaggerUi, {
    routePrefix: '/api/docs',
    theme: { title: 'Coulisses API' },
    uiConfig: { layout: 'BaseLayout' },
  });
}

function describe({
  path,
  summary,
  audience,
  query,
  body,
  takesFile,
  creates,
  perDay,
  reply,
}: Endpoint): FastifySchema {
  const input = (schema: z.ZodType): object => z.toJSONSchema(schema, { io: 'input' });
  return {
    summary,
    ...(perDay && { description: `At most ${perDay} a day for each account.` }),
    tags: [path.split('/')[1] ?? ''],
    security: audience === 'public' ? [] : [{ bearer: [] }],
    ...(query && { querystring: input(query) }),
    ...(body && { body: input(body) }),
    ...(takesFile && { consumes: ['multipart/form-data'], body: { type: 'object', properties: { file } } }),
    ...(creates && { headers: input(z.object({ 'Idempotency-Key': z.string().optional() })) }),
    response: { ...success(reply, creates), '4xx': z.toJSONSchema(problemReply) },
  };
}

function success(reply: Endpoint['reply'], creates: Endpoint['creates']): object {
  if (!reply) return { 204: { type: 'null' } };
  if (typeof reply === 'string') return { 200: { content: { [reply]: { schema: file } } } };
  return { [creates ? 201 : 200]: z.toJSONSchema(reply) };
}
