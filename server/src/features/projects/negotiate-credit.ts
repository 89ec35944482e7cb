import { notAllowed } from '@coulisses/contract/core/problem';
import { alreadyCredited, roleChanged } from '@coulisses/contract/credits';
import { agreedStatuses, mayAgree } from '@coulisses/contract/rules/credit-status';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/notify.ts';
import { personById } from '../summaries/queries.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { runsProject, type SeenCredit, type SeenProject } from './access.ts';
import { grantCredit, saveCredit, withdrawCredit } from './credits.ts';
import { indexCredits } from './index-credits.ts';
import { type CreditNews, creditNews } from './notices.ts';
import { leadIdsOf } from './queries.ts';
import type { CreditRow, ProjectRow } from './tables.ts';

// What one side does about a credit, and how the other hears of it. Each step expects the project to be locked.

/** An invitation and a claim for the same role meet, and make an agreement. */
export async function offerCredit(
  tx: Transaction,
  viewer: Viewer,
  project: SeenProject,
  { userId, role }: { userId: string; role: string },
): Promise<string> {
  if (userId !== viewer.id && !project.viewerRuns) throw new Refusal(notAllowed);
  const existing = await creditInRole(tx, project.id, userId, role);
  if (!existing) return (await propose(tx, viewer, project, userId, role)).id;
  if (agreedStatuses.includes(existing.status)) throw new Refusal(alreadyCredited, { field: 'role' });
  if (await awaitsViewer(tx, viewer, project, existing)) await agree(tx, viewer, project, existing);
  return existing.id;
}

export async function acceptCredit(
  tx: Transaction,
  viewer: Viewer,
  { credit, project }: SeenCredit,
  role: string,
): Promise<void> {
  if (credit.role !== role) throw new Refusal(roleChanged, { values: { role: credit.role } });
  if (project && (await awaitsViewer(tx, viewer, project, credit))) await agree(tx, viewer, project, credit);
  else if (!agreedStatuses.includes(credit.status)) throw new Refusal(notAllowed);
}

export async function changeRole(
  tx: Transaction,
  viewer: Viewer,
  { credit, project }: SeenCredit,
  role: string,
): Promise<void> {
  if (credit.role === role) return;
  if (project && (await creditInRole(tx, project.id, credit.userId, role)))
    throw new Refusal(alreadyCredited, { field: 'role' });
  await tx.db.updateTable('credits').set({ role }).where('id', '=', credit.id).execute();
  if (project) await propose(tx, viewer, project, credit.userId, role);
  else await indexCredits(tx, [credit.userId]);
}

export async function takeBackCredit(tx: Transaction, viewer: Viewer, { credit, project }: SeenCredit): Promise<void> {
  await withdrawCredit(tx, credit.id);
  const ownProposal = credit.status === (credit.userId === viewer.id ? 'claimed' : 'invited');
  if (!project || ownProposal) return;
  await tellOtherSide(tx, viewer, project, credit, agreedStatuses.includes(credit.status) ? 'withdrawn' : 'declined');
}

async function propose(
  tx: Transaction,
  viewer: Viewer,
  project: SeenProject,
  userId: string,
  role: string,
): Promise<CreditRow> {
  const isHolder = userId === viewer.id;
  if (isHolder && project.viewerRuns) return grantCredit(tx, project, { userId, role, vouchedById: viewer.id });
  const status = isHolder ? 'claimed' : 'invited';
  const credit = await saveCredit(tx, project.id, { userId, role, status, vouchedById: isHolder ? null : viewer.id });
  await tellOtherSide(tx, viewer, project, credit, status);
  return credit;
}

async function agree(tx: Transaction, viewer: Viewer, project: SeenProject, credit: CreditRow): Promise<void> {
  const { userId, role } = credit;
  const vouchedById = credit.status === 'invited' ? credit.vouchedById : viewer.id;
  // Accepting an invitation that no longer speaks for the project makes a claim.
  if (!vouchedById || !(await canVouch(tx, viewer, project, vouchedById))) {
    await propose(tx, viewer, project, userId, role);
    return;
  }
  await tellOtherSide(tx, viewer, project, await grantCredit(tx, project, { userId, role, vouchedById }), 'agreed');
}

/** They still run the project, and are neither suspended nor across a block. */
async function canVouch(tx: Transaction, viewer: Viewer, project: ProjectRow, id: string): Promise<boolean> {
  return (await runsProject(tx, { id }, project)) && (await isVisibleTo(tx, viewer, id));
}

async function awaitsViewer(
  tx: Transaction,
  viewer: Viewer,
  project: SeenProject,
  credit: CreditRow,
): Promise<boolean> {
  return mayAgree(credit.status, {
    viewerHolds: credit.userId === viewer.id,
    viewerRuns: project.viewerRuns,
    holderRuns: await runsProject(tx, { id: credit.userId }, project),
  });
}

function creditInRole(
  { db }: Transaction,
  projectId: string,
  userId: string,
  role: string,
): Promise<CreditRow | undefined> {
  return db
    .selectFrom('credits')
    .selectAll()
    .where((eb) => eb.and({ projectId, userId, role }))
    .executeTakeFirst();
}

async function tellOtherSide(
  tx: Transaction,
  viewer: Viewer,
  project: ProjectRow,
  credit: CreditRow,
  news: CreditNews,
): Promise<void> {
  const otherSide = credit.userId === viewer.id ? await leadIdsOf(tx, project) : [credit.userId];
  const recipients = otherSide.filter((id) => id !== viewer.id);
  await notify(tx, recipients, creditNews(news, await personById(tx, viewer.id), project, credit));
}
