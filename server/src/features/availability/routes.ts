import { getAvailability, getMyAvailability, setMyAvailability } from '@coulisses/contract/availability';
import { type Route, route } from '../../platform/http/route.ts';
import { lockOwnProfile, visibleUser } from '../profiles/access.ts';
import { ownAvailability, sharedAvailability } from './queries.ts';
import { saveAvailability } from './save-availability.ts';

export const routes: Route[] = [
  route(getMyAvailability, async ({ viewer, read }) =>
    ownAvailability(read, await visibleUser(read, viewer, viewer.id)),
  ),

  route(setMyAvailability, ({ body, viewer, write }) =>
    write(async (tx) => {
      const user = await lockOwnProfile(tx, viewer);
      await saveAvailability(tx, user.id, body);
      return ownAvailability(tx, user);
    }),
  ),

  route(getAvailability, async ({ params, viewer, read }) =>
    sharedAvailability(read, await visibleUser(read, viewer, params.id)),
  ),
];
