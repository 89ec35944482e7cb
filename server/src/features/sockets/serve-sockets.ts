import type { IncomingMessage } from 'node:http';
import { type CloseReason, closeCodes, socketPath } from '@coulisses/contract/sockets';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { second } from '../../platform/clock.ts';
import { missedChannel } from '../../platform/db/bus.ts';
import type { Services } from '../../platform/services.ts';
import { Hub } from './hub.ts';
import { Peer, type PeerContext, type Rooms } from './peer.ts';
import { type Delivery, deliveriesChannel } from './send-frame.ts';
import { sessionCheck } from './session-check.ts';

export const heartbeatMs: number = 30 * second;
/** Twice the bytes of the longest message. */
const maxFrameBytes = 256 * 1024;

export async function serveSockets(server: FastifyInstance, services: Services, rooms: Rooms): Promise<void> {
  const { database, config } = services;
  const hub = new Hub();
  const context: PeerContext = { services, hub, rooms, isLive: sessionCheck(database) };
  const peers = new Map<WebSocket, Peer>();

  const heartbeat = setInterval(() => {
    for (const peer of peers.values()) peer.beat();
  }, heartbeatMs).unref();
  const subscriptions = [
    database.subscribe(deliveriesChannel, (delivery) => hub.deliver(delivery as Delivery)),
    database.subscribe(missedChannel, () => hub.tellEveryone({ type: 'ready' })),
  ];

  await server.register(websocket, {
    options: { maxPayload: maxFrameBytes, clientTracking: false },
    // The library has already closed the socket with the fitting code, and a client's bad frame is not our error.
    errorHandler: () => undefined,
    async preClose() {
      clearInterval(heartbeat);
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const [socket, peer] of peers) {
        peer.close('server_stopping');
        socket.terminate();
      }
    },
  });
  // Otherwise any request that offers an upgrade, as some clients do for HTTP/2, would lose its body.
  Object.assign(server.server, { shouldUpgradeCallback: ({ url }: IncomingMessage) => url === socketPath });

  // React Native sees every refused handshake alike, so the socket is accepted and then closed with a reason.
  function accept(socket: WebSocket, request: FastifyRequest): void {
    giveReasons(socket);
    const peer = new Peer(socket, context);
    peers.set(socket, peer);
    socket.on('close', () => peers.delete(socket));
    if (!isOwnOrigin(request, config.publicUrl)) peer.close('wrong_origin');
  }
  server.get(socketPath, { websocket: true }, accept);
}

/** The library itself closes on a frame that is too large or breaks the protocol, with a code and no reason. */
function giveReasons(socket: WebSocket): void {
  const close = socket.close.bind(socket);
  socket.close = (code, reason) => {
    const implied: CloseReason = code === closeCodes.frame_too_large ? 'frame_too_large' : 'malformed_frame';
    close(code, reason ?? implied);
  };
}

/** Only a browser must name an origin, and React Native names the server's own. */
function isOwnOrigin({ headers: { origin, host } }: FastifyRequest, publicUrl: string): boolean {
  return origin === undefined || origin === publicUrl || URL.parse(origin)?.host === host;
}
