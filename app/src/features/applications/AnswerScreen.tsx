import { answerApplicants, countApplicantsLeft } from '@coulisses/contract/applications';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { words } from '@/ui/words';
import type { Decision } from './answers';

const phrases = {
  title: { en: 'Answer', fr: 'Répondre' },
  declined: {
    en: 'Decline {count, plural, one {# application} other {# applications}}',
    fr: 'Refuser {count, plural, one {# candidature} other {# candidatures}}',
  },
  shortlisted: {
    en: 'Shortlist {count, plural, one {# application} other {# applications}}',
    fr: 'Présélectionner {count, plural, one {# candidature} other {# candidatures}}',
  },
  among: {
    en: '{toReview} to review and {shortlisted} shortlisted. Those who hold an offer or are hired are left out.',
    fr: '{toReview} à étudier et {shortlisted} en présélection. Les personnes embauchées ou qui ont une proposition ne sont pas concernées.',
  },
  hint: { en: 'Each person reads it with their application.', fr: 'Chaque personne le lira avec sa candidature.' },
  regrets: {
    en: 'Thank you for your application, and for the time that you gave it. We will not take it further this time.',
    fr: 'Merci pour votre candidature et pour le temps que vous y avez consacré. Nous n’y donnerons pas suite cette fois-ci.',
  },
  send: { en: 'Send the answer', fr: 'Envoyer la réponse' },
  sent: {
    en: '{count, plural, =0 {No one was left to answer} one {# person answered} other {# people answered}}',
    fr: '{count, plural, =0 {Plus personne n’attendait de réponse} one {# réponse envoyée} other {# réponses envoyées}}',
  },
};

export function AnswerScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const given = useLocalSearchParams<{ status?: string; ids?: string }>();
  const status: Decision = given.status === 'shortlisted' ? 'shortlisted' : 'declined';
  const ids = given.ids?.split(',');
  const left = useRead(countApplicantsLeft, { params, enabled: !ids }).data;
  const count = ids?.length ?? (left && left.toReview + left.shortlisted);
  const form = useForm(answerApplicants, {
    params,
    defaults: { to: ids ?? 'left', status, message: status === 'declined' ? t(phrases.regrets) : '' },
    onSaved({ answered }) {
      toast(t(phrases.sent, { count: answered }));
      goBack();
    },
  });
  return (
    <Screen title={t(phrases.title)}>
      <FormBody form={form} submitLabel={t(phrases.send)}>
        <Column gap={4}>
          <Text kind="name">{count === undefined ? ' ' : t(phrases[status], { count })}</Text>
          {!ids && left && <Text tone="muted">{t(phrases.among, left)}</Text>}
        </Column>
        <TextField optional form={form} name="message" label={t(words.message)} hint={t(phrases.hint)} lines={6} />
      </FormBody>
    </Screen>
  );
}
