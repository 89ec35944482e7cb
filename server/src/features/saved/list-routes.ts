import {
  createTalentList,
  deleteTalentList,
  exportTalentList,
  getListedPerson,
  getTalentList,
  listListedPeople,
  listTalentLists,
  putOnList,
  renameTalentList,
  type TalentList,
  takeOffList,
} from '@coulisses/contract/talent-lists';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { lockStandingOrganisation } from '../organisations/access.ts';
import { holdUser } from '../profiles/access.ts';
import { keptList, lockKeptList } from './access.ts';
import { addList, putEntry } from './change-list.ts';
import { listFile } from './list-file.ts';
import { keptLists, listedPeople, listedPerson, shapeLists } from './list-queries.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<TalentList> {
  return found((await shapeLists(read, viewer, [await keptList(read, viewer, id)]))[0]);
}

export const listRoutes: Route[] = [
  route(createTalentList, async ({ body: { orgId, name, userId }, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await lockStandingOrganisation(tx, viewer, orgId);
      const listId = await addList(tx, orgId, name);
      if (userId) await putEntry(tx, listId, (await holdUser(tx, viewer, userId)).id);
      return listId;
    });
    return show(read, viewer, id);
  }),

  route(listTalentLists, ({ query, viewer, read }) => keptLists(read, viewer, query)),

  route(getTalentList, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(renameTalentList, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => {
      const { id } = await lockKeptList(tx, viewer, params.id);
      await tx.db.updateTable('talentLists').set(body).where('id', '=', id).execute();
    });
    return show(read, viewer, params.id);
  }),

  route(deleteTalentList, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { id } = await lockKeptList(tx, viewer, params.id);
      await tx.db.deleteFrom('talentLists').where('id', '=', id).execute();
    }),
  ),

  route(listListedPeople, async ({ params, query, viewer, read }) =>
    listedPeople(read, viewer, (await keptList(read, viewer, params.id)).id, query.cursor),
  ),

  route(exportTalentList, async ({ params, viewer, read, services }) =>
    listFile(read, viewer, await keptList(read, viewer, params.id), services.config.publicUrl),
  ),

  route(getListedPerson, async ({ params, viewer, read }) =>
    listedPerson(read, viewer, (await keptList(read, viewer, params.id)).id, params.userId),
  ),

  route(putOnList, ({ params, body, viewer, write }) =>
    write(async (tx) => {
      const list = await lockKeptList(tx, viewer, params.id);
      const person = await holdUser(tx, viewer, params.userId);
      await putEntry(tx, list.id, person.id, body.note);
      return listedPerson(tx, viewer, list.id, person.id);
    }),
  ),

  route(takeOffList, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { id } = await lockKeptList(tx, viewer, params.id);
      await tx.db
        .deleteFrom('talentListEntries')
        .where('listId', '=', id)
        .where('userId', '=', params.userId)
        .execute();
    }),
  ),
];
