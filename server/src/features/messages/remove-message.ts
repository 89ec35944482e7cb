import type { Transaction } from '../../platform/db/database.ts';
import { sendFrame } from '../sockets/send-frame.ts';

/** A removed message keeps its place, since the sequence may have no gap, and is read without its text. */
export async function setMessageRemoved(
  tx: Transaction,
  { conversationId, seq }: { conversationId: string; seq: number },
  removed: boolean,
): Promise<void> {
  const { db } = tx;
  await db
    .updateTable('messages')
    .set({ removed: removed ? 1 : 0 })
    .where((eb) => eb.and({ conversationId, seq }))
    .execute();
  const sides = await db.selectFrom('conversationSides').select('userId').where('id', '=', conversationId).execute();
  const readerIds = sides.flatMap(({ userId }) => userId ?? []);
  sendFrame(tx, readerIds, { type: 'conversation', conversationId });
}
