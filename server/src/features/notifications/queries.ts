import type { Language } from '@coulisses/contract/core/language';
import type { Notification } from '@coulisses/contract/notifications';
import type { SelectQueryBuilder } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { NotificationRow } from './tables.ts';

const mostCounted = 100;

export function shapeNotification(row: NotificationRow, language: Language): Notification {
  const { id, type, targetId, path } = row;
  const [title, body] = [fromJson(row.title)[language], fromJson(row.body)[language]];
  return { id, type, targetId, path, title, body, read: row.read === 1, createdAt: toInstant(row.createdAt) };
}

export function notificationsOf({ db }: Reading, userId: string): SelectQueryBuilder<Tables, 'notifications', object> {
  return db
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where(visibleTo({ id: userId }, 'notifications.actorId', 'notifications.targetId'));
}

export async function countUnreadNotifications(read: Reading, userId: string): Promise<number> {
  return (await notificationsOf(read, userId).select('id').where('read', '=', 0).limit(mostCounted).execute()).length;
}

export async function unreadNotifications(
  read: Reading,
  userId: string,
): Promise<{ count: number; newest: Notification | null }> {
  const newest = await notificationsOf(read, userId)
    .selectAll()
    .where('read', '=', 0)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!newest) return { count: 0, newest: null };
  return { count: await countUnreadNotifications(read, userId), newest: shapeNotification(newest, read.language) };
}
