import {
  createOpportunity,
  deleteOpportunity,
  getOpportunity,
  listManagedOpportunities,
  listOpportunities,
  replaceOpportunity,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import { applyTo, opportunityInput, publishOpportunity } from '../../cast.ts';
import { members } from '../callers.ts';

const opportunity = (status, body) => async (scene) => ({
  params: { id: (await publishOpportunity(scene.admin, { status })).id },
  body,
});

const changes = [
  { endpoint: replaceOpportunity, body: opportunityInput, admin: 200 },
  { endpoint: setOpportunityStatus, body: { status: 'open' }, admin: 200 },
  { endpoint: deleteOpportunity, admin: 204 },
];

export const rows = [
  { endpoint: listOpportunities, gives: members(200) },
  {
    endpoint: listManagedOpportunities,
    gives: members(404, { admin: 200 }),
    request: ({ admin }) => ({ params: { id: admin.orgId } }),
  },
  { endpoint: getOpportunity, gives: members(200), request: opportunity('open') },
  { endpoint: getOpportunity, about: 'a draft', gives: members(404, { admin: 200 }), request: opportunity('draft') },
  {
    endpoint: getOpportunity,
    about: 'deleted after the owner applied',
    gives: members(404, { owner: 200 }),
    async request({ admin, owner }) {
      const { id } = await publishOpportunity(admin);
      await applyTo(owner, { id });
      await admin.call(deleteOpportunity, { params: { id } });
      return { params: { id } };
    },
  },
  {
    endpoint: createOpportunity,
    gives: members(403, { admin: 201 }),
    request: ({ admin }) => ({ body: { ...opportunityInput, orgId: admin.orgId } }),
  },
  ...changes.flatMap(({ endpoint, body, admin }) => [
    { endpoint, gives: members(403, { admin }), request: opportunity('open', body) },
    { endpoint, about: 'a draft', gives: members(404, { admin }), request: opportunity('draft', body) },
  ]),
];
