import * as SecureStore from 'expo-secure-store';

const key = 'refreshToken';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether the server should keep the refresh token in a cookie instead of handing it over. */
export const useCookie: boolean = false;

let unsaved: string | undefined;

export async function readRefreshToken(): Promise<string | undefined> {
  // A token is never used before it is saved: a restart would then present an older one, which ends the session.
  if (unsaved) await SecureStore.setItemAsync(key, unsaved, options);
  unsaved = undefined;
  return (await SecureStore.getItemAsync(key, options)) ?? undefined;
}

/** A keychain that fails is tried again before the token is next needed. */
export async function saveRefreshToken(token: string | undefined): Promise<void> {
  unsaved = undefined;
  await (token ? SecureStore.setItemAsync(key, token, options) : SecureStore.deleteItemAsync(key, options)).catch(
    () => {
      unsaved = token;
    },
  );
}
