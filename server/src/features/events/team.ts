import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Reading } from '../../platform/db/database.ts';
import { visibleTo } from '../visibility/visible-to.ts';

export interface TeamLine {
  role: string;
  name: string;
}

/** What a programme prints of a project's agreed credits: a role and a name, and no way to the profile. */
export function teamOf({ db }: Reading, projectId: string): Promise<TeamLine[]> {
  return db
    .selectFrom('credits')
    .innerJoin('users', 'users.id', 'credits.userId')
    .select(['role', 'displayName as name'])
    .where('projectId', '=', projectId)
    .where('status', 'in', agreedStatuses)
    .where(visibleTo(undefined, 'users.id'))
    .orderBy('credits.id')
    .execute();
}
