import { setApplicationStatus } from '@coulisses/contract/applications';
import { block, unblock } from '@coulisses/contract/blocks';
import { invalidInput } from '@coulisses/contract/core/problem';
import {
  changeNotificationSettings,
  getNotificationSettings,
  getUnreadNotifications,
  listNotifications,
} from '@coulisses/contract/notifications';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { join } from '../../../test/memberships.ts';
import { carryPhone, choose } from '../../../test/phones.ts';
import { test } from '../../../test/push.ts';

const allOn = { message: true, bravo: true, follower: true, application: true, opportunity: true, email: true };

test('everything starts on, with the profile’s fields, and a change leaves the rest alone', async ({ world }) => {
  const person = await world.member({ fields: ['cinema', 'music'] });
  expect(await person.call(getNotificationSettings)).toEqual({ ...allOn, followedFields: ['cinema', 'music'] });

  await choose(person, { bravo: false });
  await choose(person, { followedFields: [] });
  await choose(person, {});

  expect(await person.call(getNotificationSettings)).toEqual({ ...allOn, bravo: false, followedFields: [] });
  expect(await person.send(changeNotificationSettings, { body: { bravo: 'no' } })).toMatchObject(
    refusal(invalidInput, 'bravo'),
  );
});

test('a muted type writes no notification and sends no push, even once it is switched on again', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const phone = await carryPhone(applicant);
  const { id } = await applyTo(applicant, await publishOpportunity(admin));
  const decide = (status) => admin.call(setApplicationStatus, { params: { id }, body: { status } });

  await choose(applicant, { application: false });
  await decide('declined');
  await choose(applicant, { application: true });
  await decide('shortlisted');
  await world.runJobs();

  expect((await applicant.call(listNotifications)).items).toMatchObject([{ title: 'You are shortlisted' }]);
  expect(world.expo.sentTo(phone)).toMatchObject([{ title: 'You are shortlisted' }]);
});

test('nothing is written about a blocked person, and a block hides and holds back what came before it', async ({
  world,
}) => {
  const [admin, partner, applicant] = await Promise.all([world.admin(), world.member(), world.member()]);
  await join(world, admin.orgId, partner);
  const phone = await carryPhone(partner);
  const params = { id: applicant.id };

  await applyTo(applicant, await publishOpportunity(admin, { title: 'Before' }));
  await partner.call(block, { params });
  await applyTo(applicant, await publishOpportunity(admin, { title: 'During' }));
  await world.runJobs();

  expect(await partner.call(getUnreadNotifications)).toEqual({ count: 0, newest: null });
  expect((await partner.call(listNotifications)).items).toEqual([]);
  expect(world.expo.sentTo(phone)).toEqual([]);
  await partner.call(unblock, { params });
  expect((await partner.call(listNotifications)).items).toMatchObject([{ body: expect.stringContaining('Before') }]);
});
