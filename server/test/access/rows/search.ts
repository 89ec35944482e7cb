import { searchOrganisations, searchPeople } from '@coulisses/contract/search';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: searchPeople, gives: members(200) },
  { endpoint: searchOrganisations, gives: members(200) },
];
