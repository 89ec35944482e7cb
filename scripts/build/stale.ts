import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, say } from '../lib/terminal.mjs';

interface Target {
  /** Under `dist`. */
  output: string;
  announce: string;
  inputs: string[];
  make(path: string): Promise<void> | void;
}

/** Makes a target unless its inputs are what they were when it was last made. */
export async function makeIfStale({ output, announce, inputs, make }: Target): Promise<void> {
  const path = join(root, 'dist', output);
  const stamp = `${path}.inputs`;
  const digest = createHash('sha256');
  for (const file of globSync(inputs, { cwd: root, exclude: ['**/*.test.*'] }).sort()) {
    if (statSync(join(root, file)).isFile()) digest.update(file).update(readFileSync(join(root, file)));
  }
  const fingerprint = digest.digest('hex');
  if (existsSync(path) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  say(announce);
  mkdirSync(join(root, 'dist'), { recursive: true });
  rmSync(stamp, { force: true });
  await make(path);
  writeFileSync(stamp, fingerprint);
}
