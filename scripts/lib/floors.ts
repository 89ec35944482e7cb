import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fail, root } from './terminal.mjs';

/** The server's features, lowest first. A feature imports only from floors below its own. */
const floors = [
  ['visibility', 'word-filter'],
  ['trades', 'cities', 'sessions'],
  ['summaries', 'sockets'],
  ['uploads', 'notifications', 'search-index', 'timelines'],
  ['profiles'],
  ['organisations'],
  ['projects'],
  ['follows', 'opportunities', 'events', 'availability'],
  ['posts', 'applications', 'orders', 'messages', 'imports'],
  ['feed', 'search', 'onboarding', 'hiring', 'door', 'blocks', 'alerts', 'resumes'],
  ['saved', 'portfolios'],
  ['moderation'],
  ['erasure'],
  ['account'],
];

function floorOf(feature: string): number {
  const floor = floors.findIndex((features) => features.includes(feature));
  return floor >= 0 ? floor : fail(`Give the feature “${feature}” a floor in scripts/lib/floors.ts.`);
}

export function checkFloors(): void {
  const folder = join(root, 'server/src/features');
  const faults = globSync('*/*.{ts,tsx}', { cwd: folder, exclude: ['**/*.test.ts'] }).flatMap((file) => {
    const floor = floorOf(file.split('/')[0] ?? '');
    return [...readFileSync(join(folder, file), 'utf8').matchAll(/from '\.\.\/([\w-]+)\//g)]
      .filter(([, imported = '']) => floorOf(imported) >= floor)
      .map(([, imported]) => `server/src/features/${file} imports “${imported}”, which is not on a lower floor.`);
  });
  if (faults.length > 0) fail(faults.join('\n'));
}
