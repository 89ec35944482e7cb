import type { Language } from '@coulisses/contract/core/language';
import type { Notification } from '@coulisses/contract/notifications';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { NotificationRow } from './tables.ts';

const mostCounted = 100;

export function shapeNotification(row: NotificationRow, language: Language): Notification {
  const { id, type, targetId, path } = row;
  const [title, body] = [fromJson(row.title)[language], fromJson(row.body)[language]];
  return { id, type, targetId, path, title, body, read: row.read === 1, createdAt: toInstant(row.createdAt) };
}

export async function unreadNotifications(
  { db, language }: Reading,
  userId: string,
): Promise<{ count: number; newest: Notification | null }> {
  const unread = db
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where('read', '=', 0)
    .orderBy('id', 'desc');
  const newest = await unread.selectAll().limit(1).executeTakeFirst();
  if (!newest) return { count: 0, newest: null };
  const counted = await unread.select('id').limit(mostCounted).execute();
  return { count: counted.length, newest: shapeNotification(newest, language) };
}
