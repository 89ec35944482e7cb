// Run by scripts/tasks/write-fixture.ts. It is a test only because the scene needs Vitest.
import { readdir, readFile, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { exportMyData } from '@coulisses/contract/account';
import manifest from '../../../package.json' with { type: 'json' };
import { writeArchive } from '../../src/operations/archive.ts';
import { jsonEntry } from '../../src/operations/entries.ts';
import { leaveTraces } from '../personal-data/scene.ts';
import { test } from '../world.ts';

test('writes the fixture', async ({ world }) => {
  const { person, written } = await leaveTraces(world);
  const exported = JSON.stringify(await person.call(exportMyData)).toLowerCase();
  const record = {
    now: world.now(),
    refreshToken: (await person.tokens()).refreshToken,
    name: person.displayName,
    exported: Object.values(written).filter((marker) => exported.includes(marker.toLowerCase())),
  };
  await world.stop();

  const { DATA_DIR } = world.settings;
  async function* entries() {
    yield jsonEntry('record.json', record);
    for (const entry of await readdir(DATA_DIR, { recursive: true, withFileTypes: true })) {
      const name = relative(DATA_DIR, join(entry.parentPath, entry.name));
      if (entry.isFile() && !name.startsWith('mail/')) yield { name, bytes: await readFile(join(DATA_DIR, name)) };
    }
  }
  const path = join(import.meta.dirname, 'fixtures', `${manifest.version}.tar.gz`);
  await rm(path, { force: true });
  await writeArchive(path, entries());
});
