import { integer, optional, primaryId, type Schema, text } from '../platform/db/schema.ts';

export function portfolios(schema: Schema): void {
  schema.table(
    'portfolios',
    { id: primaryId, name: text, isPublic: integer, contactEmail: optional(text) },
    { unique: [['name']] },
  );
}
