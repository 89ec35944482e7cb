import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { addArchivedSalesCommand } from './commands/archived-sales.ts';
import { addDataCommands } from './commands/data.ts';
import { addJobsCommand } from './commands/jobs.ts';
import { addModeratorsCommand } from './commands/moderators.ts';
import { addSourcesCommand } from './commands/sources.ts';
import { startServer } from './main.ts';
import { type Flags, readConfig, SetupError } from './platform/config.ts';

async function serve(flags: Flags): Promise<void> {
  const server = await startServer(readConfig(process.env, flags), { clock: Date.now, output: process.stdout });
  const { config, log } = server.services;
  server.jobs.start();

  process.on('SIGINT', server.stop).on('SIGTERM', server.stop);

  if (config.mode === 'local') console.log(`Coulisses is ready at ${config.publicUrl}. Sign-in codes appear here.`);
  else log.info({ url: config.publicUrl }, 'ready');
}

program
  .name('coulisses')
  .version(manifest.version)
  .description('The Coulisses server. Settings come from the environment.');
program
  .command('serve')
  .description('serve the API, the web app and the website')
  .option('--local', 'try it on this machine, with mail printed here instead of sent')
  .option('--lan', 'listen on the local network, for a phone')
  .action(serve);
addArchivedSalesCommand(program);
addDataCommands(program);
addJobsCommand(program);
addModeratorsCommand(program);
addSourcesCommand(program);

await program.parseAsync().catch((error) => {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
});
