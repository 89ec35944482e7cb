import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { listMyProjects, Project, ProjectCard } from '@coulisses/contract/projects';
import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { adminIdsOf, administeredIds } from '../organisations/queries.ts';
import { organisationsById, peopleById, projectYear } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { isInTeam, type SeenProject } from './access.ts';
import type { ProjectRow } from './tables.ts';

export async function loadProject(read: Reading, viewer: Viewer, row: SeenProject): Promise<Project> {
  const images = (await attachmentsByHolder(read, [row.id])).get(row.id) ?? [];
  return {
    ...row,
    ...found((await shapeProjects(read, [row]))[0]),
    cover: images.find(({ id }) => id === row.coverId) ?? null,
    gallery: images.filter(({ id }) => id !== row.coverId),
    viewerInTeam: await isInTeam(read, viewer, row),
  };
}

/** Those who run it: its owner, or the admins of the organisation that owns it. */
export async function leadIdsOf(read: Reading, { ownerType, ownerId }: ProjectRow): Promise<string[]> {
  return ownerType === 'user' ? [ownerId] : adminIdsOf(read, ownerId);
}

export async function projectsOwnedBy(
  read: Reading,
  viewer: Viewer,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<ProjectCard>> {
  const owned = read.db
    .selectFrom('projects')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where(visibleTo(viewer, 'projects.id', 'projects.ownerId'));
  return mapPage(await newestFirst(owned, 'id', cursor), (rows) => shapeProjects(read, rows));
}

export async function projectsOfTeamMember(
  read: Reading,
  viewer: Viewer,
  { only, cursor }: Query<typeof listMyProjects>,
): Promise<Page<ProjectCard>> {
  const { db } = read;
  const ownerIds = [viewer.id, ...(await administeredIds(read, viewer.id))];
  const run = db.selectFrom('projects').select('id').where('ownerId', 'in', ownerIds);
  const credited = db
    .selectFrom('credits')
    .select('projectId as id')
    .where('userId', '=', viewer.id)
    .where('status', 'in', agreedStatuses);
  const joined = db
    .selectFrom('projects')
    .selectAll()
    .where('id', 'in', only ? run : credited.union(run))
    .where(visibleTo(viewer, 'projects.id', 'projects.ownerId'));
  return mapPage(await newestFirst(joined, 'id', cursor), (rows) => shapeProjects(read, rows));
}

/** Those of these projects that the viewer may see. */
export async function projectCardsById(
  read: Reading,
  viewer: { id: string },
  ids: string[],
): Promise<Map<string, ProjectCard>> {
  const rows = await read.db
    .selectFrom('projects')
    .selectAll()
    .where('id', 'in', ids)
    .where(visibleTo(viewer, 'projects.id', 'projects.ownerId'))
    .execute();
  return new Map((await shapeProjects(read, rows)).map((card) => [card.id, card]));
}

async function shapeProjects(read: Reading, rows: ProjectRow[]): Promise<ProjectCard[]> {
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const [people, organisations] = await Promise.all([peopleById(read, ownerIds), organisationsById(read, ownerIds)]);
  return rows.flatMap((row) => {
    const [person, organisation] = [people.get(row.ownerId), organisations.get(row.ownerId)];
    const owner: ProjectCard['owner'] | undefined = person
      ? { type: 'user', person }
      : organisation && { type: 'org', organisation };
    return owner ? [{ ...row, year: projectYear(row), owner }] : [];
  });
}
