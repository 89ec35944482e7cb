import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { type City, type CitySummary, unknownCity } from '@coulisses/contract/cities';
import { pageSize } from '@coulisses/contract/core/endpoint';
import { type Language, languages, locales } from '@coulisses/contract/core/language';
import { LRUCache } from 'lru-cache';
import { builtFile } from '../../built-files.ts';
import { Refusal } from '../../platform/refusal.ts';
import { placeKey } from './place-key.ts';

interface CityRow extends Omit<City, 'name' | 'region' | 'country'> {
  name_en: string;
  name_fr: string;
  region_en: string;
  region_fr: string;
}

const countryNames = {
  en: new Intl.DisplayNames(locales.en, { type: 'region' }),
  fr: new Intl.DisplayNames(locales.fr, { type: 'region' }),
};

let statements: Record<'byId' | 'byName' | 'byKey', StatementSync> | undefined;

/** Places are reference data in a read-only file of their own, whichever engine holds the rest. */
function gazetteer(): NonNullable<typeof statements> {
  if (statements) return statements;
  const file = new DatabaseSync(builtFile('cities.db'), { readOnly: true });
  // A place in the caller's country counts as a hundred times larger, and so does a name typed in full.
  statements = {
    byId: file.prepare('select * from cities where id = ?'),
    byKey: file.prepare('select cityId, countryCode, weight from names where key = ?'),
    byName: file.prepare(`
      select cityId from names
      where key >= :key and key < :key || char(1114111)
      group by cityId
      order by max(weight * iif(key = :key, 100, 1) * iif(countryCode = :country, 100, 1)) desc
      limit ${pageSize}`),
  };
  return statements;
}

const recent = new LRUCache<string, Record<Language, City>>({ max: 10_000 });

export function cityById(id: string, language: Language): City | undefined {
  const cached = recent.get(id);
  if (cached) return cached[language];
  const row = gazetteer().byId.get(id) as CityRow | undefined;
  if (!row) return undefined;
  const city = { en: inLanguage(row, 'en'), fr: inLanguage(row, 'fr') };
  recent.set(id, city);
  return city[language];
}

function inLanguage(row: CityRow, language: Language): City {
  const country = countryNames[language].of(row.countryCode) ?? '';
  return { ...row, name: row[`name_${language}`], region: row[`region_${language}`], country };
}

/** The city that a request names. */
export function chosenCity(id: string, field: string = 'cityId'): City {
  const city = cityById(id, 'en');
  if (!city) throw new Refusal(unknownCity, { field });
  return city;
}

export function citySummary(id: string, language: Language): CitySummary {
  return { id, name: cityById(id, language)?.name ?? '' };
}

export function cityNames(id: string): string[] {
  return languages.map((language) => citySummary(id, language).name);
}

/** Its own and its region's, in every language. */
export function placeNames(id: string): string[] {
  return [...cityNames(id), ...languages.map((language) => cityById(id, language)?.region ?? '')];
}

export function findCities(typed: string, country: string, language: Language): City[] {
  const key = placeKey(typed);
  if (key.length < 2) return [];
  return gazetteer()
    .byName.all({ key, country })
    .flatMap(({ cityId }) => cityById(String(cityId), language) ?? []);
}

/** The places with exactly this key. The weight is the population, and far less under a name that is rarely used. */
export function citiesCalled(key: string): { cityId: string; countryCode: string; weight: number }[] {
  return gazetteer().byKey.all(key) as ReturnType<typeof citiesCalled>;
}
