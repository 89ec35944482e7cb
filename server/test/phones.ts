import { randomUUID } from 'node:crypto';
import { changeNotificationSettings, registerDevice } from '@coulisses/contract/notifications';

export const newToken = () => `ExponentPushToken[${randomUUID()}]`;

/** Registers a phone for the person's session, and gives its token. */
export async function carryPhone(person, token = newToken()) {
  await person.call(registerDevice, { body: { token, platform: 'ios' } });
  return token;
}

export const choose = (person, settings) => person.call(changeNotificationSettings, { body: settings });
