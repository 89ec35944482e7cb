import { integer, optional, primaryId, reference, type Schema, text, withDefault } from '../platform/db/schema.ts';

/** Phrases of the usual casting and payment scams. None is a word that art has a use for. */
const firstFilteredWords = [
  'casting fee',
  'audition fee',
  'pay to audition',
  'send nudes',
  'nude selfies',
  'private audition',
  'western union',
  'moneygram',
  'frais de casting',
  'casting payant',
  'audition payante',
  'casting prive',
  'envoie des nudes',
  'mandat cash',
  'transcash',
  'coupon pcs',
];

export function moderation(schema: Schema): void {
  schema.table('moderators', { userId: reference('users') }, { primaryKey: ['userId'] });

  schema.table(
    'cases',
    {
      id: primaryId,
      kind: text,
      subjectId: text,
      ownerId: optional(text),
      status: text,
      appeal: optional(text),
      queueId: optional(text),
      path: optional(text),
      excerpt: text,
      createdAt: integer,
      expiresAt: integer,
    },
    { indexes: [['subjectId'], ['ownerId', 'id'], ['queueId'], ['expiresAt']] },
  );
  schema.raw(`create unique index cases_open on cases ("subjectId") where status = 'open'`);

  const entry = { id: primaryId, caseId: reference('cases', 'cascade'), byId: optional(reference('users')) };
  const said = { reason: optional(text), createdAt: integer, note: text };
  schema.table('reports', { ...entry, ...said, evidence: text }, { unique: [['caseId', 'byId']], indexes: [['byId']] });
  schema.table('caseSteps', { ...entry, action: text, ...said }, { indexes: [['caseId', 'id'], ['byId']] });

  schema.addColumn('messages', 'removed', withDefault(integer, '0'));
  schema.raw('create index messages_removed on messages ("conversationId", seq) where removed = 1');

  schema.table('filteredWords', { words: text }, { primaryKey: ['words'] });
  schema.raw(`insert into "filteredWords" values ${firstFilteredWords.map((words) => `('${words}')`).join(', ')}`);
}
