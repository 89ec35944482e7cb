import type { Command } from 'commander';
import { backUp, copyToPostgres, type Operator, restore } from '../operations/backup.ts';
import { examine } from '../operations/doctor.ts';
import { commandConfig } from './with-services.ts';

const operator = (): Operator => ({ config: commandConfig(), clock: Date.now, print: console.log });

const datedName = (): string => `coulisses-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.tar.gz`;

export function addDataCommands(program: Command): void {
  program
    .command('backup [archive]')
    .description('save the database, the files and the key in one archive, while the server runs')
    .action((archive?: string) => backUp(operator(), archive ?? datedName()));
  program
    .command('restore <archive>')
    .description('fill an empty database and its storage from a backup')
    .action((archive: string) => restore(operator(), archive));
  program
    .command('copy-to-postgres')
    .description('copy DATA_DIR’s database to DATABASE_URL, and its files to S3_BUCKET if that is set')
    .action(() => copyToPostgres(operator()));
  program
    .command('doctor')
    .description('check the settings, the database, mail and storage')
    .action(() => examine(operator()));
}
