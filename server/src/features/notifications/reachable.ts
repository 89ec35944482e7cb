import { type RawBuilder, type SqlBool, sql } from 'kysely';

/** Whether news in passing can do anything for the person in this column: there is a device, or no reminder waits yet. */
export function needsReaching(column: string): RawBuilder<SqlBool> {
  const userId = sql.ref(column);
  return sql`(
    exists (select 1 from devices where "userId" = ${userId})
    or not exists (select 1 from reminders where "userId" = ${userId} and "dueAt" is not null)
  )`;
}
