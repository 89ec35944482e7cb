import { toInstant } from '../../platform/clock.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { forgetAnsweredRequests } from '../../platform/http/idempotency.ts';
import { dropQueuedMail } from '../../platform/mail/outbox.ts';
import { found } from '../../platform/refusal.ts';
import { sessionsOf } from './devices.ts';

export const accountData: PersonalData = {
  async erase(tx, userId) {
    const { db } = tx;
    await db.deleteFrom('sessions').where('accountId', '=', userId).execute();
    const { email } = await db
      .deleteFrom('accounts')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await db.deleteFrom('signInRequests').where('email', '=', email).execute();
    await dropQueuedMail(tx, email);
    await db.deleteFrom('signInRequests').where('accountId', '=', userId).execute();
    await forgetAnsweredRequests(tx, userId);
  },

  async export(read, userId) {
    const { db } = read;
    const account = found(await db.selectFrom('accounts').selectAll().where('id', '=', userId).executeTakeFirst());
    const wanted = await db.selectFrom('signInRequests').select('email').where('accountId', '=', userId).execute();
    return {
      ...account,
      createdAt: toInstant(account.createdAt),
      unconfirmedEmails: wanted.map(({ email }) => email),
      sessions: await sessionsOf(read, { id: userId }),
    };
  },
};
