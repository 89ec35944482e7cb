import { lastAdmin } from '@coulisses/contract/account';
import { organisationLimits, type Role, tooManyOrganisations } from '@coulisses/contract/organisations';
import type { Transaction } from '../../platform/db/database.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { dropNotificationsAbout, notify } from '../notifications/notify.ts';
import { roleIn } from './access.ts';
import { teamNews } from './notices.ts';
import { adminIdsOf } from './queries.ts';
import type { OrganisationRow } from './tables.ts';

// Each step expects the organisation to be locked, so that two last admins cannot both see the other stay.

export async function addMember({ db, now }: Transaction, orgId: string, userId: string, role: Role): Promise<void> {
  const joined = await db.selectFrom('memberships').select('orgId').where('userId', '=', userId).execute();
  const limit = organisationLimits.perPerson;
  if (joined.length >= limit) throw new Refusal(tooManyOrganisations, { values: { limit } });
  await db.insertInto('memberships').values({ orgId, userId, role, createdAt: now }).execute();
}

/** Gives someone in the team another role, or with null takes them out of it. */
export async function changeRole(
  tx: Transaction,
  actorId: string,
  organisation: OrganisationRow,
  userId: string,
  role: Role | null,
): Promise<void> {
  if (found(await roleIn(tx, { id: userId }, organisation.id)) === role) return;
  const membership = { orgId: organisation.id, userId };
  const change = role
    ? tx.db
        .updateTable('memberships')
        .set({ role })
        .where((eb) => eb.and(membership))
    : tx.db.deleteFrom('memberships').where((eb) => eb.and(membership));
  await change.execute();

  if (role !== 'admin' && !(await handOver(tx, organisation.id, userId))) {
    throw new Refusal(lastAdmin, { values: { names: organisation.name } });
  }
  if (userId !== actorId) await notify(tx, [userId], teamNews(role ?? 'removed', organisation));
}

export async function transferAdminRights(
  tx: Transaction,
  organisation: OrganisationRow,
  fromId: string,
  toId: string,
): Promise<void> {
  await changeRole(tx, fromId, organisation, toId, 'admin');
  await replaceContact(tx, organisation.id, fromId, toId);
  await changeRole(tx, fromId, organisation, fromId, 'member');
}

/**
 * Once someone is no longer an admin, their invitations lapse and another admin becomes the contact.
 * Says whether any admin remains.
 */
export async function handOver(tx: Transaction, orgId: string, formerId: string): Promise<boolean> {
  const [successorId] = await adminIdsOf(tx, orgId);
  if (!successorId) return false;
  await replaceContact(tx, orgId, formerId, successorId);
  const lapsed = await tx.db
    .deleteFrom('invitations')
    .where('orgId', '=', orgId)
    .where('invitedById', '=', formerId)
    .returning('id')
    .execute();
  await dropNotificationsAbout(
    tx,
    lapsed.map(({ id }) => id),
  );
  return true;
}

async function replaceContact({ db }: Transaction, orgId: string, fromId: string, toId: string): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ contactId: toId })
    .where('id', '=', orgId)
    .where('contactId', '=', fromId)
    .execute();
}
