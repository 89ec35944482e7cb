import { second } from '../platform/clock.ts';
import type { Entry } from './entries.ts';

export type Print = (line: string) => void;

const everyMs = 2 * second;

/** Plain lines, which suit a terminal and a journal alike. */
export async function* withProgress(entries: AsyncIterable<Entry>, print: Print): AsyncGenerator<Entry> {
  let [bytes, files, saidAt] = [0, 0, performance.now()];
  const soFar = (): string => `${(bytes / 1e6).toFixed(1)} MB, ${files} files`;
  for await (const entry of entries) {
    yield entry;
    const [folder, table] = entry.name.split('/');
    bytes += entry.bytes.length;
    if (folder === 'files') files += 1;
    if (performance.now() - saidAt < everyMs) continue;
    saidAt = performance.now();
    print(`${soFar()} so far, now at ${folder === 'tables' ? table : folder}`);
  }
  print(`${soFar()} in all.`);
}
