import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import type { Role } from '@coulisses/contract/organisations';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { isVisibleTo, visibleTo } from '../visibility/visible-to.ts';
import type { DiplomaRow, InvitationRow, OrganisationRow } from './tables.ts';

/** Blocks are between people, so only a removal hides an organisation. */
export async function visibleOrganisation({ db }: Reading, id: string): Promise<OrganisationRow> {
  const organisation = db.selectFrom('organisations').selectAll().where('id', '=', id);
  return found(await organisation.where(visibleTo(undefined, 'organisations.id')).executeTakeFirst());
}

export async function roleIn({ db }: Reading, person: { id: string }, orgId: string): Promise<Role | null> {
  const membership = await db
    .selectFrom('memberships')
    .select('role')
    .where('orgId', '=', orgId)
    .where('userId', '=', person.id)
    .executeTakeFirst();
  return membership?.role ?? null;
}

export async function isAdmin(read: Reading, person: { id: string }, orgId: string): Promise<boolean> {
  return (await roleIn(read, person, orgId)) === 'admin';
}

/** For reading what only its admins may see. */
export async function managedOrganisation(read: Reading, viewer: Viewer, id: string): Promise<OrganisationRow> {
  if (!(await isAdmin(read, viewer, id))) throw new Refusal(notFound);
  return visibleOrganisation(read, id);
}

/** For pointing at it: it cannot be deleted until the transaction ends. */
export async function holdOrganisation(tx: Transaction, id: string): Promise<OrganisationRow> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', id).forKeyShare().execute();
  return visibleOrganisation(tx, id);
}

/** For acting in its name. */
export async function representedOrganisation(tx: Transaction, viewer: Viewer, id: string): Promise<OrganisationRow> {
  const organisation = await holdOrganisation(tx, id);
  if (!(await isAdmin(tx, viewer, id))) throw new Refusal(notAllowed);
  return organisation;
}

/** Every change to an organisation or to its team takes this lock first, and reads roles only after it. */
async function lockOrganisation({ db }: Transaction, id: string): Promise<OrganisationRow> {
  return found(
    await db.selectFrom('organisations').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
  );
}

/** Its team can still leave or delete an organisation that a moderator has removed. */
export async function lockJoinedOrganisation(
  tx: Transaction,
  viewer: Viewer,
  id: string,
): Promise<{ organisation: OrganisationRow; role: Role }> {
  const organisation = await lockOrganisation(tx, id);
  const role = await roleIn(tx, viewer, id);
  if (role) return { organisation, role };
  throw new Refusal((await isVisibleTo(tx, viewer, id)) ? notAllowed : notFound);
}

export async function lockManagedOrganisation(tx: Transaction, viewer: Viewer, id: string): Promise<OrganisationRow> {
  const { organisation, role } = await lockJoinedOrganisation(tx, viewer, id);
  if (role !== 'admin') throw new Refusal(notAllowed);
  return organisation;
}

/** For adding to what it shows or keeps, which a removal stops. */
export async function lockStandingOrganisation(tx: Transaction, viewer: Viewer, id: string): Promise<OrganisationRow> {
  await lockManagedOrganisation(tx, viewer, id);
  return visibleOrganisation(tx, id);
}

/** An invitation is for the person invited and for the organisation's admins. */
export async function lockInvitation(
  tx: Transaction,
  viewer: Viewer,
  id: string,
): Promise<{ organisation: OrganisationRow; invitation: InvitationRow }> {
  const query = tx.db
    .selectFrom('invitations')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(viewer, 'invitations.orgId', 'invitations.userId', 'invitations.invitedById'));
  const organisation = await lockOrganisation(tx, found(await query.executeTakeFirst()).orgId);
  // Read again: it may have been answered while this waited for the lock.
  const invitation = found(await query.executeTakeFirst());
  if (invitation.userId !== viewer.id && !(await isAdmin(tx, viewer, organisation.id))) throw new Refusal(notFound);
  return { organisation, invitation };
}

export type SeenDiploma = DiplomaRow & { title: string; schoolName: string };

/** A diploma is changed by its holder or by the school's admins. */
export async function lockDiploma(tx: Transaction, viewer: Viewer, id: string): Promise<SeenDiploma> {
  await tx.db.selectFrom('diplomas').select('id').where('id', '=', id).forUpdate().execute();
  const diploma = found(
    await tx.db
      .selectFrom('diplomas')
      .innerJoin('careerEntries', 'careerEntries.id', 'diplomas.careerEntryId')
      .innerJoin('organisations', 'organisations.id', 'diplomas.schoolId')
      .selectAll('diplomas')
      .select(['title', 'name as schoolName'])
      .where('diplomas.id', '=', id)
      .where(visibleTo(viewer, 'diplomas.userId'))
      .executeTakeFirst(),
  );
  if (diploma.userId !== viewer.id && !(await isAdmin(tx, viewer, diploma.schoolId))) throw new Refusal(notFound);
  return diploma;
}
