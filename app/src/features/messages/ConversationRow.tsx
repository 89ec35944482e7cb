import type { Conversation } from '@coulisses/contract/messages';
import { mdiAlertCircleOutline, mdiClockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, themedStyles } from '@/ui/theme';
import { words } from '@/ui/words';
import { useUnsent } from './hooks';
import { messagePhrases } from './wording';

const unreadCount = { en: '{count, number} unread', fr: '{count, plural, one {# non lu} other {# non lus}}' };

export interface RowChoice {
  /** The conversation shown beside the list. */
  currentId?: string;
  onPick?(id: string): void;
}

export function ConversationRow({
  conversation: { id, other, organisation, opportunity, lastMessage, unread },
  currentId,
  onPick,
}: RowChoice & { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const format = useFormat();
  const me = useMe();
  const unsent = useUnsent(id);
  const failed = unsent.find(({ state }) => state === 'failed');
  const waiting = failed ?? unsent.at(-1);

  const name = other?.displayName ?? t(words.deletedUser);
  const subject = opportunity?.title ?? organisation?.name;
  const age = lastMessage && format.ago(lastMessage.sentAt);
  const last = waiting ?? lastMessage;
  const text = last ? last.text.slice(0, 200).replace(/\s+/g, ' ') || t(messagePhrases.removed) : '';
  const own = lastMessage?.senderId === me.id ? t(messagePhrases.you, { text }) : text;
  const preview = waiting ? dotted(t(messagePhrases[waiting.state]), text) : own;
  const tone = failed ? 'accent' : unread > 0 ? 'ink' : 'muted';
  return (
    <Tappable
      href={`/messages/${id}`}
      onPress={onPick && (() => onPick(id))}
      {...(id === currentId && { 'aria-current': 'page' })}
      style={[styles.row, id === currentId && styles.current]}
    >
      <Avatar of={other} size={48} />
      <Column fill gap={2}>
        <Row spread>
          <Text kind="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text kind="small" tone={unread > 0 ? 'accent' : 'muted'} style={styles.age}>
            {age}
          </Text>
        </Row>
        {subject && (
          <Text kind="eyebrow" tone="muted" numberOfLines={1}>
            {subject}
          </Text>
        )}
        <Row gap={6}>
          {waiting && <Icon path={failed ? mdiAlertCircleOutline : mdiClockOutline} size={16} tone={tone} />}
          <Text tone={tone} numberOfLines={1} style={styles.preview}>
            {preview}
          </Text>
          {unread > 0 && (
            <Column accessible role="img" aria-label={t(unreadCount, { count: unread })}>
              <Badge count={unread} />
            </Column>
          )}
        </Row>
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14, paddingHorizontal: margin },
  current: { backgroundColor: colors.surface },
  age: { flexShrink: 0 },
  preview: { flex: 1 },
}));
