import { invalidInput, requestTooLarge, serverError } from '@coulisses/contract/core/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';
import { languageOf } from './mount.ts';

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = error instanceof Refusal ? error : refusalFor(error.statusCode ?? 500);
  if (refusal.problem === serverError) request.log.error({ err: error }, 'request failed');
  reply
    .code(refusal.problem.status)
    .removeHeader('content-length')
    .removeHeader('content-disposition')
    .type('application/json')
    .send(refusal.toReply(languageOf(request)));
}

/** Fastify's own 4xx errors: malformed JSON, an unknown media type, an oversized body. */
function refusalFor(status: number): Refusal {
  if (status >= 500) return new Refusal(serverError);
  return new Refusal(status === 413 ? requestTooLarge : { ...invalidInput, status });
}
