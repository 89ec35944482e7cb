import { listMessages, type Message } from '@coulisses/contract/messages';
import { createReport, reasonLabels, type SubjectKind, subjectKinds } from '@coulisses/contract/moderation';
import { mdiChatOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { itemsOf, usePages } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Body, Screen } from '@/ui/Screen';
import { Empty, Gone, hasContent, Placeholder } from '@/ui/states';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { Quote } from './Quote';
import { reportLabels, safetyPhrases } from './wording';

const phrases = {
  report: { en: 'Report', fr: 'Signaler' },
  choose: {
    en: 'Choose the message. Moderators will see it, and nothing else of this conversation.',
    fr: 'Choisissez le message. La modération le verra, et rien d’autre de cette conversation.',
  },
  none: { en: 'You have received no message here', fr: 'Vous n’avez reçu aucun message ici' },
  older: { en: 'Show earlier messages', fr: 'Afficher les messages précédents' },
  note: { en: 'What should the moderators know?', fr: 'Que doit savoir la modération ?' },
  discreet: {
    en: 'Only moderators see who reported. If someone is in danger, call the emergency services first.',
    fr: 'Seule la modération sait qui a signalé. Si quelqu’un est en danger, appelez d’abord les secours.',
  },
  send: { en: 'Send the report', fr: 'Envoyer le signalement' },
  sent: { en: 'Report sent. We will tell you the outcome.', fr: 'Signalement envoyé. Nous vous en dirons la suite.' },
};

export function ReportScreen(): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams<{ kind: string; id: string }>();
  const kind = subjectKinds.find((known) => known === params.kind);
  const [message, setMessage] = useState<Message>();
  function step(): ReactNode {
    if (!kind) return <Gone />;
    if (kind === 'message' && !message) return <ReceivedMessages conversationId={params.id} onPick={setMessage} />;
    return <ReportForm kind={kind} id={params.id} message={message} />;
  }
  return <Screen title={t(kind ? reportLabels[kind] : phrases.report)}>{step()}</Screen>;
}

function ReceivedMessages({
  conversationId,
  onPick,
}: {
  conversationId: string;
  onPick(message: Message): void;
}): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { id } = useMe();
  const pages = usePages(listMessages, { params: { id: conversationId } });
  if (!hasContent(pages)) return <Placeholder query={pages} />;
  const received = itemsOf(pages.data).filter(({ senderId, text }) => senderId !== id && text !== '');
  if (received.length === 0 && !pages.hasNextPage) return <Empty icon={mdiChatOutline} title={t(phrases.none)} />;
  return (
    <Body>
      <Text tone="muted">{t(phrases.choose)}</Text>
      <Column gap={8}>
        {received.map((message) => (
          <Tappable key={message.seq} onPress={() => onPick(message)}>
            <Quote text={message.text} lines={6} caption={format.ago(message.sentAt)} />
          </Tappable>
        ))}
      </Column>
      {pages.hasNextPage && (
        <Button label={t(phrases.older)} busy={pages.isFetchingNextPage} onPress={() => pages.fetchNextPage()} />
      )}
    </Body>
  );
}

function ReportForm({ kind, id, message }: { kind: SubjectKind; id: string; message?: Message }): ReactNode {
  const t = useTranslate();
  const form = useForm(createReport, {
    defaults: { kind, id, seq: message?.seq, note: '' },
    onSaved() {
      goBack();
      toast(t(phrases.sent));
    },
  });
  const optional = useWatch({ control: form.fields.control, name: 'reason' }) !== 'other';
  return (
    <FormBody form={form} submitLabel={t(phrases.send)}>
      {message && <Quote text={message.text} lines={6} />}
      <ChoiceField form={form} name="reason" label={t(safetyPhrases.reason)} options={optionsFrom(reasonLabels, t)} />
      <TextField form={form} name="note" label={t(phrases.note)} optional={optional} lines={3} />
      <Text kind="small" tone="muted">
        {t(phrases.discreet)}
      </Text>
    </FormBody>
  );
}
