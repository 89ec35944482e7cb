import {
  listNotifications,
  markNotificationsRead,
  type Notification,
  type NotificationType,
} from '@coulisses/contract/notifications';
import {
  mdiAccountPlusOutline,
  mdiBellOutline,
  mdiBriefcaseOutline,
  mdiCogOutline,
  mdiHandClap,
  mdiMessageOutline,
  mdiSendOutline,
} from '@mdi/js';
import { type ReactNode, useEffect, useState } from 'react';
import { itemsOf, usePages, useWrite } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Status } from '@/ui/Status';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { dismissToast } from '@/ui/toast';
import { words } from '@/ui/words';

const phrases = {
  title: { en: 'Notifications', fr: 'Notifications' },
  none: { en: 'Nothing new', fr: 'Rien de nouveau' },
  noneText: {
    en: 'News of your applications and your network appears here.',
    fr: 'Les nouvelles de vos candidatures et de votre réseau s’affichent ici.',
  },
  fresh: { en: 'New', fr: 'Nouveau' },
};

const icons: Record<NotificationType, string> = {
  message: mdiMessageOutline,
  bravo: mdiHandClap,
  follower: mdiAccountPlusOutline,
  application: mdiSendOutline,
  opportunity: mdiBriefcaseOutline,
};

export function NotificationsScreen(): ReactNode {
  const t = useTranslate();
  const pages = usePages(listNotifications);
  const { mutate: markRead } = useWrite(markNotificationsRead);
  // Opening the screen reads them all, but they stay marked as new until it is left.
  const [freshIds, setFreshIds] = useState<string[]>([]);
  const unmarked = itemsOf(pages.data).filter(({ id, read }) => !read && !freshIds.includes(id));
  if (unmarked.length > 0) setFreshIds([...freshIds, ...unmarked.map(({ id }) => id)].sort());
  const upToId = freshIds.at(-1);
  useEffect(() => {
    dismissToast();
    if (upToId) markRead({ body: { upToId } });
  }, [upToId, markRead]);

  return (
    <Screen
      title={t(phrases.title)}
      actions={<IconButton icon={mdiCogOutline} label={t(words.settings)} href="/settings" />}
    >
      <PagedList
        pages={pages}
        renderItem={(item) => <NotificationRow notification={item} fresh={freshIds.includes(item.id)} />}
        empty={{ icon: mdiBellOutline, title: t(phrases.none), text: t(phrases.noneText) }}
      />
    </Screen>
  );
}

function NotificationRow({ notification, fresh }: { notification: Notification; fresh: boolean }): ReactNode {
  const t = useTranslate();
  const { type, title, body, path, createdAt } = notification;
  return (
    <Tappable href={path} style={{ flexDirection: 'row', gap: 14, paddingVertical: 14, paddingHorizontal: margin }}>
      <Icon path={icons[type]} size={22} tone={fresh ? 'accent' : 'muted'} />
      <Column fill gap={2}>
        <Row spread>
          <Text kind="strong">{title}</Text>
          {fresh && <Status label={t(phrases.fresh)} tone="accent" />}
        </Row>
        <Text>{body}</Text>
        <Text kind="small" tone="muted">
          {useFormat().ago(createdAt)}
        </Text>
      </Column>
    </Tappable>
  );
}
