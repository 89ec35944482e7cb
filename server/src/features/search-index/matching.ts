import { type AliasedRawBuilder, sql } from 'kysely';
import type { Engine } from '../../platform/db/database.ts';

export interface Term {
  token: string;
  prefix?: boolean;
}

export type Matches = AliasedRawBuilder<{ seq: number; id: string }, 'matches'>;

/** The entries that have all of `terms` and not all of `unless`. This is the only place that knows the engines. */
export function matching(engine: Engine, terms: Term[], unless: Term[] = []): Matches {
  if (engine === 'postgres') {
    const all = (list: Term[]): string =>
      list.map(({ token, prefix }) => `'${token}'${prefix ? ':*' : ''}`).join(' & ');
    const query = unless.length > 0 ? `${all(terms)} & !(${all(unless)})` : all(terms);
    return sql<never>`(select seq, id from "searchEntries" where vector @@ ${query}::tsquery)`.as('matches');
  }
  const all = (list: Term[]): string => list.map(({ token, prefix }) => `"${token}"${prefix ? '*' : ''}`).join(' AND ');
  const query = unless.length > 0 ? `(${all(terms)}) NOT (${all(unless)})` : all(terms);
  return sql<never>`(
    select searchText.rowid as seq, id from searchText cross join searchEntries on searchEntries.seq = searchText.rowid
    where searchText match ${query}
  )`.as('matches');
}
