import type { Correction } from '@coulisses/contract/imports';
import type { ListingContent, ListingSource } from '@coulisses/contract/opportunities';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { addGathered, updateGathered } from '../opportunities/gathered.ts';
import { changeStatus } from '../opportunities/save-opportunity.ts';
import { digest } from './digest.ts';
import type { Row } from './document.ts';
import { type Settled, settle } from './settle.ts';
import type { ItemRow, SourceRow } from './tables.ts';

/** A kept source, or an import made once. */
export interface Origin extends Pick<SourceRow, 'id' | 'orgId' | 'dateOrder'> {
  /** Null for a file. */
  name: string | null;
  isPublic: boolean;
  isKept: boolean;
}

export interface Taken {
  result: 'published' | 'updated' | 'unchanged' | 'skipped';
  problem?: Settled['problem'];
}

/** The owner's items whose listing is open, or would be if a source still carried it. */
export function liveItems({ db, now }: Reading, orgId: string | null) {
  return db
    .selectFrom('gatheredItems')
    .innerJoin('opportunities', 'opportunities.id', 'opportunityId')
    .where('ownerId', '=', orgId ?? '')
    .where('closesAt', '>', now)
    .where((eb) => eb.or([eb('status', '=', 'open'), eb.and({ status: 'closed', standing: 'lapsed' })]));
}

/** Publishes a row, or brings its listing up to date. The caller holds the owner's lock. */
export async function takeRow(tx: Transaction, origin: Origin, row: Row, given: Correction = {}): Promise<Taken> {
  const { db } = tx;
  const identity = { originId: origin.id, key: row.key };
  const known = await db
    .selectFrom('gatheredItems')
    .selectAll()
    .where((eb) => eb.and(identity))
    .executeTakeFirst();
  const correction = known ? fromJson(known.correction) : given;
  const { content, problem } = settle(row, correction, { ...origin, now: tx.now });
  const source = { name: origin.name, url: row.url, employer: origin.orgId ? null : row.employer };
  const digests = toJson(
    Object.fromEntries(Object.entries({ ...content, source }).map(([part, value]) => [part, digest(value)])),
  );
  const standing = origin.isKept ? 'listed' : 'unlisted';
  const seen = { fingerprint: row.fingerprint, link: row.link, standing, digests } as const;

  if (known) {
    // A row that has become unreadable leaves its listing as it was.
    if (!known.opportunityId || !content)
      return { result: 'skipped', problem: known.opportunityId ? problem : undefined };
    if (known.digests === digests && known.standing === standing) return { result: 'unchanged' };
    const changed = await updateListing(tx, known, digests, content, source);
    await db
      .updateTable('gatheredItems')
      .set(seen)
      .where((eb) => eb.and(identity))
      .execute();
    return { result: changed ? 'updated' : 'unchanged' };
  }

  const item = {
    ...identity,
    ...seen,
    ownerId: origin.orgId ?? '',
    correction: toJson(correction),
    unannounced: 0,
  } as const;
  if (correction.leftOut && origin.isKept) await db.insertInto('gatheredItems').values(item).execute();
  if (correction.leftOut) return { result: 'skipped' };
  if (!content || problem) return { result: 'skipped', problem };

  const twin = await twinOf(tx, origin, row);
  // An organisation's later word replaces its earlier one. Between two sector feeds, the first stands.
  if (twin) await updateListing(tx, origin.orgId ? twin : { ...twin, digests }, digests, content, source);
  const opportunityId = twin?.opportunityId ?? (await addGathered(tx, { ...origin, source }, content));
  await db
    .insertInto('gatheredItems')
    .values({ ...item, opportunityId, unannounced: twin ? 0 : 1 })
    .execute();
  return { result: twin ? (origin.orgId ? 'updated' : 'unchanged') : 'published' };
}

/** The same job from another origin of the same owner. Two rows of one origin are two jobs. */
async function twinOf(
  tx: Transaction,
  { id, orgId }: Origin,
  { fingerprint, link }: Row,
): Promise<ItemRow | undefined> {
  const unclaimed = liveItems(tx, orgId)
    .selectAll('gatheredItems')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('gatheredItems as own')
            .select('own.key')
            .whereRef('own.opportunityId', '=', 'opportunities.id')
            .where('own.originId', '=', id),
        ),
      ),
    )
    .orderBy('opportunityId')
    .orderBy('originId', 'desc')
    .limit(1);
  const byLink = link && !orgId ? await unclaimed.where('link', '=', link).executeTakeFirst() : undefined;
  return byLink ?? unclaimed.where('fingerprint', '=', fingerprint).executeTakeFirst();
}

/** Applies what changed at the source since `item` saw it. What an admin deleted or closed stays so. */
async function updateListing(
  tx: Transaction,
  item: ItemRow,
  digests: ItemRow['digests'],
  content: ListingContent,
  source: ListingSource,
): Promise<boolean> {
  const { db } = tx;
  const before = await db
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', item.opportunityId)
    .forUpdate()
    .executeTakeFirst();
  if (!before || before.status === 'archived') return false;
  const [then, now] = [fromJson(item.digests), fromJson(digests)];
  const changes = Object.entries(content).filter(([part]) => then[part] !== now[part]);
  const newSource = then.source === now.source ? undefined : source;
  const changed = changes.length > 0 || newSource !== undefined;
  if (changed) await updateGathered(tx, before, Object.fromEntries(changes), newSource);
  if (item.standing !== 'lapsed') return changed;

  await db.updateTable('gatheredItems').set({ standing: 'unlisted' }).where('opportunityId', '=', before.id).execute();
  const after = await db.selectFrom('opportunities').selectAll().where('id', '=', before.id).executeTakeFirstOrThrow();
  if (after.closesAt > tx.now) await changeStatus(tx, after, 'open');
  return true;
}

/** Its source no longer carries it. The listing closes unless another does. */
export async function dropItem(tx: Transaction, { originId, key, opportunityId }: ItemRow): Promise<boolean> {
  const { db } = tx;
  await db
    .updateTable('gatheredItems')
    .set({ standing: 'unlisted' })
    .where((eb) => eb.and({ originId, key }))
    .execute();
  const carried = db
    .selectFrom('gatheredItems')
    .select('key')
    .where('opportunityId', '=', opportunityId)
    .where('standing', '=', 'listed');
  if (await carried.executeTakeFirst()) return false;
  const open = db.selectFrom('opportunities').selectAll().where('id', '=', opportunityId).where('status', '=', 'open');
  const opportunity = await open.forUpdate().executeTakeFirst();
  if (!opportunity) return false;
  await changeStatus(tx, opportunity, 'closed');
  await db
    .updateTable('gatheredItems')
    .set({ standing: 'lapsed' })
    .where('opportunityId', '=', opportunityId)
    .execute();
  return true;
}
