import { toInstant } from '../../platform/clock.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { forgetAnsweredRequests } from '../../platform/http/idempotency.ts';
import { dropQueuedMail } from '../../platform/mail/outbox.ts';
import { found } from '../../platform/refusal.ts';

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
    await forgetAnsweredRequests(tx, userId);
  },

  async export({ db }, userId) {
    const account = found(await db.selectFrom('accounts').selectAll().where('id', '=', userId).executeTakeFirst());
    const sessions = await db
      .selectFrom('sessions')
      .select(['id', 'createdAt'])
      .where('accountId', '=', userId)
      .execute();
    return {
      ...account,
      createdAt: toInstant(account.createdAt),
      sessions: sessions.map(({ id, createdAt }) => ({ id, createdAt: toInstant(createdAt) })),
    };
  },
};
