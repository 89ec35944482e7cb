import { spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fail, onPath, root, say } from './terminal.mjs';

/**
 * The `bin` folder of a conda-forge package, installed under `.tools` on first use.
 * Undefined when there is neither micromamba nor conda to install it with.
 * @param {string} name
 * @param {string} spec
 */
export function condaPrograms(name, spec) {
  const prefix = join(root, '.tools', name);
  const stamp = join(prefix, '.installed');
  if (!existsSync(stamp)) {
    const conda = onPath('micromamba', 'mamba', 'conda');
    if (!conda) return undefined;
    say(`Installing ${spec} from conda-forge into .tools/${name}`);
    rmSync(prefix, { recursive: true, force: true });
    const args = [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      prefix,
      '--override-channels',
      '--channel',
      'conda-forge',
      spec,
    ];
    if (spawnSync(conda, args, { stdio: 'inherit' }).status !== 0) fail(`${spec} could not be installed.`);
    writeFileSync(stamp, spec);
  }
  return join(prefix, 'bin');
}
