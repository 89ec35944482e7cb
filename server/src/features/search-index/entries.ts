import type { Generated } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { type Facets, facetTokens, nameWordToken, wholeNameToken, wordsOf } from './tokens.ts';

declare module '../../platform/db/database.ts' {
  interface Tables {
    searchEntries: { seq: Generated<number>; id: string; tokens: string };
  }
}

export interface Entry {
  id: string;
  kind: string;
  name: string;
  /** Everything else that it can be found by. */
  texts: string[];
  facets?: Facets;
}

export async function indexEntry({ db }: Transaction, { id, kind, name, texts, facets }: Entry): Promise<void> {
  const tokens = [
    wholeNameToken(name),
    ...wordsOf(name).map(nameWordToken),
    ...wordsOf([name, ...texts].join(' ')),
    ...facetTokens({ ...facets, kind }),
  ].join(' ');
  await db
    .insertInto('searchEntries')
    .values({ id, tokens })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ tokens }).where('searchEntries.tokens', '!=', tokens))
    .execute();
}

export async function unindexEntries({ db }: Transaction, ids: string[]): Promise<void> {
  await db.deleteFrom('searchEntries').where('id', 'in', ids).execute();
}
