import type { Transaction } from '../../platform/db/database.ts';

/** Takes a person or a thing out of everyone's sight, or puts it back. Nothing of it is changed. */
export async function setRemoved({ db }: Transaction, id: string, removed: boolean): Promise<void> {
  const adding = db
    .insertInto('removals')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing());
  await (removed ? adding : db.deleteFrom('removals').where('id', '=', id)).execute();
}
