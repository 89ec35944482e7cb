import { translate } from '@coulisses/contract/core/language';
import { listConversations } from '@coulisses/contract/messages';
import { getNotificationSettings } from '@coulisses/contract/notifications';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { call } from '@/platform/api/client';
import { currentLanguage } from '@/platform/language';
import { claim, showAlert } from './alert-once';

const wrote = { en: '{name} sent you a message.', fr: '{name} vous a envoyé un message.' };

/** Says who wrote whenever the count of unread messages rises, except on the screens that show it already. */
export function useMessageAlerts(unreadCount: number | undefined): void {
  const path = usePathname();
  const isReadingMessages = useEffectEvent(() => path.startsWith('/messages'));
  const before = useRef(0);
  useEffect(() => {
    if (unreadCount === undefined) return;
    const rose = unreadCount > before.current;
    before.current = unreadCount;
    // An alert that fails is let go: the tab's badge says the same.
    if (rose && !isReadingMessages()) void Promise.allSettled([alertOfNewest(() => isReadingMessages())]);
  }, [unreadCount]);
}

async function alertOfNewest(isReadingMessages: () => boolean): Promise<void> {
  const [settings, { items }] = await Promise.all([call(getNotificationSettings), call(listConversations)]);
  const { id, other, lastMessage } = items.find(({ unread }) => unread > 0) ?? {};
  if (!settings.message || !other || !lastMessage) return;
  if (!(await claim('messageAlertedUpTo', lastMessage.sentAt)) || isReadingMessages()) return;
  showAlert(translate(wrote, currentLanguage(), { name: other.displayName }), `/messages/${id}`);
}
