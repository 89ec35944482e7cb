import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { flip } from '@/platform/api/switches';

const queryKey = ['post'];

function setUp(accountId) {
  const session = { accountId, ended: false };
  const cache = new QueryClient();
  cache.setQueryData(queryKey, false);
  const requests = [];
  const bravo = {
    key: 'bravo',
    send: (on) => new Promise((resolve) => requests.push({ on, answer: () => resolve(on) })),
    store: (on) => cache.setQueryData(queryKey, on),
  };
  return { session, cache, requests, tap: () => flip(session, cache, bravo, cache.getQueryData(queryKey)) };
}

test('a read that left before a tap, and lands after its answer, does not undo it', async () => {
  const { cache, requests, tap } = setUp('slow-read');
  const read = Promise.withResolvers();
  const reading = cache.fetchQuery({ queryKey, queryFn: () => read.promise });

  const tapping = tap();
  requests[0].answer();
  await vi.waitFor(() => expect(cache.getQueryData(queryKey)).toBe(true));
  read.resolve(false);
  await Promise.all([reading, tapping]);

  expect(cache.getQueryData(queryKey)).toBe(true);
});

test('a tap still waiting at sign-out is not sent in the next person’s name', async () => {
  const { session, requests, tap } = setUp('leaver');
  const taps = [tap(), tap()];

  session.ended = true;
  requests[0].answer();
  await Promise.all(taps);

  expect(requests.map(({ on }) => on)).toEqual([true]);
});
