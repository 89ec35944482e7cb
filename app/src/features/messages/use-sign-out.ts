import { signInPhrases } from '@/features/sessions/phrases';
import { useTranslate } from '@/platform/language';
import { signOut } from '@/platform/session/session';
import { confirm } from '@/ui/confirm';
import { useUnsent } from './hooks';

const phrases = {
  title: {
    en: '{count, plural, one {A message has not been sent} other {# messages have not been sent}}',
    fr: '{count, plural, one {Un message n’a pas été envoyé} other {# messages n’ont pas été envoyés}}',
  },
  text: {
    en: 'Signing out erases {count, plural, one {it} other {them}} from this device.',
    fr: '{count, plural, one {Il sera effacé} other {Ils seront effacés}} de cet appareil si vous vous déconnectez.',
  },
};

/** Signs out, asking first if that would lose unsent messages. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const count = useUnsent().length;
  return async () => {
    const question = {
      title: t(phrases.title, { count }),
      text: t(phrases.text, { count }),
      action: t(signInPhrases.signOut),
    };
    if (count === 0 || (await confirm(question))) await signOut();
  };
}
