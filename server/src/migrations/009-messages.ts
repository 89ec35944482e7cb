import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function messages(schema: Schema): void {
  schema.table(
    'conversations',
    {
      id: primaryId,
      firstId: optional(reference('users')),
      secondId: optional(reference('users')),
      firstReadSeq: integer,
      secondReadSeq: integer,
      lastSeq: integer,
      activityId: optional(text),
      // No references: a subject that is gone is simply not shown.
      orgId: optional(text),
      opportunityId: optional(text),
    },
    {
      unique: [['firstId', 'secondId']],
      indexes: [
        ['firstId', 'activityId'],
        ['secondId', 'activityId'],
      ],
    },
  );
  const side = (own: string, other: string): string => `
    select id, "${own}Id" as "userId", "${other}Id" as "otherId", "${own}ReadSeq" as "readSeq",
      "lastSeq", "activityId", "orgId", "opportunityId"
    from conversations`;
  schema.raw(`create view "conversationSides" as ${side('first', 'second')} union all ${side('second', 'first')}`);

  schema.table(
    'messages',
    {
      conversationId: reference('conversations', 'cascade'),
      seq: integer,
      senderId: optional(reference('users')),
      id: text,
      sentAt: integer,
      text,
    },
    { primaryKey: ['conversationId', 'seq'], unique: [['senderId', 'id']] },
  );
}
