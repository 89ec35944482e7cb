const plainLetters: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** The words of a text as search compares them: no case, accents, ligatures or punctuation. */
export function foldWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|\u00ad/gu, '')
    .replace(/[œæøłßđðþıς]/g, (letter) => plainLetters[letter] ?? letter)
    .split(/(?:[^\p{L}\p{N}]|ʼ)+/u)
    .filter((word) => word !== '');
}

export function fold(text: string): string {
  return foldWords(text).join(' ');
}
