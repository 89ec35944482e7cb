import type { Endpoint } from '@coulisses/contract/core/endpoint';
import { type Language, preferredLanguage } from '@coulisses/contract/core/language';
import { invalidInput, issueMessages, messagesByField, notFound } from '@coulisses/contract/core/problem';
import { id } from '@coulisses/contract/core/values';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Transaction } from '../db/database.ts';
import { spendDaily } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { limitFilesAtOnce } from './files-at-once.ts';
import { createOnce } from './idempotency.ts';
import type { Call, Download, Route, Viewer } from './route.ts';

/** The part of access control that needs to know about sessions. */
export interface Gate {
  admit(services: Services, audience: 'account' | 'member', bearerToken: string | undefined): Promise<Viewer>;
  holdAccount(tx: Transaction, viewer: Viewer): Promise<void>;
}

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export function languageOf(request: FastifyRequest): Language {
  return preferredLanguage(request.headers['accept-language']?.split(',') ?? []);
}

export function mountRoutes(server: FastifyInstance, services: Services, gate: Gate, routes: Route[]): void {
  server.decorateRequest('viewer', undefined);
  const amongOwnFiles = limitFilesAtOnce();
  for (const { endpoint, handle } of routes) {
    server.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      config: { endpoint },
      // Before the body is read, so that a stranger cannot make the server take in a file.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (endpoint.audience === 'public') return;
        const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
        request.viewer = await gate.admit(services, endpoint.audience, token);
      },
      async handler(request, reply) {
        const call = callFor(endpoint, services, gate, request, reply);
        const senderId = endpoint.takesFile && request.viewer?.id;
        return send(reply, endpoint, await (senderId ? amongOwnFiles(senderId, () => handle(call)) : handle(call)));
      },
    });
  }
}

function callFor(
  endpoint: Endpoint,
  services: Services,
  gate: Gate,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Endpoint> {
  const language = languageOf(request);
  const { viewer } = request;
  const params = request.params as Record<string, string>;
  if (Object.values(params).some((value) => !id.safeParse(value).success)) throw new Refusal(notFound);
  const query = endpoint.query && parse(endpoint.query, withoutBlanks(request.query), language);
  const body = endpoint.body && parse(endpoint.body, request.body ?? {}, language);

  const write: Call<Endpoint>['write'] = (work) =>
    services.database.write(async (tx) => {
      if (viewer) await gate.holdAccount(tx, viewer);
      return work(tx);
    }, language);

  const create: Call<Endpoint>['create'] = (make, content) => {
    // Inside the work, so that neither a repeat nor a refusal counts.
    async function work(tx: Transaction): Promise<string> {
      if (viewer && endpoint.perDay) await spendDaily(tx, { name: endpoint.path, max: endpoint.perDay }, viewer.id);
      return make(tx);
    }
    const key = request.headers['idempotency-key'];
    if (!key) return write(work);
    const fingerprint = services.keys.hash('request', JSON.stringify([viewer?.id, request.url, key, body, content]));
    return write((tx) => createOnce(tx, fingerprint, viewer?.id, work));
  };

  const read = services.database.read(language);
  return { params, query, body, viewer, read, write, create, services, request, reply } as Call<Endpoint>;
}

/** `?field=&q=` means no filter. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

export function parse<Output>(schema: z.ZodType<Output>, input: unknown, language: Language): Output {
  const result = schema.safeParse(input, { error: issueMessages(language) });
  if (!result.success) throw new Refusal(invalidInput, { fields: messagesByField(result.error) });
  return result.data;
}

/** At a route's first use, which keeps the start quick. */
const compiled = new LRUCache<z.ZodType, z.ZodType>({ max: 1000, memoMethod: (schema) => z.compile(schema) });

function send(reply: FastifyReply, endpoint: Endpoint, answer: unknown): FastifyReply {
  if (!endpoint.reply) return reply.code(204).send();
  if (typeof endpoint.reply === 'string') {
    const { name, stream, size } = answer as Download;
    if (size !== undefined) reply.header('content-length', size);
    return reply.type(endpoint.reply).header('content-disposition', contentDisposition(name)).send(stream);
  }
  // Parsing drops whatever the contract does not list, so a stray column cannot leak.
  return reply.code(endpoint.creates ? 201 : 200).send(compiled.memo(endpoint.reply).parse(answer));
}
