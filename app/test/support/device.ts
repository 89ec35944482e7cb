// Stand-ins for the phone's native modules, and the gaps of its JavaScript engine.
import 'expo-router/build/testing-library/mocks';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// Only the keyboard's library needs these, and compiling them is slow.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', regionCode: 'FR' }] }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (size) => require('node:crypto').randomBytes(size) }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  setBadgeCountAsync: async () => true,
  dismissAllNotificationsAsync: async () => {},
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// A phone's form data takes a file by its address, and reads it when the request leaves.
globalThis.FormData = class extends FormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([require('./picked-files').bytesAt(uri)], { type }), name);
  }
};

delete globalThis.crypto;
delete globalThis.Temporal;
delete Array.fromAsync;
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
}
require('@/platform/polyfills');
