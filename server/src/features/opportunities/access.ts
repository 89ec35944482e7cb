import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { applyElsewhere } from '@coulisses/contract/opportunities';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isAdmin } from '../organisations/access.ts';
import { holdProject } from '../projects/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { OpportunityRow, OwnedOpportunity } from './tables.ts';

export interface SeenOpportunity extends OpportunityRow {
  viewerIsAdmin: boolean;
}

type SeenAndOwned = SeenOpportunity & OwnedOpportunity;

/** A draft is for its admins, an archived opportunity for those who applied, and the rest for every member. */
export async function visibleOpportunity(read: Reading, viewer: Viewer, id: string): Promise<SeenOpportunity> {
  const standing = visibleTo(undefined, 'opportunities.id', 'opportunities.orgId');
  const row = found(
    await read.db.selectFrom('opportunities').selectAll().where('id', '=', id).where(standing).executeTakeFirst(),
  );
  if (row.status === 'archived') {
    const applied = read.db.selectFrom('applications').select('id').where('applicantId', '=', viewer.id);
    found(await applied.where('opportunityId', '=', id).executeTakeFirst());
    return { ...row, viewerIsAdmin: false };
  }
  const viewerIsAdmin = row.orgId !== null && (await isAdmin(read, viewer, row.orgId));
  if (row.status === 'draft' && !viewerIsAdmin) throw new Refusal(notFound);
  return { ...row, viewerIsAdmin };
}

/** For reading what only its admins may see. */
export async function managedOpportunity(read: Reading, viewer: Viewer, id: string): Promise<SeenAndOwned> {
  const { orgId, ...opportunity } = await visibleOpportunity(read, viewer, id);
  if (!orgId || !opportunity.viewerIsAdmin) throw new Refusal(notFound);
  return { ...opportunity, orgId };
}

/** For changing it. This waits for applications under way, and makes later ones wait. */
export async function lockManagedOpportunity(tx: Transaction, viewer: Viewer, id: string): Promise<SeenAndOwned> {
  await tx.db.selectFrom('opportunities').select('id').where('id', '=', id).forUpdate().execute();
  const { orgId, ...opportunity } = await visibleOpportunity(tx, viewer, id);
  if (!orgId || !opportunity.viewerIsAdmin) throw new Refusal(notAllowed);
  return { ...opportunity, orgId };
}

/** For applying: it stays as it is until the transaction ends. */
export async function holdOpportunity(tx: Transaction, viewer: Viewer, id: string): Promise<SeenAndOwned> {
  await tx.db.selectFrom('opportunities').select('id').where('id', '=', id).forKeyShare().execute();
  const { orgId, ...opportunity } = await visibleOpportunity(tx, viewer, id);
  if (!orgId) throw new Refusal(applyElsewhere);
  return { ...opportunity, orgId };
}

/** A project's page lists its opportunities, so only someone who runs it may recruit for it. */
export async function checkRecruitingFor(
  tx: Transaction,
  viewer: Viewer,
  projectId: string | null,
  linkedId?: string | null,
): Promise<void> {
  if (!projectId || projectId === linkedId) return;
  if (!(await holdProject(tx, viewer, projectId)).viewerRuns) throw new Refusal(notAllowed, { field: 'projectId' });
}
