import type { City } from '@coulisses/contract/cities';
import { languages } from '@coulisses/contract/core/language';
import { fold } from '@coulisses/contract/rules/fold';
import { cityById, cityNames, findCities } from '../../cities/gazetteer.ts';
import { placeKey } from '../../cities/place-key.ts';

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const currentCodes = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter((code) => new Intl.Locale(`und-${code}`).region === code);

const countryCodes = new Map([
  ...languages.flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return currentCodes.flatMap((code) => (names.of(code) ? [[fold(names.of(code) ?? ''), code] as const] : []));
  }),
  ...['usa', 'us'].map((name) => [name, 'US'] as const),
  ...['uk', 'england', 'scotland', 'wales', 'angleterre', 'ecosse'].map((name) => [name, 'GB'] as const),
]);

const nowhere =
  /\b(remote|teletravail|a distance|distanciel|en ligne|online|tournee|touring|itinerant|a definir|tb[acd])\b/;
const postalNoise = /\b\d+(e|er|[eè]me)?\b|\b(cedex|arrondissement)\b/gi;

/** "Remote" or "France" name no city, and are no mistake. */
export function namesNoCity(place: string): boolean {
  return nowhere.test(fold(place)) || countryCodes.has(fold(place));
}

/** The city of "Lyon (69)", "Le Quartz, Brest" or "Waterville ME USA". A stated country binds; `home` is preferred. */
export function cityIn(place: string, country: string | undefined, home: string): City | undefined {
  const parts = partsOf(place.slice(0, 200));
  const code =
    country &&
    (/^[a-z]{2}$/i.test(country) && !/uk/i.test(country) ? country.toUpperCase() : countryCodes.get(fold(country)));
  const stated =
    code ||
    parts
      .slice(1)
      .map((part) => countryCodes.get(fold(part)))
      .find(Boolean);
  const found = parts.flatMap((part, at) => {
    const namesakes = citiesNamed(part, stated ?? home).filter(({ countryCode }) => !stated || countryCode === stated);
    const city =
      namesakes.find((namesake) => parts.slice(at + 1).some((region) => liesIn(namesake, region))) ?? namesakes[0];
    // "France" is also a hamlet somewhere.
    const isCountry = countryCodes.has(fold(part)) && countryCodes.get(fold(part)) !== city?.countryCode;
    return city && !isCountry ? { part, city } : [];
  });
  // "La Villette, Paris": a venue may share its name with a village.
  return (found.find(({ part }) => !/^(l[ea]s? |l['’]|the )/i.test(part)) ?? found[0])?.city;
}

/** A city that ends a title, as in "Régisseur plateau – Nantes". Only at home, since so many words are towns somewhere. */
export function cityEnding(title: string, home: string): City | undefined {
  const [, ...endings] = partsOf(title.slice(0, 200).replace(/ (à|in) (?=\p{Lu})/u, ', '));
  const named = endings.filter((part) => /^\p{Lu}.{3}/u.test(part)).flatMap((part) => citiesNamed(part, home));
  return named.findLast(({ countryCode }, at) => countryCode === home && named[at - 1]?.name !== named[at]?.name);
}

function partsOf(place: string): string[] {
  return place
    .replace(/(?<=\p{Ll}) ([A-Z]{2,3})\b/gu, ', $1,')
    .split(/[,;/()|\n]| \p{Pd} |\b\d{5}\b/u)
    .flatMap((part) => withCountryApart(part.replace(postalNoise, '').trim()))
    .filter(Boolean);
}

function withCountryApart(part: string): string[] {
  const words = part.split(/\s+/);
  const at = words.findIndex((_, from) => from > 0 && countryCodes.has(fold(words.slice(from).join(' '))));
  // "Roissy en France" is one name, so the whole comes first.
  return at < 0 ? [part] : [part, words.slice(0, at).join(' '), words.slice(at).join(' ')];
}

function citiesNamed(name: string, country: string): City[] {
  const key = placeKey(name);
  if (key.length < 3) return [];
  return findCities(name, country, 'en').filter(({ id }) =>
    cityNames(id).some((own) => [key, `${key} city`].includes(placeKey(own))),
  );
}

/** By the region's name, or by a code such as ME or QC: its first letter, and a later one. */
function liesIn(city: City, region: string): boolean {
  const regions = languages.map((language) => fold(cityById(city.id, language)?.region ?? ''));
  if (!/^[A-Z]{2}$/.test(region)) return regions.includes(fold(region));
  const [first = '', second = ''] = region.toLowerCase();
  return (
    ['US', 'CA'].includes(city.countryCode) && regions.some((name) => name[0] === first && name.includes(second, 1))
  );
}
