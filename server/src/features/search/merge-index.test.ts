import { deleteAccount } from '@coulisses/contract/account';
import { searchPeople } from '@coulisses/contract/search';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { onPostgres, test } from '../../../test/world.ts';
import { hour } from '../../platform/clock.ts';

test.skipIf(onPostgres)('each hour the index becomes one segment, and finds the same people', async ({ world }) => {
  const { db } = world.services.database.read();
  const segments = async () => (await sql`select distinct segid from searchText_idx`.execute(db)).rows.length;
  const [leaver, ...people] = await times(7, () => world.member({ displayName: 'Ysolde Kervella' }));
  await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect(await segments()).toBeGreaterThan(1);

  world.travel(hour);
  await world.runJobs();

  expect(await segments()).toBe(1);
  const { items } = await people[0].call(searchPeople, { query: { q: 'kervel' } });
  expect(idsOf(items).sort()).toEqual(idsOf(people).sort());
});
