import { useIsFocused } from 'expo-router';

export function useIsOnTop(): boolean {
  return useIsFocused();
}

/** A phone draws on a thread of its own, so there is nothing to wait for. */
export function afterPaint(work: () => void): void {
  work();
}
