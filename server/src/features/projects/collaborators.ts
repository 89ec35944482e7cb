import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import type { Collaborator } from '@coulisses/contract/credits';
import type { Reading } from '../../platform/db/database.ts';
import { badCursor } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { peopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { holderRunsProject } from './conditions.ts';

/** Those whom the viewer has worked with too come first, then by shared projects. */
export async function collaboratorsOf(
  read: Reading,
  viewer: Viewer,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Collaborator>> {
  if (cursor && !/^\d{5}_\w+$/.test(cursor)) throw badCursor();
  const [theirs, viewers] = await Promise.all([
    sharedProjectCounts(read, viewer, userId),
    userId === viewer.id ? new Map() : sharedProjectCounts(read, viewer, viewer.id),
  ]);
  const following = [...theirs]
    .map(([id, sharedProjects]) => {
      const workedWithViewer = viewers.has(id);
      const position = `${Number(workedWithViewer)}${String(sharedProjects).padStart(4, '0')}_${id}`;
      return { id, sharedProjects, workedWithViewer, position };
    })
    .filter(({ position }) => !cursor || position < cursor)
    .sort((a, b) => (a.position < b.position ? 1 : -1));
  const page = following.slice(0, pageSize);
  const people = await peopleById(
    read,
    page.map(({ id }) => id),
  );
  return {
    items: page.flatMap((shared) => {
      const person = people.get(shared.id);
      return person ? [{ ...person, ...shared }] : [];
    }),
    nextCursor: following.length > pageSize ? (page.at(-1)?.position ?? null) : null,
  };
}

async function sharedProjectCounts({ db }: Reading, viewer: Viewer, userId: string): Promise<Map<string, number>> {
  const projectIds = db
    .selectFrom('credits as own')
    .select('own.projectId')
    .where('own.userId', '=', userId)
    .where('own.status', '=', 'confirmed')
    .where((eb) => eb.not(holderRunsProject('own')))
    .where(visibleTo(viewer, 'own.projectId'));
  const rows = await db
    .selectFrom('credits')
    .select((eb) => ['userId', eb.fn.count<number>('projectId').distinct().as('count')])
    .where('projectId', 'in', projectIds)
    .where('userId', '!=', userId)
    .where('status', '=', 'confirmed')
    .where((eb) => eb.not(holderRunsProject('credits')))
    .where(visibleTo(viewer, 'credits.userId'))
    .groupBy('userId')
    .execute();
  return new Map(rows.map((row) => [row.userId, row.count]));
}
