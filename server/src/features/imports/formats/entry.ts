import { type Phrase, type PhraseValues, translate } from '@coulisses/contract/core/language';
import type { ListingContent } from '@coulisses/contract/opportunities';
import type { Topic } from './headings.ts';

/** Something that a source says, with its own name for it, such as a column's heading. */
interface Statement {
  label: string;
  text: string;
  /** It was found in the description, and so is not lost if it cannot be understood. */
  inDescription?: true;
}

/** One listing as its source words it, in any format. */
export interface Entry {
  label: Phrase;
  says: Partial<Record<Topic, Statement>>;
  /** The source's own name for it, which outlasts changes. */
  id?: string;
  categories?: string[];
  /** The document that it was found in is itself a page for people to read. */
  isPage?: true;
  /** Given by another Coulisses page or feed, so that nothing needs guessing. */
  exact?: ListingContent;
  fault?: Phrase;
}

export interface Entries {
  name?: string;
  entries: Entry[];
  ignoredColumns?: string[];
  ignoredSheets?: string[];
}

/** A message in every language, since it is stored before its reader is known. */
export function worded(phrase: Phrase, values?: PhraseValues): Phrase {
  return { en: translate(phrase, 'en', values), fr: translate(phrase, 'fr', values) };
}

export function nthListing(at: number): Phrase {
  return { en: `Listing ${at + 1}`, fr: `Offre ${at + 1}` };
}

export function statements(texts: Partial<Record<Topic, string>>): Entry['says'] {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([topic, text]) => (text?.trim() ? [[topic, { label: '', text: text.trim() }]] : [])),
  );
}

/** For quoting in a message or a list. */
export function excerpt(text: string, length: number = 60): string {
  const clean = text
    .slice(0, length)
    .replace(/\p{Cc}+/gu, ' ')
    .toWellFormed();
  return text.length > length ? `${clean}…` : clean;
}
