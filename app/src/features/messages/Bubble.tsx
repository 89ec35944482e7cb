import { type Language, locales } from '@coulisses/contract/core/language';
import { dayMs } from '@coulisses/contract/rules/periods';
import { mdiAlertCircleOutline, mdiCheck, mdiClockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, localDate, useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/Icon';
import { LinkedText } from '@/ui/LinkedText';
import { Column, Hairline, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { words } from '@/ui/words';
import { useChat } from './ChatProvider';
import type { Line } from './lines';
import { messagePhrases } from './wording';

const phrases = {
  today: { en: 'Today', fr: 'Aujourd’hui' },
  yesterday: { en: 'Yesterday', fr: 'Hier' },
  sent: { en: 'Sent', fr: 'Envoyé' },
  you: { en: 'You', fr: 'Vous' },
  discard: { en: 'Delete this unsent message?', fr: 'Supprimer ce message non envoyé ?' },
};

const icons = { sent: mdiCheck, pending: mdiClockOutline, failed: mdiAlertCircleOutline };

const clockIn = (language: Language): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locales[language], { hour: '2-digit', minute: '2-digit' });
const clocks = { en: clockIn('en'), fr: clockIn('fr') };

interface Props {
  line: Line;
  conversationId: string;
  otherName: string;
}

export function Bubble({ line, conversationId, otherName }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { own, state, text, at, endsGroup } = line;
  const time = clocks[useLanguage()].format(at);
  const inked = own && state === 'sent';
  const tone = state === 'failed' ? 'accent' : 'muted';
  const caption = state === 'sent' ? dotted(time, own && t(phrases.sent)) : t(messagePhrases[state]);
  return (
    <Column>
      {line.opensDay && <DaySeparator day={at} />}
      <Column
        role="group"
        aria-label={own ? t(phrases.you) : otherName}
        gap={4}
        style={{ alignItems: own ? 'flex-end' : 'flex-start', marginBottom: endsGroup ? 12 : 4 }}
      >
        <View style={[styles.bubble, own ? styles[state] : styles.theirs]}>
          {text ? (
            <LinkedText text={text} tone={inked ? 'background' : undefined} />
          ) : (
            <Text tone={inked ? 'background' : 'muted'}>{t(messagePhrases.removed)}</Text>
          )}
        </View>
        {endsGroup && (
          <Row gap={4}>
            {own && <Icon path={icons[state]} size={14} tone={tone} />}
            <Text kind="small" tone={tone} role={state === 'failed' ? 'alert' : undefined}>
              {dotted(caption, line.refusal)}
            </Text>
          </Row>
        )}
        {state === 'failed' && <FailureActions id={line.id} conversationId={conversationId} />}
      </Column>
    </Column>
  );
}

function FailureActions({ id, conversationId }: { id: string; conversationId: string }): ReactNode {
  const t = useTranslate();
  const { outbox } = useChat();
  async function discard(): Promise<void> {
    const question = { title: t(phrases.discard), text: t(words.irreversible), action: t(words.delete) };
    if (await confirm(question)) outbox.remove([id]);
  }
  return (
    <Row gap={20} style={{ marginVertical: -8 }}>
      <Button kind="text" label={t(words.delete)} onPress={discard} />
      <Button kind="text" label={t(words.retry)} onPress={() => outbox.retry(conversationId)} />
    </Row>
  );
}

function DaySeparator({ day }: { day: Date }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const date = localDate(day);
  const daysAgo = (Date.parse(localDate(new Date())) - Date.parse(date)) / dayMs;
  const recent = [phrases.today, phrases.yesterday][daysAgo];
  const rule = (
    <Column fill>
      <Hairline />
    </Column>
  );
  return (
    <Row gap={12} style={{ marginTop: 8, marginBottom: 16 }}>
      {rule}
      <Text kind="eyebrow" tone="muted">
        {recent ? t(recent) : format.date(date)}
      </Text>
      {rule}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: '84%', paddingVertical: 8, paddingHorizontal: 14, borderWidth: 1, borderRadius: 16 },
  theirs: { borderBottomLeftRadius: 4, borderColor: colors.hairline, backgroundColor: colors.surface },
  sent: { borderBottomRightRadius: 4, borderColor: colors.ink, backgroundColor: colors.ink },
  pending: { borderBottomRightRadius: 4, borderColor: colors.hairline, backgroundColor: colors.hairline },
  failed: { borderBottomRightRadius: 4, borderColor: colors.accent },
}));
