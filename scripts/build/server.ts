import { globSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { root } from '../lib/terminal.mjs';

const shipped = { cli: 'server/src/cli.ts', 'seed-demo': 'server/src/demo/seed.ts' };

/** A bundle, because Node strips neither JSX nor the types of an installed package. */
export async function buildServer(outdir: string, programs: Record<string, string> = shipped): Promise<void> {
  rmSync(outdir, { recursive: true, force: true });
  const threads = globSync('server/src/**/*-thread.ts', { cwd: root });
  await build({
    absWorkingDir: root,
    entryPoints: {
      ...programs,
      ...Object.fromEntries(threads.map((path) => [basename(path, '.ts'), path])),
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(manifest.dependencies),
  });
}
