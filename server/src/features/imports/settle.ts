import { lastDayBeforeFirst } from '@coulisses/contract/availability';
import type { Phrase } from '@coulisses/contract/core/language';
import type { Correction, DateOrder } from '@coulisses/contract/imports';
import type { ListingContent } from '@coulisses/contract/opportunities';
import { cityById } from '../cities/gazetteer.ts';
import { endOfDay, lastUndatedDay } from '../opportunities/deadline.ts';
import type { ListingsDocument, Row } from './document.ts';
import { worded } from './formats/entry.ts';
import { readingOf, type WrittenDate } from './guess/dates.ts';

const phrases = {
  ambiguous: {
    en: 'The date “{written}” is ambiguous: it may begin with the day or with the month.',
    fr: 'La date « {written} » est ambiguë : elle peut commencer par le jour ou par le mois.',
  },
  unknownPlace: {
    en: 'The place “{place}” is not a city that we know.',
    fr: 'Le lieu « {place} » ne correspond à aucune ville connue.',
  },
  noCity: { en: 'The city is missing.', fr: 'La ville est manquante.' },
  noLink: { en: 'The link to its original page is missing.', fr: 'Le lien vers sa page d’origine est manquant.' },
  expired: { en: 'The deadline has passed.', fr: 'La date limite est passée.' },
};

export interface Terms {
  orgId: string | null;
  dateOrder: DateOrder | null;
  now: number;
}

export interface Settled {
  /** As far as it could be read. */
  shown: Omit<ListingContent, 'cityId'> & { cityId: string | null };
  /** Present when all of it could, even if its deadline has passed. */
  content?: ListingContent;
  closesAt: number | null;
  problem?: Phrase;
}

/** What a row comes to, with an admin's correction. The preview and the publication both ask this. */
export function settle(row: Row, { leftOut: _, ...correction }: Correction, { orgId, dateOrder, now }: Terms): Settled {
  const read = (date: WrittenDate | undefined): string | null => (date ? readingOf(date, dateOrder) : null);
  const { deadline, startsOn, endsOn } = row.dates;
  const shown = {
    ...row.content,
    ...correction,
    deadline: read(deadline),
    startsOn: read(startsOn),
    endsOn: read(endsOn),
  };
  if (shown.contractType !== 'employment') shown.employmentKind = null;
  const city = cityById(shown.cityId ?? '', 'en');
  const closesAt = city ? endOfDay(shown.deadline ?? lastUndatedDay(now, city.timeZone), city.timeZone) : null;
  const refused = (problem: Phrase): Settled => ({ shown, closesAt, problem });

  const ambiguous = dateOrder ? undefined : ambiguousDateOf(row);
  if (row.fault) return refused(row.fault);
  if (ambiguous) return refused(worded(phrases.ambiguous, { written: ambiguous.written }));
  if (!city)
    return refused(worded(row.unknownPlace ? phrases.unknownPlace : phrases.noCity, { place: row.unknownPlace ?? '' }));
  if (shown.startsOn && shown.endsOn && shown.endsOn < shown.startsOn) return refused(lastDayBeforeFirst);
  if (!orgId && !row.url) return refused(phrases.noLink);
  return {
    shown,
    closesAt,
    content: { ...shown, cityId: city.id },
    problem: Number(closesAt) > now ? undefined : phrases.expired,
  };
}

function ambiguousDateOf({ dates }: Row): WrittenDate | undefined {
  return Object.values(dates).find((date) => date && !readingOf(date, null));
}

/** The date to ask about, if the document leaves the order of day and month open. */
export function dateInQuestion({ rows, evidentOrder }: ListingsDocument): WrittenDate | undefined {
  return evidentOrder
    ? undefined
    : rows
        .filter(({ fault }) => !fault)
        .map(ambiguousDateOf)
        .find(Boolean);
}
