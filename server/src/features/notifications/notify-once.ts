import type { Transaction } from '../../platform/db/database.ts';
import { type Notice, notify } from './notify.ts';

/** For a gesture that can be undone and made again: it is told the first time only. The caller holds a lock on it. */
export async function notifyOnce(
  tx: Transaction,
  userIds: string[],
  notice: Notice & { actorId: string },
): Promise<void> {
  const told = await tx.db
    .selectFrom('notifications')
    .select('id')
    .where('actorId', '=', notice.actorId)
    .where('targetId', '=', notice.targetId)
    .where('path', '=', notice.path)
    .executeTakeFirst();
  if (!told) await notify(tx, userIds, notice);
}
