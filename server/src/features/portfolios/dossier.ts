import type { ProfileLink } from '@coulisses/contract/profiles';
import type { Image } from '@coulisses/contract/uploads';

/** A person's work, or an organisation's project. */
export interface Piece {
  id: string;
  title: string;
  year: number;
  /** The person's role in it, or the project's field. */
  caption: string;
  description: string;
  link: string | null;
  images: Image[];
}

export interface Line {
  when: string;
  title: string;
  detail: string;
  description?: string;
  /** The word that says so, when someone else has confirmed it. */
  confirmed?: string;
  href?: string;
}

export interface Chapter {
  title: string;
  lines?: Line[];
  /** Instead of lines, for a list such as skills. */
  words?: string[];
}

/**
 * What a public page and a CV are both set from, already in the reader's language.
 * It names no other person: they have not chosen to be public.
 */
export interface Dossier {
  kind: 'person' | 'organisation';
  name: string;
  /** A person's trade, or an organisation's fields. */
  calling: string;
  city: string;
  about: string;
  pictureId: string | null;
  links: ProfileLink[];
  piecesTitle: string;
  pieces: Piece[];
  chapters: Chapter[];
}

export const filled = (chapters: Chapter[]): Chapter[] =>
  chapters.filter(({ lines, words }) => (lines ?? words ?? []).length > 0);

export const pieceLine = ({ year, title, caption, description }: Piece): Line => ({
  when: String(year),
  title,
  detail: caption,
  description,
});

/** As one would print it. */
export const plainAddress = (url: string): string => url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
