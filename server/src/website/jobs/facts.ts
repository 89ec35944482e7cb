import { type Language, locales, translate } from '@coulisses/contract/core/language';
import { kindText, notStated, payText } from '@coulisses/contract/rules/opportunity-wording';
import { citySummary } from '../../features/cities/gazetteer.ts';
import type { PublicOpportunity } from '../../features/opportunities/public.ts';

const applyBy = { en: 'Apply by {date}', fr: 'Jusqu’au {date}' };

/** Making a format takes many times as long as using it. */
const longDates: Partial<Record<Language, Intl.DateTimeFormat>> = {};

export function longDate(date: string, language: Language): string {
  longDates[language] ??= new Intl.DateTimeFormat(locales[language], { dateStyle: 'long', timeZone: 'UTC' });
  return longDates[language].format(new Date(date));
}

export function factsOf(
  { employer, listing }: PublicOpportunity,
  language: Language,
): Record<'kind' | 'byline' | 'pay' | 'deadline', string> {
  const { deadline } = listing;
  return {
    kind: kindText(listing, language),
    byline: `${employer} · ${citySummary(listing.cityId, language).name}`,
    pay: payText(listing.pay, language),
    deadline: deadline
      ? translate(applyBy, language, { date: longDate(deadline, language) })
      : translate(notStated.deadline, language),
  };
}
