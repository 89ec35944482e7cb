import { type Palette, palettes } from '@coulisses/contract/core/look';
import {
  mdiCalendarBlank,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClockOutline,
  mdiClose,
  mdiKeyboardOutline,
  mdiPencilOutline,
} from '@mdi/js';
import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, type MD3Theme, PaperProvider, useTheme } from 'react-native-paper';
import { fonts } from '@/platform/native/fonts';
import { Icon } from './Icon';
import { SchemeContext } from './theme';

/** The icons that Paper and its date picker ask for by name. Drawing them spares an icon font of 1.3 MB. */
const paperIcons: Record<string, string> = {
  'calendar-blank': mdiCalendarBlank,
  'chevron-down': mdiChevronDown,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  'chevron-up': mdiChevronUp,
  'clock-outline': mdiClockOutline,
  close: mdiClose,
  'keyboard-outline': mdiKeyboardOutline,
  'pencil-outline': mdiPencilOutline,
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Icon path={paperIcons[name] ?? ''} size={size} color={color} />
  ),
};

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

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const dark = useColorScheme() === 'dark';
  const scheme = dark ? 'dark' : 'light';
  const colors = palettes[scheme];
  // Paper's default. Importing one of its themes by name would bundle all of Paper.
  const base = useTheme();
  const themes = useMemo(() => {
    const { accent, background, ink, hairline } = colors;
    const navigation = {
      primary: accent,
      background,
      card: background,
      text: ink,
      border: hairline,
      notification: accent,
    };
    return {
      paper: { ...paperTheme(base, colors), dark },
      navigation: { ...DefaultTheme, dark, colors: navigation },
    };
  }, [base, dark, colors]);
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={themes.paper} settings={paperSettings}>
        <StatusBar style="auto" />
        <NavigationTheme value={themes.navigation}>{children}</NavigationTheme>
      </PaperProvider>
    </SchemeContext>
  );
}
