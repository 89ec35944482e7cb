import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { condaPrograms } from './conda.mjs';
import { installFromDebian } from './debian.ts';
import { freePorts } from './ports.ts';
import { fail, onPath, say } from './terminal.mjs';

export interface Postgres {
  url: string;
  stop(): Promise<void>;
}

const nobody = { uid: 65534, gid: 65534 };

/** Starts a throwaway PostgreSQL on loopback. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const programs = await findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'coulisses-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? nobody : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };

  say('Starting PostgreSQL');
  const setUp = ['-D', folder, '--username=coulisses', '--auth=trust', '--encoding=UTF8', '--no-sync'];
  execFileSync(join(programs, 'initdb'), setUp, options);
  const [port] = await freePorts(1);
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: '300', ...settings };
  const args = ['-D', folder, ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)];
  const server = spawn(join(programs, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(server, 'exit');

  await new Promise<void>((resolve, reject) => {
    let lastLine = '';
    createInterface(server.stderr).on('line', (line) => {
      lastLine = line;
      if (line.includes('ready to accept connections')) resolve();
    });
    server.on('close', () => reject(new Error(`PostgreSQL did not start: ${lastLine}`)));
  });
  return {
    url: `postgres://coulisses@127.0.0.1:${port}/postgres`,
    async stop() {
      server.kill('SIGINT');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function findPrograms(): Promise<string> {
  const installed = (): string | undefined => globSync('/usr/lib/postgresql/*/bin/initdb').at(-1) ?? onPath('initdb');
  // Debian's comes first for root, whose own folders the unprivileged server may be unable to read.
  if (!installed()) await installFromDebian('postgresql');
  const initdb = installed();
  if (initdb) return dirname(initdb);
  return condaPrograms('postgresql', 'postgresql') ?? fail('This needs PostgreSQL: install it, or micromamba.');
}
