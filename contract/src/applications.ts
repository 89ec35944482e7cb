import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id, instant, paragraphs, setOf } from './core/values.ts';
import { opportunityCard } from './opportunities.ts';
import { applicationStatuses } from './rules/application-status.ts';
import { personSummary } from './summaries.ts';
import { tradeId } from './trades.ts';
import { documentSummary } from './uploads.ts';

const status = z.enum(applicationStatuses);

const application = z.object({
  id: z.string(),
  opportunity: opportunityCard,
  /** Null once the applicant has deleted their account. */
  applicant: personSummary.nullable(),
  /** Withdrawal hides the note and the document from the organisation. */
  note: z.string(),
  document: documentSummary.nullable(),
  status,
  /** What the organisation wrote with its last decision. */
  answer: z.string(),
  /** The reply-by date has passed without a final answer. */
  overdue: z.boolean(),
  /** The offer that waits for the applicant, or the one that hired them. */
  offerId: z.string().nullable(),
  /** For admins only. */
  privateNote: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Application = z.infer<typeof application>;

export const applicationsClosed = problem(409, 'applications_closed', {
  en: 'This opportunity no longer takes applications.',
  fr: 'Cette offre n’accepte plus de candidatures.',
});
export const alreadyApplied = problem(409, 'already_applied', {
  en: 'You have already applied.',
  fr: 'Vous avez déjà postulé.',
});
export const ownOpportunity = problem(403, 'own_opportunity', {
  en: 'You cannot apply to an organisation that you run.',
  fr: 'Vous ne pouvez pas postuler auprès d’une structure que vous administrez.',
});
export const statusMoved = problem(409, 'status_moved', {
  en: 'This application’s status no longer allows that.',
  fr: 'Le statut de cette candidature ne le permet plus.',
});

export const offerPending = problem(409, 'offer_pending', {
  en: 'An offer is waiting for this applicant’s answer. Withdraw it first.',
  fr: 'Une proposition attend la réponse de cette personne. Retirez-la d’abord.',
});

/** The longest list of applications in one request. */
export const answersAtOnce = 500;

export const apply = endpoint({
  method: 'POST',
  path: '/applications',
  summary: 'Apply to an opportunity, once',
  audience: 'member',
  creates: true,
  perDay: 100,
  body: z.object({ opportunityId: id, note: paragraphs({ max: 3000 }), documentId: id.nullish() }),
  reply: application,
});

export const listMyApplications = endpoint({
  method: 'GET',
  path: '/applications',
  summary: 'List your applications, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(application),
});

export const listApplicants = endpoint({
  method: 'GET',
  path: '/opportunities/:id/applications',
  summary: 'List the applications to an opportunity that you run, newest first',
  audience: 'member',
  query: pageQuery.extend({
    status: status.optional(),
    tradeId: tradeId.optional(),
    cityId: id.optional(),
    /** `free` keeps those who can be found by date and are free on the opportunity's work dates. */
    only: z.enum(['document', 'noted', 'free']).optional(),
  }),
  reply: pageOf(application),
});

export const getApplication = endpoint({
  method: 'GET',
  path: '/applications/:id',
  summary: 'Read an application, as its author or an admin',
  audience: 'member',
  reply: application,
});

export const setApplicationStatus = endpoint({
  method: 'PATCH',
  path: '/applications/:id',
  summary: 'Withdraw, as the applicant; shortlist or decline, as an admin',
  audience: 'member',
  body: z.object({ status: status.exclude(['sent', 'hired']) }),
  reply: application,
});

export const answerApplicants = endpoint({
  method: 'POST',
  path: '/opportunities/:id/answers',
  summary: 'Shortlist or decline several applicants, or everyone left, with a message',
  audience: 'member',
  body: z.object({
    /** `left`: all those to review or shortlisted. Anyone who cannot be moved, or holds an offer, is passed over. */
    to: z.union([z.literal('left'), setOf(id).min(1).max(answersAtOnce)]),
    status: status.extract(['shortlisted', 'declined']),
    message: paragraphs({ max: 2000 }).default(''),
  }),
  reply: z.object({ answered: z.number() }),
});

export const countApplicantsLeft = endpoint({
  method: 'GET',
  path: '/opportunities/:id/answers',
  summary: 'Count the applicants who still wait for a final answer',
  audience: 'member',
  reply: z.object({ toReview: z.number(), shortlisted: z.number() }),
});

export const setPrivateNote = endpoint({
  method: 'PUT',
  path: '/applications/:id/private-note',
  summary: 'Write a note that only the organisation’s admins can read',
  audience: 'member',
  body: z.object({ text: paragraphs({ max: 2000 }) }),
});

export const exportApplicants = endpoint({
  method: 'GET',
  path: '/opportunities/:id/applicant-list',
  summary: 'Download the applicants to an opportunity that you run',
  audience: 'member',
  reply: 'text/csv',
});

export const getApplicationDocument = endpoint({
  method: 'GET',
  path: '/applications/:id/document',
  summary: 'Download an application’s PDF',
  audience: 'member',
  reply: 'application/pdf',
});

export const createDocumentLink = endpoint({
  method: 'POST',
  path: '/applications/:id/document/link',
  summary: 'Get a 60-second link to the PDF, for a viewer that cannot send headers',
  audience: 'member',
  reply: z.object({ path: z.string() }),
});

export const followDocumentLink = endpoint({
  method: 'GET',
  path: '/documents',
  summary: 'Download a PDF through a 60-second link',
  audience: 'public',
  query: z.object({ token: z.string().max(1000) }),
  reply: 'application/pdf',
});
