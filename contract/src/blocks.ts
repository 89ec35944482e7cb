import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { namedPerson } from './summaries.ts';

const blocked = namedPerson.extend({
  /** A block takes it off the list of conversations, and it may hold something to report. */
  conversationId: z.string().nullable(),
});
export type Blocked = z.infer<typeof blocked>;

export const block = endpoint({
  method: 'PUT',
  path: '/blocks/:id',
  summary: 'Block a person, both ways; they are not told',
  audience: 'member',
});

export const unblock = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Undo a block',
  audience: 'member',
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'List the people that you have blocked',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(blocked),
});
