import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { managedOpportunity } from '../opportunities/access.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { ApplicationRow } from './tables.ts';

export interface SeenApplication {
  application: ApplicationRow;
  opportunity: OpportunityRow;
  side: 'applicant' | 'admin';
}

/** An application is for its author and for the current admins of the organisation, except across a block. */
export async function visibleApplication(read: Reading, viewer: Viewer, id: string): Promise<SeenApplication> {
  const { db } = read;
  const application = found(
    await db
      .selectFrom('applications')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTo(viewer, 'applications.applicantId'))
      .executeTakeFirst(),
  );
  const { applicantId, opportunityId } = application;
  if (applicantId !== viewer.id) {
    return { application, opportunity: await managedOpportunity(read, viewer, opportunityId), side: 'admin' };
  }
  // Its author keeps their history, and can still withdraw, whatever became of the opportunity.
  const opportunity = found(
    await db.selectFrom('opportunities').selectAll().where('id', '=', opportunityId).executeTakeFirst(),
  );
  return { application, opportunity, side: 'applicant' };
}

export async function managedApplication(read: Reading, viewer: Viewer, id: string): Promise<ApplicationRow> {
  const { application, side } = await visibleApplication(read, viewer, id);
  if (side !== 'admin') throw new Refusal(notAllowed);
  return application;
}

/** Withdrawing takes the note and the document back from the organisation. */
export function mayReadContents(application: ApplicationRow, viewerId: string): boolean {
  return application.applicantId === viewerId || application.status !== 'withdrawn';
}

export async function readableApplication(read: Reading, viewer: Viewer, id: string): Promise<ApplicationRow> {
  const { application } = await visibleApplication(read, viewer, id);
  if (!mayReadContents(application, viewer.id)) throw new Refusal(notFound);
  return application;
}
