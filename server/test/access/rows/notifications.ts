import {
  changeNotificationSettings,
  getNotificationSettings,
  getUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  registerDevice,
  unregisterDevice,
} from '@coulisses/contract/notifications';
import { newToken } from '../../phones.ts';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: listNotifications, gives: members(200) },
  { endpoint: getUnreadNotifications, gives: members(200) },
  { endpoint: markNotificationsRead, gives: members(204), request: () => ({ body: { upToId: 'Z' } }) },
  { endpoint: getNotificationSettings, gives: members(200) },
  { endpoint: changeNotificationSettings, gives: members(200), request: () => ({ body: { bravo: false } }) },
  { endpoint: registerDevice, gives: members(204), request: () => ({ body: { token: newToken(), platform: 'ios' } }) },
  { endpoint: unregisterDevice, gives: members(204) },
];
