import { notEducation, notSchool, ownSchool } from '@coulisses/contract/diplomas';
import type { Transaction } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { dropNotificationsAbout, notify } from '../notifications/notify.ts';
import type { CareerEntryRow } from '../profiles/tables.ts';
import { personById } from '../summaries/queries.ts';
import { isAdmin, type SeenDiploma } from './access.ts';
import { diplomaAnswered, diplomaClaimed } from './notices.ts';
import { reachableAdminIds } from './queries.ts';
import type { DiplomaRow, OrganisationRow } from './tables.ts';

/** Expects the entry's profile to be locked, and the school held. */
export async function askSchool(tx: Transaction, entry: CareerEntryRow, school: OrganisationRow): Promise<string> {
  const person = await personById(tx, entry.userId);
  if (entry.kind !== 'education') throw new Refusal(notEducation, { field: 'careerEntryId' });
  if (school.type !== 'school') throw new Refusal(notSchool, { field: 'schoolId' });
  if (await isAdmin(tx, person, school.id)) throw new Refusal(ownSchool, { field: 'schoolId' });
  const earlier = await tx.db
    .selectFrom('diplomas')
    .selectAll()
    .where('careerEntryId', '=', entry.id)
    .executeTakeFirst();
  if (earlier?.schoolId === school.id) return earlier.id;

  await dropDiplomas(tx, { careerEntryId: entry.id });
  const id = newId(tx.now);
  await tx.db
    .insertInto('diplomas')
    .values({ id, careerEntryId: entry.id, userId: person.id, schoolId: school.id, status: 'claimed' })
    .execute();
  await notify(
    tx,
    await reachableAdminIds(tx, person, school.id),
    diplomaClaimed(id, person, entry.title, school.name),
  );
  return id;
}

/** A school's word holds for the entry as it was, so a changed entry asks it again. */
export async function askSchoolAgain(tx: Transaction, entry: CareerEntryRow): Promise<void> {
  const [dropped] = await dropDiplomas(tx, { careerEntryId: entry.id });
  if (!dropped || entry.kind !== 'education') return;
  const school = await tx.db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', dropped.schoolId)
    .forKeyShare()
    .executeTakeFirst();
  if (school?.type === 'school' && !(await isAdmin(tx, { id: entry.userId }, school.id)))
    await askSchool(tx, entry, school);
}

export async function vouchForDiploma(tx: Transaction, adminId: string, diploma: SeenDiploma): Promise<void> {
  if (await isAdmin(tx, { id: diploma.userId }, diploma.schoolId)) throw new Refusal(ownSchool);
  if (diploma.status === 'confirmed') return;
  await tx.db
    .updateTable('diplomas')
    .set({ status: 'confirmed', confirmedById: adminId })
    .where('id', '=', diploma.id)
    .execute();
  await dropNotificationsAbout(tx, [diploma.id]);
  await notify(tx, [diploma.userId], diplomaAnswered('confirmed', diploma.id, diploma.title, diploma.schoolName));
}

export async function takeBackDiploma(tx: Transaction, actorId: string, diploma: SeenDiploma): Promise<void> {
  await dropDiplomas(tx, { id: diploma.id });
  if (actorId === diploma.userId) return;
  await notify(tx, [diploma.userId], diplomaAnswered('refused', diploma.id, diploma.title, diploma.schoolName));
}

export async function dropDiplomas(
  tx: Transaction,
  filter: { id: string } | { careerEntryId: string } | { userId: string } | { schoolId: string },
): Promise<DiplomaRow[]> {
  const dropped = await tx.db
    .deleteFrom('diplomas')
    .where((eb) => eb.and(filter))
    .returningAll()
    .execute();
  await dropNotificationsAbout(
    tx,
    dropped.map(({ id }) => id),
  );
  return dropped;
}
