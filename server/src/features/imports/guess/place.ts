import type { City } from '@coulisses/contract/cities';
import { fold } from '@coulisses/contract/rules/fold';
import { citiesCalled, cityById, cityNames } from '../../cities/gazetteer.ts';
import { placeKey } from '../../cities/place-key.ts';
import { countryNamed, departementIn, isStateCode, liesIn } from './regions.ts';

const nowhere =
  /\b(remote|teletravail|a distance|distanciel|en ligne|online|tournee|touring|itinerant|a definir|tb[acd])\b/;
const postalNoise = /\b\d+(e|er|[eè]me)?\b|\b(cedex|arrondissement)\b/gi;

/** Abroad, a smaller place needs its country or region named: "Lorraine" is also a town in Quebec. */
const knownAbroad = 15_000;

/** "Remote" or "France" name no city, and are no mistake unless they point to another country than `home`. */
export function namesNoCity(place: string, home: string): boolean {
  const countries = partsOf(place).flatMap((part) => countryNamed(part) ?? []);
  if (countries.length > 0 && !countries.includes(home)) return false;
  return nowhere.test(fold(place)) || countryNamed(place) !== undefined;
}

/** Whether a place says more than its city, such as a venue or a street. */
export function saysMoreThan(city: City, place: string): boolean {
  return !isNamed(city, place.replace(postalNoise, ''));
}

/** The city of "Lyon (69)", "Le Quartz, Brest" or "Waterville ME USA". A stated country binds; `home` is preferred. */
export function cityIn(place: string, country: string | undefined, home: string): City | undefined {
  const parts = partsOf(place);
  const named = countryIn(country) ?? parts.slice(1).map(countryNamed).find(Boolean);
  const departement = (named ?? home) === 'FR' ? departementIn(place) : {};
  const stated = departement.countryCode ?? named;

  const found = parts.flatMap((part, at) => {
    const namesakes = citiesNamed(part, stated ?? home).filter(({ countryCode }) => !stated || countryCode === stated);
    const later = parts.slice(at + 1);
    const placed = namesakes.find((city) => [departement.region, ...later].some((name) => name && liesIn(city, name)));
    const [likeliest] = namesakes.filter(
      (city) => stated || city.countryCode === home || city.population >= knownAbroad,
    );
    // "Paris (11)" gives an arrondissement, but where there are namesakes a number or a code is meant to choose.
    const isElsewhere = (city: City): boolean =>
      later.some((name) => isStateCode(name, city)) ||
      (departement.region !== undefined && namesakes.filter(({ countryCode }) => countryCode === 'FR').length > 1);
    const city = placed ?? (likeliest && !isElsewhere(likeliest) ? likeliest : undefined);
    // "France" is also a hamlet somewhere.
    return city && (countryNamed(part) ?? city.countryCode) === city.countryCode ? { part, city } : [];
  });
  // The "New York" of "Buffalo, New York" is a state, and the "Opéra" of "Opéra, Lille" no Italian town.
  const cities = found.filter(({ part }, at) => !found.slice(0, at).some(({ city }) => liesIn(city, part)));
  return cities.map(({ city }) => city).sort((a, b) => b.population - a.population)[0];
}

/** A city that ends a title, as in "Régisseur plateau – Nantes". Only at home, since so many words are towns somewhere. */
export function cityEnding(title: string, home: string): City | undefined {
  const [, ...endings] = partsOf(title.replace(/ (à|in) (?=\p{Lu})/u, ', '));
  return endings
    .filter((part) => /^\p{Lu}.{3}/u.test(part))
    .flatMap((part) => citiesNamed(part, home).slice(0, 1))
    .findLast(({ countryCode }) => countryCode === home);
}

function countryIn(text: string | undefined): string | undefined {
  if (!text) return undefined;
  return countryNamed(text) ?? (/^[a-z]{2}$/i.test(text) ? text.toUpperCase() : undefined);
}

function partsOf(place: string): string[] {
  return place
    .slice(0, 200)
    .replace(/https?:\S+/g, '')
    .replace(/(?<=\p{Ll}) ([A-Z]{2,3})\b/gu, ', $1,')
    .split(/[,;/()|\n]| (?:\p{Pd}|ou|or) |\b\d{5}\b/u)
    .flatMap((part) => withPiecesOf(part.replace(postalNoise, '').trim()))
    .filter(Boolean);
}

/** "Roissy en France" is one name, and "Lyon France" or "Paris et tournée" are not, so both readings are kept. */
function withPiecesOf(part: string): string[] {
  const words = part.split(/\s+/);
  const at = words.findIndex((_, from) => from > 0 && countryNamed(words.slice(from).join(' ')));
  const pieces = at < 0 ? part.split(/ (?:et|and|&|\+) /) : [words.slice(0, at).join(' '), words.slice(at).join(' ')];
  return [...new Set([part, ...pieces])];
}

const bareKey = (name: string): string => placeKey(name).replace(/ city$/, '');

/** The likeliest first. As in the city picker, one in `country` counts as a hundred times larger. */
function citiesNamed(name: string, country: string): (City & { population: number })[] {
  const key = bareKey(name);
  if (key.length < 3) return [];
  const likelihood = (city: City & { population: number }): number =>
    city.population * (city.countryCode === country ? 100 : 1);
  return [...citiesCalled(key), ...citiesCalled(`${key} city`)]
    .flatMap(({ cityId, weight }) => {
      const city = cityById(cityId, 'en');
      return city && isNamed(city, name) ? { ...city, population: weight } : [];
    })
    .sort((a, b) => likelihood(b) - likelihood(a))
    .filter(({ id }, at, all) => all.findIndex((other) => other.id === id) === at);
}

function isNamed({ id }: City, name: string): boolean {
  return cityNames(id).some((own) => bareKey(own) === bareKey(name));
}
