import { type Language, locales, translate } from '@coulisses/contract/core/language';
import { fieldLabels } from '@coulisses/contract/fields';
import { contractLabels } from '@coulisses/contract/rules/opportunity-wording';
import type { Criteria, SavedSearch } from '@coulisses/contract/saved';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import { fromJson } from '../../platform/db/json.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { periodOf } from '../search/people.ts';
import type { SavedSearchRow } from './tables.ts';

const everything = { en: 'Everything new', fr: 'Toutes les nouveautés' };
const free = { en: 'free {dates}', fr: 'dispo {dates}' };

/** "perchiste · Lyon + 50 km · Cinema" */
export function labelOf(criteria: Criteria, language: Language): string {
  const { q, tradeId, cityId, radiusKm, field, contractType } = criteria;
  const period = periodOf(criteria);
  const days = new Intl.DateTimeFormat(locales[language], { day: 'numeric', month: 'long', timeZone: 'UTC' });
  // Without a city, a radius is around a place in the text.
  const radius = radiusKm && (cityId || q) ? ` + ${radiusKm} km` : '';
  const parts = [
    cityId ? q : `${q}${radius}`,
    tradeId && tradeLabel(tradeId, language),
    cityId && citySummary(cityId, language).name + radius,
    field && translate(fieldLabels[field], language),
    contractType && translate(contractLabels[contractType], language),
    period && translate(free, language, { dates: days.formatRange(new Date(period.from), new Date(period.to)) }),
  ];
  return parts.filter(Boolean).join(' · ') || translate(everything, language);
}

export function shapeSearch({ id, kind, query, dueAt }: SavedSearchRow, language: Language): SavedSearch {
  return { id, kind, query: fromJson(query), label: labelOf(fromJson(query), language), alerts: dueAt !== null };
}
