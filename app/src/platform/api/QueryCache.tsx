import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { accountStorage } from '../session/account-storage';
import type { Session } from '../session/session';
import { isWithheld, Refused } from './api-error';

/** Under the 24 days that a timer can count. */
const keptMs = 14 * 24 * 60 * 60 * 1000;
/** Raise it when a reply changes shape, so that no screen meets the old one. */
const cacheVersion = '1';

function cacheFor(session: Session | undefined): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: keptMs,
        staleTime: 2000,
        retry: (failures, error) => failures < 1 && !(error instanceof Refused),
      },
      // By default a write made offline would wait, and be sent later without anyone asking.
      mutations: { networkMode: 'always' },
    },
  });
  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({ storage: session && accountStorage(session), key: 'cache' }),
      maxAge: keptMs,
      buster: cacheVersion,
      dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isWithheld(state.error) },
    },
  };
}

/** Each session has a cache of its own, so that a late reply for one person has nowhere to land for the next. */
export function QueryCache({ session, children }: PropsWithChildren<{ session: Session | undefined }>): ReactNode {
  const cache = useMemo(() => cacheFor(session), [session]);
  return (
    <PersistQueryClientProvider key={session?.accountId} {...cache}>
      {children}
    </PersistQueryClientProvider>
  );
}
