import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';

export type Fonts = Record<'regular' | 'semibold' | 'display', { fontFamily: string; fontWeight: '400' | '600' }>;

// Each file is a family of its own. Asking for a weight as well would make Android thicken it.
export const fonts: Fonts = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '400' },
  display: { fontFamily: 'Fraunces_600SemiBold', fontWeight: '400' },
};

export function loadFonts(): Promise<void> {
  return loadAsync({ Inter_400Regular, Inter_600SemiBold, Fraunces_600SemiBold });
}
