import { appealSanction } from '@coulisses/contract/moderation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Screen } from '@/ui/Screen';
import { words } from '@/ui/words';
import { moderationPhrases } from './wording';

const phrases = {
  note: { en: 'Why is it wrong?', fr: 'Pourquoi est-elle injustifiée ?' },
  once: {
    en: 'A moderator will look again. You can contest each decision once.',
    fr: 'La modération réexaminera le dossier. Chaque décision peut être contestée une fois.',
  },
};

export function AppealScreen(): ReactNode {
  const t = useTranslate();
  const form = useForm(appealSanction, {
    params: useRouteId(),
    defaults: { note: '' },
    onSaved: () => router.dismissTo('/sanctions'),
  });
  return (
    <Screen title={t(moderationPhrases.contest)}>
      <FormBody form={form} submitLabel={t(words.send)}>
        <TextField form={form} name="note" label={t(phrases.note)} hint={t(phrases.once)} lines={6} />
      </FormBody>
    </Screen>
  );
}
