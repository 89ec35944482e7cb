import type { Reading, Transaction } from '../../platform/db/database.ts';
import { notify } from '../notifications/notify.ts';
import { roleIn } from '../organisations/access.ts';
import { addMember, changeRole } from '../organisations/change-team.ts';
import { teamNews } from '../organisations/notices.ts';
import type { OrganisationRow } from '../organisations/tables.ts';
import { visibleTo } from '../visibility/visible-to.ts';

/** Those whose admins are all suspended, so that nobody can answer their applicants or refund their buyers. */
export function strandedOrganisations({ db }: Reading): Promise<OrganisationRow[]> {
  const admins = db.selectFrom('memberships').select('orgId').where('role', '=', 'admin');
  const suspended = admins.where('userId', 'in', db.selectFrom('removals').select('id'));
  return db
    .selectFrom('organisations')
    .selectAll()
    .where('id', 'in', suspended)
    .where('id', 'not in', admins.where('orgId', 'in', suspended).where(visibleTo(undefined, 'memberships.userId')))
    .orderBy('id')
    .execute();
}

/** Makes a member one more admin of a stranded organisation. Gives false for any other. */
export async function appointCaretaker(tx: Transaction, orgId: string, userId: string): Promise<boolean> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
  const organisation = (await strandedOrganisations(tx)).find(({ id }) => id === orgId);
  if (!organisation) return false;
  if (await roleIn(tx, { id: userId }, orgId)) await changeRole(tx, userId, organisation, userId, 'admin');
  else await addMember(tx, orgId, userId, 'admin');
  await tx.db.deleteFrom('invitations').where('orgId', '=', orgId).where('userId', '=', userId).execute();
  await notify(tx, [userId], teamNews('admin', organisation));
  return true;
}
