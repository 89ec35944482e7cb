import { execFile } from 'node:child_process';
import { readConfig } from '../src/platform/config.ts';
import { cli } from './server-process.ts';

/** Runs the built command with these settings alone. */
export function command(settings, ...args) {
  return new Promise((resolve) => {
    execFile(process.execPath, [cli, ...args], { env: settings }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

/** For the same work in this process, on a world's clock. */
export function operatorOf(settings, clock) {
  const said = [];
  const config = readConfig(settings, { local: !settings.PUBLIC_URL });
  return { config, clock, print: (line) => said.push(line), said: () => said.join('\n') };
}
