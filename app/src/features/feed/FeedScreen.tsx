import { mdiAccountSearchOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useTranslate } from '@/platform/language';
import { Hairline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';
import { words } from '@/ui/words';

const phrases = {
  none: { en: 'You follow no one yet', fr: 'Vous ne suivez encore personne' },
  advice: {
    en: 'Use Search to find the people and organisations that you work with.',
    fr: 'Avec la recherche, retrouvez les personnes et les structures avec qui vous travaillez.',
  },
  search: { en: 'Go to Search', fr: 'Ouvrir la recherche' },
};

export function FeedScreen(): ReactNode {
  const t = useTranslate();
  const search = { label: t(phrases.search), onPress: () => router.navigate('/search') };
  return (
    <Screen title={t(words.feed)} header="tab" actions={<NotificationBell />}>
      <Hairline inset />
      <Empty icon={mdiAccountSearchOutline} title={t(phrases.none)} text={t(phrases.advice)} action={search} />
    </Screen>
  );
}
