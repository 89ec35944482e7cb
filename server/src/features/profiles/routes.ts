import {
  addCareerEntry,
  addWork,
  deleteCareerEntry,
  deleteWork,
  getProfile,
  getWork,
  replaceCareerEntry,
  replaceWork,
  updateProfile,
} from '@coulisses/contract/profiles';
import { type Route, route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { lockOwnProfile, lockOwnWork, ownCareerEntry, visibleUser, visibleWork } from './access.ts';
import { loadProfile, loadWork } from './queries.ts';
import { changeProfile } from './save-profile.ts';
import { removeCareerEntry, removeWork, saveCareerEntry, saveWork } from './sections.ts';

export const routes: Route[] = [
  route(getProfile, async ({ params, viewer, read }) => loadProfile(read, await visibleUser(read, viewer, params.id))),

  route(updateProfile, async ({ body, viewer, read, write }) => {
    await write(async (tx) => changeProfile(tx, await lockOwnProfile(tx, viewer), body));
    return loadProfile(read, await visibleUser(read, viewer, viewer.id));
  }),

  route(addCareerEntry, async ({ body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await lockOwnProfile(tx, viewer);
      return saveCareerEntry(tx, viewer.id, newId(tx.now), body);
    });
    return ownCareerEntry(read, viewer, id);
  }),

  route(replaceCareerEntry, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => {
      await lockOwnProfile(tx, viewer);
      await saveCareerEntry(tx, viewer.id, (await ownCareerEntry(tx, viewer, params.id)).id, body);
    });
    return ownCareerEntry(read, viewer, params.id);
  }),

  route(deleteCareerEntry, ({ params, viewer, write }) =>
    write(async (tx) => {
      await lockOwnProfile(tx, viewer);
      await removeCareerEntry(tx, viewer.id, (await ownCareerEntry(tx, viewer, params.id)).id);
    }),
  ),

  route(addWork, async ({ body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await lockOwnProfile(tx, viewer);
      return saveWork(tx, viewer.id, newId(tx.now), body);
    });
    return loadWork(read, await visibleWork(read, id));
  }),

  route(getWork, async ({ params, read }) => loadWork(read, await visibleWork(read, params.id))),

  route(replaceWork, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => saveWork(tx, viewer.id, (await lockOwnWork(tx, viewer, params.id)).id, body));
    return loadWork(read, await visibleWork(read, params.id));
  }),

  route(deleteWork, ({ params, viewer, write }) =>
    write(async (tx) => removeWork(tx, viewer.id, (await lockOwnWork(tx, viewer, params.id)).id)),
  ),
];
