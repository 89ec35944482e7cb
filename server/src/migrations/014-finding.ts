import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function finding(schema: Schema): void {
  schema.table(
    'savedOpportunities',
    // It cascades across features, since an opportunity is deleted from a lower floor.
    { id: primaryId, userId: reference('users'), opportunityId: reference('opportunities', 'cascade') },
    { unique: [['opportunityId', 'userId']], indexes: [['userId', 'id']] },
  );
  schema.table(
    'savedSearches',
    {
      id: primaryId,
      userId: reference('users'),
      kind: text,
      query: text,
      checkedUpTo: integer,
      dueAt: optional(integer),
    },
    { indexes: [['userId', 'id'], ['dueAt']] },
  );
  schema.table(
    'talentLists',
    { id: primaryId, orgId: reference('organisations'), name: text },
    { indexes: [['orgId', 'id']] },
  );
  schema.table(
    'talentListEntries',
    { id: primaryId, listId: reference('talentLists', 'cascade'), userId: reference('users'), note: text },
    { unique: [['userId', 'listId']], indexes: [['listId', 'id']] },
  );
}
