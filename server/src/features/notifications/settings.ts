import type { NotificationSettings } from '@coulisses/contract/notifications';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { found } from '../../platform/refusal.ts';

export async function settingsOf({ db }: Reading, userId: string): Promise<NotificationSettings> {
  const row = found(
    await db
      .selectFrom('accounts')
      .leftJoin('users', 'users.id', 'accounts.id')
      .leftJoin('notificationSettings', 'notificationSettings.userId', 'accounts.id')
      .selectAll('notificationSettings')
      .select('users.fields')
      .where('accounts.id', '=', userId)
      .executeTakeFirst(),
  );
  const fields = row.followedFields ?? row.fields;
  return {
    message: row.message !== 0,
    bravo: row.bravo !== 0,
    follower: row.follower !== 0,
    application: row.application !== 0,
    opportunity: row.opportunity !== 0,
    email: row.email !== 0,
    followedFields: fields ? fromJson(fields) : [],
  };
}

export async function changeSettings(
  { db }: Transaction,
  userId: string,
  { followedFields, ...toggles }: Partial<NotificationSettings>,
): Promise<void> {
  const flags = Object.fromEntries(Object.entries(toggles).map(([name, isOn]) => [name, isOn ? 1 : 0]));
  const row = { ...flags, userId, followedFields: followedFields && toJson(followedFields) };
  await db
    .insertInto('notificationSettings')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}
