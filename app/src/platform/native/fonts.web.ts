import type { Fonts } from './fonts';

export const fonts: Fonts = {
  regular: { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: '400' },
  semibold: { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: '600' },
  display: { fontFamily: 'Fraunces, Georgia, serif', fontWeight: '600' },
};

/** `fonts.css` loads them, without holding up the first screen. */
export async function loadFonts(): Promise<void> {}
