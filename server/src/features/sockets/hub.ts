import type { EventFrame } from '@coulisses/contract/sockets';
import type { Delivery } from './send-frame.ts';

const maxSocketsPerAccount = 20;

export interface Listener {
  rooms: ReadonlySet<string>;
  tell(frame: EventFrame): void;
}

/** The sockets on this process, by account. A delivery names its people, so a room alone opens nothing to anyone. */
export class Hub {
  readonly #listeners = new Map<string, Set<Listener>>();

  /** Says whether there was room for it. */
  add(userId: string, listener: Listener): boolean {
    const own = this.#listeners.get(userId) ?? new Set();
    if (own.size >= maxSocketsPerAccount) return false;
    this.#listeners.set(userId, own.add(listener));
    return true;
  }

  remove(userId: string, listener: Listener): void {
    const own = this.#listeners.get(userId);
    if (own?.delete(listener) && own.size === 0) this.#listeners.delete(userId);
  }

  deliver({ userIds, frame, inRoom }: Delivery): void {
    for (const userId of userIds) {
      for (const listener of this.#listeners.get(userId) ?? []) {
        listener.tell(inRoom && listener.rooms.has(inRoom.room) ? inRoom.frame : frame);
      }
    }
  }

  tellEveryone(frame: EventFrame): void {
    this.deliver({ userIds: [...this.#listeners.keys()], frame });
  }
}
