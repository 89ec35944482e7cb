import { getMe } from '@coulisses/contract/account';
import { requestCode, verifyCode } from '@coulisses/contract/sessions';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useCookie } from '@/platform/native/token-vault';
import { signIn, signOut, useSession } from '@/platform/session/session';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const phrases = {
  email: { en: 'E-mail address', fr: 'Adresse e-mail' },
  send: { en: 'Send me a code', fr: 'Recevoir un code' },
  code: { en: 'Six-digit code', fr: 'Code à six chiffres' },
  restart: { en: 'Start again', fr: 'Recommencer' },
  signIn: { en: 'Sign in', fr: 'Se connecter' },
  signOut: { en: 'Sign out', fr: 'Se déconnecter' },
  signedIn: { en: 'Signed in as {email}', fr: 'Session ouverte pour {email}' },
  outage: { en: 'Sign-in unavailable, try again', fr: 'Connexion indisponible, réessayez' },
};

export function SignInScreen(): ReactNode {
  const session = useSession();
  const [requestId, setRequestId] = useState<string>();
  const step = requestId ? (
    <CodeStep requestId={requestId} onRestart={() => setRequestId(undefined)} />
  ) : (
    <EmailStep onSent={setRequestId} />
  );
  return (
    <Screen title="Coulisses" header="tab">
      {session ? <SignedIn /> : step}
    </Screen>
  );
}

function EmailStep({ onSent }: { onSent(requestId: string): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(requestCode, {
    defaults: { email: '' },
    outage: phrases.outage,
    onSaved: ({ requestId }) => onSent(requestId),
  });
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.send)}>
      <TextField
        form={form}
        name="email"
        label={t(phrases.email)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}

function CodeStep({ requestId, onRestart }: { requestId: string; onRestart(): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(verifyCode, {
    defaults: { requestId, code: '', useCookie },
    outage: phrases.outage,
    onSaved: signIn,
  });
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.signIn)}>
      <TextField
        autoFocus
        form={form}
        name="code"
        label={t(phrases.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Button kind="text" label={t(phrases.restart)} onPress={onRestart} />
    </FormBody>
  );
}

function SignedIn(): ReactNode {
  const t = useTranslate();
  return (
    <Body>
      <Loaded query={useRead(getMe)}>{({ email }) => <Text>{t(phrases.signedIn, { email })}</Text>}</Loaded>
      <Button label={t(phrases.signOut)} onPress={signOut} />
    </Body>
  );
}
