import { setApplicationStatus } from '@coulisses/contract/applications';
import { invalidInput } from '@coulisses/contract/core/problem';
import { getUnreadNotifications, registerDevice, unregisterDevice } from '@coulisses/contract/notifications';
import { setLanguage, signOut } from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import { refusal } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { copyMember } from '../../../test/crowd.ts';
import { carryPhone } from '../../../test/phones.ts';
import { test } from '../../../test/push.ts';
import { day, hour, minute, second } from '../../platform/clock.ts';

/** An applicant with a phone. Each call of `decide` changes their application's status. */
async function applicantWithPhone(world) {
  const [admin, applicant] = await Promise.all([world.admin(), world.member({ fields: ['music'] })]);
  const phone = await carryPhone(applicant);
  const { id } = await applyTo(applicant, await publishOpportunity(admin, { title: 'Grip' }));
  let decisions = 0;
  const decide = () =>
    admin.call(setApplicationStatus, {
      params: { id },
      body: { status: decisions++ % 2 ? 'declined' : 'shortlisted' },
    });
  return { admin, applicant, phone, decide, applicationId: id };
}

async function after(world, ms) {
  world.travel(ms);
  await world.runJobs();
}

const triesFor = (world, token) => world.expo.requests.flat().filter(({ to }) => to === token).length;

test('a status change is pushed once to each of the applicant’s phones, in their language', async ({ world }) => {
  const { applicant, phone, decide, applicationId } = await applicantWithPhone(world);
  const tablet = await carryPhone(await world.account({ email: applicant.email }));
  await carryPhone(applicant, phone);
  await applicant.call(setLanguage, { body: { language: 'fr' } });

  await decide();
  await world.runJobs();
  await after(world, hour);

  const push = {
    title: 'Candidature présélectionnée',
    body: 'Compagnie du Passage a présélectionné votre candidature pour «\u00a0Grip\u00a0».',
    data: { userId: applicant.id, type: 'application', targetId: applicationId, path: '/applications' },
    badge: 1,
    priority: 'high',
  };
  expect(world.expo.sentTo(phone)).toMatchObject([push]);
  expect(world.expo.sentTo(tablet)).toMatchObject([push]);
});

test('a token registered by A and then by B gets nothing of A’s, not even what was already queued', async ({
  world,
}) => {
  const { phone, decide } = await applicantWithPhone(world);
  const next = await world.member({ fields: ['music'] });

  await decide();
  await carryPhone(next, phone);
  await decide();
  await world.runJobs();

  expect(world.expo.requests).toEqual([]);
});

test.for([
  ['signing out', async (person) => person.call(signOut, { body: await person.tokens() })],
  ['turning pushes off', (person) => person.call(unregisterDevice)],
  ['a new token for the session', (person) => carryPhone(person)],
])('a token leaves with %s', async ([, leave], { world }) => {
  const { applicant, phone, decide } = await applicantWithPhone(world);

  await decide();
  await leave(applicant);
  await decide();
  await world.runJobs();

  expect(triesFor(world, phone)).toBe(0);
});

test('what is not an Expo token is refused', async ({ world }) => {
  const person = await world.member();
  for (const token of ['', 'abc', 'ExponentPushToken[\u0000]', `ExponentPushToken[${'a'.repeat(300)}]`]) {
    const answer = await person.send(registerDevice, { body: { token, platform: 'ios' } });
    expect(answer).toMatchObject(refusal(invalidInput, 'token'));
  }
});

test.for([
  ['ticketErrors', 'DeviceNotRegistered', 1],
  ['receiptErrors', 'DeviceNotRegistered', 1],
  ['ticketErrors', 'InvalidCredentials', 2],
  ['receiptErrors', 'ProviderError', 2],
])('after %s of %s, two notifications make %i tries', async ([where, error, tries], { world }) => {
  const { phone, decide } = await applicantWithPhone(world);
  world.expo[where].set(phone, error);

  await decide();
  await world.runJobs();
  await after(world, 20 * minute);
  await decide();
  await world.runJobs();

  expect(triesFor(world, phone)).toBe(tries);
  expect(world.output.join('').includes(error)).toBe(error !== 'DeviceNotRegistered');
  expect(world.output.join('')).not.toContain(phone);
});

test('a receipt is read after a quarter of an hour, again if it is not ready, and then no more', async ({ world }) => {
  const { decide } = await applicantWithPhone(world);
  await decide();
  await world.runJobs();
  const asked = [];

  for (const [ms, ready] of [
    [14 * minute, true],
    [6 * minute, false],
    [20 * minute, true],
    [hour, true],
  ]) {
    world.expo.receiptsReady = ready;
    await after(world, ms);
    asked.push(world.expo.receiptRequests.length);
  }

  expect(asked).toEqual([0, 1, 2, 2]);
});

test('while Expo is down the notification is there, and its push follows once', async ({ world }) => {
  const { applicant, phone, decide } = await applicantWithPhone(world);
  world.expo.outages.push(503, 502);

  await decide();
  await world.runJobs();
  await after(world, minute);
  expect(world.expo.sentTo(phone)).toEqual([]);
  expect(await applicant.call(getUnreadNotifications)).toMatchObject({ count: 1 });

  await after(world, minute);
  await after(world, hour);
  expect(world.expo.sentTo(phone)).toHaveLength(1);
});

test('a push that an outage has held for a day is dropped', async ({ world }) => {
  const { phone, decide } = await applicantWithPhone(world);
  world.expo.outages.push(503);
  await decide();
  await world.runJobs();

  await after(world, day);

  expect(triesFor(world, phone)).toBe(0);
});

test('a throttled device is tried again, and its neighbour in the request is not', async ({ world }) => {
  const { applicant, phone, decide } = await applicantWithPhone(world);
  const tablet = await carryPhone(await world.account({ email: applicant.email }));
  world.expo.ticketErrors.set(phone, 'MessageRateExceeded');
  await decide();
  await world.runJobs();

  world.expo.ticketErrors.clear();
  await after(world, minute);

  expect([world.expo.sentTo(phone).length, world.expo.sentTo(tablet).length]).toEqual([1, 1]);
});

test('a token of another Expo project does not keep a push from the other devices', async ({ world }) => {
  const { applicant, phone, decide } = await applicantWithPhone(world);
  world.expo.foreignTokens.add(await carryPhone(await world.account({ email: applicant.email })));

  await decide();
  await world.runJobs();
  await after(world, hour);

  expect(world.expo.taken).toMatchObject([{ to: phone }]);
});

test('a refused access token is reported to the operator, and the push is kept', async ({ world }) => {
  const { phone, decide } = await applicantWithPhone(world);
  world.expo.outages.push(401);

  await decide();
  await world.runJobs();
  expect(world.output.filter((line) => line.includes('EXPO_ACCESS_TOKEN'))).toHaveLength(1);

  await after(world, 10 * minute);
  expect(world.expo.sentTo(phone)).toHaveLength(1);
});

test('an announcement goes 100 a request and 400 a second, and lets personal news pass', async ({ world }) => {
  const { admin, phone, decide } = await applicantWithPhone(world);
  const follower = await world.member({ fields: ['cinema'] });
  const crowd = await copyMember(world.services.database, follower.id, 1000, { phones: true });

  await publishOpportunity(admin, { field: 'cinema' });
  await world.runJobs();
  await decide();
  await world.runJobs();
  expect(world.expo.sentTo(phone)).toHaveLength(1);

  const takenEachSecond = [world.expo.taken.length - 1];
  for (let seconds = 0; seconds < 4; seconds += 1) {
    const before = world.expo.taken.length;
    await after(world, second);
    takenEachSecond.push(world.expo.taken.length - before);
  }
  expect(Math.max(...takenEachSecond)).toBeLessThanOrEqual(400);
  const announced = world.expo.taken.filter(({ data }) => data.type === 'opportunity');
  expect(announced.map(({ data }) => data.userId).sort()).toEqual(crowd);

  await after(world, 20 * minute);
  expect(world.expo.receiptRequests.flat()).toHaveLength(1001);
});
