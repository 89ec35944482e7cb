import type { EventCard as Card } from '@coulisses/contract/events';
import { availabilityLabel, canBeBooked } from '@coulisses/contract/rules/places-left';
import type { ReactNode } from 'react';
import { dotted } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';
import { useVenueTime } from './wording';

const phrases = {
  book: { en: 'Book', fr: 'Réserver' },
  page: { en: 'See', fr: 'Voir' },
  dates: { en: '{count} dates', fr: '{count} dates' },
};

/** In the feed. Its button opens the event's page on the website, and the rest opens it in the app. */
export function EventCard({ event }: { event: Card }): ReactNode {
  const t = useTranslate();
  const bookable = canBeBooked(event);
  const label = t(bookable ? phrases.book : phrases.page);
  return (
    <Row style={useStyles().card}>
      <Column fill>
        <EventRow event={event} />
      </Column>
      <Button
        kind={bookable ? 'filled' : 'outlined'}
        label={label}
        spokenLabel={`${label}, ${event.title}`}
        href={event.url}
      />
    </Row>
  );
}

interface RowProps {
  event: Card;
  /** The event's page, unless given. */
  href?: string;
  /** For a row about this one date. It replaces the run's number of dates and the places left. */
  note?: string;
  withCity?: boolean;
  illustrated?: boolean;
}

export function EventRow({ event, href = `/events/${event.id}`, note, withCity, illustrated }: RowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const language = useLanguage();
  const { month, dayOfMonth, weekday, start } = useVenueTime()(event);
  const dates = note === undefined && event.upcomingDates > 1 && t(phrases.dates, { count: event.upcomingDates });
  const standing = note ?? availabilityLabel(event, language);
  return (
    <Tappable href={href} style={styles.row}>
      <Column style={styles.date}>
        <Text kind="eyebrow" tone="accent">
          {month}
        </Text>
        <Text kind="title">{dayOfMonth}</Text>
      </Column>
      <Column fill gap={2}>
        <Text kind="name">{event.title}</Text>
        <Text kind="small" tone="muted">
          {dotted(`${weekday} ${start}`, event.venueName, withCity && event.city.name, dates)}
        </Text>
        {standing ? (
          <Text kind="smallStrong" tone={note ? 'ink' : 'accent'}>
            {standing}
          </Text>
        ) : null}
      </Column>
      {illustrated && event.imageId && (
        <Picture
          id={event.imageId}
          size="small"
          description=""
          style={{ width: 72, height: 72, borderRadius: radius }}
        />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingLeft: 8, paddingRight: 12, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  date: { minWidth: 44, alignItems: 'center' },
}));
