import type { PersonSummary } from '@coulisses/contract/summaries';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { visibleUser } from '../profiles/access.ts';
import { inOrder, peopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const wanted = 8;
const consideredPerCircle = 60;

/** People in the viewer's fields and city, then in their fields, then in their city. */
export async function suggestPeople(read: Reading, viewer: Viewer): Promise<PersonSummary[]> {
  const { cityId, fields } = await visibleUser(read, viewer, viewer.id);
  const eb = expressionBuilder<Tables, 'users'>();
  const inCity = eb('cityId', '=', cityId);
  const inFields = eb.or(fromJson(fields).map((field) => sql<SqlBool>`fields like ${`%"${field}"%`}`));

  const suggested = new Set<string>();
  for (const circle of [inCity.and(inFields), inFields, inCity]) {
    if (suggested.size >= wanted) break;
    for (const id of await newcomers(read, viewer, circle)) suggested.add(id);
  }
  const ids = [...suggested].slice(0, wanted);
  return inOrder(ids, await peopleById(read, ids));
}

/** The circle's latest arrivals, the last to post first: following someone who never posts leaves the feed empty. */
async function newcomers({ db }: Reading, viewer: Viewer, circle: Expression<SqlBool>): Promise<string[]> {
  const candidates = db
    .selectFrom('users')
    .select('id')
    .where(circle)
    .where('id', '!=', viewer.id)
    .where('id', 'not in', db.selectFrom('follows').select('targetId').where('followerId', '=', viewer.id))
    .where(visibleTo(viewer, 'users.id'))
    .orderBy('id', 'desc')
    .limit(consideredPerCircle);
  const rows = await db
    .selectFrom(candidates.as('candidates'))
    .select('id')
    .orderBy(sql`coalesce((select max(id) from posts where "authorId" = candidates.id), '')`, 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id }) => id);
}
