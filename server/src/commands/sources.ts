import { translate } from '@coulisses/contract/core/language';
import { webAddress } from '@coulisses/contract/core/values';
import { type Field, fields } from '@coulisses/contract/fields';
import { type DateOrder, dateOrders } from '@coulisses/contract/imports';
import { type Command, Option } from 'commander';
import { cityIn } from '../features/imports/guess/place.ts';
import { type Refreshed, refresh } from '../features/imports/refresh.ts';
import { keepSectorFeed, readSectorFeed, removeSectorSource } from '../features/imports/sector-sources.ts';
import { dateInQuestion, settle } from '../features/imports/settle.ts';
import { shapeSources, sourcesOf } from '../features/imports/sources.ts';
import type { SourceRow } from '../features/imports/tables.ts';
import { SetupError } from '../platform/config.ts';
import { Refusal } from '../platform/refusal.ts';
import type { Services } from '../platform/services.ts';
import { withServices } from './with-services.ts';

interface AddOptions {
  field: Field;
  city?: string;
  name?: string;
  dates?: DateOrder;
  dryRun?: boolean;
}

/** A feed's text must not drive the terminal. */
const print = (line: string): void => console.log(line.replace(/\p{Cc}/gu, ' '));

export function addSourcesCommand(program: Command, open: typeof withServices = withServices): void {
  const run = (work: (services: Services) => Promise<void>): Promise<void> =>
    open(work).catch((error) => {
      throw error instanceof Refusal
        ? new SetupError(translate(error.problem.message, 'en', error.details.values))
        : error;
    });
  const sources = program.command('sources').description('manage the sector feeds that listings are gathered from');
  sources
    .command('add <address>')
    .description('publish the listings at an address, and keep them up to date')
    .addOption(
      new Option('--field <field>', 'for listings whose field cannot be guessed').choices(fields).makeOptionMandatory(),
    )
    .option('--city <city>', 'for listings that name no city; without it they are skipped')
    .option('--name <name>', 'shown on each listing, in place of the feed’s own title')
    .addOption(new Option('--dates <order>', 'how to read 03/04/2027').choices(dateOrders))
    .option('--dry-run', 'show what would be published, and change nothing')
    .action((address, options) => run((services) => add(services, address, options)));
  sources
    .command('list')
    .description('show each source, its last error and its skipped rows')
    .action(() => run(list));
  sources
    .command('refresh <id>')
    .description('check a source now')
    .action((id) => run((services) => check(services, id)));
  sources
    .command('remove <id>')
    .description('stop following a source, and close the listings that no other carries')
    .action((id) =>
      run(async (services) => print(`${await removeSectorSource(services, await sourceById(services, id))} closed.`)),
    );
}

async function add(
  services: Services,
  address: string,
  { field, city, name, dates, dryRun }: AddOptions,
): Promise<void> {
  const url = webAddress.safeParse(address).data;
  if (!url) throw new SetupError('Give an http or https address.');
  const cityId = city ? cityIn(city, undefined, 'FR')?.id : null;
  if (cityId === undefined) throw new SetupError(`No city is named “${city}”.`);
  const feed = await readSectorFeed(services, url, { fields: [field], cityId });
  const question = dates ? undefined : dateInQuestion(feed.document);
  if (question)
    throw new SetupError(`The date ${question.written} is ambiguous. Add --dates ${dateOrders.join(' or --dates ')}.`);
  if (!dryRun) {
    const kept = await keepSectorFeed(services, feed, { name, dateOrder: dates });
    print(`Added ${kept.id}.`);
    return report(kept);
  }
  const terms = {
    orgId: null,
    dateOrder: feed.document.evidentOrder ?? dates ?? null,
    now: services.database.read().now,
  };
  for (const row of feed.document.rows) {
    const { shown, problem } = settle(row, {}, terms);
    const facts = [shown.field, shown.tradeId, shown.contractType, shown.deadline].filter(Boolean).join(', ');
    print(`${row.label.en}: ${shown.title}: ${problem ? `skipped. ${problem.en}` : facts}`);
  }
}

async function list({ database }: Services): Promise<void> {
  const read = database.read('en');
  const sources = await shapeSources(read, await sourcesOf(read, null));
  if (sources.length === 0) print('No sources yet. Add one with “coulisses sources add”.');
  for (const { id, name, url, openCount, checkedAt, lastError, skipped } of sources) {
    print(`${id}  ${name}  ${url}`);
    print(`  ${openCount} open, checked at ${checkedAt}${lastError ? `. Last error: ${lastError}` : ''}`);
    for (const { label, title, problem } of skipped) print(`  Skipped ${label}, “${title}”: ${problem}`);
  }
}

async function check(services: Services, id: string): Promise<void> {
  const refreshed = await refresh(services, await sourceById(services, id));
  if (refreshed) return report(refreshed);
  const [source] = await shapeSources(services.database.read('en'), [await sourceById(services, id)]);
  if (source?.lastError) throw new SetupError(source.lastError);
  print('Not modified.');
}

async function sourceById({ database }: Services, id: string): Promise<SourceRow> {
  const source = (await sourcesOf(database.read(), null)).find((kept) => kept.id === id);
  if (!source) throw new SetupError(`No source has the id ${id}. See “coulisses sources list”.`);
  return source;
}

function report({ published, updated, unchanged, closed, skipped }: Refreshed): void {
  print(
    `${published} published, ${updated} updated, ${unchanged} already here, ${closed} closed, ${skipped.length} skipped.`,
  );
  for (const { label, title, problem } of skipped) print(`  Skipped ${label.en}, “${title}”: ${problem.en}`);
}
