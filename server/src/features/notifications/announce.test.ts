import { listNotifications } from '@coulisses/contract/notifications';
import { deleteOpportunity, replaceOpportunity } from '@coulisses/contract/opportunities';
import { expect } from 'vitest';
import { opportunityInput, publishOpportunity } from '../../../test/cast.ts';
import { copyMember } from '../../../test/crowd.ts';
import { choose } from '../../../test/phones.ts';
import { test } from '../../../test/world.ts';
import { announceOpportunities, continueAnnouncement } from './announce.ts';

const newsOf = async (person) => (await person.call(listNotifications)).items;

async function toldOf(world, { id }) {
  const { db } = world.services.database.read();
  const rows = await db.selectFrom('notifications').select('userId').where('targetId', '=', id).execute();
  return rows.map(({ userId }) => userId).sort();
}

test('a new opportunity reaches those who follow its field, and not its own admins', async ({ world }) => {
  const [admin, inField, follower, unfollowed, muted, elsewhere] = await Promise.all([
    world.admin(),
    world.member({ language: 'fr' }),
    world.member({ fields: ['music'] }),
    world.member(),
    world.member(),
    world.member({ fields: ['visual-arts'] }),
  ]);
  await choose(follower, { followedFields: ['cinema', 'performing-arts'] });
  await choose(unfollowed, { followedFields: ['cinema'] });
  await choose(muted, { opportunity: false });

  const opportunity = await publishOpportunity(admin, { title: 'Régie plateau' });
  await world.runJobs();

  expect(await toldOf(world, opportunity)).toEqual([inField.id, follower.id].sort());
  expect(await newsOf(elsewhere)).toEqual([]);
  expect(await newsOf(inField)).toMatchObject([
    {
      type: 'opportunity',
      body: 'Compagnie du Passage a publié l’offre «\u00a0Régie plateau\u00a0».',
      path: `/opportunities/${opportunity.id}`,
    },
  ]);
});

test('an opportunity notifies when it first opens, and never again', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const { id } = await publishOpportunity(admin, { status: 'draft' });
  const counts = [];

  for (const status of ['draft', 'open', 'open', 'closed', 'open']) {
    await admin.call(replaceOpportunity, { params: { id }, body: { ...opportunityInput, status } });
    await world.runJobs();
    counts.push((await newsOf(person)).length);
  }

  expect(counts).toEqual([0, 1, 1, 1, 1]);
});

test('a crowd is told in batches, each person once, though the job runs twice at the same time', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const crowd = await copyMember(world.services.database, person.id, 1198);
  const opportunity = await publishOpportunity(admin);
  expect(await toldOf(world, opportunity)).toEqual([]);

  await Promise.all([1, 2].map(() => continueAnnouncement.run(world.services, opportunity.id)));
  expect((await toldOf(world, opportunity)).length).toBe(199);
  await world.runJobs();

  expect(await toldOf(world, opportunity)).toEqual([person.id, ...crowd].sort());
});

test('an opportunity deleted midway is announced no further, and leaves no notification', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  await copyMember(world.services.database, person.id, 300);
  const opportunity = await publishOpportunity(admin);
  await continueAnnouncement.run(world.services, opportunity.id);

  await admin.call(deleteOpportunity, { params: { id: opportunity.id } });
  await world.runJobs();

  expect(await toldOf(world, opportunity)).toEqual([]);
});

test('several at once tell each person once, and count only those in their fields', async ({ world }) => {
  const admin = await world.admin();
  const fresh = [];
  for (const [title, field] of Object.entries({ Gaffer: 'cinema', Grip: 'cinema', Cellist: 'music' })) {
    fresh.push(await publishOpportunity(admin, { title, field }));
  }
  await world.runJobs();
  const people = await Promise.all(
    [['cinema'], ['music'], ['cinema', 'music'], ['sculpture']].map((fields) => world.member({ fields })),
  );

  await world.services.database.write((tx) => announceOpportunities(tx, fresh));
  await world.runJobs();

  expect(await Promise.all(people.map(newsOf))).toMatchObject([
    [{ body: 'Compagnie du Passage published “Gaffer” and 1 more.' }],
    [{ body: 'Compagnie du Passage published “Cellist”.' }],
    [{ body: 'Compagnie du Passage published “Gaffer” and 2 more.' }],
    [],
  ]);
});
