import type { Diploma } from '@coulisses/contract/diplomas';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { organisationsById, peopleById, visiblePeopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { CareerEntryRow } from './tables.ts';

// How a diploma reads, on a profile and on its school's page alike. The organisations feature writes them.

type Row = Tables['diplomas'] & Pick<CareerEntryRow, 'title' | 'startYear' | 'endYear'>;

/** A diploma from a school that its holder has since come to run no longer counts. */
export function diplomasSeenBy(
  { db }: Reading,
  viewer: { id: string },
): SelectQueryBuilder<Tables, 'diplomas' | 'careerEntries', Row> {
  return db
    .selectFrom('diplomas')
    .innerJoin('careerEntries', 'careerEntries.id', 'diplomas.careerEntryId')
    .selectAll('diplomas')
    .select(['title', 'startYear', 'endYear'])
    .where(visibleTo(viewer, 'diplomas.userId', 'diplomas.schoolId'))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('memberships')
            .select('role')
            .whereRef('memberships.orgId', '=', 'diplomas.schoolId')
            .whereRef('memberships.userId', '=', 'diplomas.userId')
            .where('role', '=', 'admin'),
        ),
      ),
    );
}

export async function shapeDiplomas(read: Reading, viewer: { id: string }, rows: Row[]): Promise<(Row & Diploma)[]> {
  const [schools, holders, witnesses] = await Promise.all([
    organisationsById(
      read,
      rows.map(({ schoolId }) => schoolId),
    ),
    peopleById(
      read,
      rows.map(({ userId }) => userId),
    ),
    visiblePeopleById(
      read,
      viewer,
      rows.flatMap(({ confirmedById }) => confirmedById ?? []),
    ),
  ]);
  return rows.flatMap((row) => {
    const [school, person] = [schools.get(row.schoolId), holders.get(row.userId)];
    const confirmedBy = witnesses.get(row.confirmedById ?? '') ?? null;
    return school && person ? [{ ...row, school, person, confirmedBy }] : [];
  });
}
