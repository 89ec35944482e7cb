import { translate } from '@coulisses/contract/core/language';
import type { NotificationSettings } from '@coulisses/contract/notifications';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { unreadConversations } from '../messages/queries.ts';
import { notificationsOf } from '../notifications/queries.ts';
import { peopleById } from '../summaries/queries.ts';

const mostRead = 100;

export interface UnreadNews {
  text: string;
  /** The screen that shows it. */
  path: string;
  /** Since when it has been unread. */
  at: number;
}

const messagesFrom = {
  en: '{name} sent you {count, plural, one {a message} other {# messages}}.',
  fr: '{name} vous a envoyé {count, plural, one {un message} other {# messages}}.',
};

/** The messages and application news that came from `since` on and are still unread, in the types left switched on. */
export async function unreadNews(
  read: Reading,
  userId: string,
  settings: NotificationSettings,
  since: number,
): Promise<UnreadNews[]> {
  return [
    ...(settings.message ? await unreadMessages(read, userId, since) : []),
    ...(settings.application ? await unreadApplicationNews(read, userId, since) : []),
  ];
}

/** Who wrote and how often. What they wrote stays in the app. */
async function unreadMessages(read: Reading, userId: string, since: number): Promise<UnreadNews[]> {
  const conversations = (await unreadConversations(read, [userId])).filter(({ newestAt }) => newestAt >= since);
  const senders = await peopleById(
    read,
    conversations.flatMap(({ otherId }) => otherId ?? []),
  );
  return conversations.flatMap(({ conversationId, otherId, unread, oldestAt }) => {
    const sender = senders.get(otherId ?? '');
    if (!sender) return [];
    const text = translate(messagesFrom, read.language, { name: sender.displayName, count: unread });
    return { text, path: `/messages/${conversationId}`, at: Math.max(oldestAt, since) };
  });
}

async function unreadApplicationNews(read: Reading, userId: string, since: number): Promise<UnreadNews[]> {
  const rows = await notificationsOf(read, userId)
    .select(['body', 'path', 'createdAt'])
    .where('read', '=', 0)
    .where('type', '=', 'application')
    .where('createdAt', '>=', since)
    .orderBy('id')
    .limit(mostRead)
    .execute();
  return rows.map(({ body, path, createdAt }) => ({ text: fromJson(body)[read.language], path, at: createdAt }));
}
