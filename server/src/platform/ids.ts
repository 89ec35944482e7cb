import { randomBytes, randomInt } from 'node:crypto';
import { monotonicFactory } from 'ulid';

// The library's own source asks the system once for each character.
const nextUlid = monotonicFactory(() => randomInt(32) / 32);

/** Unique across all kinds of thing, and sorts by creation. */
export function newId(now: number): string {
  return nextUlid(now);
}

/** For an id that is also a secret, such as the address of an image. */
export function unguessableId(): string {
  return randomBytes(16).toString('hex');
}
