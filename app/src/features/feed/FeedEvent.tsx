import type { EventCard } from '@coulisses/contract/events';
import { availabilityLabel, canBeBooked } from '@coulisses/contract/rules/places-left';
import { venueTime } from '@coulisses/contract/rules/venue-time';
import type { ReactNode } from 'react';
import { Byline } from '@/features/posts/Byline';
import { dotted, useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';

const phrases = {
  book: { en: 'Book', fr: 'Réserver' },
  see: { en: 'Details', fr: 'Détails' },
};

export function FeedEvent({ event }: { event: EventCard }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const styles = useStyles();
  const when = venueTime(event, language, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const availability = availabilityLabel(event, language);
  const bookable = canBeBooked(event);
  const label = t(bookable ? phrases.book : phrases.see);
  return (
    <Column role="article" inset style={{ paddingTop: 4, paddingBottom: 16 }}>
      <Byline author={{ kind: 'organisation', ...event.organisation }} note={useFormat().ago(event.createdAt)} />
      <Row wrap gap={12} style={styles.card}>
        <Tappable href={event.url} style={styles.summary}>
          <Column style={{ alignItems: 'center' }}>
            <Text kind="eyebrow" tone="accent">
              {when.month}
            </Text>
            <Text kind="title">{when.dayOfMonth}</Text>
          </Column>
          <Column fill>
            <Text kind="name">{event.title}</Text>
            <Text kind="small" tone="muted">
              {dotted(`${when.weekday} ${when.start}`, event.venueName)}
            </Text>
            {availability && (
              <Text kind="smallStrong" tone="accent">
                {availability}
              </Text>
            )}
          </Column>
        </Tappable>
        <Button
          kind={bookable ? 'filled' : 'outlined'}
          label={label}
          spokenLabel={`${label}, ${event.title}`}
          href={event.url}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { rowGap: 8, padding: 12, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius },
  summary: { flex: 1, minWidth: 170, flexDirection: 'row', alignItems: 'center', gap: 12 },
}));
