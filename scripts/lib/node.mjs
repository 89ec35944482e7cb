import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { condaPrograms } from './conda.mjs';
import { fail } from './terminal.mjs';

const oldestNode = 24;

/**
 * Left to itself, V8 sizes its space for new objects by the machine's memory, and lets the heap grow fourfold between
 * collections. Each costs a busy server over 100 MB more.
 */
export const serverFlags = ['--max-semi-space-size=16', '--heap-growing-percent=50'];

/** Left to itself, glibc keeps what pictures, files and ended threads have freed, which comes to hundreds of MB. */
export const serverEnv = { MALLOC_MMAP_THRESHOLD_: '131072', MALLOC_TRIM_THRESHOLD_: '1048576' };

export function findNode() {
  if (Number.parseInt(process.versions.node, 10) >= oldestNode) return process.execPath;
  const programs = condaPrograms('node', `nodejs=${oldestNode}`);
  return programs
    ? join(programs, 'node')
    : fail(
        `Coulisses needs Node ${oldestNode} or newer (this is ${process.versions.node}): install it from nodejs.org.`,
      );
}

/**
 * Runs a program as if it were this one: it gets the signals, and gives the exit code.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function handOver(program, args, options) {
  const child = spawn(program, args, { ...options, stdio: 'inherit' });
  process.on('SIGINT', () => child.kill('SIGINT')).on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', (code) => process.exit(code ?? 1));
}
