import type { NamedPerson, OrganisationSummary, PersonSummary, ProjectSummary } from '@coulisses/contract/summaries';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { found } from '../../platform/refusal.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { visibleTo } from '../visibility/visible-to.ts';

type ByIds = { ids: string[] };

const people = prepared((db, { ids }: ByIds) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'tradeId', 'tradeForm', 'cityId'])
    .where('id', 'in', ids),
);

const organisations = prepared((db, { ids }: ByIds) =>
  db.selectFrom('organisations').select(['id', 'name', 'type', 'logoId', 'cityId']).where('id', 'in', ids),
);

const visibleProjects = prepared((db, { ids, viewerId }: ByIds & { viewerId?: string }) =>
  db
    .selectFrom('projects')
    .select(['id', 'title', 'status', 'field', 'coverId', 'startsOn', 'endsOn', 'createdAt'])
    .where('id', 'in', ids)
    .where(visibleTo(undefined, 'projects.id'))
    .where(visibleTo(viewerId ? { id: viewerId } : undefined, 'projects.ownerId')),
);

/** Bylines for a whole page, in one query. Someone who has left is missing from the map. */
export async function peopleById(read: Reading, ids: string[]): Promise<Map<string, PersonSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await people(read, { ids });
  return new Map(
    rows.map(({ id, displayName, photoId, tradeId, tradeForm, cityId }) => [
      id,
      { id, displayName, photoId, tradeId, tradeForm, city: citySummary(cityId, read.language) },
    ]),
  );
}

export async function personById(read: Reading, id: string): Promise<PersonSummary> {
  return found((await peopleById(read, [id])).get(id));
}

/** For a name given in passing, such as who confirmed something: it is left out across a block. */
export async function visiblePeopleById(
  read: Reading,
  viewer: { id: string },
  ids: string[],
): Promise<Map<string, PersonSummary>> {
  if (ids.length === 0) return new Map();
  const seen = await read.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .where(visibleTo(viewer, 'users.id'))
    .execute();
  return peopleById(
    read,
    seen.map(({ id }) => id),
  );
}

export function nameOnly({ id, displayName }: PersonSummary): NamedPerson {
  return { id, displayName, photoId: null };
}

export async function organisationsById(read: Reading, ids: string[]): Promise<Map<string, OrganisationSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await organisations(read, { ids });
  return new Map(
    rows.map(({ id, name, type, logoId, cityId }) => [
      id,
      { id, name, type, logoId, city: citySummary(cityId, read.language) },
    ]),
  );
}

/** Only those that the viewer may see. The website passes no viewer. */
export async function projectsById(
  read: Reading,
  viewer: { id: string } | undefined,
  ids: string[],
): Promise<Map<string, ProjectSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await visibleProjects(read, { ids, viewerId: viewer?.id });
  return new Map(
    rows.map(({ id, title, status, field, coverId, startsOn, endsOn, createdAt }) => [
      id,
      { id, title, status, field, coverId, year: projectYear({ startsOn, endsOn, createdAt }) },
    ]),
  );
}

export function projectYear(project: { startsOn: string | null; endsOn: string | null; createdAt: number }): number {
  return new Date(project.endsOn ?? project.startsOn ?? project.createdAt).getUTCFullYear();
}

/** The loaded things in the order of their ids, leaving out any that went meanwhile. */
export function inOrder<Thing>(ids: string[], loaded: Map<string, Thing>): Thing[] {
  return ids.map((id) => loaded.get(id)).filter((thing) => thing !== undefined);
}
