import { invalidInput, requestTooLarge } from '@coulisses/contract/core/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, refusalOf } from '../refusal.ts';
import { languageOf } from './mount.ts';

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  reply
    .code(refusal.problem.status)
    .removeHeader('content-length')
    .removeHeader('content-disposition')
    .type('application/json')
    .send(refusal.toReply(languageOf(request)));
}

/** Also words Fastify's own 4xx errors: malformed JSON, an unknown media type, an oversized body. */
export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  const { statusCode: status = 500 } = error as FastifyError;
  if (status >= 500) return refusalOf(error, request.log);
  return new Refusal(status === 413 ? requestTooLarge : { ...invalidInput, status });
}
