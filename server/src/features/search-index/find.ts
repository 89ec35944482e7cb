import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { badCursor } from '../../platform/db/paging.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { matching, type Term } from './matching.ts';
import { type Facets, facetTokens, nameWordToken, wholeNameToken, wordsOf } from './tokens.ts';

interface Search {
  viewer: { id: string };
  kind: string;
  q: string;
  facets: Facets;
  cursor?: string;
  /** A further condition on the entry's id, applied before the limit. */
  where?: (id: Expression<string>) => Expression<SqlBool>;
}

/**
 * A page of ids in three tiers: the whole name, then words of the name, then words anywhere; newest first in each.
 * Reading tier by tier avoids ranking every match of a common word.
 */
export async function findEntries(
  { db, engine }: Reading,
  { viewer, kind, q, facets, cursor, where }: Search,
): Promise<Page<string>> {
  const tiers = tiersFor(q);
  const filters = facetTokens({ ...facets, kind }).map((token) => ({ token }));
  const start = readCursor(cursor);
  const hits: { id: string; position: string }[] = [];

  for (let tier = start.tier; tier < tiers.length && hits.length <= pageSize; tier += 1) {
    let query = db.selectFrom(matching(engine, [...(tiers[tier] ?? []), ...filters], tiers[tier - 1]));
    if (tier === start.tier && start.seq) query = query.where('seq', '<', start.seq);
    if (where) query = query.where(where(sql.ref('matches.id')));
    const rows = await query
      .where(visibleTo(viewer, 'matches.id'))
      .select(['seq', 'id'])
      .orderBy('seq', 'desc')
      .limit(pageSize + 1 - hits.length)
      .execute();
    hits.push(...rows.map(({ id, seq }) => ({ id, position: `${tier}_${seq}` })));
  }
  const nextCursor = hits.length > pageSize ? (hits[pageSize - 1]?.position ?? null) : null;
  return { items: hits.slice(0, pageSize).map(({ id }) => id), nextCursor };
}

/** Each tier includes the one before it. No text matches everything, and text without a word, nothing. */
function tiersFor(q: string): Term[][] {
  if (q.trim() === '') return [[]];
  const words = wordsOf(q);
  if (words.length === 0) return [];
  return [
    [{ token: wholeNameToken(q) }],
    words.map((word) => ({ token: nameWordToken(word), prefix: true })),
    words.map((token) => ({ token, prefix: true })),
  ];
}

function readCursor(cursor: string | undefined): { tier: number; seq?: number } {
  if (!cursor) return { tier: 0 };
  const match = /^(\d)_(\d{1,15})$/.exec(cursor);
  if (!match) throw badCursor();
  return { tier: Number(match[1]), seq: Number(match[2]) };
}

/** For lists with an order of their own: each word is in the thing's entry, or in the name of its owner. */
export function hasWords(
  { db, engine }: Reading,
  q: string,
  thing: { kind: string; id: Expression<string> },
  owner: { kind: string; id: Expression<string> },
): Expression<SqlBool> {
  const among = ({ kind, id }: typeof thing, token: string): Expression<SqlBool> => {
    const terms = [{ token, prefix: true }, ...facetTokens({ kind }).map((facet) => ({ token: facet }))];
    return sql`${id} in ${db.selectFrom(matching(engine, terms)).select('id')}`;
  };
  const tests = wordsOf(q).map((word) => sql`(${among(thing, word)} or ${among(owner, nameWordToken(word))})`);
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql`false`;
}
