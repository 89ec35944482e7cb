import { requestCode, verifyCode } from '@coulisses/contract/sessions';
import { type ReactNode, useState } from 'react';
import { useTranslate } from '@/platform/language';
import { useCookie } from '@/platform/native/token-vault';
import { signIn } from '@/platform/session/session';
import { FormBody } from '@/ui/form/FormBody';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { AddressField, CodeFields, type CodeRequest } from './code-fields';
import { signInPhrases } from './wording';

const phrases = {
  ...signInPhrases,
  intro: {
    en: 'New here or coming back, there is no password: we e-mail you a code.',
    fr: 'Première visite ou retour, pas de mot de passe : nous vous envoyons un code par e-mail.',
  },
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
      <AddressField form={form} label={t(words.email)} />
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
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.signIn)}>
      <CodeFields form={form} email={email} resendWith={requestCode} outage={phrases.outage} onRestart={onRestart} />
    </FormBody>
  );
}
