import type { Message } from '@coulisses/contract/messages';
import type { AnswerFrame, EventFrame, RequestFrame, ServerFrame } from '@coulisses/contract/sockets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refused } from '../api/api-error';

type WithoutRef<Frame> = Frame extends unknown ? Omit<Frame, 'ref'> : never;
type Timer = ReturnType<typeof setTimeout>;

const usualPace = { heartbeatMs: 25_000, answerMs: 10_000, firstRetryMs: 1000, longestRetryMs: 30_000 };

export interface SocketOptions {
  ticket(): Promise<string>;
  connect(): WebSocket;
  pace?: typeof usualPace;
}

/** The device's one socket. Between `start` and `stop` it reconnects by itself, and says `ready` each time. */
export class LiveSocket {
  readonly state: StoreApi<{ open: boolean }> = createStore(() => ({ open: false }));
  private readonly options: Required<SocketOptions>;
  private readonly listeners = new Set<(frame: EventFrame) => void>();
  private readonly unanswered = new Map<number, (answer?: AnswerFrame) => void>();
  /** Stands for the connection being made or used, so that what an abandoned one reports late is ignored. */
  private attempt: { socket?: WebSocket } | undefined;
  /** The next reconnection, the deadline of the handshake or the next heartbeat. */
  private timer: Timer | undefined;
  private failures = 0;
  private lastRef = 0;

  constructor(options: SocketOptions) {
    this.options = { pace: usualPace, ...options };
  }

  get isOpen(): boolean {
    return this.state.getState().open;
  }

  /** Call it again when the app comes to the front: it skips the backoff, or checks an open socket. */
  start(): void {
    if (this.isOpen) this.beat();
    else if (!this.attempt) void this.open();
  }

  stop(): void {
    clearTimeout(this.timer);
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    socket?.close();
    this.state.setState({ open: false });
    for (const answer of this.unanswered.values()) answer();
  }

  /** Returns the function that stops listening. */
  onFrame(listener: (frame: EventFrame) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Throws `Refused` on the server's explicit refusal, and a plain error on an outage. */
  async ask(request: WithoutRef<RequestFrame>): Promise<Message | undefined> {
    const socket = this.attempt?.socket;
    if (!socket || !this.isOpen) throw new Error('The socket is closed');
    this.lastRef += 1;
    const ref = this.lastRef;
    socket.send(JSON.stringify({ ...request, ref }));
    const deadline = setTimeout(() => this.reconnect(), this.options.pace.answerMs);
    const answer = await new Promise<AnswerFrame | undefined>((resolve) => this.unanswered.set(ref, resolve));
    clearTimeout(deadline);
    this.unanswered.delete(ref);
    if (answer?.type === 'done') return answer.message;
    throw answer && answer.status < 500 ? new Refused(answer.status, answer) : new Error('The socket failed');
  }

  private async open(): Promise<void> {
    const attempt: typeof this.attempt = {};
    this.attempt = attempt;
    const ifCurrent = (act: () => void): unknown => this.attempt === attempt && act();
    this.after(2 * this.options.pace.answerMs, () => this.reconnect());
    try {
      const ticket = await this.options.ticket();
      if (this.attempt !== attempt) return;
      const socket = this.options.connect();
      attempt.socket = socket;
      socket.onopen = () => ifCurrent(() => socket.send(JSON.stringify({ type: 'hello', ticket })));
      socket.onmessage = ({ data }) => ifCurrent(() => this.receive(JSON.parse(data)));
      // Whatever the reason. If the session is over, asking for the next ticket finds that out.
      socket.onclose = () => ifCurrent(() => this.reconnect());
    } catch {
      ifCurrent(() => this.reconnect());
    }
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'done' || frame.type === 'refused') {
      this.unanswered.get(frame.ref)?.(frame);
      return;
    }
    if (frame.type === 'ready') {
      this.failures = 0;
      this.state.setState({ open: true });
      this.after(this.options.pace.heartbeatMs, () => this.beat());
    }
    for (const listener of this.listeners) listener(frame);
  }

  /** An app cannot see the protocol's own pings. This one reconnects when it goes unanswered. */
  private beat(): void {
    this.after(this.options.pace.heartbeatMs, () => this.beat());
    this.ask({ type: 'ping' }).catch(() => undefined);
  }

  private reconnect(): void {
    this.stop();
    const { firstRetryMs, longestRetryMs } = this.options.pace;
    const longest = Math.min(firstRetryMs * 2 ** this.failures, longestRetryMs);
    this.failures += 1;
    // Spread out, so that a restarted server does not meet every device at once.
    this.after(longest * (0.5 + Math.random() / 2), () => void this.open());
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }
}
