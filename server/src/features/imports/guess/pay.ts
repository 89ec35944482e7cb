import { type Pay, type PayUnit, pay as paySchema } from '@coulisses/contract/opportunities';
import { fold } from '@coulisses/contract/rules/fold';
import { type Currency, parseAmount } from '@coulisses/contract/rules/money';
import { firstNamed, type Vocabulary } from './vocabulary.ts';

const units: Vocabulary<PayUnit> = [
  ['hour', /\b(h|hr|heure|horaire|hour|hourly|ph)\b/],
  ['day', /\b(j|jour|journee|journalier|journaliere|day|daily|pd)\b/],
  ['week', /\b(semaine|sem|hebdo|hebdomadaire|week|weekly|pw)\b/],
  ['month', /\b(mois|mensuel(le)?s?|month|monthly|pcm)\b/],
  // Not the "an" of "an hour".
  ['year', /\b(an(?! hour)|annee|annuel(le)?s?|year|yearly|annual|annually|annum|pa)\b/],
  ['page', /\b(page|feuillet)\b/],
  ['total', /\b(total|forfait|forfaitaire|in all|flat|lump sum)\b/],
  ['performance', /\b(cachet|representation|date|performance|show|concert)\b/],
];

const currencies: Vocabulary<Currency> = [
  ['EUR', /€|(?<![a-z])eur(os?)?\b/i],
  ['GBP', /£|(?<![a-z])gbp\b/i],
  ['CHF', /(?<![a-z])chf(?![a-z])/i],
  ['CAD', /(?<![a-z])(cad\b|ca? ?\$)|\$ ?ca\b/i],
  ['USD', /(?<![a-z])(usd\b|us ?\$)|\$ ?us\b/i],
];

const localCurrencies: Record<string, Currency> = { GB: 'GBP', CH: 'CHF', CA: 'CAD', US: 'USD' };
const euroCountries = /AD|AT|BE|BG|CY|DE|EE|ES|FI|FR|GF|GP|GR|HR|IE|IT|LT|LU|LV|MC|MQ|MT|NL|PT|RE|SI|SK|YT/;

const sign = String.raw`(?:[€£]|(?:us|ca?)?\$(?: ?(?:us|ca)\b)?|(?:euros?|eur|gbp|chf|cad|usd)(?![a-z]))`;
const sum = String.raw`(?:${sign} ?)?(\d+(?:[.,'’]\d+| \d{3}(?!\d))*)(?: ?(k)(?![a-z]))?(?: ?${sign})?`;
const sums = new RegExp(`${sum}(?: ?(?:\\p{Pd}|à|a|to|et|and) ?${sum})?`, 'giu');
const hasSign = new RegExp(sign, 'i');

const connectors = /\b(par|per|de|du|l|le|la|a|an|au|entre|between)\b/g;
const qualifiers = /\b(bruts?|brute|nets?|nette|gross|ht|ttc)\b/g;

/** Sums that are not the pay itself. */
const extras =
  /\b(defraiements?|frais|repas|paniers?|tickets?|titres?|transport|primes?|expenses|per diems?|travel|meals?|bonus)\b/;

export interface PayContext {
  /** The column's heading and any cells for the currency or the unit. */
  heading: string;
  currency?: string;
  unit?: string;
  countryCode: string;
  /** An entry fee, which may well be called expenses. */
  isFee?: boolean;
}

export interface ReadPay {
  pay: Pay | null;
  /** The text says nothing that `pay` does not. */
  whole: boolean;
}

const unread: ReadPay = { pay: null, whole: false };

/** Pay from "1 200,50 €", "£180–220 a day" or "non rémunéré". What is doubtful gives none. */
export function readPay(written: string, context: PayContext): ReadPay {
  const text = written
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/(\d)€(\d\d)\b/, '$1,$2 €');
  const all = [...text.matchAll(sums)];
  const priced = all.filter(([match]) => hasSign.test(match));
  const [match, rival] = priced.length > 0 ? priced : all;
  if (!match) return payInWords(fold(text));
  if (rival) return unread;

  const before = fold(text.slice(0, match.index));
  const after = fold(text.slice(match.index + match[0].length));
  const rest = units.reduce((left, [, words]) => left.replace(words, ''), `${before} ${after}`).replace(connectors, '');
  // A bare figure among other words may be a grade, a number of hours or a foreign currency.
  const isBare = priced.length === 0 && rest.replace(qualifiers, '').trim() !== '';
  // In "200 € + travel" the extra is apart from the sum, and in "selon profil + 8 € de repas" it is the sum.
  const clause = fold(
    text.split(/[+(;]|,\s| (?:et|and|plus|hors|avec|dont) /).find((part) => part.includes(match[0])) ?? '',
  );
  if (isBare || payInWords(before).pay?.kind === 'unpaid' || (!context.isFee && extras.test(clause)))
    return { ...payInWords(fold(text)), whole: false };
  if (/(jusqu a|up to|max(imum)?)$/.test(before) || /^max/.test(after) || /^-\d/.test(text)) return unread;

  const [, low = '', lowInThousands, high, highInThousands] = match;
  const max = high ? parseAmount(high) * (highInThousands ? 1000 : 1) : null;
  const isShortened = lowInThousands || (highInThousands && parseAmount(low) < 100_000);
  const { data: pay = null } = paySchema.safeParse({
    kind: 'amount',
    min: parseAmount(low) * (isShortened ? 1000 : 1),
    max,
    currency: currencyOf(match[0], context),
    unit: unitOf(before, after, context),
  });
  return { pay, whole: pay !== null && rest.trim() === '' && fold(context.heading).search(qualifiers) < 0 };
}

function payInWords(words: string): ReadPay {
  const unpaid = /\b(non remuneree?|sans remuneration|benevol(e|at)|unpaid|volunteer|voluntary)\b/.exec(words);
  if (unpaid) return { pay: { kind: 'unpaid' }, whole: unpaid[0] === words };
  if (/\b(hors|sans|non|no) (convention|union)/.test(words)) return unread;
  if (!/\b(convention|conventionnel(le)?|ccn\w*|syndical|collective agreement|union rates?)\b/.test(words))
    return unread;
  return {
    pay: { kind: 'agreement' },
    whole: /^((selon )?(la )?convention collective|collective agreement( rate)?)$/.test(words),
  };
}

/** From the words nearest the sum, then the unit's cell, then the heading. "Pour 3 jours" is a length, and no unit. */
function unitOf(before: string, after: string, { unit = '', heading }: PayContext): PayUnit | null {
  const clues = [
    after.replace(/(\d|\b(pour|for|et|and)\b).*/, ''),
    /\d/.test(before) ? '' : before,
    fold(unit),
    fold(heading),
  ];
  return clues.map((words) => firstNamed(units, words)).find(Boolean) ?? null;
}

function currencyOf(amount: string, { currency, heading, countryCode }: PayContext): Currency | undefined {
  const named = firstNamed(currencies, amount) ?? firstNamed(currencies, currency ?? heading);
  if (named) return named;
  const local = localCurrencies[countryCode] ?? (euroCountries.test(countryCode) ? 'EUR' : undefined);
  if (`${amount}${currency ?? heading}`.includes('$')) return local === 'CAD' || local === 'USD' ? local : undefined;
  return currency ? undefined : local;
}
