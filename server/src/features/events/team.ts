import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Reading } from '../../platform/db/database.ts';
import { visibleTo } from '../visibility/visible-to.ts';

export interface TeamLine {
  role: string;
  name: string;
  portfolio: string;
}

/** A project's agreed credits, for the website: so only those of people who have made their own page public. */
export function teamOf({ db }: Reading, projectId: string): Promise<TeamLine[]> {
  return db
    .selectFrom('credits')
    .innerJoin('users', 'users.id', 'credits.userId')
    .innerJoin('portfolios', 'portfolios.id', 'credits.userId')
    .select(['role', 'displayName as name', 'portfolios.name as portfolio'])
    .where('isPublic', '=', 1)
    .where('projectId', '=', projectId)
    .where('status', 'in', agreedStatuses)
    .where(visibleTo(undefined, 'users.id'))
    .orderBy('credits.id')
    .execute();
}
