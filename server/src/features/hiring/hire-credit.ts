import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import type { Transaction } from '../../platform/db/database.ts';
import { runsProject } from '../projects/access.ts';
import { grantCredit, saveCredit, withdrawCredit } from '../projects/credits.ts';
import type { ProjectRow } from '../projects/tables.ts';
import type { OptionRow } from './tables.ts';

function lockProjectOf({ db }: Transaction, { projectId }: OptionRow): Promise<ProjectRow | undefined> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', projectId ?? '')
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function isEarnedByABooking({ db }: Transaction, userId: string, creditId: string): Promise<boolean> {
  const bookings = db.selectFrom('options').select('id');
  const booking = await bookings.where((eb) => eb.and({ userId, creditId, status: 'confirmed' })).executeTakeFirst();
  return booking !== undefined;
}

/** Gives the id of the credit that the booking answers for. One that was agreed by other means is not its to withdraw. */
export async function creditHire(tx: Transaction, option: OptionRow, agentId: string | null): Promise<string | null> {
  const project = await lockProjectOf(tx, option);
  if (!project) return null;
  const { userId, role } = option;
  const held = await tx.db
    .selectFrom('credits')
    .select(['id', 'status'])
    .where((eb) => eb.and({ projectId: project.id, userId, role }))
    .executeTakeFirst();
  if (held && agreedStatuses.includes(held.status)) {
    return (await isEarnedByABooking(tx, userId, held.id)) ? held.id : null;
  }
  if (agentId && (await runsProject(tx, { id: agentId }, project))) {
    return (await grantCredit(tx, project, { userId, role, vouchedById: agentId })).id;
  }
  // Whoever hired does not speak for the project, or no longer: those who do find a claim to confirm.
  return (await saveCredit(tx, project.id, { userId, role, status: 'claimed', vouchedById: null })).id;
}

/** For a booking that was just cancelled. The credit stays while another booking earns it. */
export async function uncreditHire(tx: Transaction, option: OptionRow): Promise<void> {
  if (!option.creditId || (await isEarnedByABooking(tx, option.userId, option.creditId))) return;
  await lockProjectOf(tx, option);
  await withdrawCredit(tx, option.creditId);
}
