import type { Body } from '@coulisses/contract/core/endpoint';
import {
  maxPortfolioName,
  nameTaken,
  type Portfolio,
  portfolioName,
  portfolioPath,
  type setPortfolio,
} from '@coulisses/contract/portfolios';
import { foldWords } from '@coulisses/contract/rules/fold';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PortfolioRow } from './tables.ts';

/** A page at one of these would pass for the service's own. */
const reserved = /^(coulisses(-(app|team|equipe|support|officiel|official))?|admin|support|help|aide|moderation)$/;

export function portfolioOf({ db }: Reading, id: string): Promise<PortfolioRow | undefined> {
  return db.selectFrom('portfolios').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function loadPortfolio(
  read: Reading,
  origin: string,
  owner: { id: string; name: string },
): Promise<Portfolio> {
  const row = await portfolioOf(read, owner.id);
  const name = row?.name ?? (await suggestName(read, owner));
  return {
    name,
    isPublic: row?.isPublic === 1,
    contactEmail: row?.contactEmail ?? null,
    url: origin + portfolioPath(name),
  };
}

async function freeAmong({ db }: Reading, ownerId: string, names: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('portfolios')
    .select('name')
    .where('name', 'in', names)
    .where('id', '!=', ownerId)
    .execute();
  return names.filter((name) => !reserved.test(name) && !rows.some((row) => row.name === name));
}

async function suggestName(read: Reading, owner: { id: string; name: string }): Promise<string> {
  const words = foldWords(owner.name).filter((word) => /^[a-z\d]+$/.test(word));
  const base = words
    .join('-')
    .slice(0, maxPortfolioName - 2)
    .replace(/-$/, '');
  const names = [base, ...[2, 3, 4, 5, 6, 7, 8, 9].map((n) => `${base}-${n}`)];
  const free = await freeAmong(read, owner.id, names);
  return free.find((name) => portfolioName.safeParse(name).success) ?? '';
}

/** Expects its owner to be locked. Of two who ask for one name at once, the unique index lets one through. */
export async function savePortfolio(tx: Transaction, id: string, input: Body<typeof setPortfolio>): Promise<void> {
  const taken = new Refusal(nameTaken, { field: 'name' });
  if ((await freeAmong(tx, id, [input.name])).length === 0) throw taken;
  await tx.db.deleteFrom('portfolios').where('id', '=', id).execute();
  const saved = await tx.db
    .insertInto('portfolios')
    .values({ ...input, id, isPublic: input.isPublic ? 1 : 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw taken;
}
