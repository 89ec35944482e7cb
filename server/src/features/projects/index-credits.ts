import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db, Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { supplementEntries } from '../search-index/entries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { runs } from './credit-queries.ts';

/** Past this many confirmed projects, more do not rank a person higher. */
const highestStanding = 20;

/** A condition on `credits` joined to `projects`. */
export const isConfirmed: Expression<SqlBool> = sql`(
  credits.status = 'confirmed' and not ${runs('credits.userId', 'projects.ownerId')}
)`;

/** A condition on `projects`. Only its owner can be blocked. */
export function isProjectShownTo(viewerId: string): Expression<SqlBool> {
  return sql`${visibleTo(undefined, 'projects.id')} and ${visibleTo({ id: viewerId }, 'projects.ownerId')}`;
}

export type CreditWords = Pick<AgreedCredit, 'role' | 'title'>;

export interface AgreedCredit {
  userId: string;
  role: string;
  /** Null once the project is deleted, like its title: that may be the words of someone who has left. */
  projectId: string | null;
  title: string | null;
  confirmed: SqlBool;
}

function agreed(db: Db, userIds: string[]) {
  return db
    .selectFrom('credits')
    .leftJoin('projects', 'projects.id', 'credits.projectId')
    .select(['userId', 'role', 'title'])
    .where('userId', 'in', userIds)
    .where('credits.status', 'in', agreedStatuses)
    .orderBy('credits.id', 'desc');
}

const allAgreed = prepared((db, { userIds }: { userIds: string[] }) =>
  agreed(db, userIds).select(['projectId', sql<SqlBool>`${isConfirmed}`.as('confirmed')]),
);

const shownAgreed = prepared((db, { userIds, viewerId }: { userIds: string[]; viewerId: string }) =>
  agreed(db, userIds).where(isProjectShownTo(viewerId)),
);

/** By person. */
export async function agreedCredits(read: Reading, userIds: string[]): Promise<Map<string, AgreedCredit[]>> {
  return Map.groupBy(await allAgreed(read, { userIds }), ({ userId }) => userId);
}

/** The words of those that the viewer may see, by person. */
export async function shownCredits(
  read: Reading,
  viewer: { id: string },
  userIds: string[],
): Promise<Map<string, CreditWords[]>> {
  return Map.groupBy(await shownAgreed(read, { userIds, viewerId: viewer.id }), ({ userId }) => userId);
}

export function confirmedProjectIds(credits: AgreedCredit[]): string[] {
  return [...new Set(credits.flatMap(({ confirmed, projectId }) => (confirmed && projectId ? projectId : [])))];
}

/** Lets people be found by their credits, and ranks them by the confirmed ones. */
export async function indexCredits(tx: Transaction, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await supplementEntries(tx, userIds, async () => {
    const byPerson = await agreedCredits(tx, userIds);
    return (id) => {
      const credits = byPerson.get(id) ?? [];
      const project = confirmedProjectIds(credits);
      return {
        texts: credits.flatMap(({ role, title }) => [role, title ?? '']),
        facets: { project },
        standing: Math.min(project.length, highestStanding),
      };
    };
  });
}
