import { block, listBlocked, unblock } from '@coulisses/contract/blocks';
import { type Route, route } from '../../platform/http/route.ts';
import { peopleBlockedBy } from './queries.ts';
import { addBlock, removeBlock } from './set-block.ts';

export const routes: Route[] = [
  route(block, ({ params, viewer, write }) => write((tx) => addBlock(tx, viewer, params.id))),

  route(unblock, ({ params, viewer, write }) => write((tx) => removeBlock(tx, viewer, params.id))),

  route(listBlocked, ({ query, viewer, read }) => peopleBlockedBy(read, viewer, query.cursor)),
];
