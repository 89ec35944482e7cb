import type { Thread } from './thread';
import type { Unsent } from './unsent';

/** Messages from one person this close together share a time. */
const groupMs = 5 * 60_000;

/** A message as the screen draws it, stored or not. */
export interface Line {
  key: string;
  id: string;
  text: string;
  at: Date;
  own: boolean;
  state: 'sent' | Unsent['state'];
  refusal?: string;
  opensDay: boolean;
  endsGroup: boolean;
}

/** Oldest first, with what is still on the device after everything stored. */
export function linesOf(stored: Thread, unsent: Unsent[], accountId: string): Line[] {
  const storedIds = new Set(stored.filter(({ senderId }) => senderId === accountId).map(({ id }) => id));
  const all = [
    ...stored.map(({ id, text, senderId, sentAt }) => ({
      id,
      text,
      at: new Date(sentAt),
      own: senderId === accountId,
      state: 'sent' as const,
    })),
    ...unsent
      .filter(({ id }) => !storedIds.has(id))
      .map(({ id, text, typedAt, state, refusal }) => ({ id, text, at: new Date(typedAt), own: true, state, refusal })),
  ];
  return all.map((line, index) => {
    const [before, after] = [all[index - 1], all[index + 1]];
    const sameDay = (other: typeof line | undefined): boolean => other?.at.toDateString() === line.at.toDateString();
    const continued =
      after?.own === line.own &&
      after.state === line.state &&
      sameDay(after) &&
      after.at.getTime() - line.at.getTime() < groupMs;
    return {
      ...line,
      // The same before and after it is stored. Each sender chooses their own ids.
      key: `${line.own}/${line.id}`,
      opensDay: line.state === 'sent' && !sameDay(before),
      endsGroup: !continued || line.state === 'failed',
    };
  });
}
