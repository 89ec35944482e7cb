import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function projects(schema: Schema): void {
  schema.table(
    'invitations',
    {
      id: primaryId,
      orgId: reference('organisations'),
      userId: reference('users'),
      role: text,
      invitedById: reference('users'),
    },
    { unique: [['orgId', 'userId']], indexes: [['userId'], ['invitedById']] },
  );
  schema.table(
    'diplomas',
    {
      id: primaryId,
      careerEntryId: reference('careerEntries'),
      userId: reference('users'),
      schoolId: reference('organisations'),
      status: text,
      confirmedById: optional(reference('users')),
    },
    { unique: [['careerEntryId']], indexes: [['schoolId', 'status', 'id'], ['userId'], ['confirmedById']] },
  );

  schema.table(
    'projects',
    {
      id: primaryId,
      ownerId: text,
      ownerType: text,
      title: text,
      status: text,
      field: text,
      startsOn: optional(text),
      endsOn: optional(text),
      coverId: optional(text),
      createdAt: integer,
      summary: text,
    },
    { indexes: [['ownerId', 'id']] },
  );
  schema.table(
    'credits',
    {
      id: primaryId,
      projectId: optional(reference('projects')),
      userId: reference('users'),
      role: text,
      status: text,
      vouchedById: optional(reference('users')),
      formerProject: optional(text),
    },
    {
      unique: [['projectId', 'userId', 'role']],
      indexes: [['userId', 'status', 'projectId', 'role', 'id'], ['vouchedById']],
    },
  );

  for (const table of ['works', 'opportunities']) schema.addColumn(table, 'projectId', optional(reference('projects')));
  schema.index('works', ['projectId']);
  schema.index('opportunities', ['projectId', 'status', 'publicationId']);
  schema.addColumn('opportunities', 'formerOrganisation', optional(text));
}
