import type { Body } from '@coulisses/contract/core/endpoint';
import { type PushData, pushData, type registerDevice } from '@coulisses/contract/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `denied` can be changed only in the system's settings. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

// While the app is open it shows alerts of its own, and sets the badge itself.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function permissionIn({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  // On Android the permission can be held while the app's notifications are switched off.
  if (granted) return status === 'granted' ? 'granted' : 'denied';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android shows neither its question nor a push until there is a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync('default', { name: 'Coulisses', importance });
}

export async function readPushPermission(): Promise<PushPermission> {
  return permissionIn(await Notifications.getPermissionsAsync());
}

export async function askPushPermission(): Promise<PushPermission> {
  await ensureChannel();
  return permissionIn(await Notifications.requestPermissionsAsync());
}

/** Throws offline, and in a build that has no Expo project or no push credentials. */
export async function readPushDevice(): Promise<Body<typeof registerDevice>> {
  await ensureChannel();
  const { data: token } = await Notifications.getExpoPushTokenAsync();
  return { token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
}

/** Reports each tap once, starting with the one that launched the app. Returns how to stop. */
export function onPushTap(listener: (data: PushData) => void): () => void {
  let lastId: string | undefined;
  function report(response: Notifications.NotificationResponse | null): void {
    const request = response?.notification.request;
    // The tap that launches the app can come both ways.
    if (!request || request.identifier === lastId) return;
    lastId = request.identifier;
    Notifications.clearLastNotificationResponse();
    const data = pushData.safeParse(request.content.data).data;
    if (data) listener(data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export async function setIconBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

/** Takes this app's pushes off the lock screen. */
export async function clearPushes(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
