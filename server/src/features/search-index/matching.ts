import { type AliasedRawBuilder, sql } from 'kysely';
import type { Engine } from '../../platform/db/database.ts';

/** A condition on an entry's tokens. No list is empty. */
export type Match = string | { prefix: string } | { all: Match[]; but?: Match[] } | { any: Match[] };

const syntax = {
  postgres: { quote: "'", prefix: ':*', and: ' & ', or: ' | ', andNot: ' & !' },
  sqlite: { quote: '"', prefix: '*', and: ' AND ', or: ' OR ', andNot: ' NOT ' },
};

function written(engine: Engine, match: Match): string {
  const { quote, prefix, and, or, andNot } = syntax[engine];
  const list = (parts: Match[], joint: string): string => `(${parts.map((part) => written(engine, part)).join(joint)})`;
  if (typeof match === 'string') return quote + match + quote;
  if ('prefix' in match) return quote + match.prefix + quote + prefix;
  if ('any' in match) return list(match.any, or);
  return match.but?.length ? `(${list(match.all, and)}${andNot}${list(match.but, or)})` : list(match.all, and);
}

export function matching(engine: Engine, match: Match): AliasedRawBuilder<{ position: number; id: string }, 'matches'> {
  const query = written(engine, match);
  const rows =
    engine === 'postgres'
      ? sql<never>`(select position, id, x, y, z from "searchEntries" where vector @@ ${query}::tsquery)`
      : sql<never>`(
          select searchText.rowid as position, id, x, y, z
          from searchText cross join searchEntries on searchEntries.position = searchText.rowid
          where searchText match ${query}
        )`;
  return rows.as('matches');
}
