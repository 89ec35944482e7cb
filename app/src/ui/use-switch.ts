import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { flip, type Switch, useWish } from '@/platform/api/switches';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { currentSession } from '@/platform/session/session';
import { toast } from './toast';

const offline = { en: 'You are offline. Try again later.', fr: 'Vous êtes hors ligne. Réessayez plus tard.' };

export interface Shown {
  on: boolean;
  /** How many people have it on, the viewer included. */
  count: number;
}

/** A switch that answers at once. `stored` is what the cache holds, and the result is what to show. */
export function useSwitch<Reply>(definition: Switch<Reply>, stored: Shown): Shown & { toggle(): void } {
  const t = useTranslate();
  const cache = useQueryClient();
  const online = useIsOnline();
  const [session] = useState(currentSession);
  const on = useWish(session, definition.key) ?? stored.on;

  function fail(error: unknown): void {
    toast(messageFor(error, t));
    // It may have succeeded all the same, or its subject may be gone.
    void cache.invalidateQueries();
  }

  return {
    on,
    count: stored.count + Number(on) - Number(stored.on),
    toggle() {
      if (online) flip(session, cache, definition, stored.on).catch(fail);
      else toast(t(offline));
    },
  };
}
