import { setOptionStatus } from '@coulisses/contract/hiring';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { hiringPhrases } from './wording';

const phrases = {
  effect: {
    en: 'The days are freed, and the credit that this booking gave is withdrawn. This cannot be undone.',
    fr: 'Les dates sont libérées, et le crédit donné par cet engagement est retiré. Cette action est définitive.',
  },
  reason: { en: 'Reason', fr: 'Motif' },
  hint: { en: 'The other side reads it.', fr: 'L’autre partie le lira.' },
};

export function CancelScreen(): ReactNode {
  const t = useTranslate();
  const defaults = { status: 'cancelled', reason: '' } as const;
  const form = useForm(setOptionStatus, { params: useRouteId(), defaults, onSaved: goBack });
  return (
    <Screen title={t(hiringPhrases.cancel)}>
      <FormBody form={form} submitLabel={t(hiringPhrases.cancel)}>
        <Text tone="muted">{t(phrases.effect)}</Text>
        <TextField form={form} name="reason" label={t(phrases.reason)} hint={t(phrases.hint)} lines={4} />
      </FormBody>
    </Screen>
  );
}
