import type { City } from '@coulisses/contract/cities';
import { languages } from '@coulisses/contract/core/language';
import { fold } from '@coulisses/contract/rules/fold';
import { cityById } from '../../cities/gazetteer.ts';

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

export function countryNamed(name: string): string | undefined {
  return countryCodes.get(fold(name));
}

/** By the region's French name. The gazetteer counts each overseas département as a country. */
const departements = {
  'Auvergne-Rhône-Alpes': '01 03 07 15 26 38 42 43 63 69 73 74',
  'Bourgogne-Franche-Comté': '21 25 39 58 70 71 89 90',
  Bretagne: '22 29 35 56',
  'Centre-Val de Loire': '18 28 36 37 41 45',
  Corse: '20 2A 2B',
  'Grand Est': '08 10 51 52 54 55 57 67 68 88',
  'Hauts-de-France': '02 59 60 62 80',
  'Île-de-France': '75 77 78 91 92 93 94 95',
  Normandie: '14 27 50 61 76',
  'Nouvelle-Aquitaine': '16 17 19 23 24 33 40 47 64 79 86 87',
  Occitanie: '09 11 12 30 31 32 34 46 48 65 66 81 82',
  'Pays de la Loire': '44 49 53 72 85',
  'Provence-Alpes-Côte d’Azur': '04 05 06 13 83 84',
};
const overseas: Record<string, string> = { 971: 'GP', 972: 'MQ', 973: 'GF', 974: 'RE', 976: 'YT' };

/** Where "Montreuil (62)", "62 - Montreuil" or "97400 Saint-Denis" lies, if it is in France. */
export function departementIn(place: string): { region?: string; countryCode?: string } {
  const [, bracketed, leading, postal] =
    /\((\d{2,3}|2[AB])\)|^(\d{2,3}|2[AB]) \p{Pd} |\b(97\d(?=\d\d\b)|\d\d(?=\d{3}\b))/u.exec(place) ?? [];
  const number = bracketed ?? leading ?? postal ?? '';
  const region = Object.entries(departements).find(([, numbers]) => numbers.split(' ').includes(number))?.[0];
  return { region, countryCode: overseas[number] };
}

/** A state or a province, such as ME or QC. "CA" also stands for Canada. */
export function isStateCode(text: string, { countryCode }: City): boolean {
  return ['US', 'CA'].includes(countryCode) && /^[A-Z]{2}$/.test(text) && text !== countryCode;
}

/** By the region's name, or by its code: its first letter, and a later one. */
export function liesIn(city: City, region: string): boolean {
  const names = languages.map((language) => fold(cityById(city.id, language)?.region ?? ''));
  if (!isStateCode(region, city)) return names.includes(fold(region));
  const [first = '', second = ''] = region.toLowerCase();
  return names.some((name) => name[0] === first && name.includes(second, 1));
}
