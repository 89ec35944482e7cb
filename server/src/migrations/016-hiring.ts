import { integer, optional, primaryId, reference, type Schema, text, withDefault } from '../platform/db/schema.ts';

export function hiring(schema: Schema): void {
  schema.table('findablePeople', { userId: reference('users') }, { primaryKey: ['userId'] });
  schema.table('busyPeriods', { userId: reference('users'), from: text, to: text }, { primaryKey: ['userId', 'to'] });

  schema.table(
    'options',
    {
      id: primaryId,
      userId: reference('users'),
      hirerId: text,
      authorId: optional(reference('users')),
      projectId: optional(reference('projects')),
      applicationId: optional(reference('applications')),
      // No reference: a credit can be taken back on its own.
      creditId: optional(text),
      status: text,
      from: optional(text),
      to: optional(text),
      expiresAt: integer,
      turn: optional(integer),
      rank: optional(integer),
      confirmedAt: optional(integer),
      endedBy: optional(text),
      updatedAt: integer,
      role: text,
      pay: optional(text),
      message: text,
      reason: text,
    },
    {
      indexes: [
        ['userId', 'status', 'to'],
        ['hirerId', 'status', 'to'],
        ['authorId'],
        ['projectId'],
        ['applicationId'],
      ],
    },
  );
  // Partial, so that no query about one person's options is drawn to it and reads everyone's.
  schema.raw(`create index options_open on options ("expiresAt") where status in ('requested', 'accepted')`);
  schema.table(
    'optionFits',
    { optionId: reference('options', 'cascade'), otherId: reference('options', 'cascade') },
    { primaryKey: ['optionId', 'otherId'], indexes: [['otherId']] },
  );
  schema.table(
    'calendarSubscriptions',
    { userId: reference('users'), token: text, language: text },
    { primaryKey: ['userId'], unique: [['token']] },
  );

  schema.addColumn('applications', 'answeredAt', optional(integer));
  schema.addColumn('applications', 'remindedAt', optional(integer));
  schema.addColumn('applications', 'overdueAt', optional(integer));
  schema.addColumn('applications', 'answer', withDefault(text, "''"));
  schema.addColumn('applications', 'privateNote', withDefault(text, "''"));
  schema.index('applications', ['status', 'overdueAt', 'opportunityId']);
  schema.raw(`create index applications_judged on applications ("orgId", id, "overdueAt", "answeredAt")
    where coalesce("answeredAt", "overdueAt") is not null`);
  schema.table('answerRates', { id: primaryId, percent: optional(integer) });
}
