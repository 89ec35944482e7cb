import type { Page, Query, Reply } from '@coulisses/contract/core/endpoint';
import type { ListedPerson, listTalentLists, TalentList } from '@coulisses/contract/talent-lists';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { organisationsById, peopleById, personById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { listsKeptBy } from './access.ts';
import type { TalentListRow } from './tables.ts';

/** A block hides a person from the admin concerned, and not from the rest of the team. */
function entriesSeenBy(
  { db }: Reading,
  viewer: Viewer,
  listIds: string[],
): SelectQueryBuilder<Tables, 'talentListEntries', object> {
  return db
    .selectFrom('talentListEntries')
    .where('listId', 'in', listIds)
    .where(visibleTo(viewer, 'talentListEntries.userId'));
}

export async function shapeLists(read: Reading, viewer: Viewer, rows: TalentListRow[]): Promise<TalentList[]> {
  const [organisations, counts] = await Promise.all([
    organisationsById(
      read,
      rows.map(({ orgId }) => orgId),
    ),
    entriesSeenBy(
      read,
      viewer,
      rows.map(({ id }) => id),
    )
      .select((eb) => ['listId', eb.fn.countAll<number>().as('size')])
      .groupBy('listId')
      .execute(),
  ]);
  return rows.flatMap(({ id, name, orgId }) => {
    const organisation = organisations.get(orgId);
    return organisation ? { id, name, organisation, size: counts.find(({ listId }) => listId === id)?.size ?? 0 } : [];
  });
}

export async function keptLists(
  read: Reading,
  viewer: Viewer,
  { cursor, userId = '' }: Query<typeof listTalentLists>,
): Promise<Reply<typeof listTalentLists>> {
  return mapPage(await newestFirst(listsKeptBy(read, viewer), 'id', cursor), async (rows) => {
    const entries = entriesSeenBy(
      read,
      viewer,
      rows.map(({ id }) => id),
    );
    const holding = await entries.select('listId').where('userId', '=', userId).execute();
    const lists = await shapeLists(read, viewer, rows);
    return lists.map((list) => ({ ...list, holds: holding.some(({ listId }) => listId === list.id) }));
  });
}

export async function listedPeople(
  read: Reading,
  viewer: Viewer,
  listId: string,
  cursor: string | undefined,
): Promise<Page<ListedPerson>> {
  const entries = entriesSeenBy(read, viewer, [listId]).select(['userId', 'note']);
  return mapPage(await newestFirst(entries, 'id', cursor), async (rows) => {
    const people = await peopleById(
      read,
      rows.map(({ userId }) => userId),
    );
    return rows.flatMap(({ userId, note }) => {
      const person = people.get(userId);
      return person ? { ...person, note } : [];
    });
  });
}

export async function listedPerson(
  read: Reading,
  viewer: Viewer,
  listId: string,
  userId: string,
): Promise<ListedPerson> {
  const entry = entriesSeenBy(read, viewer, [listId]).select('note').where('userId', '=', userId);
  const { note } = found(await entry.executeTakeFirst());
  return { ...(await personById(read, userId)), note };
}
