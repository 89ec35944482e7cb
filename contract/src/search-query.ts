import * as z from 'zod';
import { citySummary } from './cities.ts';
import { type Page, pageQuery } from './core/endpoint.ts';
import { id, searchText } from './core/values.ts';
import { field } from './fields.ts';
import { tradeId } from './trades.ts';

export const maxRadiusKm = 250;

const radiusKm = z.coerce.number<number | string>().int().min(0).max(maxRadiusKm);

export const searchQuery = pageQuery.extend({
  q: searchText.default(''),
  tradeId: tradeId.optional(),
  field: field.optional(),
  cityId: id.optional(),
  /** 0 is the city alone, which is the default for `cityId`. */
  radiusKm: radiusKm.optional(),
});

/** The filters read from the text. `without` is the text that removes one. */
const understood = z.object({
  trade: z.object({ tradeIds: z.array(z.string()), without: z.string() }).nullable(),
  place: z.object({ city: citySummary, radiusKm: z.number(), without: z.string() }).nullable(),
  /** Words that were left out, because nothing matched with them. */
  ignored: z.array(z.string()),
});
export type Understood = z.infer<typeof understood>;

export const reasonKinds = [
  'name',
  'trade',
  'city',
  'owner',
  'team',
  'skill',
  'credit',
  'work',
  'career',
  'bio',
  'text',
] as const;

/** Where a result holds what was sought. For a trade, the text is its id. */
const reason = z.object({ kind: z.enum(reasonKinds), text: z.string() });
export type Reason = z.infer<typeof reason>;

export const explained = {
  reasons: z.array(reason),
  /** From the city that was searched around. */
  distanceKm: z.number().nullable(),
};
export type Explained = z.infer<z.ZodObject<typeof explained>>;

export type Results<Item> = Page<Item> & { understood: Understood };

export function resultsOf<Item extends z.ZodType>(item: Item): z.ZodType<Results<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable(), understood });
}
