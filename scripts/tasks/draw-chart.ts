// Draws the chart of docs/performance.md from the last run of the benchmarks.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chartOf } from '../../bench/run/chart.ts';
import { savedResults } from '../../bench/run/saved-results.ts';
import { root, say } from '../lib/terminal.mjs';

const path = 'docs/performance.svg';

writeFileSync(join(root, path), chartOf(savedResults().filter(({ partOf }) => !partOf)));
say(`Written to ${path}`);
