import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getApplicationDocument } from '@coulisses/contract/applications';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applyTo, publishOpportunity, uploadDocument, uploadImage } from '../cast.ts';
import { mailbox } from '../mailbox.ts';
import { startServerProcess } from '../server-process.ts';

const checkout = fileURLToPath(new URL('../../..', import.meta.url));
const exec = async (program, args, cwd) => (await promisify(execFile)(program, args, { cwd, maxBuffer: 1e8 })).stdout;
const until = (check) => vi.waitUntil(check, { timeout: 15_000, interval: 25 });

const sources = {
  async 'a tarball'(folder) {
    await exec('npm', ['pack', '--pack-destination', folder], checkout);
    return join(folder, (await readdir(folder))[0]);
  },
  // What is committed, as someone else would get it.
  'a git address': async () => `git+file://${checkout}#${(await exec('git', ['rev-parse', 'HEAD'], checkout)).trim()}`,
};

test.for(Object.keys(sources))(
  'installed from %s, the command serves everything from an empty folder',
  async (from) => {
    const folder = await mkdtemp(join(tmpdir(), 'coulisses-package-'));
    onTestFinished(() => rm(folder, { recursive: true, force: true }));
    const source = await sources[from](folder);
    await writeFile(join(folder, 'package.json'), '{}');
    await exec('npm', ['install', source], folder);
    const toolchain = ['expo', 'react-native', 'metro', 'typescript', 'esbuild'];
    expect(toolchain.filter((name) => existsSync(join(folder, 'node_modules', name)))).toEqual([]);

    const [program, cwd] = [join(folder, 'node_modules/.bin/coulisses'), join(folder, 'empty')];
    await mkdir(cwd);
    const world = await startServerProcess({}, { until, program, cwd, savedMailTo: mailbox(join(cwd, 'data')) });
    onTestFinished(world.stop);
    const [admin, person] = [await world.admin(), await world.member()];
    const documentId = (await uploadDocument(person)).id;
    const { id } = await applyTo(person, await publishOpportunity(admin), { documentId });
    expect(String(await admin.call(getApplicationDocument, { params: { id } }))).toMatch(/^%PDF-/);
    expect((await fetch((await uploadImage(person)).url)).status).toBe(200);

    const page = await (await fetch(world.url, { headers: { accept: 'text/html' } })).text();
    const script = /<script[^>]* src="([^"]+)"/.exec(page)[1];
    for (const path of [script, '/whats-on', '/api/docs/json'])
      expect((await fetch(world.url + path)).status).toBe(200);
    expect(await exec(program, ['backup', 'copy.tar.gz'], cwd)).toContain('Saved copy.tar.gz');
    expect(await exec(program, ['doctor'], cwd)).not.toContain('FAULT');
    expect(world.errors).toEqual([]);
  },
);
