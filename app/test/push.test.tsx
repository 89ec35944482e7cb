import { exportMyData } from '@coulisses/contract/account';
import { setApplicationStatus } from '@coulisses/contract/applications';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { asked, launch, sees, tap, type } from './support/app';
import { signInAs } from './support/sign-in';

jest.mock('expo-notifications', () => {
  const system = { tapListeners: new Set() };
  return {
    system,
    setNotificationHandler() {},
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.questions += 1;
      system.permission = system.answer;
      return system.permission;
    },
    async getExpoPushTokenAsync() {
      if (!system.token) throw new Error('No "projectId" found.');
      return { type: 'expo', data: system.token };
    },
    addNotificationResponseReceivedListener(listener) {
      system.tapListeners.add(listener);
      return { remove: () => system.tapListeners.delete(listener) };
    },
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => Object.assign(system, { lastTap: null }),
    setBadgeCountAsync: async (badge) => Object.assign(system, { badge }),
    dismissAllNotificationsAsync: async () => Object.assign(system, { dismissed: true }),
  };
});

const { system } = Notifications;
const granted = { status: 'granted', granted: true, canAskAgain: true };
const denied = { status: 'denied', granted: false, canAskAgain: false };
const undetermined = { status: 'undetermined', granted: false, canAskAgain: true };
const token = 'ExponentPushToken[phone]';

beforeEach(() => {
  const untouched = { questions: 0, lastTap: null, badge: undefined, dismissed: false };
  Object.assign(system, { ...untouched, permission: undetermined, answer: granted, token });
});

const devicesOf = async (person) => (await person.call(exportMyData)).notifications.devices;

const tapOn = (identifier, data) => ({
  notification: { request: { identifier, content: { data: { type: 'application', targetId: 'a', ...data } } } },
});

async function shortlisted() {
  const [admin, person] = [await world.admin(), await world.member({ fields: ['music'] })];
  const { id } = await world.applyTo(person, await world.publishOpportunity(admin));
  await admin.call(setApplicationStatus, { params: { id }, body: { status: 'shortlisted' } });
  await signInAs(person);
  return person;
}

test('the phone asks for permission after a first application, not at launch, and registers its token', async () => {
  const opportunity = await world.publishOpportunity(await world.admin());
  const person = await world.member({ fields: ['music'] });
  await signInAs(person);
  await launch(`/opportunities/${opportunity.id}`);
  await tap('Apply');
  await type('Cover note', 'Free all spring.');
  await tap('Send my application');
  const choose = await asked('Know as soon as they answer?');
  expect(system.questions).toBe(0);

  await choose('Turn on notifications');

  await waitFor(async () => expect(await devicesOf(person)).toMatchObject([{ token, platform: 'ios' }]));
});

test('with permission denied, Settings says so and the badges still work', async () => {
  system.permission = denied;
  const person = await shortlisted();
  await launch();

  await tap('Notifications, 1 unread');
  await tap('Settings');
  await tap(/^Notifications are off in system settings/);

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await devicesOf(person)).toEqual([]);
});

test('a tap opens its screen from a cold start and while the app runs, unless it was for someone else', async () => {
  system.permission = granted;
  const person = await shortlisted();
  system.lastTap = tapOn('cold', { userId: person.id, path: '/applications' });
  const tapped = (...response) => act(async () => system.tapListeners.forEach((hear) => void hear(tapOn(...response))));

  await launch();
  await sees('Shortlisted');
  expect([system.lastTap, system.tapListeners.size]).toEqual([null, 1]);

  await tapped('stale', { userId: 'someone-else', path: '/settings' });
  expect(screen.queryByText('Followed fields')).toBeNull();
  expect(screen.getByText('Shortlisted')).toBeVisible();
  await tapped('warm', { userId: person.id, path: '/notifications' });
  await sees('You are shortlisted');
});

test('the icon’s badge counts what is unread, and signing out clears it with the token and the pushes', async () => {
  system.permission = granted;
  const person = await shortlisted();
  await launch('/settings');
  await waitFor(() => expect(system.badge).toBe(1));
  await waitFor(async () => expect(await devicesOf(person)).toHaveLength(1));

  await tap('Sign out');

  await waitFor(() => expect(system).toMatchObject({ badge: 0, dismissed: true }));
  await waitFor(async () => expect(await devicesOf(person)).toEqual([]));
});

test('a build that can get no token works without pushes', async () => {
  Object.assign(system, { permission: granted, token: undefined });
  const person = await shortlisted();

  await launch('/applications');

  await sees('Shortlisted');
  expect(await devicesOf(person)).toEqual([]);
});
