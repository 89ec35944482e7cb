import { notFound } from '@coulisses/contract/core/problem';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleOpportunity } from '../opportunities/access.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';
import type { ApplicationRow } from './tables.ts';

export interface SeenApplication {
  application: ApplicationRow;
  opportunity: OpportunityRow;
  side: 'applicant' | 'admin';
}

/** An application is for its author and for the current admins of the organisation. */
export async function visibleApplication(read: Reading, viewer: Viewer, id: string): Promise<SeenApplication> {
  const application = found(
    await read.db.selectFrom('applications').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const opportunity = await visibleOpportunity(read, viewer, application.opportunityId);
  if (application.applicantId === viewer.id) return { application, opportunity, side: 'applicant' };
  if (!opportunity.viewerIsAdmin) throw new Refusal(notFound);
  return { application, opportunity, side: 'admin' };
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
