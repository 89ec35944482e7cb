import { addWork, replaceWork } from '@coulisses/contract/profiles';
import { type Route, route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { lockOwnProfile, lockOwnWork, visibleWork } from '../profiles/access.ts';
import { loadWork } from '../profiles/queries.ts';
import { saveWork } from '../profiles/sections.ts';
import { linkableProject } from './access.ts';

/** Works belong to profiles, but are written from here because they can link to a project. */
export const workRoutes: Route[] = [
  route(addWork, async ({ body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await lockOwnProfile(tx, viewer);
      if (body.projectId) await linkableProject(tx, viewer, body.projectId);
      return saveWork(tx, viewer.id, newId(tx.now), body);
    });
    return loadWork(read, viewer, await visibleWork(read, viewer, id));
  }),

  route(replaceWork, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => {
      const work = await lockOwnWork(tx, viewer, params.id);
      if (body.projectId) await linkableProject(tx, viewer, body.projectId, work.projectId);
      await saveWork(tx, viewer.id, work.id, body);
    });
    return loadWork(read, viewer, await visibleWork(read, viewer, params.id));
  }),
];
