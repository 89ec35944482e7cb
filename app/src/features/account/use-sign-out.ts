import { unreportedEntries } from '@/features/door/saved-door';
import { useUnsent } from '@/features/messages/hooks';
import { signInPhrases } from '@/features/sessions/wording';
import { useTranslate } from '@/platform/language';
import { unsentStorage } from '@/platform/session/account-storage';
import { currentSession, signOut } from '@/platform/session/session';
import { confirm } from '@/ui/confirm';

const warnings = {
  messages: {
    title: {
      en: '{count, plural, one {A message has not been sent} other {# messages have not been sent}}',
      fr: '{count, plural, one {Un message n’a pas été envoyé} other {# messages n’ont pas été envoyés}}',
    },
    text: {
      en: 'Signing out erases {count, plural, one {it} other {them}} from this device.',
      fr: '{count, plural, one {Il sera effacé} other {Ils seront effacés}} de cet appareil si vous vous déconnectez.',
    },
  },
  scans: {
    title: {
      en: '{count, plural, one {An entry at the door has not been sent} other {# entries at the door have not been sent}}',
      fr: '{count, plural, one {Une entrée n’a pas été transmise} other {# entrées n’ont pas été transmises}}',
    },
    text: {
      en: 'If you sign out before the network is back, {count, plural, one {that ticket} other {those tickets}} will count as unused.',
      fr: 'Si vous vous déconnectez avant le retour du réseau, {count, plural, one {ce billet comptera comme inutilisé} other {ces billets compteront comme inutilisés}}.',
    },
  },
};

/** Signs out, asking first if that would lose unsent messages or a door's unreported entries. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const messages = useUnsent();

  async function mayLose({ title, text }: (typeof warnings)['messages'], count: number): Promise<boolean> {
    if (count === 0) return true;
    return confirm({ title: t(title, { count }), text: t(text, { count }), action: t(signInPhrases.signOut) });
  }

  return async () => {
    const scans = await unreportedEntries(unsentStorage(currentSession(), 'scans'));
    if ((await mayLose(warnings.messages, messages.length)) && (await mayLose(warnings.scans, scans.length))) {
      await signOut();
    }
  };
}
