import { getMe } from '@coulisses/contract/account';
import { suspended } from '@coulisses/contract/core/problem';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache as Queries, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
  persistQueryClientRestore,
} from '@tanstack/react-query-persist-client';
import { AxiosError } from 'axios';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { accountStorage } from '../session/account-storage';
import type { Session } from '../session/session';
import { isRefusal, isWithheld, Refused } from './api-error';
import { forgetWithheld, keptMs, serialiseCache } from './saved-cache';

/** Raise it when a reply changes shape, so that no screen meets the old one. */
const cacheVersion = '1';

/** Ten seconds is long enough to wait for the message. */
function timedOut(error: Error): boolean {
  return error instanceof AxiosError && error.code === AxiosError.ECONNABORTED;
}

function cacheFor(session: Session | undefined): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const queryCache: Queries = new Queries({
    onError(error, query) {
      if (isWithheld(error)) forgetWithheld(queryCache, query);
      if (isRefusal(error, suspended)) void client.invalidateQueries({ queryKey: [getMe.path] });
    },
  });
  const client: QueryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: keptMs,
        staleTime: 2000,
        retry: (failures, error) => failures < 1 && !(error instanceof Refused) && !timedOut(error),
      },
      // By default a write made offline would wait, and be sent later without anyone asking.
      mutations: { networkMode: 'always' },
    },
  });
  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: session && accountStorage(session),
        key: 'cache',
        serialize: serialiseCache,
      }),
      maxAge: keptMs,
      buster: cacheVersion,
      dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    },
  };
}

/** A copy that nothing refreshes or saves. */
export async function readSavedCache(session: Session): Promise<QueryClient> {
  const { client, persistOptions } = cacheFor(session);
  await persistQueryClientRestore({ ...persistOptions, queryClient: client });
  return client;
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
