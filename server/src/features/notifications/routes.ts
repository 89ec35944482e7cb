import { getUnreadNotifications, listNotifications, markNotificationsRead } from '@coulisses/contract/notifications';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { shapeNotification, unreadNotifications } from './queries.ts';

export const routes: Route[] = [
  route(listNotifications, async ({ query, viewer, read }) => {
    const own = read.db.selectFrom('notifications').selectAll().where('userId', '=', viewer.id);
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
];
