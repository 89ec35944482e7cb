import { deleteOpportunity, setOpportunityStatus } from '@coulisses/contract/opportunities';
import { updateProfile } from '@coulisses/contract/profiles';
import {
  getSavedState,
  listForYou,
  listSavedOpportunities,
  saveOpportunity,
  unsaveOpportunity,
} from '@coulisses/contract/saved';
import { expect } from 'vitest';
import { idsOf, pagesOf, times } from '../../../test/answers.ts';
import { applyTo, cities, publishOpportunity } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';

test('a saved opportunity is one’s own, stays once closed, and leaves when unsaved or deleted', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const all = await times(5, () => publishOpportunity(admin));
  const [open, closed, unsaved, deleted, archived] = all;
  for (const params of [...all, open]) await person.call(saveOpportunity, { params });

  await admin.call(setOpportunityStatus, { params: closed, body: { status: 'closed' } });
  await person.call(unsaveOpportunity, { params: unsaved });
  await applyTo(person, archived);
  for (const params of [deleted, archived]) await admin.call(deleteOpportunity, { params });

  expect((await person.call(listSavedOpportunities)).items).toMatchObject([
    { id: closed.id, acceptsApplications: false },
    { id: open.id, acceptsApplications: true },
  ]);
  expect(await person.call(getSavedState, { params: open })).toEqual({ saved: true });
  expect(await admin.call(getSavedState, { params: open })).toEqual({ saved: false });
});

test('“For you” lists what is open in one’s trades, nearby first, and not what one publishes', async ({ world }) => {
  const [admin, person] = await Promise.all([world.admin(), world.admin({ tradeId: 'lighting-technician' })]);
  await person.call(updateProfile, { body: { furtherTradeIds: ['rigger'] } });
  const nearby = await publishOpportunity(admin, { tradeId: 'rigger', cityId: cities.vienne });
  const far = await times(22, () => publishOpportunity(admin, { cityId: cities.paris }));
  await publishOpportunity(admin, { tradeId: 'grip' });
  await publishOpportunity(admin, { status: 'draft' });
  await publishOpportunity(person);

  const [first, ...others] = (await pagesOf(person, listForYou)).flat();

  expect([first, others.sort()]).toEqual([nearby.id, idsOf(far).sort()]);
  expect((await person.call(listForYou)).items[0]).toMatchObject({
    distanceKm: 25,
    reasons: [{ kind: 'trade', text: 'rigger' }],
  });
});
