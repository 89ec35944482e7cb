import AsyncStorage from '@react-native-async-storage/async-storage';

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

/** One entry for each message or scan, so that two browser tabs cannot overwrite each other's. */
export interface UnsentStorage {
  values(): Promise<string[]>;
  set(id: string, value: string): Promise<void>;
  remove(id: string): Promise<void>;
}

const unsentPrefixOf = (accountId: string): string => `unsent/${accountId}/`;
const prefixOf = (accountId: string): string => `account/${accountId}/`;

/** What the device keeps for one account. A write that arrives after the session has ended is dropped. */
export function accountStorage(session: { accountId: string; ended: boolean }): AccountStorage {
  const prefix = prefixOf(session.accountId);
  return {
    getItem: (name) => AsyncStorage.getItem(prefix + name),
    setItem: async (name, value) => (session.ended ? undefined : AsyncStorage.setItem(prefix + name, value)),
    removeItem: (name) => AsyncStorage.removeItem(prefix + name),
  };
}

/** Like `accountStorage`, for what is not yet sent. It outlives a forced sign-out, for that account alone. */
export function unsentStorage(
  session: { accountId: string; ended: boolean },
  kind: 'messages' | 'scans',
): UnsentStorage {
  const prefix = `${unsentPrefixOf(session.accountId)}${kind}/`;
  return {
    values: async () => (await AsyncStorage.multiGet(await keysUnder(prefix))).flatMap(([, value]) => value ?? []),
    set: async (id, value) => (session.ended ? undefined : AsyncStorage.setItem(prefix + id, value)),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearAccountStorage(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefixOf(accountId)));
}

export async function clearUnsentStorage(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(unsentPrefixOf(accountId)));
}
