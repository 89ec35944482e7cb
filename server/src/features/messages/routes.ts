import {
  type Conversation,
  countUnreadMessages,
  getConversation,
  listConversations,
  listMessages,
  markConversationRead,
  sendMessage,
  startConversation,
} from '@coulisses/contract/messages';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { ownConversation } from './access.ts';
import { markRead } from './mark-read.ts';
import { conversationsOf, messagesIn, shapeConversations, unreadConversations } from './queries.ts';
import { findOrStartConversation } from './start-conversation.ts';
import { storeMessage } from './store-message.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Conversation> {
  return found((await shapeConversations(read, viewer, [await ownConversation(read, viewer, id)]))[0]);
}

// Neither create needs an `Idempotency-Key`: the pair of people, or the message's id, already is one.
export const routes: Route[] = [
  route(startConversation, async ({ body, viewer, read, write }) =>
    show(read, viewer, await write((tx) => findOrStartConversation(tx, viewer, body))),
  ),

  route(sendMessage, ({ params, body, viewer, write }) => write((tx) => storeMessage(tx, viewer, params.id, body))),

  route(listConversations, ({ query, viewer, read }) => conversationsOf(read, viewer, query.cursor)),

  route(countUnreadMessages, async ({ viewer, read }) => ({
    count: (await unreadConversations(read, [viewer.id])).reduce((sum, { unread }) => sum + unread, 0),
  })),

  route(getConversation, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(listMessages, async ({ params, query, viewer, read }) =>
    messagesIn(read, (await ownConversation(read, viewer, params.id)).id, query),
  ),

  route(markConversationRead, ({ params, body, viewer, write }) =>
    write((tx) => markRead(tx, viewer, params.id, body.seq)),
  ),
];
