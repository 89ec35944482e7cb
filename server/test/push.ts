import { test as base } from 'vitest';
import { sendApiUrl } from '../../node_modules/expo-server-sdk/build/ExpoClientValues.js';
import { startWorld } from './world.ts';

/** A world that pushes through Expo's own library. `world.expo` is what the stand-in saw, and scripts its faults. */
export async function startPushWorld(settings = {}) {
  const standIn = globalThis.expoStandIn;
  // The address that the library took, which no later change of the variable can mend.
  if (!standIn || !sendApiUrl.startsWith(`${standIn.url}/`)) {
    throw new Error('EXPO_BASE_URL did not name the stand-in when expo-server-sdk was imported');
  }
  const expo = standIn.openAccount();
  return { ...(await startWorld({ EXPO_ACCESS_TOKEN: expo.accessToken, ...settings })), expo };
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  world: async ({}, use) => use(await startPushWorld()),
});
