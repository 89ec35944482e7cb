import { setImmediate } from 'node:timers/promises';
import type { Language } from '@coulisses/contract/core/language';
import type { PushData } from '@coulisses/contract/notifications';
import type { Logger } from 'pino';
import { second } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { spend } from '../../platform/limits.ts';
import type { Outcome, Push } from '../../platform/push/gateway.ts';
import { unreadConversations } from '../messages/queries.ts';
import { sendPushJob, settlePush } from '../notifications/push-queue.ts';
import { countUnreadNotifications } from '../notifications/queries.ts';
import type { PushRow } from '../notifications/tables.ts';
import { visibleTo } from '../visibility/visible-to.ts';

/** Expo takes 600 a second. Announcements have a share of their own, so that a message never queues behind one. */
const pushesPerSecond = { announcement: 400, personal: 200 };

interface Recipient {
  deviceId: string;
  token: string;
  userId: string;
  language: Language;
}

export const sendPush: Job<string> = {
  ...sendPushJob,
  async run({ database, push: gateway, log }, id) {
    const read = database.read();
    const push = await read.db.selectFrom('pushes').selectAll().where('id', '=', id).executeTakeFirst();
    if (!push) return;
    const recipients = gateway.reachesDevices && push.expiresAt > read.now ? await recipientsOf(read, push) : [];
    if (recipients.length === 0) return database.write((tx) => settlePush(tx, id, new Map()));
    if (!(await database.write((tx) => takeTurn(tx, push, recipients.length)))) return;

    const outcomes = await gateway.send(await addressed(read, push, recipients));
    const byDevice = new Map(outcomes.map((outcome, index) => [recipients[index]?.deviceId ?? '', outcome]));
    await database.write((tx) => settlePush(tx, id, byDevice));
    logFailures(log, outcomes);
    if (outcomes.some(({ status }) => status === 'throttled')) throw new Error('Some devices must wait for this push');
  },
  giveUp: (tx, id) => settlePush(tx, id, new Map()),
};

export function logFailures(log: Logger, outcomes: Outcome[]): void {
  const reasons = outcomes.flatMap((outcome) => (outcome.status === 'failed' ? outcome.reason : []));
  if (reasons.length > 0) log.error({ count: reasons.length, reasons: [...new Set(reasons)] }, 'pushes were lost');
}

function recipientsOf({ db }: Reading, { id, actorId }: PushRow): Promise<Recipient[]> {
  const queued = db
    .selectFrom('pushRecipients')
    .innerJoin('devices', 'devices.id', 'deviceId')
    .innerJoin('accounts', 'accounts.id', 'devices.userId')
    .select(['deviceId', 'token', 'userId', 'language'])
    .where('pushId', '=', id);
  // A block may have come while the push waited.
  return (actorId ? queued.where(visibleTo({ id: actorId }, 'devices.userId')) : queued).execute();
}

/** Says whether this second has room, on all servers together. If not, it queues the push for a second that should. */
async function takeTurn(tx: Transaction, push: PushRow, count: number): Promise<boolean> {
  const share = push.type === 'opportunity' ? 'announcement' : 'personal';
  const max = pushesPerSecond[share];
  const sinceTheSecond = tx.now % second;
  const left = await spend(tx, { name: 'pushes', max, windowMs: second - sinceTheSecond }, share, count);
  if (left < 0) await enqueue(tx, sendPushJob, push.id, tx.now - sinceTheSecond + Math.ceil(-left / max) * second);
  return left >= 0;
}

async function addressed(read: Reading, push: PushRow, recipients: Recipient[]): Promise<Push[]> {
  const { type, targetId, path } = push;
  const [titles, bodies] = [fromJson(push.title), fromJson(push.body)];
  const badges = await badgesOf(read, [...new Set(recipients.map(({ userId }) => userId))]);
  return recipients.map(({ token, userId, language }) => ({
    token,
    title: titles[language],
    body: bodies[language],
    data: { userId, type, targetId, path } satisfies PushData,
    badge: badges.get(userId) ?? 0,
    urgent: type === 'message' || type === 'application',
  }));
}

/** The sum of the badges that the app shows on its bell and on Messages. */
async function badgesOf(read: Reading, userIds: string[]): Promise<Map<string, number>> {
  const badges = new Map<string, number>();
  for (const userId of userIds) {
    badges.set(userId, await countUnreadNotifications(read, userId));
    // SQLite answers without yielding, and a hundred counts in a row would hold up requests.
    await setImmediate();
  }
  for (const { userId, unread } of await unreadConversations(read, userIds)) {
    badges.set(userId, (badges.get(userId) ?? 0) + unread);
  }
  return badges;
}
