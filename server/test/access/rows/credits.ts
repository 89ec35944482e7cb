import {
  agreeToCredit,
  changeCreditRole,
  deleteCredit,
  getCredit,
  listCollaborators,
  listPersonCredits,
  listProjectCredits,
  proposeCredit,
} from '@coulisses/contract/credits';
import { createOpportunity } from '@coulisses/contract/opportunities';
import { addWork } from '@coulisses/contract/profiles';
import { getRequests } from '@coulisses/contract/requests';
import { opportunityInput } from '../../cast.ts';
import { workInput } from '../../inputs.ts';
import { creditOn, propose, startProject } from '../../teams.ts';
import { members } from '../callers.ts';

const role = 'Sound';
const project = ({ admin }) => startProject(admin, { orgId: admin.orgId });

const credit = (proposer, body) => async (scene) => ({
  params: { id: (await propose(scene[proposer], await project(scene), scene.owner, role)).id },
  body,
});

const bothSides = (status) => members(404, { owner: status, admin: status });
const ownersPage = ({ owner }) => ({ params: { id: owner.id } });

export const rows = [
  {
    endpoint: proposeCredit,
    gives: members(403, { blocked: 404, owner: 201, admin: 201 }),
    request: async (scene) => ({ params: { id: (await project(scene)).id }, body: { userId: scene.owner.id, role } }),
  },
  { endpoint: getCredit, gives: bothSides(200), request: credit('admin') },
  {
    endpoint: agreeToCredit,
    about: 'an invitation',
    gives: members(404, { owner: 200, admin: 403 }),
    request: credit('admin', { role }),
  },
  {
    endpoint: agreeToCredit,
    about: 'a claim',
    gives: members(404, { owner: 403, admin: 200 }),
    request: credit('owner', { role }),
  },
  { endpoint: changeCreditRole, gives: bothSides(200), request: credit('admin', { role: 'Light' }) },
  { endpoint: deleteCredit, gives: bothSides(204), request: credit('admin') },
  {
    endpoint: listProjectCredits,
    gives: members(200),
    request: async (scene) => ({ params: { id: (await project(scene)).id } }),
  },
  { endpoint: listPersonCredits, gives: members(200, { blocked: 404 }), request: ownersPage },
  { endpoint: listCollaborators, gives: members(200, { blocked: 404 }), request: ownersPage },
  { endpoint: getRequests, gives: members(200) },
  {
    endpoint: addWork,
    about: 'linked to a project that credits the owner',
    gives: members(403, { owner: 201, admin: 201 }),
    async request(scene) {
      const { id } = (await creditOn(scene.admin, await project(scene), scene.owner)).project;
      return { body: { ...workInput, projectId: id } };
    },
  },
  {
    endpoint: createOpportunity,
    about: 'for the admin’s project, from the caller’s own organisation',
    gives: members(403, { admin: 201 }),
    request: async ({ admin, caller }) => ({
      body: { ...opportunityInput, orgId: caller.orgId ?? admin.orgId, projectId: (await project({ admin })).id },
    }),
  },
];
