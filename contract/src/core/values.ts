import * as z from 'zod';
import { currencies } from '../rules/money.ts';
import { fitsIn, normaliseText, textLength } from '../rules/text-length.ts';
import { required, saying } from './problem.ts';

export const id = z.string().regex(/^[\w-]{1,64}$/);

/** An instant in a reply, as ISO 8601. */
export const instant = z.string().meta({ format: 'date-time' });

export const year = z.int().min(1900).max(2100);

export const date = z.iso.date().refine((value) => value >= '1900' && value < '2101');

export const currency = z.enum(currencies);

/** Money, in minor units. */
export const amount = z
  .number()
  .refine(
    (value) => Number.isInteger(value) && value > 0 && value <= 1_000_000_000,
    saying({ en: 'Enter an amount, such as 220 or 12.50.', fr: 'Saisissez un montant, comme 220 ou 12,50.' }),
  );

// Databases refuse or mangle NUL and halves of surrogate pairs.
// biome-ignore lint/suspicious/noControlCharactersInRegex: these are what it looks for
const unstorable = /[\u0000-\u0008\u000e-\u001f\ud800-\udfff]/u;

// No script piles up this many accents on a letter, and normalising a pile takes time in the square of its height.
const accentPile = /[\p{M}\uff9e\uff9f]{31}/u;

const visible = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const phrases = {
  unstorable: {
    en: 'This contains a character that cannot be saved.',
    fr: 'Ce texte contient un caractère qui ne peut pas être enregistré.',
  },
  tooShort: { en: 'Write at least {min, number} characters.', fr: 'Écrivez au moins {min, number} caractères.' },
  tooLong: { en: 'Write at most {max, number} characters.', fr: 'Écrivez au plus {max, number} caractères.' },
  link: { en: 'Enter a web address, such as vimeo.com/name.', fr: 'Saisissez une adresse web, comme vimeo.com/nom.' },
  email: { en: 'Enter a valid e-mail address.', fr: 'Saisissez une adresse e-mail valide.' },
};

interface Length {
  min?: number;
  max: number;
}

function measured(tidy: (text: string) => string, { min = 0, max }: Length): z.ZodString {
  return z
    .string()
    .refine((value) => !accentPile.test(value), { ...saying(phrases.unstorable), abort: true })
    .overwrite(tidy)
    .refine((value) => fitsIn(value, max), { ...saying(phrases.tooLong, { max }), abort: true })
    .refine((value) => !unstorable.test(value), saying(phrases.unstorable))
    .refine((value) => min === 0 || visible.test(value), saying(required))
    .refine((value) => min <= 1 || textLength(value) >= min, saying(phrases.tooShort, { min }))
    .meta({ minLength: min, maxLength: max });
}

/** Text that keeps its line breaks. */
export function paragraphs(length: Length): z.ZodString {
  return measured(normaliseText, length);
}

/** Text on one line: a pasted line break or tab becomes a space. */
export function line(length: Length): z.ZodString {
  return measured(
    (value) =>
      normaliseText(value)
        .replace(/[\n\t\v\f\u0085\u2028\u2029]+/g, ' ')
        .trim(),
    length,
  );
}

export const searchText = z.string().max(200);

// Zod's own pattern refuses an ampersand before the @, and a top-level domain in Punycode.
const emailFormat = z
  .string()
  .max(254)
  .pipe(z.email({ pattern: /^[\w'+&-]+(\.[\w'+&-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/ }));
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .refine((value) => emailFormat.safeParse(value).success, saying(phrases.email));

// The length comes first: parsing a huge host name takes seconds.
const webAddressFormat = z
  .string()
  .max(2000)
  .pipe(z.url({ protocol: /^https?$/, hostname: /\./ }));

/** People leave the scheme out, and a phone's keyboard gives it a capital. */
function withScheme(typed: string): string {
  const scheme = /^[a-z][a-z\d+-]*:/i.exec(typed)?.[0] ?? '';
  return (scheme.toLowerCase() || 'https://') + typed.slice(scheme.length);
}

// What comes before an @ would pass for the site's name. It is also what a pasted e-mail address looks like.
const plainHost = /^https?:\/\/[^/\\?#@]+([/?#]|$)/;

/** An http or https address. */
export const webAddress = z
  .string()
  .trim()
  .overwrite(withScheme)
  .refine(
    (value) =>
      webAddressFormat.safeParse(value).success &&
      plainHost.test(value) &&
      !/\s/.test(value) &&
      !unstorable.test(value),
    saying(phrases.link),
  );

/** A list without repeats. */
export function setOf<Item extends z.ZodType<string>>(item: Item): z.ZodArray<Item> {
  return z.array(item).overwrite((items) => [...new Set(items)]);
}
