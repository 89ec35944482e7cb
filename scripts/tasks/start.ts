import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBuilt } from '../build/targets.ts';
import { serverEnv, serverFlags } from '../lib/node.mjs';
import { run } from '../lib/run.ts';
import { root, say } from '../lib/terminal.mjs';

const args = process.argv.slice(2);
const program = (name: string): string => join(root, 'dist', 'server', name);
await ensureBuilt();

let env = process.env;
if (args.includes('--demo')) {
  // Of the operator's settings only the port passes, so the demo cannot reach a real database or mail server.
  const dataDir = join(root, 'data-demo');
  env = { PATH: env.PATH, PORT: env.PORT ?? '', DATA_DIR: dataDir };
  if (!existsSync(dataDir)) say('Setting the demo’s scene');
  await run(process.execPath, [program('seed-demo.js'), dataDir]);
}

const mode = env.PUBLIC_URL ? [] : ['--local'];
const serve = [...serverFlags, program('cli.js'), 'serve', ...mode, ...args.filter((arg) => arg !== '--demo')];
// The server takes this process's place, so signals reach it directly.
process.execve?.(process.execPath, [process.execPath, ...serve], { ...serverEnv, ...env });
