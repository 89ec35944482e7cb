import { signedOut } from '@coulisses/contract/core/problem';
import { refreshSession, signOut as signOutEndpoint, type Tokens } from '@coulisses/contract/sessions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { isRefusal } from '../api/api-error';
import { createHttp, send } from '../api/http';
import { readRefreshToken, saveRefreshToken, useCookie } from '../native/token-vault';
import { clearAccountStorage, clearUnsentStorage } from './account-storage';

const accountKey = 'account';
const owedSignOutKey = 'owedSignOut';
const http = createHttp();

/** One person's stay on this device, from signing in to signing out. */
export class Session {
  readonly accountId: string;
  ended: boolean = false;
  private token: string | undefined;
  private refreshing: Promise<string> | undefined;

  constructor(accountId: string, accessToken?: string) {
    this.accountId = accountId;
    this.token = accessToken;
  }

  /** However many requests need a new token at once, there is one refresh. */
  async accessToken(): Promise<string> {
    if (this.ended) throw new Error('The session has ended');
    if (this.token) return this.token;
    this.refreshing ??= this.refresh().finally(() => {
      this.refreshing = undefined;
    });
    return this.refreshing;
  }

  /** Forgets a token that the server refused, unless it has been replaced already. */
  discard(token: string): void {
    if (this.token === token) this.token = undefined;
  }

  private async refresh(): Promise<string> {
    const body = { useCookie, refreshToken: await readRefreshToken() };
    const tokens = await send(http, refreshSession, { body }).catch(async (error) => {
      // Not on a timeout, a 429 or a 5xx: those say nothing about the session.
      if (isRefusal(error, signedOut)) await forget(this);
      throw error;
    });
    // Tabs share the cookie, so someone else may have signed in from another.
    if (!this.ended && tokens.accountId !== this.accountId) await signIn(tokens);
    if (this.ended) throw new Error('The session has ended');
    await saveRefreshToken(tokens.refreshToken);
    this.token = tokens.accessToken;
    return this.token;
  }
}

const useStore = create<{ session?: Session }>(() => ({}));

export function useSession(): Session | undefined {
  return useStore(({ session }) => session);
}

export function currentSession(): Session {
  const { session } = useStore.getState();
  if (!session) throw new Error('No one is signed in');
  return session;
}

/** Needs no network, so the app opens offline as whoever last used it. */
export async function resumeSession(): Promise<Session | undefined> {
  const accountId = await AsyncStorage.getItem(accountKey);
  if (accountId) useStore.setState({ session: new Session(accountId) });
  return useStore.getState().session;
}

export async function restoreSession(): Promise<void> {
  if (!(await resumeSession()) && (await AsyncStorage.getItem(owedSignOutKey))) void revoke();
}

export async function signIn({ accountId, accessToken, refreshToken }: Tokens): Promise<void> {
  const { session } = useStore.getState();
  if (session) await forget(session);
  await saveRefreshToken(refreshToken);
  await AsyncStorage.setItem(accountKey, accountId);
  await AsyncStorage.removeItem(owedSignOutKey);
  useStore.setState({ session: new Session(accountId, accessToken) });
}

/** The person's own choice, so unsent messages and scans go too: `useSignOut` warns about them first. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  await AsyncStorage.setItem(owedSignOutKey, 'yes');
  await forget(session);
  await clearUnsentStorage(session.accountId);
  await revoke();
}

/** If the server cannot be reached, the next launch tries again. */
async function revoke(): Promise<void> {
  try {
    await send(http, signOutEndpoint, { body: { useCookie, refreshToken: await readRefreshToken() } });
  } catch {
    return;
  }
  if (!useStore.getState().session) await saveRefreshToken(undefined);
  await AsyncStorage.removeItem(owedSignOutKey);
}

async function forget(session: Session): Promise<void> {
  if (session.ended) return;
  session.ended = true;
  await AsyncStorage.removeItem(accountKey);
  await clearAccountStorage(session.accountId);
  useStore.setState({ session: undefined });
}
