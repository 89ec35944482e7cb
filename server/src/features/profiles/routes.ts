import { addCareerEntry, deleteWork, getProfile, getWork, updateProfile } from '@coulisses/contract/profiles';
import { type Route, route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { lockOwnProfile, lockOwnWork, ownCareerEntry, visibleUser, visibleWork } from './access.ts';
import { loadCareerEntry, loadProfile, loadWork } from './queries.ts';
import { changeProfile } from './save-profile.ts';
import { removeWork, saveCareerEntry } from './sections.ts';

export const routes: Route[] = [
  route(getProfile, async ({ params, viewer, read }) =>
    loadProfile(read, viewer, await visibleUser(read, viewer, params.id)),
  ),

  route(updateProfile, async ({ body, viewer, read, write }) => {
    await write(async (tx) => changeProfile(tx, await lockOwnProfile(tx, viewer), body));
    return loadProfile(read, viewer, await visibleUser(read, viewer, viewer.id));
  }),

  route(addCareerEntry, async ({ body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await lockOwnProfile(tx, viewer);
      return saveCareerEntry(tx, viewer.id, newId(tx.now), body);
    });
    return loadCareerEntry(read, await ownCareerEntry(read, viewer, id));
  }),

  route(getWork, async ({ params, viewer, read }) =>
    loadWork(read, viewer, await visibleWork(read, viewer, params.id)),
  ),

  route(deleteWork, ({ params, viewer, write }) =>
    write(async (tx) => removeWork(tx, viewer.id, (await lockOwnWork(tx, viewer, params.id)).id)),
  ),
];
