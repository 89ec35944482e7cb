import type { Dossier } from './dossier.ts';

/** For each chapter, and several times what a long CV has. */
const cvLimits = { entries: 100, characters: 15_000 };

/** A paragraph takes a whole line, however short it is. */
const charactersPerLine = 80;

const roomTakenBy = (text: string): number =>
  text.split('\n').reduce((sum, { length }) => sum + (length && Math.max(length, charactersPerLine)), 0);

/**
 * What a CV has room for, since a full profile would set over a hundred pages. A chapter keeps its first entries, and
 * their descriptions, each whole, until it has had its share.
 */
export function abridge(whole: Dossier): { dossier: Dossier; isAbridged: boolean } {
  let isAbridged = false;
  function shorten<Entry extends { description?: string }>(entries: Entry[]): Entry[] {
    isAbridged ||= entries.length > cvLimits.entries;
    let room = cvLimits.characters;
    return entries.slice(0, cvLimits.entries).map((entry) => {
      room -= roomTakenBy(entry.description ?? '');
      if (room >= 0 || !entry.description) return entry;
      isAbridged = true;
      return { ...entry, description: '' };
    });
  }
  const pieces = shorten(whole.pieces);
  const chapters = whole.chapters.map((chapter) => ({ ...chapter, lines: chapter.lines && shorten(chapter.lines) }));
  return { dossier: { ...whole, pieces, chapters }, isAbridged };
}
