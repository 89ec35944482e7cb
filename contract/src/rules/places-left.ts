import { type Language, translate } from '../core/language.ts';

/** The count shows only from this many places down. */
export const fewPlaces = 15;

interface Places {
  ticketed: boolean;
  /** Null when there is no limit. */
  placesRemaining: number | null;
}

const phrases = {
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
