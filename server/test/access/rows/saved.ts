import {
  deleteSavedSearch,
  getSavedSearch,
  getSavedState,
  listForYou,
  listSavedOpportunities,
  listSavedSearches,
  saveOpportunity,
  saveSearch,
  setSearchAlerts,
  unsaveOpportunity,
} from '@coulisses/contract/saved';
import { publishOpportunity } from '../../cast.ts';
import { members } from '../callers.ts';

const body = { kind: 'people', query: { q: 'perchiste' } };
const opportunity =
  (status) =>
  async ({ admin }) => ({ params: await publishOpportunity(admin, { status }) });
const ownersSearch = async ({ owner }) => ({ params: await owner.call(saveSearch, { body }) });

export const rows = [
  ...[listForYou, listSavedOpportunities, listSavedSearches].map((endpoint) => ({ endpoint, gives: members(200) })),
  ...[getSavedState, saveOpportunity, unsaveOpportunity].map((endpoint) => ({
    endpoint,
    gives: members(200),
    request: opportunity('open'),
  })),
  { endpoint: saveOpportunity, about: 'a draft', gives: members(404), request: opportunity('draft') },
  { endpoint: saveSearch, gives: members(201), request: () => ({ body }) },
  { endpoint: getSavedSearch, gives: members(404, { owner: 200 }), request: ownersSearch },
  {
    endpoint: setSearchAlerts,
    gives: members(404, { owner: 200 }),
    request: async (scene) => ({ ...(await ownersSearch(scene)), body: { alerts: false } }),
  },
  { endpoint: deleteSavedSearch, gives: members(404, { owner: 204 }), request: ownersSearch },
];
