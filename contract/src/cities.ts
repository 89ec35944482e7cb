import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { searchText } from './core/values.ts';

export const citySummary = z.object({ id: z.string(), name: z.string() });
export type CitySummary = z.infer<typeof citySummary>;

const city = citySummary.extend({
  region: z.string(),
  country: z.string(),
  countryCode: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  timeZone: z.string(),
});
export type City = z.infer<typeof city>;

export const unknownCity = problem(400, 'unknown_city', {
  en: 'Choose a city from the list.',
  fr: 'Choisissez une ville dans la liste.',
});

export const listCities = endpoint({
  method: 'GET',
  path: '/cities',
  summary: 'Find cities by name, best first, preferring one country (France unless given)',
  audience: 'public',
  query: z.object({
    q: searchText.default(''),
    country: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .default('FR'),
  }),
  reply: pageOf(city),
});

export const getCity = endpoint({
  method: 'GET',
  path: '/cities/:id',
  summary: 'Read a city',
  audience: 'public',
  reply: city,
});
