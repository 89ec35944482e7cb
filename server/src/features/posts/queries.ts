import type { Page } from '@coulisses/contract/core/endpoint';
import type { Source } from '@coulisses/contract/follows';
import type { Author, Post } from '@coulisses/contract/posts';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { inOrder, organisationsById, peopleById, projectsById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type SeenPost, visiblePosts } from './access.ts';

const visibleAmong = prepared((db, { ids, viewerId }: { ids: string[]; viewerId: string }) =>
  visiblePosts(db, { id: viewerId }).where('id', 'in', ids),
);

/** Only those that the viewer may see, in no order. */
export async function postsWithIds(read: Reading, viewer: Viewer, ids: string[]): Promise<Post[]> {
  return shapePosts(read, viewer, await visibleAmong(read, { ids, viewerId: viewer.id }));
}

export async function postsOf(
  read: Reading,
  viewer: Viewer,
  source: Source,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const carried = visiblePosts(read.db, viewer).where(
    source.kind === 'project' ? 'projectId' : 'authorId',
    '=',
    source.id,
  );
  return mapPage(await newestFirst(carried, 'id', cursor), (rows) => shapePosts(read, viewer, rows));
}

export async function shapePosts(read: Reading, viewer: { id: string }, rows: SeenPost[]): Promise<Post[]> {
  const authorIds = (type: SeenPost['authorType']): string[] =>
    rows.filter(({ authorType }) => authorType === type).map(({ authorId }) => authorId);
  const projectIds = rows.map(({ projectId }) => projectId).filter((id) => id !== null);
  const postIds = rows.map(({ id }) => id);
  const [people, organisations, projects, images] = await Promise.all([
    peopleById(read, authorIds('user')),
    organisationsById(read, authorIds('org')),
    projectsById(read, viewer, projectIds),
    attachmentsByHolder(read, postIds),
  ]);

  const authors = new Map<string, Author>();
  for (const [id, person] of people) authors.set(id, Object.assign(person, { kind: 'person' as const }));
  for (const [id, org] of organisations) authors.set(id, Object.assign(org, { kind: 'organisation' as const }));

  return rows.flatMap((row) => {
    const author = authors.get(row.authorId);
    if (!author) return [];
    return {
      kind: 'post',
      id: row.id,
      author,
      text: row.text,
      images: images.get(row.id) ?? [],
      project: projects.get(row.projectId ?? '') ?? null,
      bravoCount: row.bravoCount,
      viewerGaveBravo: Boolean(row.viewerGaveBravo),
      viewerIsAuthor: Boolean(row.viewerIsAuthor),
      createdAt: toInstant(row.createdAt),
      editedAt: row.editedAt === null ? null : toInstant(row.editedAt),
    };
  });
}

export async function giversOfBravos(
  read: Reading,
  viewer: Viewer,
  postId: string,
  cursor: string | undefined,
): Promise<Page<PersonSummary>> {
  const givers = read.db
    .selectFrom('bravos')
    .select('userId')
    .where('postId', '=', postId)
    .where(visibleTo(viewer, 'bravos.userId'));
  return mapPage(await newestFirst(givers, 'id', cursor), async (rows) => {
    const ids = rows.map(({ userId }) => userId);
    return inOrder(ids, await peopleById(read, ids));
  });
}
