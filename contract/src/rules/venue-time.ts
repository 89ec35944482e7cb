import { type Language, locales, translate } from '../core/language.ts';
import { dayMs } from './periods.ts';

// Hermes has no Temporal, and on iOS no `formatToParts`: everything here is `DateTimeFormat.format`.

export interface Scheduled {
  startsAt: string;
  endsAt: string;
  timeZone: string;
  city: { name: string };
}

const styles = {
  day: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, Intl.DateTimeFormat>();

function format(instant: string | number, timeZone: string, style: keyof typeof styles, language: Language): string {
  const key = `${timeZone} ${style} ${language}`;
  const known = formats.get(key) ?? new Intl.DateTimeFormat(locales[language], { ...styles[style], timeZone });
  formats.set(key, known);
  return known.format(new Date(instant));
}

/** What clocks there show at an instant, as `YYYY-MM-DDTHH:mm`. The editor sends times in this form. */
export function wallTime(instant: string | number, timeZone: string): string {
  const [day, month, year, hour, minute] = format(instant, timeZone, 'digits', 'en').match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** "20:00" */
export function clockTime(instant: string | number, timeZone: string): string {
  return wallTime(instant, timeZone).slice(11);
}

const zonePhrase = { en: '{place} time', fr: 'heure {vowel, select, yes {d’} other {de }}{place}' };

/** France goes by "Paris time". Elsewhere the town says more than its zone: Montréal's is named after Toronto. */
function zoneName({ timeZone, city }: Scheduled, language: Language): string {
  const place = timeZone === 'Europe/Paris' ? 'Paris' : city.name;
  return translate(zonePhrase, language, { place, vowel: /^[AEIOUÉÈÎ]/.test(place) ? 'yes' : 'no' });
}

export interface VenueTime {
  /** "Friday 12 March 2027" */
  day: string;
  /** "Fri 12 Mar" */
  shortDay: string;
  /** "20:00–21:15, Paris time" */
  hours: string;
  /** "20:00, Paris time" */
  start: string;
  /** For a card's date block: "Fri", "12", "Mar". */
  weekday: string;
  dayOfMonth: string;
  month: string;
}

/** An event's times at its venue. The zone is named unless the reader's is known and its clocks agree. */
export function venueTime(event: Scheduled, language: Language, readerZone?: string): VenueTime {
  const { startsAt, endsAt, timeZone } = event;
  const [starts, ends] = [wallTime(startsAt, timeZone), wallTime(endsAt, timeZone)];
  const zone = readerZone && wallTime(startsAt, readerZone) === starts ? '' : `, ${zoneName(event, language)}`;
  const words = (instant: string, style: keyof typeof styles): string =>
    format(instant, timeZone, style, language).replace(',', '');
  const spansDays = Date.parse(endsAt) - Date.parse(startsAt) >= dayMs;
  const until = spansDays ? ` – ${words(endsAt, 'shortDay')}, ${ends.slice(11)}` : `–${ends.slice(11)}`;
  const day = words(startsAt, 'day');
  return {
    day: language === 'fr' ? day.replace(' 1 ', ' 1er ').replace(/^./, (first) => first.toUpperCase()) : day,
    shortDay: words(startsAt, 'shortDay'),
    hours: starts.slice(11) + until + zone,
    start: starts.slice(11) + zone,
    weekday: words(startsAt, 'weekday'),
    dayOfMonth: String(Number(starts.slice(8, 10))),
    month: words(startsAt, 'month'),
  };
}
