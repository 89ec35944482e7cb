import type { answerApplicants, countApplicantsLeft } from '@coulisses/contract/applications';
import type { Body, Reply } from '@coulisses/contract/core/endpoint';
import { type ApplicationStatus, canMove, waitingStatuses } from '@coulisses/contract/rules/application-status';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { decide, type Vacancy } from './decide.ts';
import { liveOffers } from './offers.ts';
import { type Applications, applicationsTo } from './queries.ts';

async function withoutOffers(
  read: Reading,
  applications: Applications,
): Promise<{ id: string; status: ApplicationStatus }[]> {
  const rows = await applications.clearSelect().select(['id', 'status']).where('applicantId', 'is not', null).execute();
  const offers = await liveOffers(
    read,
    rows.map(({ id }) => id),
  );
  return rows.filter(({ id }) => !offers.has(id));
}

export async function applicantsLeft(
  read: Reading,
  viewer: Viewer,
  opportunityId: string,
): Promise<Reply<typeof countApplicantsLeft>> {
  const left = await withoutOffers(
    read,
    applicationsTo(read, viewer, opportunityId).where('status', 'in', waitingStatuses),
  );
  const toReview = left.filter(({ status }) => status === 'sent').length;
  return { toReview, shortlisted: left.length - toReview };
}

/** Gives how many were answered. One person's withdrawal does not stop the answer to the others. */
export async function answerMany(
  tx: Transaction,
  viewer: Viewer,
  vacancy: Vacancy,
  { to, ...decision }: Body<typeof answerApplicants>,
): Promise<number> {
  const all = applicationsTo(tx, viewer, vacancy.id).orderBy('id').forNoKeyUpdate();
  const chosen = await withoutOffers(
    tx,
    to === 'left' ? all.where('status', 'in', waitingStatuses) : all.where('id', 'in', to),
  );
  const ids = chosen.filter(({ status }) => canMove('admin', status, decision.status)).map(({ id }) => id);
  await decide(tx, vacancy, ids, decision);
  return ids.length;
}
