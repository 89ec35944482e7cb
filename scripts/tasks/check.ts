import { checkFloors } from '../lib/floors.ts';
import { run } from '../lib/run.ts';
import { say } from '../lib/terminal.mjs';

say('Linting');
await run('biome', ['check', '--error-on-warnings']);
checkFloors();
say('Checking types');
await Promise.all(['server', 'app'].map((project) => run('tsc', ['--project', project])));
