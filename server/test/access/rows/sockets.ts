import { createSocketTicket } from '@coulisses/contract/sockets';
import { members } from '../callers.ts';

export const rows = [{ endpoint: createSocketTicket, gives: members(200) }];
