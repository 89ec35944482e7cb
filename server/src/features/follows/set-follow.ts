import { followingOneself, followingTooMany, maxFollowed, type Source } from '@coulisses/contract/follows';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notifyOnce } from '../notifications/notify-once.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { lockOwnProfile } from '../profiles/access.ts';
import { visibleProject } from '../projects/access.ts';
import { leadIdsOf } from '../projects/queries.ts';
import { holdSource } from './access.ts';
import { newFollower } from './notices.ts';
import { countFollows } from './queries.ts';
import { deleteFollowsBy, insertFollow } from './rows.ts';

export async function startFollowing(tx: Transaction, viewer: Viewer, targetId: string): Promise<void> {
  if (targetId === viewer.id) throw new Refusal(followingOneself);
  // The follower's profile is the lock for their limit, and against a block made at the same instant.
  const follower = await lockOwnProfile(tx, viewer);
  const source = await holdSource(tx, viewer, targetId);
  if (!(await insertFollow(tx, viewer.id, targetId))) return;
  if ((await countFollows(tx, { followerId: viewer.id })) > maxFollowed) {
    throw new Refusal(followingTooMany, { values: { limit: maxFollowed } });
  }
  const keeperIds = await keepersOf(tx, viewer, source);
  if (!keeperIds.includes(viewer.id)) await notifyOnce(tx, keeperIds, newFollower(follower, source));
}

async function keepersOf(tx: Transaction, viewer: Viewer, { kind, id }: Source): Promise<string[]> {
  if (kind === 'person') return [id];
  if (kind === 'organisation') return adminIdsOf(tx, id);
  return leadIdsOf(tx, await visibleProject(tx, viewer, id));
}

export function stopFollowing(tx: Transaction, viewer: Viewer, targetId: string): Promise<void> {
  return deleteFollowsBy(tx, viewer.id, (eb) => eb('targetId', '=', targetId));
}

/** For a block, once its row is written: neither follows the other, or the other's own projects, any longer. */
export async function endFollowsBetween(tx: Transaction, oneId: string, otherId: string): Promise<void> {
  const { db } = tx;
  await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [oneId, otherId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const [followerId, personId] of [
    [oneId, otherId],
    [otherId, oneId],
  ] as const) {
    const projects = db.selectFrom('projects').select('id').where('ownerId', '=', personId);
    await deleteFollowsBy(tx, followerId, (eb) => eb('targetId', '=', personId).or('targetId', 'in', projects));
  }
}
