import { type Expression, type SqlBool, sql } from 'kysely';
import { visibleTo } from '../visibility/visible-to.ts';

/** Read afresh each time, so that a credit loses its mark while its holder runs the project. */
export function holderRunsProject(credits: string): Expression<SqlBool> {
  return sql`exists (
    select 1 from projects owned
    where owned.id = ${sql.ref(`${credits}.projectId`)} and ${runs(`${credits}.userId`, 'owned.ownerId')}
  )`;
}

/** The person in one column is the owner in the other, or its admin. */
function runs(person: string, owner: string): Expression<SqlBool> {
  const [userId, ownerId] = [sql.ref(person), sql.ref(owner)];
  return sql`(${ownerId} = ${userId} or exists (
    select 1 from memberships
    where memberships."orgId" = ${ownerId} and memberships."userId" = ${userId} and memberships.role = 'admin'
  ))`;
}

/** A condition on `credits` joined to `projects`. */
export const isConfirmed: Expression<SqlBool> = sql`(
  credits.status = 'confirmed' and not ${runs('credits.userId', 'projects.ownerId')}
)`;

/** A condition on `projects`. Only its owner can be blocked. */
export function isProjectShownTo(viewerId: string): Expression<SqlBool> {
  return sql`${visibleTo(undefined, 'projects.id')} and ${visibleTo({ id: viewerId }, 'projects.ownerId')}`;
}
