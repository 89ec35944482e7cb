import { getAvailability, getMyAvailability, setMyAvailability } from '@coulisses/contract/availability';
import { members } from '../callers.ts';

export const rows = [
  { endpoint: getMyAvailability, gives: members(200) },
  {
    endpoint: setMyAvailability,
    gives: members(200),
    request: () => ({ body: { findable: true, busy: [{ from: '2027-03-12', to: '2027-03-15' }] } }),
  },
  {
    endpoint: getAvailability,
    gives: members(200, { blocked: 404 }),
    request: ({ owner }) => ({ params: { id: owner.id } }),
  },
];
