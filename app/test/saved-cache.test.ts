import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { forgetWithheld, keptMs, mostCharacters, serialiseCache } from '@/platform/api/saved-cache';

const now = Date.parse('2027-01-15T10:00:00Z');
const profileKey = (id) => ['/users/:id', { id }, {}];

function save(client) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: ({ state }) => state.data !== undefined });
  return serialiseCache({ timestamp: now, buster: '1', clientState });
}
const savedQueries = (client) => JSON.parse(save(client)).clientState.queries;

test('past its size the cache keeps what the app opens on, and then what was loaded last', () => {
  const client = new QueryClient();
  client.setQueryData(['/me', {}, {}], { id: 'me' }, { updatedAt: now - keptMs - 1 });
  for (let index = 0; index < 1000; index += 1) {
    client.setQueryData(profileKey(`p${index}`), { bio: 'é'.repeat(2000) }, { updatedAt: now - 1000 + index });
  }

  const keys = savedQueries(client).map(({ queryKey }) => queryKey);

  expect(save(client).length).toBeLessThan(mostCharacters * 1.01);
  expect(keys.slice(0, 3)).toEqual([['/me', {}, {}], profileKey('p999'), profileKey('p998')]);
  expect(keys.length).toBeGreaterThan(200);
});

test('a profile not seen for two weeks is dropped, and a long list keeps its first three pages', () => {
  const client = new QueryClient();
  const pageParams = [null, 'b', 'c', 'd', 'e'];
  client.setQueryData(profileKey('old'), {}, { updatedAt: now - keptMs - 1 });
  client.setQueryData(['/feed', {}, {}, 'pages'], { pages: [1, 2, 3, 4, 5], pageParams }, { updatedAt: now });

  expect(savedQueries(client)).toMatchObject([{ state: { data: { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] } } }]);
});

test('what was read a moment before closing is read again at the next launch', () => {
  const client = new QueryClient();
  client.setQueryData(profileKey('p'), {}, { updatedAt: now });

  expect(savedQueries(client)).toMatchObject([{ state: { isInvalidated: true } }]);
});

test('a long conversation keeps its last 150 messages', () => {
  const client = new QueryClient();
  const thread = Array.from({ length: 2000 }, (_, index) => ({ seq: index + 1, text: 'a'.repeat(200) }));
  client.setQueryData(['/conversations/:id/messages', { id: 'c' }, 'thread'], thread, { updatedAt: now });

  expect(savedQueries(client)[0].state.data).toEqual(thread.slice(1850));
});

test('a failed reload leaves its data in the cache, and not its request', async () => {
  const client = new QueryClient();
  const queryKey = ['/feed', {}, {}];
  client.setQueryData(queryKey, 'yesterday');
  const timeout = Object.assign(new Error('timeout'), { config: { headers: { Authorization: 'Bearer secret' } } });
  await client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(timeout) });

  expect(savedQueries(client)).toMatchObject([{ state: { data: 'yesterday', status: 'success' } }]);
  expect(save(client)).not.toContain('secret');
});

test('a refusal empties that read and those under it, and no other', () => {
  const client = new QueryClient();
  const others = [profileKey('b'), ['/users', {}, {}]];
  for (const key of [profileKey('a'), ['/users/:id/posts', { id: 'a' }, {}, 'pages'], ...others]) {
    client.setQueryData(key, 'text', { updatedAt: now });
  }

  forgetWithheld(client.getQueryCache(), { queryKey: profileKey('a') });

  expect(new Set(savedQueries(client).map(({ queryKey }) => queryKey))).toEqual(new Set(others));
});
