import { verifyLink } from '@coulisses/contract/sessions';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { useWrite } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useCookie } from '@/platform/native/token-vault';
import { signIn } from '@/platform/session/session';
import { useOptionalMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Body, Screen } from '@/ui/Screen';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { signInPhrases } from './wording';

const phrases = {
  ...signInPhrases,
  ask: {
    en: 'You opened the link from your e-mail. Sign in on this device?',
    fr: 'Vous avez ouvert le lien reçu par e-mail. Se connecter sur cet appareil ?',
  },
  replaces: { en: 'This signs {email} out.', fr: 'La session de {email} sera fermée.' },
  again: { en: 'Ask for a new code', fr: 'Demander un nouveau code' },
};

/** Waits for a tap, because mail scanners open links and would use this one up. */
export function LinkScreen(): ReactNode {
  const t = useTranslate();
  const me = useOptionalMe();
  const { '#': token = '' } = useLocalSearchParams<{ '#': string }>();
  const redeem = useWrite(verifyLink, {
    async onSuccess(tokens) {
      router.replace('/');
      await signIn(tokens);
    },
  });
  return (
    <Screen title={t(phrases.signIn)}>
      <Body>
        <Text>{t(phrases.ask)}</Text>
        {me && <Text tone="muted">{t(phrases.replaces, { email: me.email })}</Text>}
        <Button
          kind="filled"
          label={t(phrases.signIn)}
          busy={redeem.isPending}
          onPress={() => redeem.mutate({ body: { token, useCookie } })}
        />
        {redeem.error && <ErrorText message={messageFor(redeem.error, t, phrases.outage)} />}
        {redeem.error && !me && <Button label={t(phrases.again)} href="/sign-in" />}
      </Body>
    </Screen>
  );
}
