import type { Credit } from '@coulisses/contract/credits';
import { agreedStatuses, mayAgree } from '@coulisses/contract/rules/credit-status';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { administeredIds } from '../organisations/queries.ts';
import { peopleById, projectYear, visiblePeopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { SeenProject } from './access.ts';
import { holderRunsProject } from './conditions.ts';
import { projectCardsById } from './queries.ts';
import type { CreditRow } from './tables.ts';

type Row = CreditRow & { holderRuns: SqlBool };
type Credits = SelectQueryBuilder<Tables, 'credits', Row>;

function credits({ db }: Reading): Credits {
  return db
    .selectFrom('credits')
    .selectAll()
    .select(sql<SqlBool>`${holderRunsProject('credits')}`.as('holderRuns'))
    .orderBy('id');
}

/** Those who run a project see every credit on it, even across a block, since they answer for its page. */
export function creditsOnProject(read: Reading, viewer: Viewer, project: SeenProject): Promise<Credit[]> {
  const agreedOrOwn = sql<SqlBool>`(status in ('listed', 'confirmed') or "userId" = ${viewer.id})`;
  const seen = visibleTo(viewer, 'credits.userId');
  const all = credits(read).where('projectId', '=', project.id);
  return load(
    read,
    viewer,
    project.viewerRuns ? all.where((eb) => eb.or([agreedOrOwn, seen])) : all.where(agreedOrOwn).where(seen),
  );
}

export async function creditsOfPerson(read: Reading, viewer: { id: string }, userId: string): Promise<Credit[]> {
  const held = credits(read).where('userId', '=', userId);
  const loaded = await load(
    read,
    viewer,
    userId === viewer.id
      ? held.where('status', '!=', 'invited')
      : held.where('status', 'in', agreedStatuses).where(visibleTo(viewer, 'credits.projectId')),
  );
  return loaded.reverse().sort((a, b) => b.year - a.year);
}

export async function creditsAwaiting(read: Reading, viewer: { id: string }, limit: number): Promise<Credit[]> {
  const { db } = read;
  const ownerIds = [viewer.id, ...(await administeredIds(read, viewer.id))];
  const invitations = db
    .selectFrom('credits')
    .select('id')
    .where('userId', '=', viewer.id)
    .where('status', '=', 'invited');
  const claims = db
    .selectFrom('credits')
    .select('id')
    .where('projectId', 'in', db.selectFrom('projects').select('id').where('ownerId', 'in', ownerIds))
    .where('status', '=', 'claimed');
  const waiting = credits(read)
    .where('id', 'in', invitations.union(claims))
    .where(visibleTo(viewer, 'credits.projectId', 'credits.userId', 'credits.vouchedById'));
  return load(read, viewer, waiting.limit(limit));
}

export function creditsWhere(
  read: Reading,
  viewer: { id: string },
  filter: { id: string } | { userId: string },
): Promise<Credit[]> {
  return load(
    read,
    viewer,
    credits(read).where((eb) => eb.and(filter)),
  );
}

async function load(read: Reading, viewer: { id: string }, query: Credits): Promise<Credit[]> {
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const projectIds = [...new Set(rows.flatMap(({ projectId }) => projectId ?? []))];
  const [holders, witnesses, cards, projectRows, orgIds] = await Promise.all([
    peopleById(
      read,
      rows.map(({ userId }) => userId),
    ),
    visiblePeopleById(
      read,
      viewer,
      rows.flatMap(({ vouchedById }) => vouchedById ?? []),
    ),
    projectCardsById(read, viewer, projectIds),
    read.db
      .selectFrom('projects')
      .select(['id', 'ownerId', 'title', 'startsOn', 'endsOn', 'createdAt'])
      .where('id', 'in', projectIds)
      .execute(),
    administeredIds(read, viewer.id),
  ]);
  const projects = new Map(projectRows.map((project) => [project.id, { ...project, year: projectYear(project) }]));

  return rows.flatMap((row) => {
    const project = projects.get(row.projectId ?? '');
    const heading = row.formerProject ? fromJson(row.formerProject) : project;
    const person = holders.get(row.userId);
    if (!heading || !person) return [];
    const card = cards.get(row.projectId ?? '') ?? null;
    const sides = {
      viewerHolds: row.userId === viewer.id,
      viewerRuns: project !== undefined && [viewer.id, ...orgIds].includes(project.ownerId),
      holderRuns: Boolean(row.holderRuns),
    };
    const status = row.status === 'confirmed' && sides.holderRuns ? 'listed' : row.status;
    return {
      id: row.id,
      person,
      role: row.role,
      status,
      project: card,
      title: heading.title,
      year: heading.year,
      confirmedBy: (status === 'confirmed' && witnesses.get(row.vouchedById ?? '')) || null,
      viewerCanAgree: card !== null && mayAgree(row.status, sides),
      viewerIsParty: sides.viewerHolds || sides.viewerRuns,
    };
  });
}
