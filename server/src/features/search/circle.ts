import { sql } from 'kysely';
import type { Db, Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { isConfirmed } from '../projects/index-credits.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const mostOwnProjects = 20;
const mostCollaborators = 100;
const mostProjects = 48;

/** The latest projects of the viewer and of those they have worked with, each with which of these people were on it. */
export type Circle = Map<string, string[]>;

type Among = { ids: string[]; viewerId: string };

/** The latest confirmed credits of some people, or on some projects, whose other side the viewer may see. */
function latestCredits(db: Db, by: 'userId' | 'projectId', { ids, viewerId }: Among, limit: number) {
  return db
    .selectFrom('credits')
    .select(['projectId', 'userId'])
    .$narrowType<{ projectId: string }>()
    .where(by, 'in', ids)
    .where(isConfirmed('credits'))
    .where(visibleTo({ id: viewerId }, by === 'userId' ? 'credits.projectId' : 'credits.userId'))
    .orderBy('projectId', 'desc')
    .limit(sql.lit(limit));
}

const ownCredits = prepared((db, among: Among) => latestCredits(db, 'userId', among, mostOwnProjects));
const crewsOf = prepared((db, among: Among) => latestCredits(db, 'projectId', among, mostCollaborators));

/** The index alone tells how far back the latest projects go, and spares checking every older credit. */
const creditsOfCrews = prepared((db, among: Among) => {
  const oldest = db
    .selectFrom('credits')
    .select('projectId')
    .distinct()
    .where('userId', 'in', among.ids)
    .where('status', '=', 'confirmed')
    .where('projectId', 'is not', null)
    .orderBy('projectId', 'desc')
    .limit(sql.lit(1))
    .offset(sql.lit(mostProjects - 1));
  const credits = latestCredits(db, 'userId', among, mostCollaborators * 5);
  return credits.where('projectId', '>=', sql<string>`coalesce(${oldest}, '')`);
});

export async function circleOf(read: Reading, { id: viewerId }: { id: string }): Promise<Circle> {
  const own = await ownCredits(read, { viewerId, ids: [viewerId] });
  if (own.length === 0) return new Map();
  const crews = await crewsOf(read, { viewerId, ids: own.map(({ projectId }) => projectId) });
  const theirs = await creditsOfCrews(read, { viewerId, ids: crews.map(({ userId }) => userId) });
  const byProject = [...Map.groupBy([...own, ...theirs], ({ projectId }) => projectId)].slice(0, mostProjects);
  return new Map(byProject.map(([projectId, credits]) => [projectId, credits.map(({ userId }) => userId)]));
}
