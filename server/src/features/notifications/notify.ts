import { type Phrase, type PhraseValues, translate } from '@coulisses/contract/core/language';
import type { NotificationType } from '@coulisses/contract/notifications';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import type { NotificationRow } from './tables.ts';

const rowsPerInsert = 500;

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

export async function notify(
  tx: Transaction,
  userIds: string[],
  { title, body, values, ...notice }: Notice,
): Promise<void> {
  const worded = (phrase: Phrase): NotificationRow['title'] =>
    toJson({ en: translate(phrase, 'en', values), fr: translate(phrase, 'fr', values) });
  const shared = { ...notice, title: worded(title), body: worded(body), read: 0 as const, createdAt: tx.now };
  // The lock skips an account that is being deleted, where the insert would fail.
  const recipients = await tx.db.selectFrom('accounts').select('id').where('id', 'in', userIds).forKeyShare().execute();
  for (let start = 0; start < recipients.length; start += rowsPerInsert) {
    const rows = recipients
      .slice(start, start + rowsPerInsert)
      .map(({ id }) => ({ ...shared, id: newId(tx.now), userId: id }));
    await tx.db.insertInto('notifications').values(rows).execute();
  }
}

/** Removes the notifications about things that are being deleted. */
export async function dropNotificationsAbout({ db }: Transaction, targetIds: string[]): Promise<void> {
  await db.deleteFrom('notifications').where('targetId', 'in', targetIds).execute();
}
