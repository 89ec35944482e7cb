import type { SubjectKind } from '@coulisses/contract/moderation';
import { fold } from '@coulisses/contract/rules/fold';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { enqueue, type JobName } from '../../platform/jobs/job.ts';

declare module '../../platform/db/database.ts' {
  interface Tables {
    /** Each a word or a phrase, folded. */
    filteredWords: { words: string };
  }
}

export interface Screened {
  kind: Exclude<SubjectKind, 'message'>;
  id: string;
}

export const flagWords: JobName<Screened> = { name: 'flag-words' };

export async function filteredWords({ db }: Reading): Promise<string[]> {
  return (await db.selectFrom('filteredWords').select('words').orderBy('words').execute()).map(({ words }) => words);
}

/** Whole words only, whatever their case, accents and punctuation. */
export async function filteredWordsIn(read: Reading, texts: string[]): Promise<string[]> {
  const folded = ` ${texts.map(fold).join(' | ')} `;
  return (await filteredWords(read)).filter((words) => folded.includes(` ${words} `));
}

/** Call it with whatever was typed for something that others will read. A match changes and delays nothing. */
export async function screenWords(tx: Transaction, subject: Screened, typed: unknown): Promise<void> {
  if ((await filteredWordsIn(tx, textsIn(typed))).length > 0) await enqueue(tx, flagWords, subject);
}

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

export async function addFilteredWords({ db }: Transaction, phrases: string[]): Promise<void> {
  await db
    .insertInto('filteredWords')
    .values(phrases.map((phrase) => ({ words: fold(phrase) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFilteredWords({ db }: Transaction, phrases: string[]): Promise<void> {
  await db.deleteFrom('filteredWords').where('words', 'in', phrases.map(fold)).execute();
}
