import {
  createProject,
  deleteProject,
  getProject,
  listMyProjects,
  listProjects,
  replaceProject,
} from '@coulisses/contract/projects';
import { uploadImage } from '../../cast.ts';
import { projectInput, startProject } from '../../teams.ts';
import { members } from '../callers.ts';

const ownProject = (body) => async (scene) => ({ params: { id: (await startProject(scene.owner)).id }, body });

const organisationProject =
  (body) =>
  async ({ admin }) => ({ params: { id: (await startProject(admin, { orgId: admin.orgId })).id }, body });

const changes = [
  { endpoint: replaceProject, body: projectInput, status: 200 },
  { endpoint: deleteProject, status: 204 },
];

export const rows = [
  { endpoint: createProject, gives: members(201), request: () => ({ body: projectInput }) },
  {
    endpoint: createProject,
    about: 'for the organisation',
    gives: members(403, { admin: 201 }),
    request: ({ admin }) => ({ body: { ...projectInput, orgId: admin.orgId } }),
  },
  {
    endpoint: createProject,
    about: 'with the owner’s image',
    gives: members(404, { owner: 201 }),
    request: async ({ owner }) => ({ body: { ...projectInput, coverId: (await uploadImage(owner)).id } }),
  },
  { endpoint: getProject, gives: members(200, { blocked: 404 }), request: ownProject() },
  { endpoint: listProjects, gives: members(200), request: ({ owner }) => ({ query: { ownerId: owner.id } }) },
  { endpoint: listMyProjects, gives: members(200) },
  ...changes.flatMap(({ endpoint, body, status }) => [
    { endpoint, gives: members(403, { blocked: 404, owner: status }), request: ownProject(body) },
    {
      endpoint,
      about: 'the organisation’s',
      gives: members(403, { admin: status }),
      request: organisationProject(body),
    },
  ]),
];
