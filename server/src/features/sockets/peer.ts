import { limitReached } from '@coulisses/contract/core/problem';
import type { Message } from '@coulisses/contract/messages';
import {
  type AnswerFrame,
  type CloseReason,
  closeCodes,
  type EventFrame,
  helloFrame,
  type RequestFrame,
  requestFrame,
  type ServerFrame,
} from '@coulisses/contract/sockets';
import type { WebSocket } from '@fastify/websocket';
import * as z from 'zod';
import { second } from '../../platform/clock.ts';
import { Refusal, refusalOf } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import type { Hub, Listener } from './hub.ts';
import { redeemTicket, type TicketHolder } from './tickets.ts';

const maxFramesPerSecond = 500;
const maxUnanswered = 100;
const maxRooms = 50;
const maxUnreadBytes = 1024 * 1024;

const compiledRequest = z.compile(requestFrame);

/** What a higher feature does with a socket's requests. Both throw a `Refusal` to refuse. */
export interface Rooms {
  admit(services: Services, holder: TicketHolder, room: string): Promise<unknown>;
  send(services: Services, holder: TicketHolder, frame: Extract<RequestFrame, { type: 'send' }>): Promise<Message>;
}

/** What all the sockets of a process share. */
export interface PeerContext {
  services: Services;
  hub: Hub;
  rooms: Rooms;
  isLive(sessionId: string): Promise<boolean>;
}

/** The server's end of one socket. */
export class Peer implements Listener {
  readonly rooms: Set<string> = new Set();
  readonly #socket: WebSocket;
  readonly #context: PeerContext;
  #holder: TicketHolder | undefined;
  #turn: Promise<void> = Promise.resolve();
  #unanswered = 0;
  /** The id of the message that it is sending. */
  #sending: string | undefined;
  #window = { endsAt: 0, frames: 0 };
  #beats = 0;
  #heard = true;

  constructor(socket: WebSocket, context: PeerContext) {
    this.#socket = socket;
    this.#context = context;
    socket.on('message', (data, isBinary) => this.#receive(isBinary ? undefined : parseJson(String(data))));
    socket.on('ping', () => this.#keepsPace());
    socket.on('pong', () => {
      this.#heard = this.#keepsPace();
    });
    socket.on('close', () => this.#holder && context.hub.remove(this.#holder.id, this));
  }

  tell(frame: EventFrame): void {
    // The answer to its `send` will hold that message.
    if (frame.type === 'message' && frame.message.id === this.#sending && frame.message.senderId === this.#holder?.id)
      return;
    this.#write(frame).catch((error) => this.#fail(error));
  }

  close(reason: CloseReason): void {
    this.#socket.close(closeCodes[reason], reason);
  }

  /** Drops a socket that has not answered since the last beat, or has spent a whole one without a ticket. */
  beat(): void {
    this.#beats += 1;
    if (!this.#holder && this.#beats > 1) this.close('no_ticket');
    else if (this.#heard) this.#socket.ping();
    else this.#socket.terminate();
    this.#heard = false;
  }

  get #isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #keepsPace(): boolean {
    const { now } = this.#context.services.database.read();
    if (now >= this.#window.endsAt) this.#window = { endsAt: now + second, frames: 0 };
    this.#window.frames += 1;
    if (this.#window.frames > maxFramesPerSecond || this.#unanswered >= maxUnanswered) this.close('too_frequent');
    return this.#isOpen;
  }

  #receive(json: unknown): void {
    if (!this.#keepsPace()) return;
    this.#unanswered += 1;
    this.#turn = this.#turn.then(async () => {
      if (this.#isOpen) await this.#handle(json).catch((error) => this.#fail(error));
      this.#unanswered -= 1;
    });
  }

  async #handle(json: unknown): Promise<void> {
    if (!this.#holder) return this.#greet(json);
    const frame = compiledRequest.safeParse(json).data;
    if (!frame) return this.close('malformed_frame');
    if (await this.#sessionStands()) await this.#write(await this.#answer(this.#holder, frame));
  }

  async #greet(json: unknown): Promise<void> {
    const hello = helloFrame.safeParse(json).data;
    if (!hello) return this.close('malformed_frame');
    this.#holder = await redeemTicket(this.#context.services, hello.ticket);
    if (!this.#holder) return this.close('ticket_expired');
    if (!this.#isOpen) return;
    if (!this.#context.hub.add(this.#holder.id, this)) return this.close('too_many_sockets');
    this.tell({ type: 'ready' });
  }

  async #answer(holder: TicketHolder, frame: RequestFrame): Promise<AnswerFrame> {
    const { services, rooms } = this.#context;
    const { ref } = frame;
    this.#sending = frame.type === 'send' ? frame.id : undefined;
    try {
      if (frame.type === 'send') return { type: 'done', ref, message: await rooms.send(services, holder, frame) };
      if (frame.type === 'leave') this.rooms.delete(frame.room);
      if (frame.type === 'join' && !this.rooms.has(frame.room)) {
        if (this.rooms.size >= maxRooms) throw new Refusal(limitReached, { values: { limit: maxRooms } });
        await rooms.admit(services, holder, frame.room);
        this.rooms.add(frame.room);
      }
      return { type: 'done', ref };
    } catch (error) {
      const refusal = refusalOf(error, services.log);
      return { type: 'refused', ref, status: refusal.problem.status, ...refusal.toReply(holder.language) };
    }
  }

  async #sessionStands(): Promise<boolean> {
    const stands = await this.#context.isLive(this.#holder?.sessionId ?? '');
    if (!stands) this.close('signed_out');
    return stands;
  }

  async #write(frame: ServerFrame): Promise<void> {
    if (!(await this.#sessionStands()) || !this.#isOpen) return;
    if (this.#socket.bufferedAmount > maxUnreadBytes) return this.close('too_slow');
    this.#socket.send(JSON.stringify(frame));
  }

  /** Closing makes the app catch up, where a skipped frame would go unnoticed. */
  #fail(error: unknown): void {
    // A check that was under way when the server stopped finds the database closed.
    if (!this.#isOpen) return;
    this.#context.services.log.error({ err: error }, 'socket failed');
    this.close('server_error');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
