import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function profiles(schema: Schema): void {
  schema.table('users', {
    id: primaryId,
    displayName: text,
    photoId: optional(text),
    tradeId: text,
    tradeForm: text,
    furtherTradeIds: text,
    fields: text,
    cityId: text,
    bio: text,
    skills: text,
    links: text,
    termsAcceptedAt: integer,
  });
  schema.table(
    'careerEntries',
    {
      id: primaryId,
      userId: reference('users'),
      kind: text,
      title: text,
      employer: text,
      description: text,
      startYear: integer,
      endYear: optional(integer),
    },
    { indexes: [['userId']] },
  );
  schema.table(
    'works',
    {
      id: primaryId,
      userId: reference('users'),
      title: text,
      year: integer,
      role: text,
      description: text,
      link: optional(text),
    },
    { indexes: [['userId']] },
  );

  schema.table(
    'organisations',
    {
      id: primaryId,
      name: text,
      type: text,
      description: text,
      logoId: optional(text),
      cityId: text,
      fields: text,
      contactId: reference('users'),
      createdAt: integer,
    },
    { indexes: [['contactId']] },
  );
  schema.table(
    'memberships',
    { orgId: reference('organisations'), userId: reference('users'), role: text, createdAt: integer },
    { primaryKey: ['orgId', 'userId'], indexes: [['userId']] },
  );
}
