import type { requestEmailChange } from '@coulisses/contract/account';
import type { Phrase } from '@coulisses/contract/core/language';
import type { requestCode } from '@coulisses/contract/sessions';
import type { ReactNode } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { useWrite } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import type { Form, FormFor } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';

const phrases = {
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

export interface CodeRequest {
  email: string;
  requestId: string;
}

/** The address that a code will be mailed to. */
export function AddressField({ form, label }: { form: FormFor<typeof requestCode>; label: string }): ReactNode {
  return (
    <TextField
      autoFocus
      form={form}
      name="email"
      label={label}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
    />
  );
}

interface CodeFieldsProps<Values extends { requestId: string; code: string }> {
  form: Form<Values>;
  email: string;
  resendWith: typeof requestCode | typeof requestEmailChange;
  outage?: Phrase;
  onRestart(): void;
}

/** The mailed code, and what to do when it does not come. */
export function CodeFields<Values extends { requestId: string; code: string }>(
  props: CodeFieldsProps<Values>,
): ReactNode {
  const { email, resendWith, outage, onRestart } = props;
  const form = props.form as unknown as Form<{ requestId: string; code: string }>;
  const t = useTranslate();
  // The server opens a new request when the named one has lapsed.
  const resend = useWrite(resendWith, { onSuccess: (reply) => form.fields.setValue('requestId', reply.requestId) });
  return (
    <>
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
      <ErrorText message={resend.error ? messageFor(resend.error, t, outage) : undefined} />
    </>
  );
}
