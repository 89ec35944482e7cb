export type Published = [channel: string, message: unknown];

/** Published when messages from other processes may have been lost. */
export const missedChannel = 'missed';

/** Carries what committed transactions published to every server process on the database. */
export interface Bus {
  send(published: Published[]): void;
  close(): Promise<void>;
}

/** Hands messages to this process's subscribers. */
export type Receive = (published: Published[]) => void;

export function inProcessBus(receive: Receive): Bus {
  return { send: receive, close: async () => undefined };
}
