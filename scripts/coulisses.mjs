#!/usr/bin/env node
// The package's command. Like the launcher, it has to start on whatever Node is at hand.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { findNode, handOver } from './lib/node.mjs';
import { root } from './lib/terminal.mjs';

const node = findNode();
const cli = join(root, 'dist', 'server', 'cli.js');
if (node === process.execPath) {
  process.setSourceMapsEnabled(true);
  await import(pathToFileURL(cli).href);
} else {
  handOver(node, ['--enable-source-maps', cli, ...process.argv.slice(2)]);
}
