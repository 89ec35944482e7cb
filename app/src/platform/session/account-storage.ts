import AsyncStorage from '@react-native-async-storage/async-storage';

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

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

export async function clearAccountStorage(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(accountId))));
}
