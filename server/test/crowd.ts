import { newId } from '../src/platform/ids.ts';

/** Copies a member `count` times, each with a phone if asked: signing thousands in by mail would take minutes. */
export async function copyMember(database, memberId, count, { phones = false } = {}) {
  const { db, now } = database.read();
  const profile = await db.selectFrom('users').selectAll().where('id', '=', memberId).executeTakeFirstOrThrow();
  const ids = Array.from({ length: count }, () => newId(now));
  const rowsOf = {
    accounts: (id) => ({ id, email: `${id}@example.test`, language: 'en', createdAt: now }),
    users: (id) => ({ ...profile, id }),
    ...(phones && {
      sessions: (id) => ({ id, accountId: id, generation: 0, createdAt: now, expiresAt: now + 1e10 }),
      devices: (id) => ({
        id,
        sessionId: id,
        userId: id,
        token: `ExpoPushToken[${id}]`,
        platform: 'ios',
        updatedAt: now,
      }),
    }),
  };
  for (let start = 0; start < count; start += 500) {
    await database.write(async (tx) => {
      for (const [table, rowOf] of Object.entries(rowsOf)) {
        await tx.db
          .insertInto(table)
          .values(ids.slice(start, start + 500).map(rowOf))
          .execute();
      }
    });
  }
  return ids;
}
