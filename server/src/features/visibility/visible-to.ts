import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';

/** One person, or a column that names one in each row. */
interface Onlooker {
  id: string | Expression<string>;
}

/**
 * The one rule for blocks and removals. Each column holds the id of a person or a thing, or null:
 * `.where(visibleTo(viewer, 'posts.id', 'posts.authorId'))`. The website passes no viewer.
 */
export function visibleTo(viewer: Onlooker | undefined, ...columns: string[]): RawBuilder<SqlBool> {
  const tests = columns.flatMap((column) => {
    const id = sql.ref(column);
    const removal = sql`select 1 from removals where removals.id = ${id}`;
    if (!viewer) return [sql`not exists (${removal})`];
    return [
      // A suspension hides no one from themselves, or their archive would have holes.
      sql`not exists (${removal} and removals.id != ${viewer.id})`,
      sql`not ${blockedBy(viewer, column)}`,
      sql`not exists (select 1 from blocks where "blockedId" = ${viewer.id} and "blockerId" = ${id})`,
    ];
  });
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** The half of the rule that is the viewer's own doing, and so the only half that they may be shown. */
export function blockedBy(viewer: Onlooker, column: string): RawBuilder<SqlBool> {
  return sql`exists (select 1 from blocks where "blockerId" = ${viewer.id} and "blockedId" = ${sql.ref(column)})`;
}

/** Whether a person, or a thing, is there for this viewer. */
export async function isVisibleTo({ db }: Reading, viewer: { id: string } | undefined, id: string): Promise<boolean> {
  const subject = db.selectNoFrom(sql<string>`cast(${id} as text)`.as('id')).as('subject');
  const row = await db.selectFrom(subject).select('id').where(visibleTo(viewer, 'subject.id')).executeTakeFirst();
  return row !== undefined;
}
