import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { id, line, paragraphs } from './core/values.ts';
import { personSummary } from './summaries.ts';

export const maxListsPerOrganisation = 100;
export const maxPeoplePerList = 1000;

const name = line({ min: 1, max: 80 });

const talentList = z.object({
  id: z.string(),
  name: z.string(),
  organisation: z.object({ id: z.string(), name: z.string() }),
  size: z.number(),
});
export type TalentList = z.infer<typeof talentList>;

const listedPerson = personSummary.extend({ note: z.string() });
export type ListedPerson = z.infer<typeof listedPerson>;

export const createTalentList = endpoint({
  method: 'POST',
  path: '/lists',
  summary: 'Start a list of people that only an organisation’s admins see, with a first person if `userId` is given',
  audience: 'member',
  creates: true,
  body: z.object({ orgId: id, name, userId: id.optional() }),
  reply: talentList,
});

export const listTalentLists = endpoint({
  method: 'GET',
  path: '/lists',
  summary: 'List the private lists of the organisations that you run; `holds` says whether `userId` is on each',
  audience: 'member',
  query: pageQuery.extend({ userId: id.optional() }),
  reply: pageOf(talentList.extend({ holds: z.boolean() })),
});

export const getTalentList = endpoint({
  method: 'GET',
  path: '/lists/:id',
  summary: 'Read a private list',
  audience: 'member',
  reply: talentList,
});

export const renameTalentList = endpoint({
  method: 'PATCH',
  path: '/lists/:id',
  summary: 'Rename a private list',
  audience: 'member',
  body: z.object({ name }),
  reply: talentList,
});

export const deleteTalentList = endpoint({
  method: 'DELETE',
  path: '/lists/:id',
  summary: 'Delete a private list, with its notes',
  audience: 'member',
});

export const listListedPeople = endpoint({
  method: 'GET',
  path: '/lists/:id/people',
  summary: 'List the people on a private list, with their notes, last added first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(listedPerson),
});

export const exportTalentList = endpoint({
  method: 'GET',
  path: '/lists/:id/people-list',
  summary: 'Download a private list, with its notes',
  audience: 'member',
  reply: 'text/csv',
});

export const getListedPerson = endpoint({
  method: 'GET',
  path: '/lists/:id/people/:userId',
  summary: 'Read a person’s note on a private list',
  audience: 'member',
  reply: listedPerson,
});

export const putOnList = endpoint({
  method: 'PUT',
  path: '/lists/:id/people/:userId',
  summary: 'Put a person on a private list, who is not told; without `note`, any note stays as it is',
  audience: 'member',
  body: z.object({ note: paragraphs({ max: 2000 }).optional() }),
  reply: listedPerson,
});

export const takeOffList = endpoint({
  method: 'DELETE',
  path: '/lists/:id/people/:userId',
  summary: 'Take a person off a private list, with their note',
  audience: 'member',
});
