import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { condaPrograms } from './conda.mjs';
import { freePorts } from './ports.ts';
import { fail, onPath, say } from './terminal.mjs';

export interface Seaweed extends AsyncDisposable {
  /** All that the server needs but `S3_BUCKET`. */
  settings: Record<string, string>;
}

const credentials = { accessKey: 'coulisses', secretKey: 'only-for-tests' };
const startingMs = 60_000;

/** Starts a throwaway S3-compatible store on loopback. */
export async function startSeaweed(): Promise<Seaweed> {
  const program =
    onPath('weed') ??
    join(condaPrograms('seaweedfs', 'seaweedfs') ?? fail('This needs SeaweedFS: install it, or micromamba.'), 'weed');
  say('Starting SeaweedFS');
  const dir = mkdtempSync(join(tmpdir(), 'coulisses-seaweed-'));
  const identities = [{ name: 'tests', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(dir, 's3.json'), JSON.stringify({ identities }));
  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(listeners.length);
  const options = {
    ...Object.fromEntries(listeners.map((name, at) => [name, ports[at]])),
    dir,
    ip: '127.0.0.1',
    s3: true,
    's3.config': join(dir, 's3.json'),
    's3.port.iceberg': 0,
    'master.peers': 'none',
    'master.electionTimeout': '1s',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 500,
  };
  const args = ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)];
  const server = spawn(program, args, { cwd: dir, stdio: 'ignore' });
  const exited = once(server, 'exit');
  async function stop(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
    rmSync(dir, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const deadline = Date.now() + startingMs;
  // The S3 port answers well before the master has a volume to store anything in.
  const signs = [`${endpoint}/status`, `http://127.0.0.1:${ports[listeners.indexOf('master.port')]}/dir/assign`];
  while (!(await Promise.all(signs.map(answers))).every(Boolean)) {
    if (server.exitCode !== null || Date.now() > deadline)
      throw await stop().then(() => Error('SeaweedFS did not start'));
    await setTimeout(200);
  }
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKey,
      S3_SECRET_ACCESS_KEY: credentials.secretKey,
    },
    [Symbol.asyncDispose]: stop,
  };
}

function answers(url: string): Promise<boolean> {
  return fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
}
