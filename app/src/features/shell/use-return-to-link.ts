import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

const entrances = /^\/(welcome|sign-in|onboarding|terms|$)/;
const openedAt = getLinkingURL()?.replace(/^(https?:\/\/[^/]+|coulisses:\/)/, '') ?? '';

// Outside React, because signing in mounts the whole tree anew.
let link = /^\/\w/.test(openedAt) && !entrances.test(openedAt) ? openedAt : undefined;
let turnedAway = false;

/** Someone who opens a link and has to sign in first still arrives where it led. */
export function useReturnToLink(admitted: boolean): void {
  useEffect(() => {
    turnedAway ||= !admitted;
    if (!admitted) return;
    if (turnedAway && link) router.navigate(link);
    link = undefined;
  }, [admitted]);
}
