import type { PersonSummary } from '@coulisses/contract/summaries';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { visibleUser } from '../profiles/access.ts';
import { findEntries } from '../search-index/find.ts';
import type { Facets } from '../search-index/tokens.ts';
import { inOrder, peopleById } from '../summaries/queries.ts';

const wanted = 8;

/** People in the viewer's fields and city, then in their fields, then in their city. */
export async function suggestPeople(read: Reading, viewer: Viewer): Promise<PersonSummary[]> {
  const { cityId: city, ...profile } = await visibleUser(read, viewer, viewer.id);
  const fields = fromJson(profile.fields);
  const circles: Facets[][] = [
    fields.map((field) => ({ field, city })),
    fields.map((field) => ({ field })),
    [{ city }],
  ];

  const isNew = (id: Expression<string>): Expression<SqlBool> =>
    sql`${id} <> ${viewer.id} and not exists (select 1 from follows where "followerId" = ${viewer.id} and "targetId" = ${id})`;

  const suggested = new Set<string>();
  for (const circle of circles) {
    if (suggested.size >= wanted) break;
    const pages = await Promise.all(
      circle.map((facets) => findEntries(read, { viewer, kind: 'person', q: '', facets, where: isNew })),
    );
    const found = pages.flatMap(({ items }) => items);
    for (const id of await latestToPostFirst(read, found)) suggested.add(id);
  }
  const ids = [...suggested].slice(0, wanted);
  return inOrder(ids, await peopleById(read, ids));
}

/** Following someone who never posts would leave the feed empty. */
async function latestToPostFirst({ db }: Reading, userIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy(sql`coalesce((select max(id) from posts where "authorId" = users.id), '')`, 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}
