import { type Language, locales, translate } from '@coulisses/contract/core/language';
import { type Currency, formatMoney } from '@coulisses/contract/rules/money';
import { type TradeForm, tradeLabel } from '@coulisses/contract/trades/catalogue';
import { useLanguage } from './language';

export interface Format {
  /** A calendar date, `YYYY-MM-DD`, which reads the same in every time zone. */
  date(date: string): string;
  dateRange(from: string | null, to: string | null): string;
  /** The reader's own day at an instant. */
  day(instant: string): string;
  ago(instant: string): string;
  money(minorUnits: number, currency: Currency): string;
  fileSize(bytes: number): string;
  trade(id: string, form?: TradeForm): string;
}

const phrases = {
  from: { en: 'From {date}', fr: 'À partir du {date}' },
  until: { en: 'Until {date}', fr: 'Jusqu’au {date}' },
  now: { en: 'just now', fr: 'à l’instant' },
  minutes: { en: '{count}\u00a0min', fr: '{count}\u00a0min' },
  hours: { en: '{count}\u00a0h', fr: '{count}\u00a0h' },
  days: { en: '{count}\u00a0d', fr: '{count}\u00a0j' },
  kilobytes: { en: '{size, number} kB', fr: '{size, number} ko' },
  megabytes: { en: '{size, number} MB', fr: '{size, number} Mo' },
};

/** A `Date`'s day on this device, as `YYYY-MM-DD`. */
export function localDate(moment: Date): string {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate())).toISOString().slice(0, 10);
}

function formatIn(language: Language): Format {
  const dayAndMonth = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const thisYear = new Intl.DateTimeFormat(locales[language], dayAndMonth);
  const otherYear = new Intl.DateTimeFormat(locales[language], { ...dayAndMonth, year: 'numeric' });
  const firstOfMonth = language === 'fr' ? '1er' : '1';

  function date(value: string): string {
    const format = value.startsWith(String(new Date().getFullYear())) ? thisYear : otherYear;
    return format.format(new Date(value)).replace(/^1(?=\s)/, firstOfMonth);
  }
  const day = (instant: string): string => date(localDate(new Date(instant)));

  return {
    date,
    day,
    dateRange(from, to) {
      if (!from) return to ? translate(phrases.until, language, { date: date(to) }) : '';
      if (!to) return translate(phrases.from, language, { date: date(from) });
      if (from === to) return date(from);
      const sameMonth = from.slice(0, 7) === to.slice(0, 7);
      return sameMonth ? `${date(from).split(/\s/)[0]}–${date(to)}` : `${date(from)} – ${date(to)}`;
    },
    ago(instant) {
      const minutes = Math.floor((Date.now() - Date.parse(instant)) / 60_000);
      if (minutes < 1) return translate(phrases.now, language);
      if (minutes < 60) return translate(phrases.minutes, language, { count: minutes });
      if (minutes < 24 * 60) return translate(phrases.hours, language, { count: Math.floor(minutes / 60) });
      const days = Math.floor(minutes / (24 * 60));
      return days < 7 ? translate(phrases.days, language, { count: days }) : day(instant);
    },
    money: (minorUnits, currency) => formatMoney(minorUnits, currency, language),
    fileSize: (bytes) =>
      bytes < 1024 ** 2
        ? translate(phrases.kilobytes, language, { size: Math.ceil(bytes / 1024) })
        : translate(phrases.megabytes, language, { size: Math.round((bytes / 1024 ** 2) * 10) / 10 }),
    trade: (id, form) => tradeLabel(id, language, form),
  };
}

const formats: Partial<Record<Language, Format>> = {};

export function useFormat(): Format {
  const language = useLanguage();
  formats[language] ??= formatIn(language);
  return formats[language];
}

/** "Lighting designer · Lyon", leaving out what is absent. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "vimeo.com", so that a link says where it leads whatever its label. */
export function hostOf(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

const currencyByCountry: Record<string, Currency> = { GB: 'GBP', CH: 'CHF', CA: 'CAD', US: 'USD' };

export function localCurrency(countryCode: string): Currency {
  return currencyByCountry[countryCode] ?? 'EUR';
}
