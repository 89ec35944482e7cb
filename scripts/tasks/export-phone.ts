import { join } from 'node:path';
import { expoExport } from '../build/expo.ts';
import { root, say } from '../lib/terminal.mjs';

say('Bundling the app for iOS and Android');
// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await expoExport([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  join(root, 'dist', 'phone'),
  ...bytecode,
]);
