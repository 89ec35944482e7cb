import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { searchPeople } from '@coulisses/contract/search';
import type { Reason } from '@coulisses/contract/search-query';
import { sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { availabilityOf, freeBetween } from '../availability/queries.ts';
import { type AgreedCredit, agreedCredits, confirmedProjectIds } from '../projects/index-credits.ts';
import { findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder, peopleById } from '../summaries/queries.ts';
import { circleOf } from './circle.ts';

type PeopleQuery = Query<typeof searchPeople>;

export function periodOf({ freeFrom, freeTo }: PeopleQuery): { from: string; to: string } | undefined {
  const from = freeFrom ?? freeTo;
  return from ? { from, to: freeTo ?? from } : undefined;
}

export function peopleSearch(viewer: { id: string }, query: PeopleQuery): Search {
  const period = periodOf(query);
  const where = period ? [freeBetween('matches.id', period)] : [];
  // The facet spares asking about everyone who never opted in.
  const facets = { field: query.field, findable: period && 'yes' };
  return { viewer, kind: 'person', query, facets, where, mayLoosen: true };
}

export async function findPeople(
  read: Reading,
  viewer: { id: string },
  query: PeopleQuery,
): Promise<Reply<typeof searchPeople>> {
  const circle = await circleOf(read, viewer);
  const found = await findEntries(read, { ...peopleSearch(viewer, query), favoured: { project: [...circle.keys()] } });
  const ids = found.items;
  const period = periodOf(query);
  const [people, passages, credits, availability] = await Promise.all([
    peopleById(read, ids),
    passagesOf(read, ids),
    agreedCredits(read, ids, viewer),
    period && availabilityOf(read, ids, period),
  ]);
  const items = inOrder(ids, people).map((person) => {
    const held = credits.get(person.id) ?? [];
    const projectIds = confirmedProjectIds(held);
    const met = new Set(person.id === viewer.id ? [] : projectIds.flatMap((id) => circle.get(id) ?? []));
    return {
      ...person,
      ...explain(found, person.city.id, [
        { kind: 'name', text: person.displayName },
        ...(passages.get(person.id) ?? []),
        ...held.map(creditPassage),
      ]),
      confirmedCredits: projectIds.length,
      workedWithViewer: met.has(viewer.id),
      sharedCollaborators: met.difference(new Set([viewer.id, person.id])).size,
      availability: availability?.get(person.id) ?? null,
    };
  });
  return { ...found, items };
}

export function creditPassage({ role, title }: AgreedCredit): Reason {
  return { kind: 'credit', text: title ? `${title}, ${role}` : role };
}

const profilesOf = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'tradeId', 'furtherTradeIds', 'skills', 'bio']).where('id', 'in', ids),
);

const sectionsOf = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('works')
    .select(['userId', sql<Reason['kind']>`'work'`.as('kind'), 'title', 'role as detail'])
    .where('userId', 'in', ids)
    .unionAll(
      db
        .selectFrom('careerEntries')
        .select(['userId', sql<Reason['kind']>`'career'`.as('kind'), 'title', 'employer as detail'])
        .where('userId', 'in', ids),
    ),
);

export async function passagesOf(read: Reading, ids: string[]): Promise<Map<string, Reason[]>> {
  const [users, sections] = await Promise.all([profilesOf(read, { ids }), sectionsOf(read, { ids })]);
  const byPerson = Map.groupBy(sections, ({ userId }) => userId);
  return new Map(
    users.map(({ id, tradeId, furtherTradeIds, skills, bio }) => [
      id,
      [
        ...[tradeId, ...fromJson(furtherTradeIds)].map((text): Reason => ({ kind: 'trade', text })),
        ...fromJson(skills).map((text): Reason => ({ kind: 'skill', text })),
        ...(byPerson.get(id) ?? []).map(({ kind, title, detail }) => ({ kind, text: `${title}, ${detail}` })),
        { kind: 'bio', text: bio },
      ],
    ]),
  );
}
