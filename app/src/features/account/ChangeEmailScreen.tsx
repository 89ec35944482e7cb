import { confirmEmailChange, requestEmailChange } from '@coulisses/contract/account';
import { type ReactNode, useState } from 'react';
import { AddressField, CodeFields, type CodeRequest } from '@/features/sessions/code-fields';
import { signInPhrases } from '@/features/sessions/wording';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { FormBody } from '@/ui/form/FormBody';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { words } from '@/ui/words';

const phrases = {
  intro: {
    en: 'You sign in with {email}. We send a code to the new address, and tell the old one once it is changed. Your tickets follow you.',
    fr: 'Vous vous connectez avec {email}. Nous envoyons un code à la nouvelle adresse, puis prévenons l’ancienne du changement. Vos billets vous suivent.',
  },
  address: { en: 'New e-mail address', fr: 'Nouvelle adresse e-mail' },
  confirm: { en: 'Use this address', fr: 'Utiliser cette adresse' },
  done: { en: 'Your address is changed.', fr: 'Votre adresse est modifiée.' },
};

export function ChangeEmailScreen(): ReactNode {
  const t = useTranslate();
  const [{ email, requestId }, setRequest] = useState<{ email: string; requestId?: string }>({ email: '' });
  return (
    <Screen title={t(words.email)}>
      {requestId ? (
        <ConfirmStep email={email} requestId={requestId} onRestart={() => setRequest({ email })} />
      ) : (
        <AddressStep email={email} onSent={setRequest} />
      )}
    </Screen>
  );
}

function AddressStep({ email, onSent }: { email: string; onSent(request: CodeRequest): void }): ReactNode {
  const t = useTranslate();
  const me = useMe();
  const form = useForm(requestEmailChange, {
    defaults: { email },
    onSaved: ({ requestId }): void => onSent({ requestId, email: form.fields.getValues('email').trim() }),
  });
  return (
    <FormBody disposable form={form} submitLabel={t(signInPhrases.send)}>
      <Text tone="muted">{t(phrases.intro, { email: me.email })}</Text>
      <AddressField form={form} label={t(phrases.address)} />
    </FormBody>
  );
}

function ConfirmStep({ email, requestId, onRestart }: CodeRequest & { onRestart(): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(confirmEmailChange, {
    defaults: { requestId, code: '' },
    onSaved() {
      toast(t(phrases.done));
      goBack();
    },
  });
  return (
    <FormBody disposable form={form} submitLabel={t(phrases.confirm)}>
      <CodeFields form={form} email={email} resendWith={requestEmailChange} onRestart={onRestart} />
    </FormBody>
  );
}
