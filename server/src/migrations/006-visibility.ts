import { primaryId, reference, type Schema } from '../platform/db/schema.ts';

export function visibility(schema: Schema): void {
  schema.table(
    'blocks',
    { id: primaryId, blockerId: reference('users'), blockedId: reference('users') },
    { unique: [['blockerId', 'blockedId']], indexes: [['blockedId', 'blockerId']] },
  );
  schema.table('removals', { id: primaryId });
}
