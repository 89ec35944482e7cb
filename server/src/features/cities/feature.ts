import { getCity, listCities } from '@coulisses/contract/cities';
import type { Feature } from '../../platform/feature.ts';
import { route } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { cityById, findCities } from './gazetteer.ts';

export const cities: Feature = {
  routes: [
    route(listCities, async ({ query, read }) => ({
      items: findCities(query.q, query.country, read.language),
      nextCursor: null,
    })),
    route(getCity, async ({ params, read }) => found(cityById(params.id, read.language))),
  ],
};
