import {
  createOrganisation,
  createProjectOrganisation,
  deleteOrganisation,
  getOrganisation,
  replaceOrganisation,
} from '@coulisses/contract/organisations';
import { uploadImage } from '../../cast.ts';
import { organisationInput, startProject } from '../../teams.ts';
import { members, signedIn } from '../callers.ts';

const newOrganisation = (body) => async (scene) => ({
  params: { id: (await scene.admin.call(createOrganisation, { body: organisationInput })).id },
  body,
});

export const rows = [
  { endpoint: createOrganisation, gives: members(201), request: () => ({ body: organisationInput }) },
  {
    endpoint: createOrganisation,
    about: 'with the owner’s image',
    gives: members(404, { owner: 201 }),
    request: async ({ owner }) => ({ body: { ...organisationInput, logoId: (await uploadImage(owner)).id } }),
  },
  {
    endpoint: createProjectOrganisation,
    gives: members(403, { blocked: 404, owner: 201 }),
    request: async ({ owner }) => ({ params: { id: (await startProject(owner)).id } }),
  },
  {
    endpoint: createProjectOrganisation,
    about: 'for a project that already has one',
    gives: members(403),
    request: async ({ admin }) => ({ params: { id: (await startProject(admin, { orgId: admin.orgId })).id } }),
  },
  { endpoint: getOrganisation, gives: members(200), request: ({ admin }) => ({ params: { id: admin.orgId } }) },
  { endpoint: replaceOrganisation, gives: members(403, { admin: 200 }), request: newOrganisation(organisationInput) },
  { endpoint: deleteOrganisation, gives: signedIn(403, { admin: 204 }), request: newOrganisation() },
];
