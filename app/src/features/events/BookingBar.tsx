import type { EventDetail } from '@coulisses/contract/events';
import { availabilityLabel, canBeBooked } from '@coulisses/contract/rules/places-left';
import type { ReactNode } from 'react';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { PinnedBar } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const phrases = {
  book: { en: 'Book my place', fr: 'Réserver ma place' },
  waitingList: { en: 'Waiting list', fr: 'Liste d’attente' },
};

export function BookingBar({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const availability = availabilityLabel(event, useLanguage());
  const { ticketed, bookingUrl, priceLabel, boxOffice, status } = event;
  if (!ticketed || !bookingUrl) return null;
  const bookable = canBeBooked(event);
  return (
    <PinnedBar>
      <Row wrap spread style={{ rowGap: 8 }}>
        <Column style={{ flex: 100, minWidth: 100, alignItems: 'flex-start' }}>
          <Text kind="heading">{priceLabel}</Text>
          {bookable && availability && (
            <Text kind="small" tone="accent">
              {availability}
            </Text>
          )}
          {!bookable && boxOffice === 'website' && status === 'upcoming' && (
            <Button kind="text" label={t(phrases.waitingList)} href={bookingUrl} />
          )}
        </Column>
        {/* It fills the width once it has wrapped to a line of its own. */}
        <Column style={{ flexGrow: 1 }}>
          {bookable ? (
            <Button kind="filled" label={t(phrases.book)} href={bookingUrl} />
          ) : (
            <Button disabled label={availability ?? ''} />
          )}
        </Column>
      </Row>
    </PinnedBar>
  );
}
