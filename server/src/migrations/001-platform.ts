import { integer, optional, primaryId, type Schema, text } from '../platform/db/schema.ts';

export function platform(schema: Schema): void {
  schema.table('installation', { name: primaryId, value: text });
  schema.table(
    'jobs',
    {
      id: primaryId,
      name: text,
      payload: text,
      runAt: optional(integer),
      attempts: integer,
      lastError: optional(text),
    },
    { indexes: [['name', 'runAt']] },
  );
  schema.table('backups', { id: primaryId, expiresAt: integer });
  schema.table('outbox', { id: primaryId, recipient: text, mail: text }, { indexes: [['recipient']] });
  schema.table('limitCounts', { id: primaryId, count: integer, expiresAt: integer }, { indexes: [['expiresAt']] });
  schema.table(
    'answeredRequests',
    { id: primaryId, accountId: optional(text), createdId: text, expiresAt: integer },
    { indexes: [['accountId'], ['expiresAt']] },
  );
}
