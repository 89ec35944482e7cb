import { router, unstable_useIsNavigating as useIsNavigating } from 'expo-router';
import { useState } from 'react';
import { create } from 'zustand';
import { afterPaint } from '@/platform/native/screen-stage';

/** A tab's address, `screen` for one that is pushed, or `back`. */
const useAsked = create<string | undefined>(() => undefined);

/** In a browser a screen's render holds up every paint, so the tap is answered before it starts. */
function move(to: string, navigate: () => void): void {
  if (useAsked.getState() === to) return;
  useAsked.setState(to);
  afterPaint(() => {
    useAsked.setState(undefined);
    navigate();
  });
}

export function openScreen(href: string): void {
  move('screen', () => router.push(href));
}

export function openTab(href: string): void {
  move(href, () => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href)));
}

/** A screen opened by its link has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `goBack` in answer to a tap. */
export function leaveScreen(): void {
  move('back', goBack);
}

/** Where a tap is leading, until the router has drawn it. */
export function usePendingMove(): string | undefined {
  const [held, setHeld] = useState<string>();
  const navigating = useIsNavigating();
  const pending = useAsked() ?? (navigating ? held : undefined);
  if (pending !== held) setHeld(pending);
  return pending;
}
