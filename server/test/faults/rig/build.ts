import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { buildServer } from '../../../../scripts/build/server.ts';
import { ensureCities } from '../../../../scripts/build/targets.ts';

/** Runs once, before the fault tests. Each run has a build of its own, since it starts servers from it until its end. */
export default async function build({ provide }) {
  const folder = fileURLToPath(new URL(`../../../../dist/fault-node-${process.pid}`, import.meta.url));
  await Promise.all([ensureCities(), buildServer(folder, { node: 'server/test/faults/rig/node-program.ts' })]);
  provide('nodeFolder', folder);
  return () => rm(folder, { recursive: true });
}
