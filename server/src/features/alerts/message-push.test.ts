import { getUnreadNotifications, listNotifications } from '@coulisses/contract/notifications';
import { expect } from 'vitest';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { carryPhone, choose } from '../../../test/phones.ts';
import { test } from '../../../test/push.ts';

test('each message is one push whose badge adds up all that is unread, and no row in the list', async ({ world }) => {
  const [writer, reader] = await Promise.all([world.member({ displayName: 'Yanis' }), world.admin()]);
  await applyTo(writer, await publishOpportunity(reader));
  const [phone, writersPhone] = [await carryPhone(reader), await carryPhone(writer)];
  await choose(writer, { opportunity: false });
  const conversation = await converse(writer, reader);

  for (const text of ['Hello', 'Free on the {12th}?']) {
    await say(writer, conversation, text);
    await world.runJobs();
  }

  const data = { type: 'message', path: `/messages/${conversation.id}` };
  expect(world.expo.sentTo(phone)).toMatchObject([
    { title: 'Yanis', body: 'Hello', badge: 2, data },
    { title: 'Yanis', body: 'Free on the {12th}?', badge: 3, data },
  ]);
  expect(world.expo.sentTo(writersPhone)).toEqual([]);
  expect((await reader.call(listNotifications)).items).toMatchObject([{ type: 'application' }]);
  expect(await reader.call(getUnreadNotifications)).toMatchObject({ count: 1 });
});

test.for([
  ['letters', 'a'],
  ['quotes', '"'],
  ['ideographs', '幕'],
  ['joined emoji', '👩‍🎨'],
])('a long message of %s is cut between characters to fit a push', async ([, character], { world }) => {
  const [writer, reader] = await Promise.all([world.member({ displayName: '👩‍🎨'.repeat(60) }), world.member()]);
  const phone = await carryPhone(reader);

  await say(writer, await converse(writer, reader), character.repeat(4000));
  await world.runJobs();

  expect(world.expo.sentTo(phone)).toMatchObject([{ body: expect.stringMatching(`^(${character})+…$`) }]);
});
