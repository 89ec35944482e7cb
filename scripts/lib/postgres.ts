import { execFile, type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { condaPrograms } from './conda.mjs';
import { installFromDebian } from './debian.ts';
import { freePorts } from './ports.ts';
import { fail, onPath, say } from './terminal.mjs';

export interface Postgres {
  url: string;
  /** Ends its sessions, shuts down, and starts again on the same port once `meanwhile` is over. */
  restart(meanwhile: () => Promise<unknown>): Promise<void>;
  /** Kills each of its processes, without warning. */
  kill(): Promise<void>;
  /** Starts a copy that streams from this one. */
  startStandby(): Promise<Postgres>;
  promote(): Promise<void>;
  stop(): Promise<void>;
}

type Settings = Record<string, string>;

const nobody = { uid: 65534, gid: 65534 };

/** Starts a throwaway PostgreSQL on loopback. */
export function startPostgres(settings: Settings = {}): Promise<Postgres> {
  say('Starting PostgreSQL');
  return start(settings, 'initdb', ['--username=coulisses', '--auth=trust', '--encoding=UTF8']);
}

/** `maker` is the program that fills its folder. */
async function start(settings: Settings, maker: string, makerArgs: string[]): Promise<Postgres> {
  const programs = await findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'coulisses-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? nobody : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  const call = async (program: string, args: string[]): Promise<string> =>
    (await promisify(execFile)(join(programs, program), args, options)).stdout;

  await call(maker, ['-D', folder, '--no-sync', ...makerArgs]);
  const [port] = await freePorts(1);
  const url = `postgres://coulisses@127.0.0.1:${port}/postgres`;
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: '300', ...settings };
  const args = ['-D', folder, ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)];
  let end = await launch(join(programs, 'postgres'), args, options);

  return {
    url,
    async restart(meanwhile) {
      await end('SIGINT');
      await meanwhile();
      end = await launch(join(programs, 'postgres'), args, options);
    },
    async kill() {
      const others = await call('psql', [
        url,
        '-Atc',
        'select pid from pg_stat_activity where pid <> pg_backend_pid()',
      ]);
      const ended = end('SIGKILL');
      for (const pid of others.trim().split('\n')) killIfRunning(Number(pid));
      await ended;
    },
    startStandby: () => start({}, 'pg_basebackup', ['--dbname', url, '--write-recovery-conf', '--checkpoint=fast']),
    promote: async () => void (await call('pg_ctl', ['promote', '-D', folder])),
    async stop() {
      await end('SIGQUIT');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Resolves once it takes connections, with the function that ends it. */
async function launch(
  program: string,
  args: string[],
  options: SpawnOptions,
): Promise<(signal: NodeJS.Signals) => Promise<void>> {
  const server = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(server, 'exit');
  await new Promise<void>((resolve, reject) => {
    let lastLine = '';
    createInterface(server.stderr).on('line', (line) => {
      lastLine = line;
      if (/ready to accept (read-only )?connections/.test(line)) resolve();
    });
    server.on('close', () => reject(new Error(`PostgreSQL did not start: ${lastLine}`)));
  });
  return async (signal) => {
    server.kill(signal);
    await exited;
  };
}

function killIfRunning(pid: number): void {
  try {
    if (pid > 0) process.kill(pid, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

async function findPrograms(): Promise<string> {
  const installed = (): string | undefined => globSync('/usr/lib/postgresql/*/bin/initdb').at(-1) ?? onPath('initdb');
  // Debian's comes first for root, whose own folders the unprivileged server may be unable to read.
  if (!installed()) await installFromDebian('postgresql');
  const initdb = installed();
  if (initdb) return dirname(initdb);
  return condaPrograms('postgresql', 'postgresql') ?? fail('This needs PostgreSQL: install it, or micromamba.');
}
