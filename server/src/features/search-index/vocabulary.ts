import { type SqlBool, sql } from 'kysely';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { type Prepared, prepared } from '../../platform/db/prepared.ts';

const shares = 16;
const alphabet = 'abcdefghijklmnopqrstuvwxyz';
const counted = /^([\p{L}\p{N}]{3,30}|=city=\w+)$/u;

/** Every spelling one slip away: a letter added, dropped or changed, or two letters swapped. A few come twice. */
export function slipsOf(word: string): string[] {
  const letters = [...word];
  const candidates = new Set([...alphabet, ...letters]);
  const slips: string[] = [];
  for (let at = 0; at <= letters.length; at += 1) {
    const [head, here = '', tail] = [letters.slice(0, at).join(''), letters[at], letters.slice(at + 1).join('')];
    const next = letters[at + 1];
    if (here) slips.push(head + tail);
    if (next && next !== here) slips.push(head + next + here + letters.slice(at + 2).join(''));
    for (const letter of candidates) {
      slips.push(head + letter + here + tail);
      if (here && letter !== here) slips.push(head + letter + tail);
    }
  }
  return slips;
}

/** One probe for each word, where `in` would first sort the several hundred of them. */
function usedAmong(elementsOf: string): Prepared<{ json: string }, { value: string }> {
  return prepared((db, { json }) =>
    db
      .selectFrom(sql<{ value: string }>`${sql.raw(elementsOf)}(${json})`.as('typed'))
      .select('value')
      .where(sql<SqlBool>`exists (select 1 from "searchWords" where word = typed.value)`),
  );
}

const used = { sqlite: usedAmong('json_each'), postgres: usedAmong('json_array_elements_text') };

/** Those of these words and city tokens that some entry holds. */
export async function inUse(read: Reading, words: string[]): Promise<Set<string>> {
  if (words.length === 0) return new Set();
  const rows = await used[read.engine](read, { json: JSON.stringify(words) });
  return new Set(rows.map(({ value }) => value));
}

/** Follows one entry's change of tokens. A word leaves the table with its last use. */
export async function recount({ db, engine }: Transaction, seq: number, before: string, after: string): Promise<void> {
  const [old, current] = [new Set(before.split(' ')), new Set(after.split(' '))];
  const changes = [...old.symmetricDifference(current)].filter((token) => counted.test(token));
  if (changes.length === 0) return;
  const share = seq % shares;
  const steps = JSON.stringify(Object.fromEntries(changes.map((word) => [word, current.has(word) ? 1 : -1])));
  const rows = engine === 'postgres' ? sql`json_each_text(${steps}::json)` : sql`json_each(${steps})`;
  // Sorted, so that two writers lock the words that they share in one order.
  await sql`insert into "searchWords" (word, share, uses)
    select key, ${share}, cast(value as integer) from ${rows} where true order by key
    on conflict (word, share) do update set uses = "searchWords".uses + excluded.uses`.execute(db);
  const dropped = changes.filter((word) => old.has(word));
  if (dropped.length === 0) return;
  await db
    .deleteFrom('searchWords')
    .where('word', 'in', dropped)
    .where('share', '=', share)
    .where('uses', '=', 0)
    .execute();
}
