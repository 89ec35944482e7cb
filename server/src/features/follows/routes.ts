import { follow, getFollowState, listFollowers, listFollowing, unfollow } from '@coulisses/contract/follows';
import { type Route, route } from '../../platform/http/route.ts';
import { visibleUser } from '../profiles/access.ts';
import { visibleSource } from './access.ts';
import { followedBy, followersOf, followStateOf } from './queries.ts';
import { startFollowing, stopFollowing } from './set-follow.ts';

export const routes: Route[] = [
  route(getFollowState, async ({ params, viewer, read }) =>
    followStateOf(read, viewer, (await visibleSource(read, viewer, params.id)).id),
  ),

  route(follow, async ({ params, viewer, read, write }) => {
    await write((tx) => startFollowing(tx, viewer, params.id));
    return followStateOf(read, viewer, params.id);
  }),

  route(unfollow, async ({ params, viewer, read, write }) => {
    await write(async (tx) => stopFollowing(tx, viewer, (await visibleSource(tx, viewer, params.id)).id));
    return followStateOf(read, viewer, params.id);
  }),

  route(listFollowers, async ({ params, query, viewer, read }) =>
    followersOf(read, viewer, (await visibleSource(read, viewer, params.id)).id, query.cursor),
  ),

  route(listFollowing, async ({ params, query, viewer, read }) =>
    followedBy(read, viewer, (await visibleUser(read, viewer, params.id)).id, query.cursor),
  ),
];
