import type { Command } from 'commander';
import { toInstant } from '../platform/clock.ts';
import { SetupError } from '../platform/config.ts';
import { failedJobs, retryJobs } from '../platform/jobs/queue-state.ts';
import { mailJobs } from '../platform/mail/outbox.ts';
import type { Services } from '../platform/services.ts';
import { withServices } from './with-services.ts';

const mostListed = 200;

export function addJobsCommand(program: Command): void {
  const jobs = program.command('jobs').description('see and retry background work that failed');
  jobs
    .command('list')
    .description('show the jobs whose last run failed')
    .action(() => withServices(list));
  jobs
    .command('retry [ids...]')
    .description('run failed jobs again now')
    .option('--all', 'every job that the list shows')
    .action((ids: string[], { all }: { all?: true }) => withServices((services) => retry(services, all ? 'all' : ids)));
}

async function list({ database }: Services): Promise<void> {
  const rows = await failedJobs(database.read(), mostListed);
  for (const { id, name, runAt, attempts, lastError } of rows) {
    const givenUp = mailJobs.some((job) => job.name === name) ? 'given up, and its mail erased' : 'given up';
    const state = runAt === null ? givenUp : `next try at ${toInstant(runAt)}`;
    console.log(`${id}  ${name}  ${lastError} at attempt ${Math.max(attempts, 1)}, ${state}`);
  }
  if (rows.length === mostListed) console.log(`These are the first ${mostListed}.`);
  console.log(rows.length === 0 ? 'No job has failed.' : 'The log has each error in full, under the job’s id.');
}

async function retry({ database }: Services, ids: string[] | 'all'): Promise<void> {
  if (ids.length === 0) throw new SetupError('Give the ids of jobs, or --all.');
  const count = await database.write((tx) => retryJobs(tx, ids));
  if (count === 0 && ids !== 'all') throw new SetupError('No failed job has that id. See “coulisses jobs list”.');
  console.log(`Jobs queued again: ${count}.`);
}
