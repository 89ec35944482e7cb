import { usePathname } from 'expo-router';
import { useState } from 'react';
import { tabOf } from './tab-of';

/** A pushed screen belongs to the tab that it was opened from. */
export function useCurrentTab(): string {
  const path = usePathname();
  const [current, setCurrent] = useState(() => tabOf(path));
  if (path !== current && path === tabOf(path)) setCurrent(path);
  return current;
}
