import { type Phrase, translate } from '@coulisses/contract/core/language';
import { useEffect } from 'react';
import { create } from 'zustand';
import { onForeground } from '@/platform/connectivity';
import { currentLanguage } from '@/platform/language';
import { askPushPermission, type PushPermission, readPushPermission } from '@/platform/native/push';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';
import { confirm } from '@/ui/confirm';

const offeredKey = 'pushOffered';

export const turnOnLabel: Phrase = { en: 'Turn on notifications', fr: 'Activer les notifications' };

const phrases = {
  title: { en: 'Know as soon as they answer?', fr: 'Savoir dès qu’on vous répond ?' },
  text: {
    en: 'Coulisses can tell you of messages and application news, even when it is closed. You choose which in Settings.',
    fr: 'Coulisses peut vous prévenir des messages et du suivi des candidatures, même quand l’application est fermée. Vous choisissez lesquels dans les réglages.',
  },
  later: { en: 'Not now', fr: 'Plus tard' },
};

const useStore = create<{ permission?: PushPermission }>(() => ({}));

async function learn(asking: Promise<PushPermission>): Promise<void> {
  useStore.setState({ permission: await asking.catch(() => 'unsupported' as const) });
}

/** Read again whenever the app comes to the front, since it is changed outside the app. */
export function usePushPermission(): PushPermission | undefined {
  useEffect(() => {
    void learn(readPushPermission());
    return onForeground(() => learn(readPushPermission()));
  }, []);
  return useStore(({ permission }) => permission);
}

export function turnOnPush(): Promise<void> {
  return learn(askPushPermission());
}

/**
 * Call it when the person has just done something that awaits an answer. It offers once, and in our own words first,
 * because iOS puts its question only one time.
 */
export async function offerPush(): Promise<void> {
  if (useStore.getState().permission !== 'askable') return;
  const storage = accountStorage(currentSession());
  if (await storage.getItem(offeredKey)) return;
  await storage.setItem(offeredKey, 'yes');
  const t = (phrase: Phrase): string => translate(phrase, currentLanguage());
  const offer = { title: t(phrases.title), text: t(phrases.text), action: t(turnOnLabel), cancel: t(phrases.later) };
  if (await confirm(offer)) await turnOnPush();
}
