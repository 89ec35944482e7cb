import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Session } from '../session/session';

/** Something that is set and unset on the server, such as a Bravo. */
export interface Switch<Reply> {
  /** Names it across screens. */
  key: string;
  send(on: boolean): Promise<Reply>;
  /** Writes the server's answer wherever the cache shows it. */
  store(reply: Reply): void;
}

interface Wish {
  on: boolean;
  sending: boolean;
}

const useWishes = create<Record<string, Wish | undefined>>(() => ({}));

const slotOf = (session: Session, key: string): string => `${session.accountId}/${key}`;

/** What the last tap asked for, until the cache agrees. */
export function useWish(session: Session, key: string): boolean | undefined {
  return useWishes((wishes) => wishes[slotOf(session, key)]?.on);
}

/**
 * Turns a switch over, from what was last wished or else from `stored`. One request is in flight at a time and only
 * the latest wish follows it, so that however fast the taps and slow the network, the server ends as the screen does.
 */
export async function flip<Reply>(
  session: Session,
  cache: QueryClient,
  { key, send, store }: Switch<Reply>,
  stored: boolean,
): Promise<void> {
  const slot = slotOf(session, key);
  const wish = (): Wish | undefined => useWishes.getState()[slot];
  const setWish = (next: Wish | undefined): void => useWishes.setState({ [slot]: next });

  const previous = wish();
  let on = !(previous?.on ?? stored);
  setWish({ on, sending: true });
  if (previous?.sending) return;

  let reply: Reply;
  try {
    for (;;) {
      reply = await send(on);
      store(reply);
      if (session.ended || wish()?.on === on) break;
      on = !on;
    }
  } catch (error) {
    setWish(undefined);
    throw error;
  }

  // A read that left before the write can land after it, and would bring the old state back.
  const granted = { on, sending: false };
  setWish(granted);
  const reads = cache.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(reads.map(({ promise }) => promise));
  if (wish() !== granted) return;
  store(reply);
  setWish(undefined);
}
