import { type Language, type PhraseValues, translate } from '@coulisses/contract/core/language';
import { notFound, type Problem, type ProblemReply, serverError, unavailable } from '@coulisses/contract/core/problem';
import { Outage } from './outage.ts';

interface Details {
  /** The request field to show the message beside. */
  field?: string;
  values?: PhraseValues;
  /** Messages by field, already in the caller's language. */
  fields?: Record<string, string>;
}

/** Thrown to answer with a 4xx. Inside a transaction it also rolls it back. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly details: Details;

  constructor(problem: Problem, details: Details = {}) {
    super(problem.code);
    this.problem = problem;
    this.details = details;
  }

  toReply(language: Language): ProblemReply {
    const { field, values, fields } = this.details;
    const message = translate(this.problem.message, language, values);
    return { code: this.problem.code, message, fields: field ? { [field]: message } : fields };
  }
}

/** What the caller is told of an error. Whatever is not a refusal is ours, and its cause goes to the log alone. */
export function refusalOf(error: unknown, log: { error(details: object, message: string): void }): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'request failed');
  return new Refusal(error instanceof Outage ? unavailable : serverError);
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new Refusal(notFound);
  return row;
}
