import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import type { ProblemReply } from './core/problem.ts';
import { id } from './core/values.ts';
import type { Message } from './messages.ts';

export const socketPath = '/api/socket';

export const createSocketTicket = endpoint({
  method: 'POST',
  path: '/socket/ticket',
  summary: 'Get a ticket that opens one WebSocket at /api/socket, within 30 seconds',
  audience: 'member',
  reply: z.object({ ticket: z.string() }),
});

const roomPrefix = 'conv:';
export const roomOf = (conversationId: string): `conv:${string}` => `${roomPrefix}${conversationId}`;
export const conversationIdOf = (room: string): string => room.slice(roomPrefix.length);

const room = z.templateLiteral([roomPrefix, id]);

/** A socket's first frame. Browsers cannot put the ticket in a header. */
export const helloFrame = z.object({ type: z.literal('hello'), ticket: z.string().max(1000) });

/** Any number, which the answer repeats. */
const ref = z.int();

/** Every later frame. Each is answered by `done` or `refused`, in order. */
export const requestFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping'), ref }),
  z.object({ type: z.literal('join'), ref, room }),
  z.object({ type: z.literal('leave'), ref, room }),
  z.object({ type: z.literal('send'), ref, room, id: z.string(), text: z.string() }),
]);
export type RequestFrame = z.infer<typeof requestFrame>;

export type AnswerFrame =
  { type: 'done'; ref: number; message?: Message } | ({ type: 'refused'; ref: number; status: number } & ProblemReply);

/** What the server says unasked. */
export type EventFrame =
  /** The ticket was accepted, or events were lost since: join rooms, then fetch what is new. */
  | { type: 'ready' }
  /** In a room. */
  | { type: 'message'; message: Message }
  /** On the user's channel: a message outside the joined rooms, a read marker or a departure. */
  | { type: 'conversation'; conversationId: string }
  | { type: 'notification' };

export type ServerFrame = AnswerFrame | EventFrame;

/** Why the server closes a socket: the close frame's reason, and its code. */
export const closeCodes = {
  server_stopping: 1001,
  frame_too_large: 1009,
  server_error: 1011,
  malformed_frame: 4400,
  ticket_expired: 4401,
  signed_out: 4402,
  wrong_origin: 4403,
  no_ticket: 4408,
  too_many_sockets: 4409,
  too_slow: 4410,
  too_frequent: 4429,
} as const;
export type CloseReason = keyof typeof closeCodes;
