import type { FoundPerson } from '@coulisses/contract/search';
import { sql } from 'kysely';
import type { Db, Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { isConfirmed, isProjectShownTo } from '../projects/conditions.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const mostOwnProjects = 20;
const mostCollaborators = 100;
const mostProjects = 48;

/** The latest projects of the viewer and of those they have worked with, each with which of these people were on it. */
export type Circle = Map<string, string[]>;

type Among = { ids: string[]; viewerId: string };

/** The confirmed credits on projects that the viewer may see. */
function confirmedCredits(db: Db, viewerId: string) {
  return db
    .selectFrom('credits')
    .innerJoin('projects', 'projects.id', 'credits.projectId')
    .where(isConfirmed)
    .where(isProjectShownTo(viewerId));
}

/** Of some people, or on some projects. */
function latestCredits(db: Db, by: 'userId' | 'projectId', { ids, viewerId }: Among, limit: number) {
  return confirmedCredits(db, viewerId)
    .select(['projectId', 'userId'])
    .$narrowType<{ projectId: string }>()
    .where(by, 'in', ids)
    .$if(by === 'projectId', (crews) => crews.where(visibleTo({ id: viewerId }, 'credits.userId')))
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

const recordsAmong = prepared((db, { ids, viewerId, circleIds }: Among & { circleIds: string[] }) =>
  confirmedCredits(db, viewerId)
    .select(({ fn }) => [
      'userId',
      fn.count<number>('projectId').distinct().as('count'),
      fn
        .agg<string | null>('string_agg', ['projectId', sql.lit(' ')])
        .filterWhere('projectId', 'in', circleIds)
        .as('shared'),
    ])
    .where('userId', 'in', ids)
    .groupBy('userId'),
);

export type TrackRecord = Pick<FoundPerson, 'confirmedCredits' | 'workedWithViewer' | 'sharedCollaborators'>;

/** How many confirmed projects each person has, and whom of the viewer's circle they met on them. */
export async function trackRecords(
  read: Reading,
  { id: viewerId }: { id: string },
  circle: Circle,
  ids: string[],
): Promise<(id: string) => TrackRecord> {
  const rows = await recordsAmong(read, { ids, viewerId, circleIds: [...circle.keys()] });
  return (id) => {
    const { count = 0, shared } = rows.find(({ userId }) => userId === id) ?? {};
    const met = new Set(shared && id !== viewerId ? shared.split(' ').flatMap((each) => circle.get(each) ?? []) : []);
    met.delete(id);
    const workedWithViewer = met.delete(viewerId);
    return { confirmedCredits: count, workedWithViewer, sharedCollaborators: met.size };
  };
}
