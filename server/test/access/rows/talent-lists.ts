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
  takeOffList,
} from '@coulisses/contract/talent-lists';
import { members } from '../callers.ts';

const name = 'Spring tour';

/** The admin's list, with the owner on it. */
const onList =
  (body) =>
  async ({ admin, owner }) => {
    const { id } = await admin.call(createTalentList, { body: { orgId: admin.orgId, name, userId: owner.id } });
    return { params: { id, userId: owner.id }, body };
  };
const adminAlone = (status) => members(404, { admin: status });

export const rows = [
  { endpoint: listTalentLists, gives: members(200) },
  {
    endpoint: createTalentList,
    gives: members(403, { admin: 201 }),
    request: ({ admin }) => ({ body: { orgId: admin.orgId, name } }),
  },
  ...[getTalentList, listListedPeople, getListedPerson, exportTalentList].map((endpoint) => ({
    endpoint,
    gives: adminAlone(200),
    request: onList(),
  })),
  { endpoint: renameTalentList, gives: adminAlone(200), request: onList({ name }) },
  { endpoint: putOnList, gives: adminAlone(200), request: onList({ note: 'Has a van.' }) },
  ...[takeOffList, deleteTalentList].map((endpoint) => ({ endpoint, gives: adminAlone(204), request: onList() })),
];
