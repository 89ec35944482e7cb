#!/usr/bin/env node
// The package's command. Like the launcher, it has to start on whatever Node is at hand.
import { join } from 'node:path';
import { findNode, handOver, serverEnv, serverFlags } from './lib/node.mjs';
import { root } from './lib/terminal.mjs';

const node = findNode();
const args = [...serverFlags, join(root, 'dist', 'server', 'cli.js'), ...process.argv.slice(2)];
const env = { ...serverEnv, ...process.env };
// Where the system allows, the server takes this process's place.
if (process.execve && process.platform !== 'win32') process.execve(node, [node, ...args], env);
else handOver(node, args, { env });
