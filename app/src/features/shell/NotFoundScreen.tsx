import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';

const phrases = {
  title: { en: 'Page not found', fr: 'Page introuvable' },
  text: { en: 'Nothing is at this address', fr: 'Il n’y a rien à cette adresse' },
  home: { en: 'Go to the start', fr: 'Revenir à l’accueil' },
};

export function NotFoundScreen(): ReactNode {
  const t = useTranslate();
  const home = { label: t(phrases.home), onPress: () => router.replace('/') };
  return (
    <Screen title={t(phrases.title)}>
      <Empty icon={mdiMapMarkerQuestionOutline} title={t(phrases.text)} action={home} />
    </Screen>
  );
}
