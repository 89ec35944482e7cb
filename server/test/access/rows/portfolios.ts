import { getCv, getPortfolio, setPortfolio, storeCv } from '@coulisses/contract/portfolios';
import { members } from '../callers.ts';

const page = (id) => ({ params: { id }, body: { name: `p${id}`, isPublic: true, contactEmail: 'agent@example.test' } });

export const rows = [
  {
    endpoint: getPortfolio,
    gives: members(404, { owner: 200 }),
    request: ({ owner }) => ({ params: { id: owner.id } }),
  },
  {
    endpoint: getPortfolio,
    about: 'of an organisation',
    gives: members(404, { admin: 200 }),
    request: ({ admin }) => ({ params: { id: admin.orgId } }),
  },
  { endpoint: setPortfolio, gives: members(404, { owner: 200 }), request: ({ owner }) => page(owner.id) },
  {
    endpoint: setPortfolio,
    about: 'of an organisation',
    gives: members(403, { admin: 200 }),
    request: ({ admin }) => page(admin.orgId),
  },
  { endpoint: getCv, gives: members(200) },
  { endpoint: storeCv, gives: members(201) },
];
