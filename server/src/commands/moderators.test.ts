import { cancelEvent } from '@coulisses/contract/events';
import { listQueue } from '@coulisses/contract/moderation';
import { Command } from 'commander';
import { expect, onTestFinished, vi } from 'vitest';
import { publishPost } from '../../test/feed.ts';
import { newModerator, queueOf, sanction } from '../../test/moderation.ts';
import { buy } from '../../test/orders.ts';
import { boxOffice, refundsMade } from '../../test/selling.ts';
import { test } from '../../test/world.ts';
import { addModeratorsCommand } from './moderators.ts';

function commandsOn(world) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  return async (...words) => {
    const program = new Command();
    addModeratorsCommand(program, (work) => work(world.services));
    await program.parseAsync(words, { from: 'user' });
    return printed.mock.lastCall[0];
  };
}

test('the operator’s commands name a moderator and edit the filter, with effect at once', async ({ world }) => {
  const run = commandsOn(world);
  const [person, author] = await Promise.all([world.member({ email: 'maud@example.test' }), world.member()]);

  await expect(run('moderators', 'add', 'nobody@example.test')).rejects.toThrow('No member has the address');
  expect(await run('moderators', 'add', ' Maud@Example.test')).toBe('maud@example.test');
  await expect(run('words', 'add', '…')).rejects.toThrow('no letter');
  expect(await run('words', 'add', 'Rôle garanti')).toContain('role garanti');
  expect(await run('words', 'remove', 'Western Union')).not.toContain('western');

  for (const text of ['Un rôle garanti !', 'Western Union']) await publishPost(author, { text });
  await world.runJobs();
  expect(await queueOf(person)).toMatchObject([{ excerpt: 'Un rôle garanti !' }]);

  expect(await run('moderators', 'remove', person.email)).toContain('No moderators');
  expect((await person.send(listQueue)).status).toBe(404);
});

test('when an organisation’s only admin is suspended, the operator names another, who refunds its buyers', async ({
  world,
}) => {
  const run = commandsOn(world);
  const [{ admin, event, params }, moderator] = [await boxOffice(world), await newModerator(world)];
  const entrust = () => run('stranded', 'entrust', admin.orgId, moderator.email);
  await buy(world, event);
  await expect(entrust()).rejects.toThrow('is not among');

  await sanction(world, moderator, 'profile', admin, 'suspend');
  expect(await run('stranded', 'list')).toBe(`${admin.orgId}  Compagnie du Passage`);
  expect(await entrust()).toBe('Every organisation has an admin who can act.');
  await moderator.call(cancelEvent, { params });
  await world.runJobs();

  expect(refundsMade(world)).toMatchObject([{ amount: 1800 }]);
});
