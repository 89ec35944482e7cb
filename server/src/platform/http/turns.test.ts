import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { takeTurns } from './turns.ts';

test('reads start eight a turn, oldest first, and no write waits behind them', async () => {
  const server = Fastify();
  onTestFinished(() => server.close());
  takeTurns(server);
  const turns: string[][] = [];
  let current: string[] | undefined;
  server.all<{ Params: { name: string } }>('/:name', async ({ params }) => {
    if (!current) {
      current = [];
      turns.push(current);
      process.nextTick(() => {
        current = undefined;
      });
    }
    current.push(params.name);
    return '';
  });
  await server.ready();

  const reads = Array.from({ length: 20 }, (_, index) => `read${index}`);
  const writes = Array.from({ length: 10 }, (_, index) => `write${index}`);
  await Promise.all([
    ...reads.map((name) => server.inject(`/${name}`)),
    ...writes.map((name) => server.inject().put(`/${name}`)),
  ]);

  expect(turns).toEqual([[...writes, ...reads.slice(0, 8)], reads.slice(8, 16), reads.slice(16)]);
});
