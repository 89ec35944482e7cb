import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { notInTeam } from '@coulisses/contract/projects';
import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isAdmin } from '../organisations/access.ts';
import { isVisibleTo, visibleTo } from '../visibility/visible-to.ts';
import type { CreditRow, ProjectRow } from './tables.ts';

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

/** For linking a post, a work or an event to it, which only its team may do. An edit may keep the link that it had. */
export async function linkableProject(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  linkedId?: string | null,
): Promise<SeenProject> {
  const project = await holdProject(tx, viewer, id);
  if (id !== linkedId && !(await isInTeam(tx, viewer, project))) throw new Refusal(notInTeam, { field: 'projectId' });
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

export interface SeenCredit {
  credit: CreditRow;
  /** None once it is deleted. */
  project?: SeenProject;
}

/** A credit is for its holder and for those who run its project. A block does not stop either from taking it back. */
export async function ownCredit(read: Reading, viewer: Viewer, id: string): Promise<SeenCredit> {
  const { db } = read;
  const credit = found(await db.selectFrom('credits').selectAll().where('id', '=', id).executeTakeFirst());
  const row = await db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', credit.projectId ?? '')
    .executeTakeFirst();
  const project = row && { ...row, viewerRuns: await runsProject(read, viewer, row) };
  if (credit.userId !== viewer.id && !project?.viewerRuns) throw new Refusal(notFound);
  return { credit, project };
}

export async function lockCredit(tx: Transaction, viewer: Viewer, id: string): Promise<SeenCredit> {
  const projectId = tx.db.selectFrom('credits').select('projectId').where('id', '=', id);
  await tx.db.selectFrom('projects').select('id').where('id', '=', projectId).forNoKeyUpdate().execute();
  return ownCredit(tx, viewer, id);
}

/** For agreeing or proposing another role, which a block between the two sides does stop. */
export async function lockNegotiableCredit(tx: Transaction, viewer: Viewer, id: string): Promise<SeenCredit> {
  const { credit, project } = await lockCredit(tx, viewer, id);
  const inviterId = credit.status === 'invited' ? credit.vouchedById : null;
  for (const subjectId of [credit.userId, inviterId, project?.id, project?.ownerId]) {
    if (subjectId && !(await isVisibleTo(tx, viewer, subjectId))) throw new Refusal(notFound);
  }
  return { credit, project };
}
