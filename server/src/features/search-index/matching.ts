import { pageSize } from '@coulisses/contract/core/endpoint';
import { type AliasedRawBuilder, type Expression, type SqlBool, sql } from 'kysely';
import type { Db, Engine, Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { visibleTo } from '../visibility/visible-to.ts';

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

/**
 * FTS5 moves every part of an AND at each step, and a filter's list is long. So an exclusion of nothing keeps what
 * is sought apart, and the filters are consulted only where it matches.
 */
export function filteredBy(filters: Match[], sought: Match[]): Match[] {
  return sought.length > 1 ? [{ all: sought, but: ['_'] }, ...filters] : [...sought, ...filters];
}

export interface Hit {
  id: string;
  position: number;
}

/** Each of the 32 standings has 2⁴⁰ positions, and those of an entry without one come last. */
export const hasStanding = ({ position }: Hit): boolean => position < 31 * 2 ** 40;

function entriesMatching(engine: Engine, query: string, after: number): AliasedRawBuilder<Hit, 'matches'> {
  // The driver binds a number as a float, to which FTS5 would not skip.
  const start = sql`cast(${after} as bigint)`;
  // The offset hides the page's limit from PostgreSQL. It overrates rare words, and would walk every entry for them.
  const rows =
    engine === 'postgres'
      ? sql<never>`(
          select position, id, x, y, z from "searchEntries"
          where vector @@ ${query}::tsquery and position > ${start} order by position offset 0
        )`
      : sql<never>`(
          select searchText.rowid as position, id, x, y, z
          from searchText cross join searchEntries on searchEntries.position = searchText.rowid
          where searchText match ${query} and searchText.rowid > ${start}
        )`;
  return rows.as('matches');
}

interface Wanted {
  query: string;
  viewerId: string;
  after: number;
}

function hitsOn(engine: Engine, where: Expression<SqlBool>[] = []) {
  return (db: Db, { query, viewerId, after }: Wanted) =>
    db
      .selectFrom(entriesMatching(engine, query, after))
      .select(['position', 'id'])
      .where((eb) => eb.and([...where, visibleTo({ id: viewerId }, 'matches.id')]))
      .orderBy('position')
      .limit(sql.lit(pageSize + 1));
}

const hitsByTokens = { sqlite: prepared(hitsOn('sqlite')), postgres: prepared(hitsOn('postgres')) };

/** A page and one more of the visible matches, after a position. `where` holds further conditions on `matches`. */
export function readHits(
  read: Reading,
  viewer: { id: string },
  match: Match,
  where: Expression<SqlBool>[],
  after: number = 0,
): Promise<Hit[]> {
  const { db, engine } = read;
  const wanted = { query: written(engine, match), viewerId: viewer.id, after };
  return where.length > 0 ? hitsOn(engine, where)(db, wanted).execute() : hitsByTokens[engine](read, wanted);
}
