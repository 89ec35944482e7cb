import { requestCode, verifyCode } from '@coulisses/contract/sessions';
import { type ReactNode, useState } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { useWrite } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useCookie } from '@/platform/native/token-vault';
import { signIn } from '@/platform/session/session';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { signInPhrases } from './phrases';

const phrases = {
  ...signInPhrases,
  intro: {
    en: 'New here or coming back, there is no password: we e-mail you a code.',
    fr: 'Première visite ou retour, pas de mot de passe : nous vous envoyons un code par e-mail.',
  },
  email: { en: 'E-mail address', fr: 'Adresse e-mail' },
  send: { en: 'Send me a code', fr: 'Recevoir un code' },
  sent: {
    en: 'We sent a code to {email}. It lasts 10 minutes.',
    fr: 'Nous avons envoyé un code à {email}. Il est valable 10 minutes.',
  },
  code: { en: 'Six-digit code', fr: 'Code à six chiffres' },
  resend: { en: 'Send another code', fr: 'Renvoyer un code' },
  resent: {
    en: 'Another code is on its way. Either will work.',
    fr: 'Un autre code est parti. Les deux sont valables.',
  },
  change: { en: 'Change the address', fr: 'Changer d’adresse' },
};

export function SignInScreen(): ReactNode {
  const t = useTranslate();
  const [{ email, requestId }, setRequest] = useState<{ email: string; requestId?: string }>({ email: '' });
  return (
    <Screen title={t(phrases.signIn)}>
      {requestId ? (
        <CodeStep email={email} requestId={requestId} onRestart={() => setRequest({ email })} />
      ) : (
        <EmailStep email={email} onSent={setRequest} />
      )}
    </Screen>
  );
}

interface CodeRequest {
  email: string;
  requestId: string;
}

function EmailStep({ email, onSent }: { email: string; onSent(request: CodeRequest): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(requestCode, {
    defaults: { email },
    outage: phrases.outage,
    onSaved: ({ requestId }): void => onSent({ requestId, email: form.fields.getValues('email').trim() }),
  });
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.send)}>
      <Text tone="muted">{t(phrases.intro)}</Text>
      <TextField
        autoFocus
        form={form}
        name="email"
        label={t(phrases.email)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}

function CodeStep({ email, requestId, onRestart }: CodeRequest & { onRestart(): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(verifyCode, {
    defaults: { requestId, code: '', useCookie },
    outage: phrases.outage,
    onSaved: signIn,
  });
  // The server opens a new request when the named one has lapsed.
  const resend = useWrite(requestCode, { onSuccess: (reply) => form.fields.setValue('requestId', reply.requestId) });
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.signIn)}>
      <Text tone="muted">{t(phrases.sent, { email })}</Text>
      <TextField
        autoFocus
        form={form}
        name="code"
        label={t(phrases.code)}
        hint={resend.isSuccess ? t(phrases.resent) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Row spread wrap>
        <Button
          kind="text"
          label={t(phrases.resend)}
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { email, requestId: form.fields.getValues('requestId') } })}
        />
        <Button kind="text" label={t(phrases.change)} onPress={onRestart} />
      </Row>
      <ErrorText message={resend.error ? messageFor(resend.error, t, phrases.outage) : undefined} />
    </FormBody>
  );
}
