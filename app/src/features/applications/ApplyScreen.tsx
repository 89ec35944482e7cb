import { apply } from '@coulisses/contract/applications';
import { getOpportunity } from '@coulisses/contract/opportunities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { offerPush } from '@/features/notifications/push-permission';
import { AttachCvButton } from '@/features/portfolios/AttachCvButton';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { DocumentField } from '@/ui/form/DocumentField';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { applicationPhrases } from './wording';

const phrases = {
  ...applicationPhrases,
  hint: { en: 'Your profile goes with it.', fr: 'Votre profil est joint à la candidature.' },
  document: { en: 'CV or portfolio', fr: 'CV ou portfolio' },
  documentHint: {
    en: 'The CV made from your profile, or one PDF of up to 10 MB.',
    fr: 'Le CV tiré de votre profil, ou un PDF de 10 Mo au plus.',
  },
  send: { en: 'Send my application', fr: 'Envoyer ma candidature' },
};

export function ApplyScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const opportunity = useRead(getOpportunity, { params }).data;
  const form = useForm(apply, {
    defaults: { opportunityId: params.id, note: '', documentId: null },
    onSaved() {
      router.dismissTo(`/opportunities/${params.id}`);
      void offerPush();
    },
  });
  return (
    <Screen title={t(phrases.apply)}>
      <FormBody form={form} submitLabel={t(phrases.send)}>
        {opportunity && (
          <Column>
            <Text kind="name">{opportunity.title}</Text>
            <Text tone="muted">{opportunity.organisation?.name}</Text>
          </Column>
        )}
        <TextField form={form} name="note" label={t(phrases.note)} hint={t(phrases.hint)} lines={8} />
        <DocumentField
          optional
          form={form}
          name="documentId"
          label={t(phrases.document)}
          hint={t(phrases.documentHint)}
          offer={(onStored) => <AttachCvButton form={form} onStored={onStored} />}
        />
      </FormBody>
    </Screen>
  );
}
