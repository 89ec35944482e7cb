import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useOptionalMe } from '@/platform/session/use-me';

const stillOpen = /^\/(sanctions|settings\/data|settings\/delete)(\/|$)/;

/** Keeps a suspended account on the few screens that the server still answers, and says whether it is one. */
export function useSuspension(): boolean {
  const suspended = useOptionalMe()?.suspended ?? false;
  const path = usePathname();
  useEffect(() => {
    if (suspended && !stillOpen.test(path)) router.replace('/sanctions');
  }, [suspended, path]);
  return suspended;
}
