import { sendMessage } from '@coulisses/contract/messages';
import { conversationIdOf } from '@coulisses/contract/sockets';
import * as z from 'zod';
import { parse } from '../../platform/http/mount.ts';
import { gate } from '../sessions/gate.ts';
import type { Rooms } from '../sockets/peer.ts';
import { ownConversation } from './access.ts';
import { storeMessage } from './store-message.ts';

const compiledBody = z.compile(sendMessage.body);

/** The socket's routes. */
export const conversationRooms: Rooms = {
  admit: ({ database }, holder, room) => ownConversation(database.read(), holder, conversationIdOf(room)),

  send({ database }, holder, frame) {
    const body = parse(compiledBody, frame, holder.language);
    return database.write(async (tx) => {
      await gate.holdAccount(tx, holder);
      return storeMessage(tx, holder, conversationIdOf(frame.room), body);
    }, holder.language);
  },
};
