import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function imports(schema: Schema): void {
  schema.table(
    'imports',
    {
      id: primaryId,
      orgId: reference('organisations'),
      userId: reference('users'),
      url: optional(text),
      dateOrder: optional(text),
      outcome: optional(text),
      expiresAt: integer,
      corrections: text,
      document: text,
    },
    { indexes: [['orgId'], ['userId'], ['expiresAt']] },
  );
  schema.table(
    'sources',
    {
      id: primaryId,
      orgId: optional(reference('organisations')),
      url: text,
      name: text,
      isPublic: integer,
      dateOrder: optional(text),
      validators: text,
      checkedAt: integer,
      nextCheckAt: integer,
      failures: integer,
      defaults: text,
      lastError: optional(text),
      skipped: text,
    },
    { indexes: [['orgId'], ['nextCheckAt']] },
  );
  schema.table(
    'gatheredItems',
    {
      originId: text,
      key: text,
      ownerId: text,
      // No reference: the item remembers that its opportunity was deleted.
      opportunityId: optional(text),
      fingerprint: text,
      link: optional(text),
      standing: text,
      unannounced: integer,
      correction: text,
      digests: text,
    },
    { primaryKey: ['originId', 'key'], indexes: [['ownerId', 'fingerprint'], ['ownerId', 'link'], ['opportunityId']] },
  );
}
