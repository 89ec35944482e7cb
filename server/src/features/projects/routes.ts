import { createProjectOrganisation } from '@coulisses/contract/organisations';
import {
  createProject,
  getProject,
  listMyProjects,
  listProjects,
  type Project,
  replaceProject,
} from '@coulisses/contract/projects';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { representedOrganisation, visibleOrganisation } from '../organisations/access.ts';
import { loadOrganisation } from '../organisations/queries.ts';
import { lockOwnProfile } from '../profiles/access.ts';
import { lockManagedProject, visibleProject } from './access.ts';
import { incorporateProject } from './incorporate-project.ts';
import { loadProject, projectsOfTeamMember, projectsOwnedBy } from './queries.ts';
import { addProject, rewriteProject } from './save-project.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Project> {
  return loadProject(read, viewer, await visibleProject(read, viewer, id));
}

export const routes: Route[] = [
  route(createProject, async ({ body: { orgId, ...input }, viewer, read, create }) => {
    const id = await create(async (tx) => {
      const ownerId = orgId ? (await representedOrganisation(tx, viewer, orgId)).id : viewer.id;
      return addProject(tx, viewer.id, { ownerId, ownerType: orgId ? 'org' : 'user' }, input);
    });
    return show(read, viewer, id);
  }),

  route(getProject, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(replaceProject, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) =>
      rewriteProject(tx, viewer.id, (await lockManagedProject(tx, viewer, params.id)).id, body),
    );
    return show(read, viewer, params.id);
  }),

  route(createProjectOrganisation, async ({ params, viewer, read, create }) => {
    const id = await create(async (tx) =>
      incorporateProject(tx, await lockOwnProfile(tx, viewer), await lockManagedProject(tx, viewer, params.id)),
    );
    return loadOrganisation(read, viewer, await visibleOrganisation(read, id));
  }),

  route(listProjects, ({ query, viewer, read }) => projectsOwnedBy(read, viewer, query.ownerId, query.cursor)),

  route(listMyProjects, ({ query, viewer, read }) => projectsOfTeamMember(read, viewer, query)),
];
