import { limitReached } from '@coulisses/contract/core/problem';
import { alreadyMember } from '@coulisses/contract/memberships';
import { organisationLimits, type Role } from '@coulisses/contract/organisations';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { dropNotificationsAbout, notify } from '../notifications/notify.ts';
import { personById } from '../summaries/queries.ts';
import { roleIn } from './access.ts';
import { addMember } from './change-team.ts';
import { invited, joined } from './notices.ts';
import type { InvitationRow, OrganisationRow } from './tables.ts';

// Each step expects the organisation to be locked.

/**
 * One in another role replaces the earlier invitation, so that they accept only what they read. So does another
 * admin's, since a block may hide the first.
 */
export async function sendInvitation(
  tx: Transaction,
  organisation: OrganisationRow,
  invitation: { userId: string; role: Role; invitedById: string },
): Promise<string> {
  const { db } = tx;
  const { userId, role, invitedById } = invitation;
  const orgId = organisation.id;
  if (await roleIn(tx, { id: userId }, orgId)) throw new Refusal(alreadyMember, { field: 'userId' });
  const pending = await db.selectFrom('invitations').selectAll().where('orgId', '=', orgId).execute();
  const earlier = pending.find((row) => row.userId === userId);
  if (earlier?.role === role && earlier.invitedById === invitedById) return earlier.id;
  if (earlier) await dropInvitation(tx, earlier.id);
  else await checkRoom(tx, orgId, pending.length);

  const id = newId(tx.now);
  await db
    .insertInto('invitations')
    .values({ ...invitation, id, orgId })
    .execute();
  await notify(tx, [userId], invited(id, await personById(tx, invitedById), organisation, role));
  return id;
}

export async function joinTeam(
  tx: Transaction,
  organisation: OrganisationRow,
  invitation: InvitationRow,
): Promise<void> {
  await dropInvitation(tx, invitation.id);
  await addMember(tx, organisation.id, invitation.userId, invitation.role);
  await notify(tx, [invitation.invitedById], joined(await personById(tx, invitation.userId), organisation));
}

export async function dropInvitation(tx: Transaction, id: string): Promise<void> {
  await tx.db.deleteFrom('invitations').where('id', '=', id).execute();
  await dropNotificationsAbout(tx, [id]);
}

async function checkRoom({ db }: Transaction, orgId: string, invitedCount: number): Promise<void> {
  const members = await db.selectFrom('memberships').select('userId').where('orgId', '=', orgId).execute();
  const limit = organisationLimits.team;
  if (members.length + invitedCount >= limit) throw new Refusal(limitReached, { values: { limit } });
}
