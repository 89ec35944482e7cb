import type { Body } from '@coulisses/contract/core/endpoint';
import { conversationClosed, type Message, type sendMessage } from '@coulisses/contract/messages';
import { roomOf } from '@coulisses/contract/sockets';
import type { Transaction } from '../../platform/db/database.ts';
import { prepared, preparedChange } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { type Notice, notifyInPassing } from '../notifications/notify.ts';
import { sendFrame } from '../sockets/send-frame.ts';
import { lockOwnConversation } from './access.ts';
import { shapeMessage } from './queries.ts';
import type { ConversationRow, MessageRow } from './tables.ts';

const insertUnlessRepeat = preparedChange((db, row: MessageRow) =>
  db
    .insertInto('messages')
    .values(row)
    .onConflict((conflict) => conflict.columns(['senderId', 'id']).doNothing()),
);

const advance = prepared((db, { id, ...change }: Partial<ConversationRow> & { id: string }) =>
  db.updateTable('conversations').set(change).where('id', '=', id),
);

/** The one action behind the socket's `send` and its HTTP fallback. */
export async function storeMessage(
  tx: Transaction,
  viewer: Viewer,
  conversationId: string,
  { id, text }: Body<typeof sendMessage>,
): Promise<Message> {
  const { now } = tx;
  const conversation = await lockOwnConversation(tx, viewer, conversationId);
  const { lastSeq, marker, readSeq, recipientId, viewerName, isLatest } = conversation;
  if (!recipientId) return storedEarlier(tx, viewer, id);
  const row = { conversationId, seq: lastSeq + 1, senderId: viewer.id, id, sentAt: now, text };
  if (!(await insertUnlessRepeat(tx, row))) return storedEarlier(tx, viewer, id);

  await advance(tx, {
    id: conversationId,
    lastSeq: row.seq,
    activityId: isLatest ? undefined : newId(now),
    // Sending is not reading: a message from the offline queue must leave what arrived meanwhile unread.
    [marker]: readSeq === lastSeq ? row.seq : readSeq,
  });

  const message = shapeMessage(row);
  const inRoom = { room: roomOf(conversationId), frame: { type: 'message', message } } as const;
  sendFrame(tx, [viewer.id, recipientId], { type: 'conversation', conversationId }, inRoom);
  if (viewerName !== null) await notifyInPassing(tx, [recipientId], newMessage(viewer.id, viewerName, message));
  return message;
}

/** A repeat is acknowledged even if the conversation has closed since. */
async function storedEarlier({ db }: Transaction, viewer: Viewer, id: string): Promise<Message> {
  const own = db.selectFrom('messages').selectAll().where('senderId', '=', viewer.id);
  const row = await own.where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal(conversationClosed);
  return shapeMessage(row);
}

function newMessage(actorId: string, name: string, { conversationId, text }: Message): Notice {
  return {
    type: 'message',
    title: { en: '{name}', fr: '{name}' },
    body: { en: '{text}', fr: '{text}' },
    values: { name, text },
    targetId: conversationId,
    path: `/messages/${conversationId}`,
    actorId,
  };
}
