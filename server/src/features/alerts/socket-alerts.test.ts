import { expect } from 'vitest';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { openSocket } from '../../../test/chat.ts';
import { choose } from '../../../test/phones.ts';
import { test } from '../../../test/world.ts';

test('an open app hears of a notification over its socket, unless the type is muted', async ({ world }) => {
  const [admin, first, second] = await Promise.all([world.admin(), world.member(), world.member()]);
  const opportunity = await publishOpportunity(admin);
  const [socket, bystander] = [await openSocket(world, admin), await openSocket(world, first)];

  await applyTo(first, opportunity);
  expect(await socket.next('notification')).toEqual({ type: 'notification' });

  await choose(admin, { application: false });
  await applyTo(second, opportunity);
  expect([await socket.drain(), await bystander.drain()]).toEqual([[], []]);
});
