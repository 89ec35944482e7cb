import { getUnreadNotifications, listNotifications, markNotificationsRead } from '@coulisses/contract/notifications';
import { giveBravo, withdrawBravo } from '@coulisses/contract/posts';
import { expect } from 'vitest';
import { pagesOf, times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { publishPost } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { wait } from '../../../test/selling.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

const unreadCount = async (person) => (await person.call(getUnreadNotifications)).count;

test('every admin is told of an applicant in their language, and people’s text stays text', async ({ world }) => {
  const [admin, partner, member, applicant] = await Promise.all([
    world.admin(),
    world.member({ language: 'fr' }),
    world.member(),
    world.member({ displayName: "{title} <b>O'Neil" }),
  ]);
  await join(world, admin.orgId, partner);
  await join(world, admin.orgId, member, 'member');
  const opportunity = await publishOpportunity(admin, { title: 'Grip' });

  await applyTo(applicant, opportunity);

  expect((await admin.call(getUnreadNotifications)).newest).toMatchObject({
    type: 'application',
    body: "{title} <b>O'Neil applied to “Grip”.",
    path: `/opportunities/${opportunity.id}/applicants`,
  });
  expect((await partner.call(listNotifications)).items).toMatchObject([{ title: 'Nouvelle candidature' }]);
  expect([await unreadCount(member), await unreadCount(applicant)]).toEqual([0, 0]);
});

test('reading up to a notification leaves newer ones, and other people’s, unread', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  await times(23, async () => applyTo(applicant, await publishOpportunity(admin)));
  const pages = await pagesOf(admin, listNotifications);
  expect(pages.map((page) => page.length)).toEqual([20, 3]);

  await applicant.call(markNotificationsRead, { body: { upToId: pages[0][0] } });
  expect(await unreadCount(admin)).toBe(23);
  await admin.call(markNotificationsRead, { body: { upToId: pages[0][2] } });

  expect(await admin.call(getUnreadNotifications)).toMatchObject({ count: 2, newest: { id: pages[0][0] } });
  expect((await admin.call(listNotifications)).items.slice(1, 3)).toMatchObject([{ read: false }, { read: true }]);
});

test('news goes after 180 days, and an old Bravo still notifies only once', async ({ world }) => {
  const [admin, fan] = await Promise.all([world.admin(), world.member()]);
  const params = { id: (await publishPost(admin)).id };
  await fan.call(giveBravo, { params });
  await applyTo(fan, await publishOpportunity(admin));
  const { items: sent } = await admin.call(listNotifications);
  async function keptAfter(days) {
    await wait(world, days * day);
    await fan.call(withdrawBravo, { params });
    await fan.call(giveBravo, { params });
    const { items } = await admin.call(listNotifications);
    return items.filter(({ id, type }) => type === 'bravo' || id === sent[0].id);
  }

  expect(await keptAfter(179)).toEqual(sent);
  expect(await keptAfter(1)).toEqual([sent[1]]);
});
