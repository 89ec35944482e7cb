import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { sendFrame } from '../sockets/send-frame.ts';
import { peopleById } from '../summaries/queries.ts';
import { shapeMessage } from './queries.ts';

export const messagesData: PersonalData = {
  // What was sent stays for the other person, without a sender. It goes once nobody is left to read it.
  async erase(tx, userId) {
    const { db } = tx;
    const left = [];
    for (const [own, other] of [
      ['firstId', 'secondId'],
      ['secondId', 'firstId'],
    ] as const) {
      const leaving = db.updateTable('conversations').set(own, null).where(own, '=', userId);
      left.push(await leaving.returning(['id', `${other} as readerId`]).execute());
    }
    const deserted = [];
    for (const { id, readerId } of left.flat()) {
      if (readerId) sendFrame(tx, [readerId], { type: 'conversation', conversationId: id });
      else deserted.push(id);
    }
    await db.deleteFrom('conversations').where('id', 'in', deserted).execute();
    await db.updateTable('messages').set({ senderId: null }).where('senderId', '=', userId).execute();
  },

  async export(read, userId) {
    const sides = read.db.selectFrom('conversationSides').where('userId', '=', userId).where('lastSeq', '>', 0);
    const messages = read.db.selectFrom('messages').selectAll();
    return inBatches(sides.select(['id', 'otherId']), 'id', async (conversations) => {
      const people = await peopleById(
        read,
        conversations.flatMap(({ otherId }) => otherId ?? []),
      );
      return conversations.map(({ id, otherId }) => ({
        id,
        with: people.get(otherId ?? '')?.displayName ?? null,
        messages: inBatches(messages.where('conversationId', '=', id), 'seq', (rows) => rows.map(shapeMessage)),
      }));
    });
  },
};
