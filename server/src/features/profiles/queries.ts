import type { CareerEntry, Profile, Work } from '@coulisses/contract/profiles';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { found } from '../../platform/refusal.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { inOrder, organisationsById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import type { UserRow, WorkRow } from './tables.ts';

export async function loadProfile(read: Reading, user: UserRow): Promise<Profile> {
  const { db } = read;
  const [career, works, memberships] = await Promise.all([
    db.selectFrom('careerEntries').selectAll().where('userId', '=', user.id).execute(),
    db
      .selectFrom('works')
      .selectAll()
      .where('userId', '=', user.id)
      .orderBy('year', 'desc')
      .orderBy('id', 'desc')
      .execute(),
    db.selectFrom('memberships').select('orgId').where('userId', '=', user.id).orderBy('createdAt').execute(),
  ]);
  const orgIds = memberships.map(({ orgId }) => orgId);
  return {
    ...user,
    furtherTradeIds: fromJson(user.furtherTradeIds),
    fields: fromJson(user.fields),
    skills: fromJson(user.skills),
    links: fromJson(user.links),
    city: citySummary(user.cityId, read.language),
    career: career.sort(latestFirst),
    works: await withImages(read, works),
    organisations: inOrder(orgIds, await organisationsById(read, orgIds)),
  };
}

export async function loadWork(read: Reading, row: WorkRow): Promise<Work> {
  return found((await withImages(read, [row]))[0]);
}

async function withImages(read: Reading, works: WorkRow[]): Promise<Work[]> {
  const images = await attachmentsByHolder(
    read,
    works.map(({ id }) => id),
  );
  return works.map((work) => ({ ...work, images: images.get(work.id) ?? [] }));
}

/** What is still going on comes first. */
function latestFirst(a: CareerEntry, b: CareerEntry): number {
  const ongoing = 9999;
  return (b.endYear ?? ongoing) - (a.endYear ?? ongoing) || b.startYear - a.startYear || b.id.localeCompare(a.id);
}
