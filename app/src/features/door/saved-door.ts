import type { DoorList } from '@coulisses/contract/door';
import type { AccountStorage } from '@/platform/session/account-storage';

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
  keepEntries(entries: OfflineEntry[]): Promise<void>;
}

/** A season of guest lists would fill a browser's storage. Entries are kept until they are reported. */
const mostLists = 3;

const listKey = (eventId: string): string => `door/${eventId}/list`;

export function savedDoor(storage: AccountStorage, eventId: string): SavedDoor {
  const entriesKey = `door/${eventId}/entries`;
  const read = async <Value>(key: string): Promise<Value | undefined> =>
    JSON.parse((await storage.getItem(key)) ?? 'null') ?? undefined;
  return {
    read: async () => ({ list: await read(listKey(eventId)), entries: (await read(entriesKey)) ?? [] }),
    async keepList(list) {
      const recent = [...new Set([eventId, ...((await read<string[]>('door/recent')) ?? [])])];
      for (const older of recent.splice(mostLists)) await storage.removeItem(listKey(older));
      await storage.setItem('door/recent', JSON.stringify(recent));
      await storage.setItem(listKey(eventId), JSON.stringify(list));
    },
    forgetList: () => storage.removeItem(listKey(eventId)),
    keepEntries: (entries) =>
      entries.length > 0 ? storage.setItem(entriesKey, JSON.stringify(entries)) : storage.removeItem(entriesKey),
  };
}
