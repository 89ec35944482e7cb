import { getUnreadNotifications, listNotifications, markNotificationsRead } from '@coulisses/contract/notifications';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: listNotifications, gives: members(200) },
  { endpoint: getUnreadNotifications, gives: members(200) },
  { endpoint: markNotificationsRead, gives: members(204), request: () => ({ body: { upToId: 'Z' } }) },
];
