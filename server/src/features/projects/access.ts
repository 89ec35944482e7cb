import { notAllowed } from '@coulisses/contract/core/problem';
import { notInTeam } from '@coulisses/contract/projects';
import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isAdmin } from '../organisations/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { ProjectRow } from './tables.ts';

export interface SeenProject extends ProjectRow {
  viewerRuns: boolean;
}

export async function runsProject(read: Reading, person: { id: string }, project: ProjectRow): Promise<boolean> {
  return project.ownerType === 'user' ? project.ownerId === person.id : isAdmin(read, person, project.ownerId);
}

export async function visibleProject(read: Reading, viewer: Viewer, id: string): Promise<SeenProject> {
  const project = found(
    await read.db
      .selectFrom('projects')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTo(viewer, 'projects.id', 'projects.ownerId'))
      .executeTakeFirst(),
  );
  return { ...project, viewerRuns: await runsProject(read, viewer, project) };
}

export async function isInTeam({ db }: Reading, viewer: Viewer, project: SeenProject): Promise<boolean> {
  if (project.viewerRuns) return true;
  const credit = await db
    .selectFrom('credits')
    .select('id')
    .where('projectId', '=', project.id)
    .where('userId', '=', viewer.id)
    .where('status', 'in', agreedStatuses)
    .executeTakeFirst();
  return credit !== undefined;
}

/** For pointing at it: it cannot be deleted until the transaction ends. */
export async function holdProject(tx: Transaction, viewer: Viewer, id: string): Promise<SeenProject> {
  await tx.db.selectFrom('projects').select('id').where('id', '=', id).forKeyShare().execute();
  return visibleProject(tx, viewer, id);
}

/** For linking a post, a work or an event to it, which only its team may do. */
export async function linkableProject(tx: Transaction, viewer: Viewer, id: string): Promise<SeenProject> {
  const project = await holdProject(tx, viewer, id);
  if (!(await isInTeam(tx, viewer, project))) throw new Refusal(notInTeam, { field: 'projectId' });
  return project;
}

/** Every change to a project or to its credits takes this lock first. */
export async function lockProject(tx: Transaction, viewer: Viewer, id: string): Promise<SeenProject> {
  await tx.db.selectFrom('projects').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return visibleProject(tx, viewer, id);
}

export async function lockManagedProject(tx: Transaction, viewer: Viewer, id: string): Promise<SeenProject> {
  const project = await lockProject(tx, viewer, id);
  if (!project.viewerRuns) throw new Refusal(notAllowed);
  return project;
}
