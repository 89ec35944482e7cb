import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { touchTarget } from '@/ui/theme';
import { useFollow } from './use-follow';

const phrases = {
  followers: {
    en: '{count, plural, one {# follower} other {# followers}}',
    fr: '{count, plural, one {# abonné} other {# abonnés}}',
  },
  following: { en: '{count, number} following', fr: '{count, plural, one {# abonnement} other {# abonnements}}' },
};

/** The links are as tall as a thumb, and take the room of one small line. */
const line = { minHeight: touchTarget, marginVertical: -13 };

/** "412 followers · 180 following", each leading to its list. Only a person follows. */
export function FollowCounts({ id, person }: { id: string; person?: boolean }): ReactNode {
  const t = useTranslate();
  const { count, state } = useFollow(id);
  return (
    <Row wrap gap={4} style={line}>
      {state && <Count label={t(phrases.followers, { count })} href={`/followers/${id}`} />}
      {state && person && (
        <>
          <Text aria-hidden kind="small" tone="muted">
            ·
          </Text>
          <Count label={t(phrases.following, { count: state.followingCount })} href={`/people/${id}/following`} />
        </>
      )}
    </Row>
  );
}

function Count({ label, href }: { label: string; href: string }): ReactNode {
  return (
    <Tappable href={href} style={{ minHeight: touchTarget, justifyContent: 'center' }}>
      <Text kind="small" tone="muted">
        {label}
      </Text>
    </Tappable>
  );
}
