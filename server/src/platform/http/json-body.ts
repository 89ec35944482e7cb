import { requestTooLarge } from '@coulisses/contract/core/problem';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal.ts';

/** Each value can fail validation and earn a message, so a body's size alone does not bound the work. */
const maxValues = 5000;

export function acceptJson(server: FastifyInstance): void {
  // axios on Node declares a form on a PUT that has no body, such as a Bravo.
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    if (headers['content-length'] === '0') delete headers['content-type'];
    done();
  });
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients declare JSON on a PUT or DELETE that has no body.
    if (text === '') return done(null);
    parseJson(request, text, (error, body) =>
      done(hasTooManyValues(body) ? new Refusal(requestTooLarge) : error, body),
    );
  });
}

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + children.length > maxValues) return true;
    values.push(...children);
  }
  return false;
}
