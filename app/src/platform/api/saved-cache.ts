import type { InfiniteData, Query, QueryCache } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Under the 24 days that a timer can count. */
export const keptMs = 14 * 24 * 60 * 60 * 1000;
/** Android cannot read back a stored value of 2 MB, and a browser gives the whole site 5. */
export const mostCharacters = 600_000;
const mostPages = 3;
const mostEntries = 150;

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Writes as much of the cache as fits: what the app opens on first, and then whatever was loaded last. */
export function serialiseCache({ clientState, ...envelope }: PersistedClient): string {
  const candidates = clientState.queries
    .filter((query) => opensTheApp(query) || query.state.dataUpdatedAt > envelope.timestamp - keptMs)
    .sort((a, b) => Number(opensTheApp(b)) - Number(opensTheApp(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: SavedQuery[] = [];
  let room = mostCharacters;
  for (const query of candidates) {
    const saved = asSaved(query);
    const { length } = JSON.stringify(saved);
    if (length > mostCharacters / 4) continue;
    if (length > room) break;
    room -= length;
    queries.push(saved);
  }
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } } satisfies PersistedClient);
}

/** A read with no id and no filter: the person, the feed, the opportunities, the conversations. */
function opensTheApp({ queryKey: [, params, query] }: SavedQuery): boolean {
  return [params, query].every((part) => Object.values(part ?? {}).every((value) => !value));
}

/** The next launch reads it again, however soon it comes. A failure is left out: axios puts the access token in it. */
function asSaved({ state, ...query }: SavedQuery): SavedQuery {
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchFailureCount: 0 } as const;
  return { ...query, state: { ...state, ...settled, isInvalidated: true, data: newestPart(state.data) } };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Pages run from the newest. A bare list is a conversation, which runs from the oldest. */
function newestPart(data: unknown): unknown {
  if (isPaged(data)) return { pages: data.pages.slice(0, mostPages), pageParams: data.pageParams.slice(0, mostPages) };
  return Array.isArray(data) ? data.slice(-mostEntries) : data;
}

/** Empties a read that the server refused and those under it, such as a profile's posts, so that no outage brings them back. */
export function forgetWithheld(cache: QueryCache, { queryKey: [path, params] }: Pick<Query, 'queryKey'>): void {
  for (const query of cache.getAll()) {
    const [otherPath, otherParams] = query.queryKey;
    const under = `${otherPath}/`.startsWith(`${path}/`) && JSON.stringify(otherParams) === JSON.stringify(params);
    if (under) query.setState({ data: undefined, dataUpdatedAt: 0, status: query.state.error ? 'error' : 'pending' });
  }
}
