import { getUnreadNotifications } from '@coulisses/contract/notifications';
import type { ReactNode } from 'react';
import { useUnreadMessages } from '@/features/messages/hooks';
import { useRead } from '@/platform/api/hooks';
import { useInAppAlerts } from './use-in-app-alerts';
import { useMessageAlerts } from './use-message-alerts';
import { usePush } from './use-push';

/** Draws nothing. While a member is signed in, it shows alerts in the app and keeps the phone's pushes and badge right. */
export function Alerts(): ReactNode {
  const notifications = useRead(getUnreadNotifications).data?.count;
  const messages = useUnreadMessages();
  useInAppAlerts();
  useMessageAlerts(messages);
  usePush(notifications === undefined || messages === undefined ? undefined : notifications + messages);
  return null;
}
