import {
  type Decision,
  decideCase,
  decisions,
  getCase,
  type ModerationCase,
  reasonLabels,
  takesDown,
} from '@coulisses/contract/moderation';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Quote } from '@/features/safety/Quote';
import { safetyPhrases } from '@/features/safety/wording';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Loaded, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { Text } from '@/ui/Text';
import { decisionWording, moderationPhrases, ownerName } from './wording';

const phrases = {
  toAuthor: { en: 'Explanation for the author', fr: 'Explication pour la personne concernée' },
  unsigned: { en: 'It does not carry your name.', fr: 'Elle ne porte pas votre nom.' },
  toTeam: { en: 'Note for the other moderators', fr: 'Note pour l’équipe de modération' },
};

export function DecisionScreen(): ReactNode {
  const t = useTranslate();
  const { id, decision: asked } = useLocalSearchParams<{ id: string; decision: string }>();
  const decision = decisions.find((known) => known === asked);
  const query = useRead(getCase, { params: { id } });
  return (
    <Screen title={t(decision ? decisionWording[decision].label : moderationPhrases.moderation)}>
      <Loaded query={query}>
        {(judged) => (decision ? <DecisionForm judged={judged} decision={decision} /> : <Gone />)}
      </Loaded>
    </Screen>
  );
}

function DecisionForm({ judged, decision }: { judged: ModerationCase; decision: Decision }): ReactNode {
  const t = useTranslate();
  const { label, effect } = decisionWording[decision];
  const reported = judged.reports.find(({ reason }) => reason !== null)?.reason;
  const form = useForm(decideCase, {
    params: { id: judged.id },
    defaults: { decision, reason: (takesDown(decision) && reported) || null, note: '' },
    onSaved: () => router.dismissTo('/moderation'),
  });
  const reason = useWatch({ control: form.fields.control, name: 'reason' });
  const needsNote = decision === 'uphold' || reason === 'other';
  const note =
    decision === 'dismiss' ? { label: t(phrases.toTeam) } : { label: t(phrases.toAuthor), hint: t(phrases.unsigned) };
  return (
    <FormBody form={form} submitLabel={t(label)}>
      <Quote text={judged.excerpt} lines={3} caption={ownerName(judged)} />
      <Text tone="muted">{t(effect, { name: ownerName(judged) ?? '' })}</Text>
      {takesDown(decision) && (
        <ChoiceField form={form} name="reason" label={t(safetyPhrases.reason)} options={optionsFrom(reasonLabels, t)} />
      )}
      <TextField form={form} name="note" {...note} optional={!needsNote} lines={3} />
    </FormBody>
  );
}
