import type { DoorList } from '@coulisses/contract/door';
import type { AccountStorage, UnsentStorage } from '@/platform/session/account-storage';

/** Someone let in while the server could not be asked. */
export interface OfflineEntry {
  id: string;
  code: string;
  at: string;
}

export interface SavedDoor {
  read(): Promise<{ list: DoorList | undefined; entries: OfflineEntry[] }>;
  keepList(list: DoorList): Promise<void>;
  forgetList(): Promise<void>;
  keepEntry(entry: OfflineEntry): Promise<void>;
  forgetEntry(entry: OfflineEntry): Promise<void>;
}

/** A season of guest lists would fill a browser's storage. Entries are kept until they are reported. */
const mostLists = 3;

const listKey = (eventId: string): string => `door/${eventId}/list`;

/** Of every door, oldest first. */
export async function unreportedEntries(unsent: UnsentStorage): Promise<(OfflineEntry & { eventId: string })[]> {
  return (await unsent.values()).map((value) => JSON.parse(value)).sort((a, b) => a.at.localeCompare(b.at));
}

export function savedDoor(storage: AccountStorage, unsent: UnsentStorage, eventId: string): SavedDoor {
  const read = async <Value>(key: string): Promise<Value | undefined> =>
    JSON.parse((await storage.getItem(key)) ?? 'null') ?? undefined;
  return {
    read: async () => ({
      list: await read(listKey(eventId)),
      entries: (await unreportedEntries(unsent)).filter((entry) => entry.eventId === eventId),
    }),
    async keepList(list) {
      const recent = [...new Set([eventId, ...((await read<string[]>('door/recent')) ?? [])])];
      for (const older of recent.splice(mostLists)) await storage.removeItem(listKey(older));
      await storage.setItem('door/recent', JSON.stringify(recent));
      await storage.setItem(listKey(eventId), JSON.stringify(list));
    },
    forgetList: () => storage.removeItem(listKey(eventId)),
    keepEntry: (entry) => unsent.set(entry.id, JSON.stringify({ ...entry, eventId })),
    forgetEntry: ({ id }) => unsent.remove(id),
  };
}
