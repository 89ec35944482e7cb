import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { languages } from '@coulisses/contract/core/language';
import { type Command, Option } from 'commander';
import { archivedSellers, archiveFile } from '../features/orders/archive-file.ts';
import { SetupError } from '../platform/config.ts';
import { withServices } from './with-services.ts';

export function addArchivedSalesCommand(program: Command, open: typeof withServices = withServices): void {
  const archive = program.command('archived-sales').description('read the paid orders of deleted organisations');
  archive
    .command('list')
    .description('show those organisations')
    .action(() =>
      open(async ({ database }) => {
        const sellers = await archivedSellers(database.read());
        console.log(sellers.map(({ orgId, seller }) => `${orgId}  ${seller}`).join('\n') || 'No archived sales.');
      }),
    );
  archive
    .command('export <id> <file>')
    .description('write one organisation’s orders to a CSV file')
    .addOption(new Option('--language <language>').choices(languages).default('en'))
    .action((id, file, { language }) =>
      open(async ({ database }) => {
        const read = database.read(language);
        if (!(await archivedSellers(read)).some(({ orgId }) => orgId === id)) {
          throw new SetupError(`No archived sales have the id ${id}. See “coulisses archived-sales list”.`);
        }
        await pipeline(archiveFile(read, id).stream, createWriteStream(file, { mode: 0o600 }));
      }),
    );
}
