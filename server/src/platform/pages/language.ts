import { type Language, languages } from '@coulisses/contract/core/language';
import type { FastifyRequest } from 'fastify';
import { languageOf } from '../http/mount.ts';

export const languageCookie = 'lang';

/** The language that the address asks for, as `?lang=fr`. */
export function chosenLanguage(request: FastifyRequest): Language | undefined {
  return languages.find((language) => language === (request.query as { lang?: unknown }).lang);
}

/** What the address asks for, or the reader chose before, or their browser prefers. */
export function pageLanguage(request: FastifyRequest): Language {
  const remembered = languages.find((language) => language === request.cookies?.[languageCookie]);
  return chosenLanguage(request) ?? remembered ?? languageOf(request);
}
