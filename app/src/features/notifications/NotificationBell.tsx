import { getUnreadNotifications } from '@coulisses/contract/notifications';
import { mdiBellOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';

const label = {
  en: 'Notifications{count, plural, =0 {} other {, # unread}}',
  fr: 'Notifications{count, plural, =0 {} one {, # non lue} other {, # non lues}}',
};

export function NotificationBell(): ReactNode {
  const count = useRead(getUnreadNotifications).data?.count ?? 0;
  return (
    <IconButton icon={mdiBellOutline} label={useTranslate()(label, { count })} badge={count} href="/notifications" />
  );
}
