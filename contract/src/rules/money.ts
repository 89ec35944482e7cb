import { type Language, locales } from '../core/language.ts';

/** Each of these has a hundred minor units. */
export const currencies = ['EUR', 'GBP', 'CHF', 'CAD', 'USD'] as const;
export type Currency = (typeof currencies)[number];

/**
 * Minor units from an amount as typed: "12,50", "12.50", "1 200" or "1,200.50". Gives NaN for anything else.
 * No currency here has three decimals, so a separator before three digits groups thousands.
 */
export function parseAmount(typed: string): number {
  const spaced = typed.trim().replace(/[\s'’]/g, ' ');
  const match = /^(?=[.,]?\d)(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/.exec(spaced);
  if (!match) return Number.NaN;
  const [, whole = '', grouping, point, cents = ''] = match;
  if (grouping && grouping === point) return Number.NaN;
  return Number(whole.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

export function formatMoney(minorUnits: number, currency: Currency, language: Language): string {
  const digits = minorUnits % 100 === 0 ? 0 : 2;
  const written = new Intl.NumberFormat(locales[language], {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(minorUnits / 100);
  // French marks a pound's country as it does a dollar's, and we know only one pound.
  return written.replace('£GB', '£');
}
