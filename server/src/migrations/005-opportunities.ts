import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function opportunities(schema: Schema): void {
  schema.table(
    'opportunities',
    {
      id: primaryId,
      // No reference: an archived opportunity outlives its organisation.
      orgId: text,
      title: text,
      field: text,
      tradeId: text,
      contractType: text,
      employmentKind: optional(text),
      cityId: text,
      deadline: text,
      closesAt: integer,
      startsOn: optional(text),
      endsOn: optional(text),
      pay: text,
      entryFee: optional(text),
      status: text,
      publicationId: optional(text),
      publishedAt: optional(integer),
      createdAt: integer,
      description: text,
      requirements: text,
    },
    {
      indexes: [
        ['status', 'publicationId'],
        ['tradeId', 'status', 'publicationId'],
        ['cityId', 'status', 'publicationId'],
        ['orgId', 'id'],
      ],
    },
  );
  schema.table(
    'applications',
    {
      id: primaryId,
      opportunityId: reference('opportunities'),
      applicantId: optional(reference('users')),
      status: text,
      createdAt: integer,
      updatedAt: integer,
      note: text,
    },
    {
      unique: [['applicantId', 'opportunityId']],
      indexes: [
        ['opportunityId', 'id'],
        ['applicantId', 'id'],
      ],
    },
  );
}
