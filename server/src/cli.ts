import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { addArchivedSalesCommand } from './commands/archived-sales.ts';
import { addDataCommands } from './commands/data.ts';
import { addJobsCommand } from './commands/jobs.ts';
import { addModeratorsCommand } from './commands/moderators.ts';
import { serve } from './commands/serve.ts';
import { addSourcesCommand } from './commands/sources.ts';
import { type Flags, readConfig, SetupError } from './platform/config.ts';
import { Outage } from './platform/outage.ts';

program
  .name('coulisses')
  .version(manifest.version)
  .description('The Coulisses server. Settings come from the environment.');
program
  .command('serve')
  .description('serve the API, the web app and the website')
  .option('--local', 'try it on this machine, with mail printed here instead of sent')
  .option('--lan', 'listen on the local network, for a phone')
  .action(async (flags: Flags) => {
    await serve(readConfig(process.env, flags), { clock: Date.now, output: process.stdout });
  });
addArchivedSalesCommand(program);
addDataCommands(program);
addJobsCommand(program);
addModeratorsCommand(program);
addSourcesCommand(program);

await program.parseAsync().catch((error) => {
  if (!(error instanceof SetupError || error instanceof Outage)) throw error;
  program.error(error.message);
});
