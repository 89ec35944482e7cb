import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Visit } from '../visit.ts';

export function sendXml({ request, reply }: Visit, type: string, xml: string): FastifyReply {
  const etag = `"${hash('sha256', xml, 'base64url')}"`;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-language, cookie' });
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type(`${type}; charset=utf-8`).send(xml);
}
