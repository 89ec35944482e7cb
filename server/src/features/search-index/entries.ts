import type { Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { cityById, placeNames } from '../cities/gazetteer.ts';
import { cellsAt, onSphere } from './area.ts';
import { type Facets, facetTokens, nameTokens, nameWordsAmong, wordsIn } from './tokens.ts';
import { recount } from './vocabulary.ts';

export interface Entry {
  id: string;
  kind: string;
  name: string;
  /** Everything else that it can be found by, apart from its city and region. */
  texts: string[];
  facets?: Facets & { city?: string };
  /** An entry by whose name this one is found too. */
  ownerId?: string | null;
}

const joined = (tokens: string[]): string => [...new Set(tokens)].join(' ');

/** The caller holds the lock of the thing that it indexes. */
export async function indexEntry(tx: Transaction, { id, kind, name, texts, facets, ownerId }: Entry): Promise<void> {
  const { db } = tx;
  const city = facets?.city ? cityById(facets.city, 'en') : undefined;
  const tokens = joined([
    ...nameTokens(name),
    ...wordsIn([...texts, ...(city ? placeNames(city.id) : [])].join(' ')),
    ...facetTokens({ ...facets, kind }),
    ...(city ? cellsAt(city) : []),
  ]);
  const before = await db.selectFrom('searchEntries').select('tokens').where('id', '=', id).executeTakeFirst();
  if (before?.tokens === tokens) return;

  const held = before?.tokens.split(' ') ?? [];
  const isNews = facetTokens({ trade: facets?.trade, city: facets?.city }).some((token) => !held.includes(token));
  const row = {
    tokens,
    ...(isNews && { listedAt: tx.now }),
    ...(city && onSphere(city)),
    ...(ownerId && { ownerId, borrowed: await nameOf(tx, ownerId) }),
  };
  const { seq } = await db
    .insertInto('searchEntries')
    .values({ id, listedAt: tx.now, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .returning('seq')
    .executeTakeFirstOrThrow();
  await recount(tx, seq, before?.tokens ?? '', tokens);

  const borrowed = joined(nameWordsAmong(tokens));
  if (before && borrowed !== joined(nameWordsAmong(before.tokens)))
    await db.updateTable('searchEntries').set({ borrowed }).where('ownerId', '=', id).execute();
}

/** For what was indexed before it could be found, as a draft is. */
export async function listAnew({ db, now }: Transaction, id: string): Promise<void> {
  await db.updateTable('searchEntries').set({ listedAt: now }).where('id', '=', id).execute();
}

/** The lock makes a change of name wait, so that it finds the new entry. */
async function nameOf({ db }: Transaction, id: string): Promise<string> {
  const owner = await db
    .selectFrom('searchEntries')
    .select('tokens')
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();
  return joined(nameWordsAmong(owner?.tokens ?? ''));
}

export interface Supplement extends Pick<Entry, 'texts' | 'facets'> {
  standing: number;
}

/** Sets what another feature adds to entries. `load` runs under their locks, so that the last writer has seen all. */
export async function supplementEntries(
  { db }: Transaction,
  ids: string[],
  load: () => Promise<(id: string) => Supplement>,
): Promise<void> {
  const entries = await db
    .selectFrom('searchEntries')
    .select(['id', 'borrowed', 'standing'])
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
  const supplementOf = await load();
  for (const entry of entries) {
    const { texts, facets = {}, standing } = supplementOf(entry.id);
    const borrowed = joined([...wordsIn(texts.join(' ')), ...facetTokens(facets)]);
    if (borrowed !== entry.borrowed || standing !== entry.standing)
      await db.updateTable('searchEntries').set({ borrowed, standing }).where('id', '=', entry.id).execute();
  }
}

const supplementsOf = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('searchEntries').select(['id', 'borrowed']).where('id', 'in', ids),
);

/** The folded words of each entry's supplement, as one text. Blocks and removals have not been applied to them. */
export async function supplementWords(read: Reading, ids: string[]): Promise<Map<string, string>> {
  const rows = await supplementsOf(read, { ids });
  return new Map(rows.map(({ id, borrowed }) => [id, borrowed.split('=', 1).join('')]));
}

export async function unindexEntries(tx: Transaction, ids: string[]): Promise<void> {
  const gone = await tx.db.deleteFrom('searchEntries').where('id', 'in', ids).returning(['seq', 'tokens']).execute();
  for (const { seq, tokens } of gone) await recount(tx, seq, tokens, '');
}
