import { integer, optional, type Schema, text } from '../platform/db/schema.ts';

export function ownData(schema: Schema): void {
  schema.addColumn('sessions', 'browser', optional(text));
  schema.addColumn('sessions', 'system', optional(text));
  schema.addColumn('signInRequests', 'accountId', optional(text));
  schema.index('signInRequests', ['accountId']);

  schema.addColumn('opportunities', 'closedAt', optional(integer));
  schema.addColumn('applications', 'erasedAt', optional(integer));
  schema.index('applications', ['erasedAt', 'id']);
}
