import { createSocketTicket } from '@coulisses/contract/sockets';
import type { Feature } from '../../platform/feature.ts';
import { route } from '../../platform/http/route.ts';
import { issueTicket } from './tickets.ts';

/** The socket itself is mounted by `messages`, which answers its requests. */
export const sockets: Feature = {
  routes: [
    route(createSocketTicket, async ({ viewer, read, services }) => ({
      ticket: issueTicket(services.keys, read, viewer),
    })),
  ],
};
