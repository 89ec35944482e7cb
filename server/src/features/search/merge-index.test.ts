import { hash } from 'node:crypto';
import { deleteAccount } from '@coulisses/contract/account';
import { updateProfile } from '@coulisses/contract/profiles';
import { searchPeople } from '@coulisses/contract/search';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { findings, readFiles } from '../../../test/personal-data/storage.ts';
import { onPostgres } from '../../../test/storage.ts';
import { test } from '../../../test/world.ts';
import { hour } from '../../platform/clock.ts';

test.skipIf(onPostgres)('each hour the index becomes one segment, and finds the same people', async ({ world }) => {
  const { db } = world.services.database.read();
  const segments = async () => (await sql`select distinct segid from searchText_idx`.execute(db)).rows.length;
  const [renamed, ...people] = await times(7, () => world.member({ displayName: 'Ysolde Kervella' }));
  await renamed.call(updateProfile, { body: { displayName: 'Ysolde Morvan' } });
  expect(await segments()).toBeGreaterThan(1);

  world.travel(hour);
  await world.runJobs();

  expect(await segments()).toBe(1);
  const { items } = await people[0].call(searchPeople, { query: { q: 'kervel' } });
  expect(idsOf(items).sort()).toEqual(idsOf(people).sort());
});

test.skipIf(onPostgres)('no earlier bio of a deleted person stays in the files', async ({ world }) => {
  await world.member();
  for (const [round, length] of [1, 4, 18].entries()) {
    const person = await world.member();
    const words = Array.from({ length }, (_, at) => hash('sha256', `${round} ${at}`).slice(0, 24));
    await person.call(updateProfile, { body: { bio: words.join(' ') } });
    await person.call(updateProfile, { body: { bio: 'Rigger.' } });
    // The index shares the beginnings of words.
    const needles = words.map((word) => word.slice(8));
    expect(findings(await readFiles(world), needles)).not.toEqual([]);

    await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
    await world.runJobs();

    expect(findings(await readFiles(world), needles)).toEqual([]);
  }
});
