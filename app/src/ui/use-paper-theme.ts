import { type Palette, palettes } from '@coulisses/contract/core/look';
import { useContext, useMemo } from 'react';
import { configureFonts, type MD3Theme, useTheme } from 'react-native-paper';
import { fonts } from '@/platform/native/fonts';
import { SchemeContext } from './theme';

/** Every Material role gets one of our colours, so that none of Paper's purple is left. */
function paperTheme(
  base: MD3Theme,
  { background, surface, ink, muted, hairline, accent, onAccent }: Palette,
): MD3Theme {
  const roles = ['Primary', 'Secondary', 'Tertiary', 'Error'].flatMap((role) => [
    [role.toLowerCase(), accent],
    [`on${role}`, onAccent],
    [`${role.toLowerCase()}Container`, hairline],
    [`on${role}Container`, ink],
  ]);
  const levels = { level1: surface, level2: surface, level3: surface, level4: surface, level5: surface };
  return {
    ...base,
    roundness: 2.5,
    fonts: configureFonts({ config: { ...fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...Object.fromEntries(roles),
      background,
      onBackground: ink,
      surface,
      onSurface: ink,
      surfaceVariant: hairline,
      onSurfaceVariant: muted,
      surfaceDisabled: `${ink}1f`,
      onSurfaceDisabled: `${ink}61`,
      outline: muted,
      outlineVariant: hairline,
      inverseSurface: ink,
      inverseOnSurface: background,
      inversePrimary: background,
      backdrop: 'rgba(20, 18, 17, 0.55)',
      elevation: { level0: 'transparent', ...levels },
    },
  };
}

/** Given to each of Paper's parts. A provider above the whole app would load Paper at launch. */
export function usePaperTheme(): MD3Theme {
  const scheme = useContext(SchemeContext);
  // Paper's default. Importing one of its themes by name would bundle all of Paper.
  const base = useTheme();
  return useMemo(() => ({ ...paperTheme(base, palettes[scheme]), dark: scheme === 'dark' }), [base, scheme]);
}
