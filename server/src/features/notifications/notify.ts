import { type Phrase, type PhraseValues, translate } from '@coulisses/contract/core/language';
import { type NotificationType, notificationTypes } from '@coulisses/contract/notifications';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Tables, Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { deleteInSlices, inSlices } from '../../platform/db/slices.ts';
import { newId } from '../../platform/ids.ts';
import { sendFrame } from '../sockets/send-frame.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { queuePushes } from './push-queue.ts';
import { startReminders } from './reminders.ts';
import type { News } from './tables.ts';

export interface Notice {
  type: NotificationType;
  title: Phrase;
  body: Phrase;
  values: PhraseValues;
  targetId: string;
  /** The app screen that a tap opens. */
  path: string;
  /** Give it whenever the text names a person. */
  actorId?: string;
}

interface Recipient {
  id: string;
  hasDevice: SqlBool;
  hasReminder: SqlBool;
}

/** Tells people on their notifications screen and their devices, unless they muted the type, are suspended, or a block stands between. */
export async function notify(tx: Transaction, userIds: string[], notice: Notice): Promise<void> {
  const recipients = await willingAmong(tx, userIds, notice);
  if (recipients.length === 0) return;
  const news = worded(notice);
  await inSlices(recipients, (slice) => {
    const rows = slice.map(({ id }) => ({
      ...news,
      id: newId(tx.now),
      userId: id,
      read: 0 as const,
      createdAt: tx.now,
    }));
    return tx.db.insertInto('notifications').values(rows).execute();
  });
  sendFrame(tx, idsOf(recipients), { type: 'notification' });
  await reachOut(tx, recipients, notice);
}

/** Like `notify`, for what has a screen and an unread count of its own, as messages do: it leaves no row. */
export async function notifyInPassing(tx: Transaction, userIds: string[], notice: Notice): Promise<void> {
  await reachOut(tx, await willingAmong(tx, userIds, notice), notice);
}

/** Removes the notifications about things that are being deleted. */
export async function dropNotificationsAbout(tx: Transaction, targetIds: string[]): Promise<void> {
  await deleteInSlices(tx, 'notifications', (eb) => eb('targetId', 'in', targetIds), ['id']);
  await tx.db.deleteFrom('pushes').where('targetId', 'in', targetIds).execute();
}

function has(table: keyof Tables, test: RawBuilder<unknown> = sql`true`): RawBuilder<SqlBool> {
  return sql`exists (select 1 from ${sql.table(table)} where "userId" = accounts.id and ${test})`;
}

const willing = prepared((db, { userIds, type, actorId }: Pick<Notice, 'type' | 'actorId'> & { userIds: string[] }) => {
  const settings = notificationTypes.map((each) => sql`when ${sql.lit(each)} then ${sql.ref(each)}`);
  return (
    db
      .selectFrom('accounts')
      .select(['id', has('devices').as('hasDevice'), has('reminders', sql`"dueAt" is not null`).as('hasReminder')])
      .where('id', 'in', userIds)
      .where((eb) => eb.not(has('notificationSettings', sql`case ${type} ${sql.join(settings, sql` `)} end = 0`)))
      .where(visibleTo(actorId ? { id: actorId } : undefined, 'accounts.id'))
      .orderBy('id')
      // The lock skips an account that is being deleted, where an insert would fail.
      .forKeyShare()
  );
});

/** One statement, and often the only one that a chat message costs here. */
function willingAmong(tx: Transaction, userIds: string[], { type, actorId }: Notice): Promise<Recipient[]> {
  return willing(tx, { userIds, type, actorId });
}

function worded({ type, targetId, path, actorId, title, body, values }: Notice): News {
  const inEachLanguage = (phrase: Phrase): News['title'] =>
    toJson({ en: translate(phrase, 'en', values), fr: translate(phrase, 'fr', values) });
  return { type, targetId, path, actorId: actorId ?? null, title: inEachLanguage(title), body: inEachLanguage(body) };
}

async function reachOut(tx: Transaction, recipients: Recipient[], notice: Notice): Promise<void> {
  const withDevices = idsOf(recipients.filter(({ hasDevice }) => hasDevice));
  if (withDevices.length > 0) await queuePushes(tx, withDevices, worded(notice));
  if (notice.type !== 'message' && notice.type !== 'application') return;
  await startReminders(tx, idsOf(recipients.filter(({ hasReminder }) => !hasReminder)));
}

function idsOf(recipients: Recipient[]): string[] {
  return recipients.map(({ id }) => id);
}
