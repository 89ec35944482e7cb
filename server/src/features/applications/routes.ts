import {
  type Application,
  answerApplicants,
  apply,
  countApplicantsLeft,
  createDocumentLink,
  exportApplicants,
  followDocumentLink,
  getApplication,
  getApplicationDocument,
  listApplicants,
  listMyApplications,
  setApplicationStatus,
  setPrivateNote,
} from '@coulisses/contract/applications';
import { notFound } from '@coulisses/contract/core/problem';
import { deleteOpportunity } from '@coulisses/contract/opportunities';
import { minute } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { lockManagedOpportunity, managedOpportunity } from '../opportunities/access.ts';
import { viewerOfSession } from '../sessions/gate.ts';
import { openDocument } from '../uploads/queries.ts';
import { managedApplication, readableApplication, visibleApplication } from './access.ts';
import { answerMany, applicantsLeft } from './answer-many.ts';
import { applicantList } from './applicant-list.ts';
import { moveApplication } from './move-application.ts';
import { applicationsOf, applicationsTo, filterApplicants, pageOfApplications, shapeApplications } from './queries.ts';
import { retireOpportunity } from './retire-opportunity.ts';
import { sendApplication } from './send-application.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Application> {
  const { application } = await visibleApplication(read, viewer, id);
  return found((await shapeApplications(read, viewer.id, [application]))[0]);
}

export const routes: Route[] = [
  route(apply, async ({ body, viewer, read, create }) =>
    show(read, viewer, await create((tx) => sendApplication(tx, viewer, body))),
  ),

  route(listMyApplications, ({ query, viewer, read }) =>
    pageOfApplications(read, viewer.id, applicationsOf(read, viewer.id), query.cursor),
  ),

  route(listApplicants, async ({ params, query, viewer, read }) => {
    const opportunity = await managedOpportunity(read, viewer, params.id);
    const matching = filterApplicants(applicationsTo(read, viewer, opportunity.id), opportunity, query);
    return pageOfApplications(read, viewer.id, matching, query.cursor);
  }),

  route(exportApplicants, async ({ params, viewer, read, services }) =>
    applicantList(read, viewer, await managedOpportunity(read, viewer, params.id), services.config.publicUrl),
  ),

  route(countApplicantsLeft, async ({ params, viewer, read }) =>
    applicantsLeft(read, viewer, (await managedOpportunity(read, viewer, params.id)).id),
  ),

  route(answerApplicants, ({ params, body, viewer, write }) =>
    write(async (tx) => ({
      answered: await answerMany(tx, viewer, await managedOpportunity(tx, viewer, params.id), body),
    })),
  ),

  route(setPrivateNote, ({ params, body, viewer, write }) =>
    write(async (tx) => {
      const { id } = await managedApplication(tx, viewer, params.id);
      // Nothing is kept about someone who has deleted their account.
      const application = tx.db.updateTable('applications').where('id', '=', id).where('applicantId', 'is not', null);
      // A note written after the others were erased is due for erasure in its turn.
      found(await application.set({ privateNote: body.text, erasedAt: null }).returning('id').executeTakeFirst());
    }),
  ),

  route(getApplication, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(setApplicationStatus, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => moveApplication(tx, await visibleApplication(tx, viewer, params.id), body.status));
    return show(read, viewer, params.id);
  }),

  route(deleteOpportunity, ({ params, viewer, write }) =>
    write(async (tx) => retireOpportunity(tx, await lockManagedOpportunity(tx, viewer, params.id))),
  ),

  route(getApplicationDocument, async ({ params, viewer, read, services }) =>
    openDocument(read, services.files, (await readableApplication(read, viewer, params.id)).id),
  ),

  route(createDocumentLink, async ({ params, viewer, read, services }) => {
    const { id } = await readableApplication(read, viewer, params.id);
    const token = services.keys.signToken('document', { id, sid: viewer.sessionId }, read.now + minute);
    return { path: `/api${followDocumentLink.path}?token=${token}` };
  }),

  // The link only says who asked. Their right to the document is checked again.
  route(followDocumentLink, async ({ query, read, services }) => {
    const claims = services.keys.readToken('document', query.token, read.now);
    if (typeof claims === 'string') throw new Refusal(notFound);
    const viewer = found(await viewerOfSession(read, claims.sid ?? ''));
    return openDocument(read, services.files, (await readableApplication(read, viewer, claims.id ?? '')).id);
  }),
];
