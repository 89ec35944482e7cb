import type { Page } from '@coulisses/contract/core/endpoint';
import type { FollowState, Source } from '@coulisses/contract/follows';
import type { PersonSummary } from '@coulisses/contract/summaries';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { inOrder, organisationsById, peopleById, projectsById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { FollowRow } from './tables.ts';

export async function sourcesById(read: Reading, viewer: Viewer, ids: string[]): Promise<Map<string, Source>> {
  const [people, organisations, projects] = await Promise.all([
    peopleById(read, ids),
    organisationsById(read, ids),
    projectsById(read, viewer, ids),
  ]);
  const sources: Source[] = [
    ...people.values().map((person) => ({ kind: 'person' as const, ...person })),
    ...organisations.values().map((organisation) => ({ kind: 'organisation' as const, ...organisation })),
    ...projects.values().map((project) => ({ kind: 'project' as const, ...project })),
  ];
  return new Map(sources.map((source) => [source.id, source]));
}

export async function countFollows({ db }: Reading, filter: Partial<FollowRow>): Promise<number> {
  const { count } = await db
    .selectFrom('follows')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and(filter))
    .executeTakeFirstOrThrow();
  return count;
}

export async function followStateOf(read: Reading, viewer: Viewer, id: string): Promise<FollowState> {
  const [own, followers, followingCount] = await Promise.all([
    countFollows(read, { followerId: viewer.id, targetId: id }),
    read.db.selectFrom('followerCounts').select('count').where('id', '=', id).executeTakeFirst(),
    countFollows(read, { followerId: id }),
  ]);
  return { viewerFollows: own > 0, followerCount: followers?.count ?? 0, followingCount };
}

export async function followersOf(
  read: Reading,
  viewer: Viewer,
  targetId: string,
  cursor: string | undefined,
): Promise<Page<PersonSummary>> {
  const followers = read.db
    .selectFrom('follows')
    .select('followerId')
    .where('targetId', '=', targetId)
    .where(visibleTo(viewer, 'follows.followerId'));
  return mapPage(await newestFirst(followers, 'id', cursor), async (rows) => {
    const ids = rows.map(({ followerId }) => followerId);
    return inOrder(ids, await peopleById(read, ids));
  });
}

export async function followedBy(
  read: Reading,
  viewer: Viewer,
  followerId: string,
  cursor: string | undefined,
): Promise<Page<Source>> {
  const followed = read.db
    .selectFrom('follows')
    .leftJoin('projects', 'projects.id', 'follows.targetId')
    .select('targetId')
    .where('followerId', '=', followerId)
    .where(visibleTo(viewer, 'follows.targetId', 'projects.ownerId'));
  return mapPage(await newestFirst(followed, 'follows.id', cursor), async (rows) => {
    const ids = rows.map(({ targetId }) => targetId);
    return inOrder(ids, await sourcesById(read, viewer, ids));
  });
}
