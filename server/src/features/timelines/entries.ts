import type { Transaction } from '../../platform/db/database.ts';

declare module '../../platform/db/database.ts' {
  interface Tables {
    /** A source is a person, an organisation or a project. An item is a post or an event, ordered by its id. */
    timelineEntries: { sourceId: string; itemId: string };
  }
}

/**
 * Makes these the sources that carry an item to their followers; call it again when they change.
 * The id must come from `newId` at publication, since it is also the item's place in every feed.
 */
export async function placeInTimelines(
  tx: Transaction,
  itemId: string,
  sourceIds: (string | null | undefined)[],
): Promise<void> {
  await removeFromTimelines(tx, [itemId]);
  const rows = [...new Set(sourceIds)].flatMap((sourceId) => (sourceId ? { sourceId, itemId } : []));
  if (rows.length > 0) await tx.db.insertInto('timelineEntries').values(rows).execute();
}

export async function removeFromTimelines({ db }: Transaction, itemIds: string[]): Promise<void> {
  await db.deleteFrom('timelineEntries').where('itemId', 'in', itemIds).execute();
}

/** For a source that is being deleted. Its items stay under their other sources. */
export async function dropTimeline({ db }: Transaction, sourceId: string): Promise<void> {
  await db.deleteFrom('timelineEntries').where('sourceId', '=', sourceId).execute();
}
