import { minute } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import type { Services } from '../../platform/services.ts';
import { endReminder, postponeReminder, reminderWaitMs } from '../notifications/reminders.ts';
import { settingsOf } from '../notifications/settings.ts';
import { reminderMail } from './reminder-mail.ts';
import { unreadNews } from './unread-news.ts';

const remindersPerRead = 100;

export const sendReminders: Job<null> = {
  name: 'send-reminders',
  everyMs: minute,
  async run(services) {
    const { db, now } = services.database.read();
    const due = db
      .selectFrom('reminders')
      .innerJoin('accounts', 'accounts.id', 'userId')
      .select(['userId', 'language'])
      .where('dueAt', '<=', now)
      .limit(remindersPerRead);
    for (let rows = await due.execute(); rows.length > 0; rows = await due.execute()) {
      for (const { userId, language } of rows) {
        await services.database.write((tx) => remind(tx, services, userId), language);
      }
    }
  },
};

async function remind(tx: Transaction, services: Services, userId: string): Promise<void> {
  const { db, now } = tx;
  const account = await db.selectFrom('accounts').selectAll().where('id', '=', userId).forKeyShare().executeTakeFirst();
  const reminder = await db
    .selectFrom('reminders')
    .selectAll()
    .where('userId', '=', userId)
    .where('dueAt', '<=', now)
    .forUpdate()
    .executeTakeFirst();
  if (!account || !reminder) return;

  const settings = await settingsOf(tx, userId);
  const hearsPushes = services.push.reachesDevices && (await hasDevice(tx, userId));
  const news = settings.email && !hearsPushes ? await unreadNews(tx, userId, settings, reminder.since) : [];
  if (news.length === 0) return endReminder(tx, userId, 'needless');

  // What started the reminder may have been read, and what is unread be too recent.
  const oldestAt = news.reduce((oldest, { at }) => Math.min(oldest, at), now);
  const dueAt = Math.max(oldestAt + reminderWaitMs, reminder.quietUntil);
  if (dueAt > now) return postponeReminder(tx, userId, dueAt);

  await queueMail(tx, reminderMail(services, account, news));
  await endReminder(tx, userId, 'mailed');
}

async function hasDevice({ db }: Transaction, userId: string): Promise<boolean> {
  return (await db.selectFrom('devices').select('id').where('userId', '=', userId).limit(1).execute()).length > 0;
}
