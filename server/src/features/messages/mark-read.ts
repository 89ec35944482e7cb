import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { sendFrame } from '../sockets/send-frame.ts';
import { lockOwnConversation } from './access.ts';

/** The marker only rises, and never past the last message. */
export async function markRead(tx: Transaction, viewer: Viewer, conversationId: string, seq: number): Promise<void> {
  const { marker, readSeq, lastSeq } = await lockOwnConversation(tx, viewer, conversationId);
  const raised = Math.min(seq, lastSeq);
  if (raised <= readSeq) return;
  await tx.db.updateTable('conversations').set(marker, raised).where('id', '=', conversationId).execute();
  sendFrame(tx, [viewer.id], { type: 'conversation', conversationId });
}
