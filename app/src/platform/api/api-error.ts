import type { Phrase } from '@coulisses/contract/core/language';
import { type ProblemReply, serverError } from '@coulisses/contract/core/problem';
import type { Translate } from '../language';

/** The API's own, explicit refusal. Any other error is an outage, after which the same request may succeed. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ProblemReply) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function isRefusal(error: unknown, { code }: { code: string }): boolean {
  return error instanceof Refused && error.code === code;
}

/** Whether the server now withholds what was asked for, so that a cached copy must not be shown. */
export function isWithheld(error: unknown): boolean {
  return error instanceof Refused && (error.status === 403 || error.status === 404);
}

export function messageFor(error: unknown, t: Translate, outage: Phrase = serverError.message): string {
  return error instanceof Refused ? error.message : t(outage);
}
