import { IntlMessageFormat } from 'intl-messageformat';

export const languages = ['en', 'fr'] as const;
export type Language = (typeof languages)[number];

/** One ICU message in every language, so that the compiler finds a missing translation. */
export type Phrase = Record<Language, string>;
export type PhraseValues = Record<string, string | number>;

/** The locale that dates and numbers follow in each language. */
export const locales: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const compiled = new Map<string, IntlMessageFormat>();

export function translate(phrase: Phrase, language: Language, values?: PhraseValues): string {
  const source = language === 'fr' ? keepPunctuationAttached(phrase.fr) : phrase.en;
  if (!values) return source;
  const key = language + source;
  const format = compiled.get(key) ?? new IntlMessageFormat(source, locales[language], undefined, { ignoreTag: true });
  compiled.set(key, format);
  return String(format.format(values));
}

/** French sets a space before high punctuation and inside quotes; a line must not break there. */
function keepPunctuationAttached(source: string): string {
  return source.replace(/ ([:;?!»])/g, '\u00a0$1').replace(/« /g, '«\u00a0');
}

/** The first supported language among tags such as `fr-CA`, else English. */
export function preferredLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const [primary] = tag
      .trim()
      .toLowerCase()
      .split(/[^a-z]/);
    const match = languages.find((language) => language === primary);
    if (match) return match;
  }
  return 'en';
}
