import type { CareerEntry, Profile, Work } from '@coulisses/contract/profiles';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { found } from '../../platform/refusal.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { inOrder, organisationsById, projectsById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { diplomasSeenBy, shapeDiplomas } from './diplomas.ts';
import type { CareerEntryRow, UserRow, WorkRow } from './tables.ts';

export async function loadProfile(read: Reading, viewer: { id: string }, user: UserRow): Promise<Profile> {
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
    db
      .selectFrom('memberships')
      .select('orgId')
      .where('userId', '=', user.id)
      .where(visibleTo(viewer, 'memberships.orgId'))
      .orderBy('createdAt')
      .execute(),
  ]);
  const orgIds = memberships.map(({ orgId }) => orgId);
  return {
    ...user,
    furtherTradeIds: fromJson(user.furtherTradeIds),
    fields: fromJson(user.fields),
    skills: fromJson(user.skills),
    links: fromJson(user.links),
    city: citySummary(user.cityId, read.language),
    career: (await shapeCareer(read, viewer, career)).sort(latestFirst),
    works: await shapeWorks(read, viewer, works),
    organisations: inOrder(orgIds, await organisationsById(read, orgIds)),
  };
}

export async function loadWork(read: Reading, viewer: { id: string }, row: WorkRow): Promise<Work> {
  return found((await shapeWorks(read, viewer, [row]))[0]);
}

/** As its holder sees it. */
export async function loadCareerEntry(read: Reading, row: CareerEntryRow): Promise<CareerEntry> {
  return found((await shapeCareer(read, { id: row.userId }, [row]))[0]);
}

async function shapeWorks(read: Reading, viewer: { id: string }, works: WorkRow[]): Promise<Work[]> {
  const [images, projects] = await Promise.all([
    attachmentsByHolder(
      read,
      works.map(({ id }) => id),
    ),
    projectsById(
      read,
      viewer,
      works.flatMap(({ projectId }) => projectId ?? []),
    ),
  ]);
  return works.map((work) => ({
    ...work,
    images: images.get(work.id) ?? [],
    project: projects.get(work.projectId ?? '') ?? null,
  }));
}

async function shapeCareer(read: Reading, viewer: { id: string }, entries: CareerEntryRow[]): Promise<CareerEntry[]> {
  const rows = await diplomasSeenBy(read, viewer)
    .where(
      'careerEntryId',
      'in',
      entries.map(({ id }) => id),
    )
    .where((eb) => eb('status', '=', 'confirmed').or('diplomas.userId', '=', viewer.id))
    .execute();
  const diplomas = await shapeDiplomas(read, viewer, rows);
  return entries.map((entry) => ({
    ...entry,
    diploma: diplomas.find(({ careerEntryId }) => careerEntryId === entry.id) ?? null,
  }));
}

/** What is still going on comes first. */
function latestFirst(a: CareerEntry, b: CareerEntry): number {
  const ongoing = 9999;
  return (b.endYear ?? ongoing) - (a.endYear ?? ongoing) || b.startYear - a.startYear || b.id.localeCompare(a.id);
}
