import {
  changeNotificationSettings,
  getNotificationSettings,
  getUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  registerDevice,
  unregisterDevice,
} from '@coulisses/contract/notifications';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { saveDevice } from './devices.ts';
import { notificationsOf, shapeNotification, unreadNotifications } from './queries.ts';
import { changeSettings, settingsOf } from './settings.ts';

export const routes: Route[] = [
  route(listNotifications, async ({ query, viewer, read }) => {
    const own = notificationsOf(read, viewer.id).selectAll();
    return mapPage(await newestFirst(own, 'id', query.cursor), (rows) =>
      rows.map((row) => shapeNotification(row, read.language)),
    );
  }),

  route(getUnreadNotifications, ({ viewer, read }) => unreadNotifications(read, viewer.id)),

  route(markNotificationsRead, ({ body, viewer, write }) =>
    write(({ db }) =>
      db
        .updateTable('notifications')
        .set({ read: 1 })
        .where('userId', '=', viewer.id)
        .where('read', '=', 0)
        .where('id', '<=', body.upToId)
        .execute(),
    ),
  ),

  route(getNotificationSettings, ({ viewer, read }) => settingsOf(read, viewer.id)),

  route(changeNotificationSettings, ({ body, viewer, write }) =>
    write(async (tx) => {
      await changeSettings(tx, viewer.id, body);
      return settingsOf(tx, viewer.id);
    }),
  ),

  route(registerDevice, ({ body, viewer, write }) => write((tx) => saveDevice(tx, viewer, body))),

  route(unregisterDevice, ({ viewer, write }) =>
    write(({ db }) => db.deleteFrom('devices').where('sessionId', '=', viewer.sessionId).execute()),
  ),
];
