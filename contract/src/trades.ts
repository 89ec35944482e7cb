import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { saying } from './core/problem.ts';
import { searchText } from './core/values.ts';
import { field } from './fields.ts';
import { tradeForms, tradesById } from './trades/catalogue.ts';

export const tradeId = z
  .string()
  .refine(
    (id) => tradesById.has(id),
    saying({ en: 'Choose a trade from the list.', fr: 'Choisissez un métier dans la liste.' }),
  );

/** Which French form of their trades a person shows. */
export const tradeForm = z.enum(tradeForms);

export const listTrades = endpoint({
  method: 'GET',
  path: '/trades',
  summary: 'Find trades by any of their names, best first',
  audience: 'public',
  query: z.object({ q: searchText.default('') }),
  reply: pageOf(
    z.object({
      id: z.string(),
      fields: z.array(field),
      english: z.string(),
      feminine: z.string(),
      masculine: z.string(),
      aliases: z.array(z.string()),
    }),
  ),
});
