import { type Language, type Phrase, type PhraseValues, translate } from '@coulisses/contract/core/language';
import { notFound } from '@coulisses/contract/core/problem';
import { id } from '@coulisses/contract/core/values';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Reading, Transaction } from '../platform/db/database.ts';
import { pageLanguage } from '../platform/pages/language.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Services } from '../platform/services.ts';

type Say = (phrase: Phrase, values?: PhraseValues) => string;
export type Fields = Record<string, string | undefined>;

/** One request to the website. */
export interface Visit {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
  origin: string;
  language: Language;
  say: Say;
  params: { id: string; key: string; proof?: string };
  query: Fields;
  form: Fields;
  read: Reading;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

export interface Page {
  method: 'GET' | 'POST';
  path: string;
  answer(visit: Visit): Promise<unknown>;
}

export const get = (path: string, answer: Page['answer']): Page => ({ method: 'GET', path, answer });
export const post = (path: string, answer: Page['answer']): Page => ({ method: 'POST', path, answer });

export function visitOf(services: Services, request: FastifyRequest, reply: FastifyReply): Visit {
  const language = pageLanguage(request);
  return {
    services,
    request,
    reply,
    language,
    origin: services.config.publicUrl,
    say: (phrase, values) => translate(phrase, language, values),
    params: request.params as Visit['params'],
    query: textsIn(request.query),
    form: textsIn(request.body),
    read: services.database.read(language),
    write: (work) => services.database.write(work, language),
  };
}

export function checkParams({ params }: Visit): void {
  if (Object.values(params).some((value) => !id.safeParse(value).success)) throw new Refusal(notFound);
}

/** A field given twice arrives as a list, which no page here asks for. */
function textsIn(fields: unknown): Fields {
  return Object.fromEntries(Object.entries(fields ?? {}).filter(([, value]) => typeof value === 'string'));
}
