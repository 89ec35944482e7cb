import type { Feature } from '../../platform/feature.ts';
import { serveSockets } from '../sockets/serve-sockets.ts';
import { conversationRooms } from './rooms.ts';
import { routes } from './routes.ts';

export const messages: Feature = {
  routes,
  mount: (server, services) => serveSockets(server, services, conversationRooms),
};
