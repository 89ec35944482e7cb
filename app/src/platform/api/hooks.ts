import type { Endpoint, Page, Reply, Request, RequestArguments } from '@coulisses/contract/core/endpoint';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useIsOnTop } from '../native/screen-stage';
import { newId } from '../new-id';
import { callUntyped } from './client';
import type { AnyRequest } from './http';

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number | ((query: { state: { data: unknown } }) => number);
  /** Keeps showing the last result while a new one loads, as a search should. */
  keepPrevious?: boolean;
}

export type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;
export type PagedResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function keyOf(endpoint: Endpoint, { params = {}, query = {} }: AnyRequest = {}): QueryKey {
  return [endpoint.path, params, query];
}

export function pagesKeyOf(endpoint: Endpoint, request?: AnyRequest): QueryKey {
  return [...keyOf(endpoint, request), 'pages'];
}

/** A screen under another neither renders nor fetches; it catches up when it is back on top. */
function useReading(given: unknown): [AnyRequest, Omit<ReadOptions, 'keepPrevious'>] {
  const { params, query, keepPrevious, ...options } = (given ?? {}) as AnyRequest & ReadOptions;
  const shared = { subscribed: useIsOnTop(), placeholderData: keepPrevious ? keepPreviousData : undefined };
  return [
    { params, query },
    { ...options, ...shared },
  ];
}

export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[given]: RequestArguments<E, ReadOptions>
): UseQueryResult<Reply<E>> {
  const [request, options] = useReading(given);
  return useQuery({
    ...options,
    queryKey: keyOf(endpoint, request),
    queryFn: ({ signal }) => callUntyped(endpoint, { ...request, signal }),
  });
}

export function usePages<E extends Endpoint>(
  endpoint: E,
  ...[given]: RequestArguments<E, ReadOptions>
): PagedResult<ItemOf<E>> {
  const [request, options] = useReading(given);
  return useInfiniteQuery({
    ...options,
    queryKey: pagesKeyOf(endpoint, request),
    queryFn: ({ signal, pageParam: cursor }) =>
      callUntyped(endpoint, { ...request, query: { ...request.query, cursor }, signal }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function itemsOf<Item>(loaded: InfiniteData<Page<Item>> | undefined): Item[] {
  return loaded?.pages.flatMap(({ items }) => items) ?? [];
}

/** Reloads a list from its first page alone, where `refetch` would read every loaded page again. */
export function useRestart(list: PagedResult<unknown>): () => Promise<unknown> {
  const cache = useQueryClient();
  return () => {
    cache.setQueriesData<InfiniteData<unknown>>(
      { predicate: ({ state }) => state.data === list.data },
      (loaded) => loaded && { pages: loaded.pages.slice(0, 1), pageParams: loaded.pageParams.slice(0, 1) },
    );
    return list.refetch();
  };
}

export interface WriteOptions<E extends Endpoint> {
  onSuccess?(reply: Reply<E>): unknown;
  onError?(error: Error): void;
}

/** After a write, everything cached is stale: the screen on top reloads, and the others do when they return. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError }: WriteOptions<E> = {},
): UseMutationResult<Reply<E>, Error, Request<E>> {
  const cache = useQueryClient();
  // Kept until a success, so that trying again after a lost reply cannot create the thing twice.
  const key = useRef<string>(undefined);
  return useMutation({
    mutationFn(request: Request<E>) {
      key.current ??= newId();
      return callUntyped(endpoint, { ...(request as AnyRequest), idempotencyKey: key.current });
    },
    async onSuccess(reply) {
      key.current = undefined;
      await cache.invalidateQueries({ refetchType: 'none' });
      await onSuccess?.(reply);
      await cache.refetchQueries({ type: 'active', stale: true });
    },
    onError(error) {
      // It may have been refused because the screen was out of date, or have timed out after succeeding.
      void cache.invalidateQueries();
      onError?.(error);
    },
  });
}
