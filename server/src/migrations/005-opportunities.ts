import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function opportunities(schema: Schema): void {
  schema.table(
    'opportunities',
    {
      id: primaryId,
      // No reference: an archived opportunity outlives its organisation.
      orgId: optional(text),
      source: optional(text),
      title: text,
      field: text,
      tradeId: optional(text),
      contractType: optional(text),
      employmentKind: optional(text),
      cityId: text,
      deadline: optional(text),
      closesAt: integer,
      startsOn: optional(text),
      endsOn: optional(text),
      replyBy: optional(text),
      replyDueAt: optional(integer),
      pay: optional(text),
      entryFee: optional(text),
      status: text,
      isPublic: integer,
      publicationId: optional(text),
      publishedAt: optional(integer),
      createdAt: integer,
      description: text,
      requirements: text,
    },
    {
      indexes: [
        // The columns after the order let a list's other filters pass over a row without reading it.
        ['status', 'publicationId', 'field', 'contractType'],
        ['tradeId', 'status', 'publicationId', 'field', 'contractType', 'cityId'],
        ['cityId', 'status', 'publicationId', 'field', 'contractType', 'tradeId'],
        ['orgId', 'status', 'publicationId'],
        ['orgId', 'id'],
        ['isPublic', 'status', 'publicationId'],
      ],
    },
  );
  schema.table(
    'applications',
    {
      id: primaryId,
      opportunityId: reference('opportunities'),
      orgId: text,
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
