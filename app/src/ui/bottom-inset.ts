import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Whether something under the screen, such as the tab bar, already keeps it clear of the home bar. */
export const AboveHomeBar = createContext(false);

/** The room that a screen must leave at its foot. A modal covers the tab bar, and so takes the window's own inset. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(AboveHomeBar) ? 0 : bottom;
}
