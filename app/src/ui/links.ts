import { tokenize } from 'linkifyjs';

export interface Stretch {
  text: string;
  /** Where it starts in the whole text. */
  at: number;
  /** Always http or https. */
  href?: string;
}

// Inclusive French ("technicien.ne", "invité.es") ends in real top-level domains, so a bare name needs more.
const plainlyAnAddress = /^(https?:\/\/|www\.)|^[^:]+(\/|\.(com|org|net|fr|be|ch|ca|uk|eu|art|io)$)/i;

/** Cuts a text into its web addresses and what lies between them. */
export function splitOnLinks(text: string): Stretch[] {
  // Most texts hold none, and the tokeniser is slow to set up.
  if (!/\.\S|:\/\//.test(text)) return text ? [{ text, at: 0 }] : [];
  return tokenize(text).map((token) => {
    const stretch = { text: token.toString(), at: token.startIndex() };
    const href = token.t === 'url' && plainlyAnAddress.test(stretch.text) ? token.toHref('https') : '';
    return /^https?:\/\//i.test(href) ? { ...stretch, href } : stretch;
  });
}
