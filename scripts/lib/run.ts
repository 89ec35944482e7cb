import { type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from './terminal.mjs';

/** Vitest and Jest leave one core idle by default, which is half of a small machine. */
export const everyCore = '--maxWorkers=100%';

/** Runs a program in the open, and fails if it does. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(program, args, {
    cwd: root,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const forward = (signal: NodeJS.Signals): boolean => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const [code] = await once(child, 'exit').finally(() => process.off('SIGINT', forward).off('SIGTERM', forward));
  if (code !== 0) throw new Error(`Failed: ${[program, ...args].join(' ')}`);
}
