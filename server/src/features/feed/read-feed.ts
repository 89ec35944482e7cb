import { type Page, pageSize } from '@coulisses/contract/core/endpoint';
import { type FeedItem, feedPosition } from '@coulisses/contract/feed';
import { type Expression, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { checkIdCursor } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { cardsByRun } from '../events/cards.ts';
import { postsWithIds } from '../posts/queries.ts';
import { inOrder } from '../summaries/queries.ts';
import { type NewestItems, newestItems } from '../timelines/newest-items.ts';

/** One more than a page, which tells whether another follows. */
const usualBatch = batchOf(pageSize + 1);
const batchAfterHiddenItems = batchOf(10 * pageSize);

function batchOf(size: number): { size: number; idsFor: NewestItems } {
  return { size, idsFor: newestItems(sourcesOf, size) };
}

export async function readFeed(
  read: Reading,
  origin: string,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  checkIdCursor(cursor);
  const visible: FeedItem[] = [];
  let before = cursor;
  // A block ends follows, so hidden items are rare, and the first batch is nearly always the only one.
  for (let batch = usualBatch; visible.length <= pageSize; batch = batchAfterHiddenItems) {
    const ids = await batch.idsFor(read, viewer.id, before);
    visible.push(...(await visibleItems(read, origin, viewer, ids)));
    if (ids.length < batch.size) break;
    before = ids.at(-1);
  }
  const items = visible.slice(0, pageSize);
  const last = items.at(-1);
  return { items, nextCursor: last && visible.length > pageSize ? feedPosition(last) : null };
}

/** What the viewer follows, and what they publish as. */
function sourcesOf(id: string): Expression<{ id: string }> {
  return sql`(
    select "targetId" as id from follows where "followerId" = ${id}
    union all select "orgId" from memberships where "userId" = ${id} and role = 'admin'
    union all select ${id}
  )`;
}

async function visibleItems(read: Reading, origin: string, viewer: Viewer, ids: string[]): Promise<FeedItem[]> {
  const items = new Map<string, FeedItem>((await postsWithIds(read, viewer, ids)).map((post) => [post.id, post]));
  const otherIds = ids.filter((id) => !items.has(id));
  if (otherIds.length > 0) {
    for (const [id, card] of await cardsByRun(read, origin, otherIds))
      items.set(id, Object.assign(card, { kind: 'event' as const }));
  }
  return inOrder(ids, items);
}
