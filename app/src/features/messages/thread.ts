import type { Message } from '@coulisses/contract/messages';

/** What the device knows of a conversation's stored messages, in sequence order. */
export type Thread = Message[];

/** Replies, socket events and polls all come through here, in any order and any number of times. */
export function merge(thread: Thread, arrived: Message[]): Thread {
  const bySeq = new Map([...arrived, ...thread].map((message) => [message.seq, message]));
  return bySeq.size === thread.length ? thread : [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** The last message before the first gap: where catching up starts, and as far as reading can have gone. */
export function gapFreeSeq(thread: Thread): number {
  return thread.find(({ seq }, at) => thread[at + 1]?.seq !== seq + 1)?.seq ?? 0;
}

export function hasGap(thread: Thread): boolean {
  return gapFreeSeq(thread) < (thread.at(-1)?.seq ?? 0);
}

export function hasOlder(thread: Thread): boolean {
  return (thread[0]?.seq ?? 1) > 1;
}

/** The device may have kept a message from before a moderator removed it. */
export function withoutRemoved(thread: Thread, removedSeqs: number[]): Thread {
  return thread.map((message) => (removedSeqs.includes(message.seq) ? { ...message, text: '' } : message));
}
