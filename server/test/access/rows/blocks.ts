import { block, listBlocked, unblock } from '@coulisses/contract/blocks';
import { members } from '../callers.ts';

const someoneElse = async ({ world }) => ({ params: { id: (await world.member()).id } });

export const rows = [
  { endpoint: block, gives: members(204), request: someoneElse },
  { endpoint: unblock, gives: members(204), request: someoneElse },
  { endpoint: listBlocked, gives: members(200) },
];
