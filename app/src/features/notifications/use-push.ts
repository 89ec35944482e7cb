import { registerDevice, unregisterDevice } from '@coulisses/contract/notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/platform/api/client';
import { onForeground, useIsOnline } from '@/platform/connectivity';
import { clearPushes, onPushTap, readPushDevice, readPushPermission, setIconBadge } from '@/platform/native/push';
import { useSession } from '@/platform/session/session';
import { usePushPermission } from './push-permission';

/** Ties this phone's pushes to whoever is signed in. The app works the same when any of it fails. */
export function usePush(unreadCount: number | undefined): void {
  const session = useSession();
  useDeviceRegistration();

  useEffect(() => {
    if (unreadCount !== undefined) void Promise.allSettled([setIconBadge(unreadCount)]);
  }, [unreadCount]);

  useEffect(() => {
    const stopListening = onPushTap(({ userId, path }) => userId === session?.accountId && router.navigate(path));
    return () => {
      stopListening();
      if (session?.ended) void Promise.allSettled([setIconBadge(0), clearPushes()]);
    };
  }, [session]);
}

/** Tells the server when pushes are off too, so that it writes e-mails instead. */
function useDeviceRegistration(): void {
  const permission = usePushPermission();
  const online = useIsOnline();
  useEffect(() => {
    if (!online || !permission || permission === 'unsupported') return;
    let outdated = false;
    async function tell(): Promise<void> {
      // Read again: what is remembered may date from before a sign-out, during which no one was watching.
      const device = (await readPushPermission()) === 'granted' ? await readPushDevice() : undefined;
      if (!outdated) await (device ? call(registerDevice, { body: device }) : call(unregisterDevice));
      stopTrying();
    }
    // Until it succeeds, it is tried again whenever the app comes to the front.
    const attempt = (): unknown => Promise.allSettled([tell()]);
    const stopTrying = onForeground(attempt);
    attempt();
    return () => {
      outdated = true;
      stopTrying();
    };
  }, [permission, online]);
}
