import { getOrganisation } from '@coulisses/contract/organisations';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: getOrganisation, gives: members(200), request: ({ admin }) => ({ params: { id: admin.orgId } }) },
];
