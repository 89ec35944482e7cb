import { listConversations } from '@coulisses/contract/messages';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { converse, say } from '../../../test/chat.ts';
import { test } from '../../../test/world.ts';

test('a message brings its conversation to the head of both lists, whichever it headed already', async ({ world }) => {
  const people = await times(4, () => world.member());
  const lists = new Map(people.map((person) => [person, []]));

  // Each of the two people in turn has a newer conversation, with someone of a lower id and of a higher one.
  for (const turn of ['12', '12', '10', '12', '13', '12', '20', '21', '23', '21']) {
    const [from, to] = [...turn].map((at) => people.toSorted((a, b) => (a.id < b.id ? -1 : 1))[at]);
    const conversation = await converse(from, to);
    await say(from, conversation);

    for (const person of [from, to]) {
      lists.set(person, [...new Set([conversation.id, ...lists.get(person)])]);
      expect(idsOf((await person.call(listConversations)).items)).toEqual(lists.get(person));
    }
  }
});
