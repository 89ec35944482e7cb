import { type Language, translate } from '../core/language.ts';
import type { EventStatus } from '../events.ts';

/** The count shows only from this many places down. */
const fewPlaces = 15;

interface Places {
  ticketed: boolean;
  /** Null when there is no limit. */
  placesRemaining: number | null;
}

const phrases = {
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
  closed: { en: 'Booking closed', fr: 'Réservations closes' },
  soldOut: { en: 'Sold out', fr: 'Complet' },
  few: {
    en: 'Only {count, plural, one {# place} other {# places}} left',
    fr: 'Plus que {count, plural, one {# place} other {# places}}',
  },
};

/** "Only 12 places left", "Sold out", or nothing. */
export function placesLeftLabel({ ticketed, placesRemaining }: Places, language: Language): string | null {
  if (!ticketed || placesRemaining === null || placesRemaining > fewPlaces) return null;
  if (placesRemaining === 0) return translate(phrases.soldOut, language);
  return translate(phrases.few, language, { count: placesRemaining });
}

/** Neither over nor cancelled. */
export const isOn = (status: EventStatus): boolean => status === 'upcoming' || status === 'started';

type Dated = Places & { status: EventStatus };

export function canBeBooked({ ticketed, placesRemaining, status }: Dated): boolean {
  return ticketed && status === 'upcoming' && placesRemaining !== 0;
}

/** The places left, or why a date cannot be booked: what a disabled button says. */
export function availabilityLabel(date: Dated, language: Language): string | null {
  if (date.status === 'cancelled') return translate(phrases.cancelled, language);
  if (date.ticketed && date.status !== 'upcoming') return translate(phrases.closed, language);
  return placesLeftLabel(date, language);
}
