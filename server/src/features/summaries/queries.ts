import type { OrganisationSummary, PersonSummary } from '@coulisses/contract/summaries';
import type { Reading } from '../../platform/db/database.ts';
import { citySummary } from '../cities/gazetteer.ts';

/** Bylines for a whole page, in one query. Someone who has left is missing from the map. */
export async function peopleById({ db, language }: Reading, ids: string[]): Promise<Map<string, PersonSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'tradeId', 'tradeForm', 'cityId'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ cityId, ...row }) => [row.id, { ...row, city: citySummary(cityId, language) }]));
}

export async function organisationsById(
  { db, language }: Reading,
  ids: string[],
): Promise<Map<string, OrganisationSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('organisations')
    .select(['id', 'name', 'type', 'logoId', 'cityId'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ cityId, ...row }) => [row.id, { ...row, city: citySummary(cityId, language) }]));
}

/** The loaded things in the order of their ids, leaving out any that went meanwhile. */
export function inOrder<Thing>(ids: string[], loaded: Map<string, Thing>): Thing[] {
  return ids.flatMap((id) => loaded.get(id) ?? []);
}
