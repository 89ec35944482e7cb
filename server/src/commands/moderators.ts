import { fold } from '@coulisses/contract/rules/fold';
import type { Command } from 'commander';
import { appointCaretaker, strandedOrganisations } from '../features/moderation/caretaker.ts';
import { addModerator, removeModerator } from '../features/moderation/moderators.ts';
import { addFilteredWords, filteredWords, removeFilteredWords } from '../features/word-filter/filter.ts';
import { SetupError } from '../platform/config.ts';
import type { Reading, Transaction } from '../platform/db/database.ts';
import { withServices } from './with-services.ts';

type Change = (tx: Transaction) => Promise<void>;

/** Every command ends by printing the list as it now stands. */
export function addModeratorsCommand(program: Command, open: typeof withServices = withServices): void {
  const changing = (list: (read: Reading) => Promise<string[]>, none: string) => (change?: Change) =>
    open(async ({ database }) => {
      if (change) await database.write(change);
      console.log((await list(database.read())).join('\n') || none);
    });

  const team = changing(moderatorAddresses, 'No moderators. Reports wait until you add one.');
  const moderators = program.command('moderators').description('name the people who answer reports');
  moderators
    .command('add <email>')
    .description('give a member the moderation queue')
    .action((email) => team(async (tx) => addModerator(tx, await memberAt(tx, email))));
  moderators
    .command('remove <email>')
    .description('take it back, at once')
    .action((email) => team(async (tx) => removeModerator(tx, await memberAt(tx, email))));
  moderators
    .command('list')
    .description('show their addresses')
    .action(() => team());

  const stranded = changing(strandedNames, 'Every organisation has an admin who can act.');
  const caretakers = program.command('stranded').description('look after organisations whose admins are all suspended');
  caretakers
    .command('entrust <id> <email>')
    .description('make a member its admin, to refund its buyers and answer its applicants')
    .action((id, email) =>
      stranded(async (tx) => {
        if (await appointCaretaker(tx, id, await memberAt(tx, email))) return;
        throw new SetupError(`${id} is not among the organisations that “stranded list” shows.`);
      }),
    );
  caretakers
    .command('list')
    .description('show their ids and names')
    .action(() => stranded());

  const filter = changing(filteredWords, 'The filter is empty.');
  const words = program.command('words').description('edit the words that send a text to the moderators');
  words
    .command('add <phrases...>')
    .description('add words, or phrases in quotes; they apply to what is saved from now on')
    .action((phrases) => filter((tx) => addFilteredWords(tx, withLetters(phrases))));
  words
    .command('remove <phrases...>')
    .description('remove words or phrases')
    .action((phrases) => filter((tx) => removeFilteredWords(tx, phrases)));
  words
    .command('list')
    .description('show the filter')
    .action(() => filter());
}

async function memberAt({ db }: Reading, email: string): Promise<string> {
  const member = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .select('users.id')
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!member)
    throw new SetupError(`No member has the address ${email}. They must sign in and complete their profile first.`);
  return member.id;
}

async function moderatorAddresses({ db }: Reading): Promise<string[]> {
  const named = db.selectFrom('moderators').innerJoin('accounts', 'accounts.id', 'moderators.userId');
  return (await named.select('email').orderBy('email').execute()).map(({ email }) => email);
}

async function strandedNames(read: Reading): Promise<string[]> {
  return (await strandedOrganisations(read)).map(({ id, name }) => `${id}  ${name}`);
}

function withLetters(phrases: string[]): string[] {
  const empty = phrases.find((phrase) => fold(phrase) === '');
  if (empty !== undefined) throw new SetupError(`“${empty}” has no letter or digit to look for.`);
  return phrases;
}
