import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import type { Phrase } from './core/language.ts';
import { problem, required, saying } from './core/problem.ts';
import { id, instant, paragraphs } from './core/values.ts';
import { organisationSummary, personSummary } from './summaries.ts';

export const subjectKinds = ['profile', 'organisation', 'project', 'post', 'opportunity', 'event', 'message'] as const;
export type SubjectKind = (typeof subjectKinds)[number];

export const subjectLabels: Record<SubjectKind, Phrase> = {
  profile: { en: 'Profile', fr: 'Profil' },
  organisation: { en: 'Organisation', fr: 'Structure' },
  project: { en: 'Project', fr: 'Projet' },
  post: { en: 'Post', fr: 'Publication' },
  opportunity: { en: 'Opportunity', fr: 'Offre' },
  event: { en: 'Event', fr: 'Événement' },
  message: { en: 'Message', fr: 'Message' },
};

const reasons = ['scam', 'harassment', 'sexual', 'hate', 'impersonation', 'copyright', 'spam', 'other'] as const;
export type Reason = (typeof reasons)[number];

export const reasonLabels: Record<Reason, Phrase> = {
  scam: { en: 'Scam or fake casting', fr: 'Arnaque ou faux casting' },
  harassment: { en: 'Harassment or threats', fr: 'Harcèlement ou menaces' },
  sexual: { en: 'Sexual solicitation or abuse', fr: 'Sollicitation ou abus sexuel' },
  hate: { en: 'Hatred or discrimination', fr: 'Haine ou discrimination' },
  impersonation: { en: 'False identity or credits', fr: 'Fausse identité ou faux crédits' },
  copyright: { en: 'Someone else’s work', fr: 'Œuvre utilisée sans droit' },
  spam: { en: 'Spam', fr: 'Contenu indésirable' },
  other: { en: 'Something else', fr: 'Autre motif' },
};

export const decisions = ['dismiss', 'remove', 'suspend', 'uphold', 'restore'] as const;
export type Decision = (typeof decisions)[number];

const caseStatuses = ['open', 'dismissed', 'removed', 'suspended', 'restored'] as const;
export type CaseStatus = (typeof caseStatuses)[number];

const appeal = z.enum(['pending', 'rejected']).nullable();
export type Appeal = z.infer<typeof appeal>;

const maxNote = 1000;

const evidence = z.object({ title: z.string(), text: z.string(), imagePaths: z.array(z.string()) });
export type Evidence = z.infer<typeof evidence>;

const step = z.object({
  id: z.string(),
  action: z.enum([...decisions, 'appeal']),
  reason: z.enum(reasons).nullable(),
  note: z.string(),
  createdAt: instant,
});
export type Step = z.infer<typeof step>;

const signedStep = step.extend({
  /** Null once they have deleted their account. */
  by: personSummary.nullable(),
});

const caseHead = z.object({
  id: z.string(),
  kind: z.enum(subjectKinds),
  status: z.enum(caseStatuses),
  appeal,
  /** The beginning of what was reported. */
  excerpt: z.string(),
  /** Who answers for it. Both are null for a listing from one of the operator's sources. */
  person: personSummary.nullable(),
  organisation: organisationSummary.nullable(),
  createdAt: instant,
});
export type CaseHead = z.infer<typeof caseHead>;

const queuedCase = caseHead.extend({
  reportCount: z.number(),
  /** Null stands for the word filter. */
  reasons: z.array(z.enum(reasons).nullable()),
});
export type QueuedCase = z.infer<typeof queuedCase>;

const moderationCase = caseHead.extend({
  /** The screen that shows it, unless it is private or taken down. */
  path: z.string().nullable(),
  /** What it said when it was reported, once for each wording. */
  evidence: z.array(evidence),
  reports: z.array(
    z.object({
      id: z.string(),
      /** Null when the word filter sent it; the note then lists the words. */
      reason: z.enum(reasons).nullable(),
      note: z.string(),
      by: personSummary.nullable(),
      createdAt: instant,
    }),
  ),
  steps: z.array(signedStep),
  /** What can be decided now. */
  decisions: z.array(z.enum(decisions)),
});
export type ModerationCase = z.infer<typeof moderationCase>;

const logEntry = signedStep.extend({ case: caseHead });
export type LogEntry = z.infer<typeof logEntry>;

/** A case as its author sees it: it names no reporter and no moderator. */
const sanction = caseHead.extend({ steps: z.array(step), canAppeal: z.boolean() });
export type Sanction = z.infer<typeof sanction>;

export const ownSubject = problem(403, 'own_subject', {
  en: 'This is yours, so you cannot report it.',
  fr: 'Vous ne pouvez pas signaler votre propre contenu.',
});
export const caseMoved = problem(409, 'case_moved', {
  en: 'This case has changed since you opened it.',
  fr: 'Ce dossier a changé depuis que vous l’avez ouvert.',
});

export const createReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report something to the moderators; its author is not told who did',
  audience: 'member',
  creates: true,
  perDay: 100,
  body: z
    .object({
      kind: z.enum(subjectKinds),
      /** For a message, its conversation's. */
      id,
      /** A message's place in its conversation. */
      seq: z.int().min(1).optional(),
      reason: z.enum(reasons),
      note: paragraphs({ max: maxNote }).default(''),
    })
    .refine(({ kind, seq }) => kind !== 'message' || seq !== undefined, { path: ['seq'], ...saying(required) })
    .refine(({ reason, note }) => reason !== 'other' || note !== '', { path: ['note'], ...saying(required) }),
  reply: z.object({ id: z.string() }),
});

export const listQueue = endpoint({
  method: 'GET',
  path: '/moderation/queue',
  summary: 'List the reports and appeals that await a moderator, longest waiting first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(queuedCase),
});

export const listModerationLog = endpoint({
  method: 'GET',
  path: '/moderation/log',
  summary: 'List every decision and appeal, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(logEntry),
});

export const getCase = endpoint({
  method: 'GET',
  path: '/moderation/cases/:id',
  summary: 'Read a case, as a moderator',
  audience: 'member',
  reply: moderationCase,
});

/** These are told to the author with their reason. */
export const takesDown = (decision: Decision): boolean => decision === 'remove' || decision === 'suspend';

export const decideCase = endpoint({
  method: 'POST',
  path: '/moderation/cases/:id/decisions',
  summary: 'Dismiss, remove, suspend, uphold against an appeal, or restore',
  audience: 'member',
  creates: true,
  body: z
    .object({
      decision: z.enum(decisions),
      reason: z.enum(reasons).nullable().default(null),
      /** The author reads it, unless the case is dismissed. */
      note: paragraphs({ max: maxNote }).default(''),
    })
    .refine(({ decision, reason }) => !takesDown(decision) || reason !== null, {
      path: ['reason'],
      ...saying(required),
    })
    .refine(
      ({ decision, reason, note }) =>
        note !== '' || !(decision === 'uphold' || (takesDown(decision) && reason === 'other')),
      {
        path: ['note'],
        ...saying(required),
      },
    ),
  reply: moderationCase,
});

export const listSanctions = endpoint({
  method: 'GET',
  path: '/sanctions',
  summary: 'List what moderators decided about you and the organisations that you run, newest first',
  audience: 'account',
  query: pageQuery,
  reply: pageOf(sanction),
});

export const appealSanction = endpoint({
  method: 'POST',
  path: '/sanctions/:id/appeal',
  summary: 'Contest a removal or a suspension, once',
  audience: 'account',
  creates: true,
  body: z.object({ note: paragraphs({ min: 1, max: maxNote }) }),
  reply: sanction,
});
