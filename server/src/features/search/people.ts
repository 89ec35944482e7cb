import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { searchPeople } from '@coulisses/contract/search';
import type { Explained, Reason } from '@coulisses/contract/search-query';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { availabilityOf, freeBetween } from '../availability/queries.ts';
import { type CreditWords, shownCredits } from '../projects/agreed-credits.ts';
import { supplementWords } from '../search-index/entries.ts';
import { type Found, findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder, peopleById } from '../summaries/queries.ts';
import { circleOf, trackRecords } from './circle.ts';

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
  const [people, recordOf, availability] = await Promise.all([
    peopleById(read, ids),
    trackRecords(read, viewer, circle, ids),
    period && availabilityOf(read, ids, period),
  ]);
  const items = (await explainPeople(read, viewer, found, inOrder(ids, people))).map((person) =>
    Object.assign(person, recordOf(person.id), { availability: availability?.get(person.id) ?? null }),
  );
  return { ...found, items };
}

/** A page of people has hundreds of credits. The index's words tell whose are a reason, and only those are read. */
async function explainPeople(
  read: Reading,
  viewer: { id: string },
  found: Found,
  people: PersonSummary[],
): Promise<(PersonSummary & Explained)[]> {
  const [passages, creditWords] = await Promise.all([
    passagesOf(read, found.items),
    supplementWords(read, found.items),
  ]);
  const explained = ({ id, displayName, city }: PersonSummary, credits: Reason[]): Explained =>
    explain(found, city.id, [{ kind: 'name', text: displayName }, ...(passages.get(id) ?? []), ...credits]);

  const drafts = people.map((person) =>
    Object.assign(person, explained(person, [{ kind: 'credit', text: creditWords.get(person.id) ?? '' }])),
  );
  const credited = drafts.filter(({ reasons }) => reasons.some(({ kind }) => kind === 'credit'));
  if (credited.length === 0) return drafts;
  const credits = await shownCredits(
    read,
    viewer,
    credited.map(({ id }) => id),
  );
  for (const person of credited)
    Object.assign(person, explained(person, (credits.get(person.id) ?? []).map(creditPassage)));
  return drafts;
}

export function creditPassage({ role, title }: CreditWords): Reason {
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
