import type { Conversation } from '@coulisses/contract/messages';
import { mdiBriefcaseOutline, mdiChevronRight, mdiDomain } from '@mdi/js';
import type { ReactNode } from 'react';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { Column, Hairline, Row } from '@/ui/layout';
import { BackButton } from '@/ui/ScreenHeader';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, themedStyles, touchTarget } from '@/ui/theme';
import { words } from '@/ui/words';

const about = { en: 'About: {subject}', fr: 'Objet : {subject}' };

interface Props {
  conversation: Conversation | undefined;
  alone?: boolean;
}

export function ConversationHeader({ conversation, alone }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <>
      <Row gap={0} style={[styles.header, alone && styles.withBack]}>
        {alone && <BackButton />}
        {conversation && <Correspondent conversation={conversation} level={alone ? 1 : 2} />}
        {conversation && (
          <SafetyMenu
            title={conversation.other?.displayName ?? t(words.deletedUser)}
            report={{ kind: 'message', id: conversation.id }}
            person={!conversation.blocked && conversation.other}
          />
        )}
      </Row>
      <Hairline />
      {conversation && <Subject conversation={conversation} />}
    </>
  );
}

function Correspondent({
  conversation: { other, open },
  level,
}: {
  conversation: Conversation;
  level: 1 | 2;
}): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const format = useFormat();
  const content = (
    <>
      <Avatar of={other} size={40} />
      <Column fill>
        <Text kind="name" level={level} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {other?.displayName ?? t(words.deletedUser)}
        </Text>
        {other && 'city' in other && (
          <Text kind="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {dotted(format.trade(other.tradeId, other.tradeForm), other.city.name)}
          </Text>
        )}
      </Column>
    </>
  );
  if (!other || !open) return <Column style={styles.correspondent}>{content}</Column>;
  return (
    <Tappable href={`/people/${other.id}`} style={styles.correspondent}>
      {content}
    </Tappable>
  );
}

function Subject({ conversation: { opportunity, organisation } }: { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const subject = dotted(opportunity?.title, organisation?.name);
  if (!subject) return null;
  const href = opportunity ? `/opportunities/${opportunity.id}` : `/organisations/${organisation?.id}`;
  return (
    <Tappable href={href} style={styles.subject}>
      <Icon path={opportunity ? mdiBriefcaseOutline : mdiDomain} size={18} tone="muted" />
      <Text kind="small" numberOfLines={2} style={{ flex: 1 }}>
        {t(about, { subject })}
      </Text>
      <Icon path={mdiChevronRight} size={18} tone="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { minHeight: 64, paddingLeft: margin, paddingRight: 10 },
  withBack: { paddingLeft: 8 },
  correspondent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: touchTarget },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: touchTarget,
    paddingVertical: 6,
    paddingHorizontal: margin,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
