import { type Palette, palettes } from '@coulisses/contract/core/look';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions, type ViewStyle } from 'react-native';
import { fonts } from '@/platform/native/fonts';

export const margin = 20;
export const radius = 10;
export const touchTarget = 44;
export const columnWidth = 680;

export const typography = {
  title: { ...fonts.display, fontSize: 30, lineHeight: 36 },
  headline: { ...fonts.display, fontSize: 26, lineHeight: 32 },
  heading: { ...fonts.display, fontSize: 20, lineHeight: 26 },
  name: { ...fonts.display, fontSize: 18, lineHeight: 24 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { ...fonts.semibold, fontSize: 15, lineHeight: 22 },
  small: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  eyebrow: { ...fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

type Scheme = 'light' | 'dark';

/** Read once, by `ThemeProvider`: otherwise every line of text would listen to the system. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

export const deskWidth = 900;

/** At a desk: a side rail, and lists beside their details. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= deskWidth;
}

/** Makes a hook that gives a style sheet in the current scheme's colours. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  define: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(define(palettes[scheme]));
    return sheets[scheme];
  };
}
