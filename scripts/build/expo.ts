import { join } from 'node:path';
import { run } from '../lib/run.ts';
import { root } from '../lib/terminal.mjs';

export function expoExport(args: string[]): Promise<void> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return run('expo', ['export', ...args], { cwd: join(root, 'app'), env });
}
