import { deleteAccount } from '@coulisses/contract/account';
import { converse, say } from '../../chat.ts';

export async function leave({ world, person, marker }) {
  const [reader, departed, silent] = await Promise.all([world.member(), world.member(), world.member()]);
  const conversation = await converse(person, reader);
  await say(person, conversation, marker('sentMessage'));
  await say(reader, conversation);

  await say(person, await converse(person, departed), marker('messageNobodyCanRead'));
  await departed.call(deleteAccount, { body: { confirm: 'DELETE' } });

  await converse(silent, person);
}

export const stays = [{ label: 'sentMessage', tables: ['messages'], because: 'the other person keeps what was sent' }];
