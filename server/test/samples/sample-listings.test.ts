import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { confirm, preview } from '../imports.ts';
import { test } from '../world.ts';

const folder = join(process.env.SAMPLES_DIR, 'listings');

test('each of the feed’s 350 items is imported or skipped with a reason, with no markup in its text', async ({
  world,
}) => {
  const admin = await world.admin();
  const previewed = await preview(admin, readFileSync(join(folder, 'research_computing.rss')));
  const { rows } = previewed;
  const skipped = rows.filter(({ problem }) => problem).length;

  expect(rows).toHaveLength(350);
  expect(rows.filter(({ problem }) => problem && !/^(The place “|Title: )/.test(problem))).toEqual([]);
  expect(skipped).toBeLessThan(90);
  expect(rows.filter(({ title, description }) => /<\/?[a-z]+[ >]|&#?\w+;/i.test(title + description))).toEqual([]);
  expect(rows.slice(0, 2).map(({ city }) => city.name)).toEqual(['New York', 'Waterville']);
  expect(await confirm(admin, previewed)).toEqual({ published: 350 - skipped, updated: 0, skipped });
});

test('each of schema.org’s examples is imported, with no deadline invented', async ({ world }) => {
  const admin = await world.admin();
  const files = globSync(join(folder, 'schemaorg_*.html'));
  expect(files).toHaveLength(12);
  for (const file of files) {
    const previewed = await preview(admin, readFileSync(file));
    expect.soft(previewed.rows, file).toMatchObject([{ title: expect.stringMatching(/\w/), deadline: null }]);
    expect.soft((await confirm(admin, previewed)).skipped, file).toBe(0);
  }
});
