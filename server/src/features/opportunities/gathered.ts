import type { ListingContent, ListingSource } from '@coulisses/contract/opportunities';
import { defaultReplyBy } from '@coulisses/contract/rules/reply-by';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { screenWords } from '../word-filter/filter.ts';
import { indexOpportunity } from './index-opportunity.ts';
import { contentOf } from './save-opportunity.ts';
import type { OpportunityRow } from './tables.ts';

export interface Gathered {
  orgId: string | null;
  source: ListingSource;
  isPublic: boolean;
}

/** No one here answers for a listing that has no organisation. */
const noReply = { replyBy: null, replyDueAt: null };

/** Opens it and tells no one: its import is announced as a whole. */
export async function addGathered(
  tx: Transaction,
  { orgId, source, isPublic }: Gathered,
  listing: ListingContent,
): Promise<string> {
  const { db, now } = tx;
  const id = newId(now);
  const row = await db
    .insertInto('opportunities')
    .values({
      ...contentOf({ ...listing, projectId: null, replyBy: null, isPublic }, now),
      ...(!orgId && noReply),
      ...{ id, orgId, source: toJson(source), status: 'open', publicationId: id, publishedAt: now, createdAt: now },
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await screenWords(tx, { kind: 'opportunity', id }, listing);
  await indexOpportunity(tx, row);
  return id;
}

/** Changes only what is given, so that an admin's other edits stay. */
export async function updateGathered(
  tx: Transaction,
  before: OpportunityRow,
  changes: Partial<ListingContent>,
  source: ListingSource | undefined,
): Promise<void> {
  const { projectId, deadline, replyBy, isPublic, createdAt } = before;
  const followsDeadline = deadline ? replyBy === defaultReplyBy(deadline) : 'deadline' in changes;
  const input = {
    ...listingOf(before),
    ...changes,
    projectId,
    replyBy: followsDeadline ? null : replyBy,
    isPublic: Boolean(isPublic),
  };
  const content = {
    ...contentOf(input, createdAt),
    ...(!before.orgId && noReply),
    ...(source && { source: toJson(source) }),
  };
  await tx.db.updateTable('opportunities').set(content).where('id', '=', before.id).execute();
  await screenWords(tx, { kind: 'opportunity', id: before.id }, changes);
  await indexOpportunity(tx, { ...before, ...content });
}

export function listingOf(row: OpportunityRow): ListingContent {
  const { title, description, requirements, field, tradeId, contractType, employmentKind, cityId } = row;
  const { deadline, startsOn, endsOn, pay, entryFee } = row;
  return {
    ...{ title, description, requirements, field, tradeId, contractType, employmentKind, cityId },
    ...{ deadline, startsOn, endsOn, pay: pay && fromJson(pay), entryFee: entryFee && fromJson(entryFee) },
  };
}
