import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function accounts(schema: Schema): void {
  schema.table('accounts', { id: primaryId, email: text, language: text, createdAt: integer }, { unique: [['email']] });
  schema.table(
    'sessions',
    { id: primaryId, accountId: reference('accounts'), generation: integer, createdAt: integer, expiresAt: integer },
    { indexes: [['accountId'], ['expiresAt']] },
  );
  schema.table(
    'signInRequests',
    { id: primaryId, email: text, tries: integer, expiresAt: integer },
    { indexes: [['email'], ['expiresAt']] },
  );
  schema.table(
    'signInSecrets',
    { hash: primaryId, requestId: reference('signInRequests', 'cascade'), expiresAt: integer },
    { indexes: [['requestId']] },
  );

  schema.table(
    'uploads',
    {
      id: primaryId,
      ownerId: optional(reference('accounts')),
      kind: text,
      name: text,
      size: integer,
      width: integer,
      height: integer,
      createdAt: integer,
    },
    { indexes: [['ownerId', 'id', 'size']] },
  );
  schema.table(
    'attachments',
    { holderId: text, uploadId: reference('uploads'), position: integer, description: text },
    { primaryKey: ['holderId', 'uploadId'], indexes: [['uploadId']] },
  );

  schema.table(
    'notifications',
    {
      id: primaryId,
      userId: reference('accounts'),
      actorId: optional(reference('accounts')),
      type: text,
      targetId: text,
      path: text,
      title: text,
      body: text,
      read: integer,
      createdAt: integer,
    },
    { indexes: [['userId', 'id'], ['userId', 'read', 'id'], ['actorId'], ['targetId']] },
  );
}
