import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createCast } from './cast.ts';
import { mailbox } from './mailbox.ts';

export const cli = fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url));

/**
 * The built server in a process of its own, with the cast of the server's tests.
 * `until(check)` is the test runner's way to wait for something.
 */
export async function startServerProcess(
  settings,
  { until, savedMailTo = mailbox(settings.DATA_DIR), program = cli, cwd },
) {
  const child = spawn(process.execPath, [program, 'serve', '--local'], {
    cwd,
    env: { PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const errors = [];
  const url = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error('The server stopped')));
    createInterface(child.stdout).on('line', (line) => {
      if (/^{"level":[56]0/.test(line)) errors.push(line);
      const address = /ready at (http\S+)\./.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  /** Waits for the nth mail to an address whose subject matches; by default, for the nth sign-in code. */
  async function nthMailTo(address, n = 1, subject = /\b\d{6}\b/) {
    const matching = async () => (await savedMailTo(address)).filter((mail) => subject.test(mail.subject));
    await until(async () => (await matching()).length >= n);
    return (await matching())[n - 1];
  }

  return {
    ...createCast({ url, nthMailTo, now: Date.now }),
    url,
    settings,
    errors,
    nthMailTo,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
