import { type Page, pageSize, type Query } from '@coulisses/contract/core/endpoint';
import type { listAgenda, Option } from '@coulisses/contract/hiring';
import { openStatuses } from '@coulisses/contract/rules/option-status';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { day } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { badCursor, mapPage, newestFirst } from '../../platform/db/paging.ts';
import { todayFor } from '../availability/queries.ts';
import type { UserRow } from '../profiles/tables.ts';
import { hirerIdsOf, type Options, optionsBy, optionsOn } from './access.ts';
import { shapeOptions } from './queries.ts';
import type { OptionRow } from './tables.ts';

const undatedHireStays = 30 * day;

/** What is still open, and the bookings that are not over. */
export function isCurrent({ now }: Reading, today: string): RawBuilder<SqlBool> {
  return sql`(status in (${sql.join(openStatuses)}) and "expiresAt" > ${now}
    or status = 'confirmed' and coalesce("to" >= ${today}, "updatedAt" > ${now - undatedHireStays}))`;
}

export async function agendaOf(
  read: Reading,
  user: UserRow,
  { side, when, cursor }: Query<typeof listAgenda>,
): Promise<Page<Option>> {
  const options = side === 'person' ? optionsOn(read, user) : optionsBy(read, user, await hirerIdsOf(read, user.id));
  const current = isCurrent(read, todayFor(read, user));
  const page =
    when === 'current'
      ? await soonestFirst(options.where(current), cursor)
      : await newestFirst(
          options.where((eb) => eb.not(current)),
          'id',
          cursor,
        );
  return mapPage(page, (rows) => shapeOptions(read, user, rows));
}

/** Those without dates come first. */
async function soonestFirst(options: Options, cursor: string | undefined): Promise<Page<OptionRow>> {
  if (cursor && !/^[\w-]+$/.test(cursor)) throw badCursor();
  const position = sql<string>`coalesce("from", '0000-00-00') || id`;
  const rows = await options
    .select(position.as('position'))
    .where(position, '>', cursor ?? '')
    .orderBy(position)
    .limit(pageSize + 1)
    .execute();
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.position ?? null) : null };
}

export async function awaitedAnswers(read: Reading, person: { id: string }): Promise<number> {
  const { count } = await optionsOn(read, person)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('status', '=', 'requested')
    .where('expiresAt', '>', read.now)
    .executeTakeFirstOrThrow();
  return count;
}
