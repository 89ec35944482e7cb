import { type Language, translate } from '../core/language.ts';
import { type Currency, formatMoney } from './money.ts';

interface Priced {
  price: number;
  currency: Currency;
  payAtDoor: boolean;
}

/** The least that Stripe will charge, in minor units. */
export const minimumCharge: Record<Currency, number> = { EUR: 50, GBP: 30, CHF: 50, CAD: 50, USD: 50 };

export function isPaidOnline({ price, payAtDoor }: Omit<Priced, 'currency'>): boolean {
  return price > 0 && !payAtDoor;
}

const phrases = {
  free: { en: 'Free', fr: 'Gratuit' },
  atDoor: { en: '{price} at the door', fr: '{price} sur place' },
  from: { en: 'From {price}', fr: 'Dès {price}' },
  freeOrMore: { en: 'Free to {price}', fr: 'De 0 à {price}' },
};

/** "€18", "€10 at the door" or "Free". */
export function ticketPrice({ price, currency, payAtDoor }: Priced, language: Language): string {
  if (price === 0) return translate(phrases.free, language);
  const money = formatMoney(price, currency, language);
  return payAtDoor ? translate(phrases.atDoor, language, { price: money }) : money;
}

/** The price in the booking bar. */
export function priceRange(types: Priced[], language: Language): string | null {
  const sorted = [...types].sort((a, b) => a.price - b.price);
  const [lowest, highest] = [sorted[0], sorted[sorted.length - 1]];
  if (!lowest || !highest) return null;
  if (lowest.price === highest.price) return ticketPrice(lowest, language);
  const [phrase, { price, currency }] = lowest.price === 0 ? [phrases.freeOrMore, highest] : [phrases.from, lowest];
  return translate(phrase, language, { price: formatMoney(price, currency, language) });
}
