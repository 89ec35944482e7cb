import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { type SqlBool, sql } from 'kysely';
import type { Db, Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { isConfirmed, isProjectShownTo } from './conditions.ts';

// What search reads of people's credits.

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
