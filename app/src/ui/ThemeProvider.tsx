import { palettes } from '@coulisses/contract/core/look';
import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const navigation = useMemo(() => {
    const { accent, background, ink, hairline } = palettes[scheme];
    const colors = { primary: accent, background, card: background, text: ink, border: hairline, notification: accent };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style="auto" />
      <NavigationTheme value={navigation}>{children}</NavigationTheme>
    </SchemeContext>
  );
}
