import type { Invitation, Member } from '@coulisses/contract/memberships';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { organisationsById, peopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { isAdmin } from './access.ts';
import type { InvitationRow } from './tables.ts';

/** An admin sees the whole team, even across a block: otherwise a block would make someone impossible to remove. */
export async function membersOf(read: Reading, viewer: Viewer, orgId: string): Promise<Member[]> {
  const rows = await read.db
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where('orgId', '=', orgId)
    .$if(!(await isAdmin(read, viewer, orgId)), (team) => team.where(visibleTo(viewer, 'memberships.userId')))
    .orderBy('role')
    .orderBy('createdAt')
    .orderBy('userId')
    .execute();
  const people = await peopleById(
    read,
    rows.map(({ userId }) => userId),
  );
  return rows.flatMap(({ userId, role }) => {
    const person = people.get(userId);
    return person ? [{ ...person, role }] : [];
  });
}

/** Oldest first. */
export async function invitationsWhere(
  read: Reading,
  viewer: { id: string },
  filter: Partial<InvitationRow>,
  limit?: number,
): Promise<Invitation[]> {
  const rows = await read.db
    .selectFrom('invitations')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where(visibleTo(viewer, 'invitations.orgId', 'invitations.userId', 'invitations.invitedById'))
    .orderBy('id')
    .$if(limit !== undefined, (oldest) => oldest.limit(limit ?? 0))
    .execute();
  const [organisations, people] = await Promise.all([
    organisationsById(
      read,
      rows.map(({ orgId }) => orgId),
    ),
    peopleById(
      read,
      rows.flatMap(({ userId, invitedById }) => [userId, invitedById]),
    ),
  ]);
  return rows.flatMap(({ id, role, orgId, userId, invitedById }) => {
    const [organisation, person, invitedBy] = [organisations.get(orgId), people.get(userId), people.get(invitedById)];
    return organisation && person && invitedBy ? [{ id, role, organisation, person, invitedBy }] : [];
  });
}
