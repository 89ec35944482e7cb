import { useIsFocused } from 'expo-router';
import { type ComponentType, createContext, startTransition, useContext, useEffect, useState } from 'react';

const OnTop = createContext(true);

/** Keeps a screen still while another opens. Left alone, the router renders every mounted screen again at each move. */
export function staged(Screen: ComponentType): ComponentType {
  const screen = <Screen />;
  return function Staged() {
    const focused = useIsFocused();
    const [onTop, setOnTop] = useState(focused);
    // Not `useDeferredValue`, whose second render can come before the browser has painted the first.
    useEffect(() => afterPaint(() => startTransition(() => setOnTop(focused))), [focused]);
    return <OnTop value={onTop}>{screen}</OnTop>;
  };
}

/** Follows the router's focus a paint later. */
export function useIsOnTop(): boolean {
  return useContext(OnTop);
}

/** Lets the browser show what has changed before work that will hold it up. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
