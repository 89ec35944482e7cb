import { sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { isConfirmed } from '../projects/index-credits.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const mostOwnProjects = 20;
const mostCollaborators = 100;
const mostProjects = 48;

/** The latest projects of the viewer and of those they have worked with, each with which of these people were on it. */
export type Circle = Map<string, string[]>;

/** The latest confirmed credits of some people, or on some projects, whose other side the viewer may see. */
function latestCredits(by: 'userId' | 'projectId', limit: number) {
  return prepared((db, { ids, viewerId }: { ids: string[]; viewerId: string }) =>
    db
      .selectFrom('credits')
      .select(['projectId', 'userId'])
      .$narrowType<{ projectId: string }>()
      .where(by, 'in', ids)
      .where(isConfirmed('credits'))
      .where(visibleTo({ id: viewerId }, by === 'userId' ? 'credits.projectId' : 'credits.userId'))
      .orderBy('projectId', 'desc')
      .limit(sql.lit(limit)),
  );
}

const ownCredits = latestCredits('userId', mostOwnProjects);
const crewsOf = latestCredits('projectId', mostCollaborators);
const creditsOfCrews = latestCredits('userId', mostCollaborators * 5);

export async function circleOf(read: Reading, { id: viewerId }: { id: string }): Promise<Circle> {
  const own = await ownCredits(read, { viewerId, ids: [viewerId] });
  if (own.length === 0) return new Map();
  const crews = await crewsOf(read, { viewerId, ids: own.map(({ projectId }) => projectId) });
  const theirs = await creditsOfCrews(read, { viewerId, ids: crews.map(({ userId }) => userId) });
  const byProject = [...Map.groupBy([...own, ...theirs], ({ projectId }) => projectId)].slice(0, mostProjects);
  return new Map(byProject.map(([projectId, credits]) => [projectId, credits.map(({ userId }) => userId)]));
}
