import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import type { Role } from '@coulisses/contract/organisations';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { OrganisationRow } from './tables.ts';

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

/** For acting in its name. It cannot be deleted until the transaction ends. */
export async function representedOrganisation(tx: Transaction, viewer: Viewer, id: string): Promise<OrganisationRow> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', id).forKeyShare().execute();
  const organisation = await visibleOrganisation(tx, id);
  if (!(await isAdmin(tx, viewer, id))) throw new Refusal(notAllowed);
  return organisation;
}
