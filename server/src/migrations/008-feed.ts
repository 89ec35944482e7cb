import { type Schema, text } from '../platform/db/schema.ts';

export function feed(schema: Schema): void {
  schema.table(
    'timelineEntries',
    { sourceId: text, itemId: text },
    { primaryKey: ['sourceId', 'itemId'], indexes: [['itemId']] },
  );
}
