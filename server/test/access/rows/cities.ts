import { getCity, listCities } from '@coulisses/contract/cities';
import { cities } from '../../cast.ts';
import { everyone } from '../callers.ts';

export const rows = [
  { endpoint: listCities, gives: everyone(200) },
  { endpoint: getCity, gives: everyone(200), request: () => ({ params: { id: cities.lyon } }) },
];
