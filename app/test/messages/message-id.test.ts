import { randomBytes } from 'node:crypto';
import { sendMessage } from '@coulisses/contract/messages';
import { expect, onTestFinished, test, vi } from 'vitest';

vi.mock('expo-crypto', () => ({ getRandomBytes: (count) => randomBytes(count) }));

test('a message id is made with no global crypto, and the server’s rule accepts it', async () => {
  vi.stubGlobal('crypto', undefined);
  onTestFinished(() => vi.unstubAllGlobals());
  const { newId } = await import('@/platform/new-id');

  const ids = Array.from({ length: 100 }, () => newId());

  expect(new Set(ids).size).toBe(100);
  for (const id of ids) expect(sendMessage.body.parse({ id, text: 'Hello' }).id).toBe(id);
});
