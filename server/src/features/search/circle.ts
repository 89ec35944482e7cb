import type { Reading } from '../../platform/db/database.ts';
import { isConfirmed } from '../projects/index-credits.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const mostOwnProjects = 20;
const mostCollaborators = 100;
const mostProjects = 48;

/** The latest projects of the viewer and of those they have worked with, each with which of these people were on it. */
export type Circle = Map<string, string[]>;

export async function circleOf({ db }: Reading, viewer: { id: string }): Promise<Circle> {
  const confirmed = db
    .selectFrom('credits')
    .where(isConfirmed('credits'))
    .select(['projectId', 'userId'])
    .$narrowType<{ projectId: string }>()
    .orderBy('projectId', 'desc');
  const own = await confirmed
    .where('userId', '=', viewer.id)
    .where(visibleTo(viewer, 'credits.projectId'))
    .limit(mostOwnProjects)
    .execute();
  if (own.length === 0) return new Map();

  const crews = await confirmed
    .where(
      'projectId',
      'in',
      own.map(({ projectId }) => projectId),
    )
    .where(visibleTo(viewer, 'credits.userId'))
    .limit(mostCollaborators)
    .execute();
  const theirs = await confirmed
    .where(
      'userId',
      'in',
      crews.map(({ userId }) => userId),
    )
    .where(visibleTo(viewer, 'credits.projectId'))
    .limit(mostCollaborators * 5)
    .execute();
  const byProject = [...Map.groupBy([...own, ...theirs], ({ projectId }) => projectId)].slice(0, mostProjects);
  return new Map(byProject.map(([projectId, credits]) => [projectId, credits.map(({ userId }) => userId)]));
}
