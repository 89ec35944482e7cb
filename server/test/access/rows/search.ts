import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: searchPeople, gives: members(200) },
  { endpoint: searchOrganisations, gives: members(200) },
  { endpoint: searchProjects, gives: members(200) },
];
