import type { DateOrder } from '@coulisses/contract/imports';
import { fold } from '@coulisses/contract/rules/fold';
import { Temporal } from 'temporal-polyfill';

/** A date under each order of day and month. They are the same unless it is written in figures, year last. */
export interface WrittenDate {
  written: string;
  readings: Record<DateOrder, string | null>;
}

const months = [
  'janv?|january|janvier',
  'feb|february|fevr?|fevrier',
  'mar|march|mars',
  'apr|april|avr|avril',
  'may|mai',
  'june?|juin',
  'july?|juil|juill|juillet',
  'aug|august|aout?',
  'sept?|september|septembre',
  'oct|october|octobre',
  'nov|november|novembre',
  'dec|december|decembre',
];
const monthPatterns = months.map((names) => new RegExp(`^(${names})$`));

const month = `(?:${months.join('|')})`;
const day = String.raw`\d{1,2}(?:er|st|nd|rd|th)?`;
const year = String.raw`(?:\d{4}|\d{2}(?![:h]))`;
const gap = '[-/., ]{1,3}';
const figureGap = ' ?[-/. ] ?';

const forms = [
  String.raw`(?<y1>\d{4})[-/.](?<m1>\d{1,2})[-/.](?<d1>\d{1,2})`,
  String.raw`(?<y2>20\d\d)(?<m2>\d\d)(?<d2>\d\d)`,
  `(?<d3>${day})(?:${gap}|)(?:of )?(?<m3>${month})(?:${gap}|)(?<y3>${year})`,
  String.raw`\b(?<m4>${month})${gap}(?<d4>${day})${gap}(?<y4>${year})`,
  String.raw`(?<first>\d{1,2})${figureGap}(?<second>\d{1,2})${figureGap}(?<y5>${year})`,
];
const anyDate = new RegExp(String.raw`(?<![\d:])(?:${forms.join('|')})(?!\d)`, 'g');

/** "12 au 28 mars 2027" and "12 March – 3 April 2027", whose first date borrows from the second. */
const sharedEnding = new RegExp(
  String.raw`(?<!\d)(${day})(?: (${month})\.?)? ?(?:-|au|to) ?(${day} (${month})\.? (\d{4}))`,
);

/** Every whole date in a text. One that does not exist, such as 31 February, has no reading. */
export function datesIn(text: string): WrittenDate[] {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .replace(
      sharedEnding,
      (_, first, ownMonth, last, lastMonth, lastYear) => `${first} ${ownMonth ?? lastMonth} ${lastYear} ; ${last}`,
    );
  if (/^[45]\d{4}([.,]\d+)?$/.test(plain)) return [certain(text, fromExcelSerial(Number.parseInt(plain, 10)))];
  return [...plain.matchAll(anyDate)].map(({ 0: written, groups = {} }) => {
    const { first, second, y5 } = groups;
    if (y5)
      return {
        written,
        readings: { 'day-first': isoDate(y5, second, first), 'month-first': isoDate(y5, first, second) },
      };
    const part = (name: string): string | undefined => [1, 2, 3, 4].map((form) => groups[name + form]).find(Boolean);
    return certain(written, isoDate(part('y'), part('m'), part('d')));
  });
}

const monthWord = new RegExp(String.raw`\b(?!may\b)${month}\b|\b(of|early|mid|late) may\b`);

export function hintsAtDate(text: string): boolean {
  return /\d/.test(text) || monthWord.test(fold(text));
}

/**
 * The day of an instant where the work is, when that is earlier than the day written: 03:59 UTC is the evening before
 * in Montréal. Never a later one, which would outlast the source. Midnight is how many sites write a plain date.
 */
export function localDay(text: string, timeZone: string): string | undefined {
  const instant = /^\d{4}-\d\d-\d\dT(?!00:00)[\d:.]+(Z|[+-][\d:]+)$/.test(text) ? Date.parse(text) : Number.NaN;
  if (Number.isNaN(instant)) return undefined;
  const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone).toPlainDate().toString();
  return local < text.slice(0, 10) ? local : undefined;
}

export function certain(written: string, date: string | null): WrittenDate {
  return { written, readings: { 'day-first': date, 'month-first': date } };
}

/** What a date cell becomes when it loses its format. */
function fromExcelSerial(days: number): string {
  return new Date(Date.UTC(1899, 11, 30 + days)).toISOString().slice(0, 10);
}

function isoDate(yearText = '', monthText = '', dayText = ''): string | null {
  const y = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const m = Number(monthText) || monthPatterns.findIndex((pattern) => pattern.test(monthText)) + 1;
  const date = new Date(Date.UTC(y, m - 1, Number.parseInt(dayText, 10)));
  return y >= 1900 && y <= 2100 && date.getUTCMonth() === m - 1 ? date.toISOString().slice(0, 10) : null;
}

/** The date, unless it reads both ways and the order is unknown. */
export function readingOf({ readings }: WrittenDate, order: DateOrder | null): string | null {
  const [dayFirst, monthFirst] = [readings['day-first'], readings['month-first']];
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  return order && readings[order];
}

/** The order that a file's other dates show, if they agree: 15/03/2027 settles 03/04/2027. */
export function evidentOrder(dates: WrittenDate[]): DateOrder | null {
  const rulesOut = (order: DateOrder): boolean => dates.some((date) => !date.readings[order] && readingOf(date, null));
  if (rulesOut('day-first') === rulesOut('month-first')) return null;
  return rulesOut('day-first') ? 'month-first' : 'day-first';
}
