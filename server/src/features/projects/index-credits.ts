import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { supplementEntries } from '../search-index/entries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { holderRunsProject } from './credit-queries.ts';

/** Past this many confirmed projects, more do not rank a person higher. */
const highestStanding = 20;

export function isConfirmed(credits: string): Expression<SqlBool> {
  return sql`(${sql.ref(`${credits}.status`)} = 'confirmed' and not ${holderRunsProject(credits)})`;
}

export interface AgreedCredit {
  userId: string;
  role: string;
  /** Null once the project is deleted, like its title: that may be the words of someone who has left. */
  projectId: string | null;
  title: string | null;
  confirmed: SqlBool;
}

const agreedOf = prepared((db, { userIds, viewerId }: { userIds: string[]; viewerId?: string }) => {
  const all = db
    .selectFrom('credits')
    .leftJoin('projects', 'projects.id', 'credits.projectId')
    .select(['userId', 'role', 'projectId', 'title', sql<SqlBool>`${isConfirmed('credits')}`.as('confirmed')])
    .where('userId', 'in', userIds)
    .where('credits.status', 'in', agreedStatuses)
    .orderBy('credits.id', 'desc');
  return viewerId ? all.where(visibleTo({ id: viewerId }, 'projects.id', 'projects.ownerId')) : all;
});

/** By person. With a viewer, only what they may see. */
export async function agreedCredits(
  read: Reading,
  userIds: string[],
  viewer?: { id: string },
): Promise<Map<string, AgreedCredit[]>> {
  const rows = await agreedOf(read, { userIds, viewerId: viewer?.id });
  return Map.groupBy(rows, ({ userId }) => userId);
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
