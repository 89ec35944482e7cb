import {
  alreadyPublished,
  deadlinePassed,
  neverPublished,
  type OpportunityInput,
} from '@coulisses/contract/opportunities';
import { defaultReplyBy } from '@coulisses/contract/rules/reply-by';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { announceOpportunity } from '../notifications/announce.ts';
import { listAnew, unindexEntries } from '../search-index/entries.ts';
import { screenWords } from '../word-filter/filter.ts';
import { endOfDay, lastUndatedDay } from './deadline.ts';
import { indexOpportunity } from './index-opportunity.ts';
import type { OpportunityRow } from './tables.ts';

type Content = Omit<
  OpportunityRow,
  | 'id'
  | 'orgId'
  | 'formerOrganisation'
  | 'source'
  | 'status'
  | 'closedAt'
  | 'publicationId'
  | 'publishedAt'
  | 'createdAt'
>;

export async function addOpportunity(
  tx: Transaction,
  orgId: string,
  { status, ...input }: OpportunityInput,
): Promise<string> {
  const draft = await tx.db
    .insertInto('opportunities')
    .values({ ...contentOf(input, tx.now), id: newId(tx.now), orgId, status: 'draft', createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexOpportunity(tx, draft);
  await changeStatus(tx, draft, status);
  return draft.id;
}

export async function rewriteOpportunity(
  tx: Transaction,
  before: OpportunityRow,
  { status, ...input }: OpportunityInput,
): Promise<void> {
  const content = contentOf(input, before.createdAt);
  if (status === 'open' && content.deadline !== before.deadline) checkDeadline(tx, content);
  await tx.db.updateTable('opportunities').set(content).where('id', '=', before.id).execute();
  await indexOpportunity(tx, { ...before, ...content });
  await changeStatus(tx, { ...before, ...content }, status);
}

export async function changeStatus(
  tx: Transaction,
  opportunity: OpportunityRow,
  status: OpportunityInput['status'],
): Promise<void> {
  if (status !== 'draft') await screenWords(tx, { kind: 'opportunity', id: opportunity.id }, opportunity);
  if (status === opportunity.status) return;
  if (status === 'draft') throw new Refusal(alreadyPublished, { field: 'status' });
  if (status === 'closed' && !opportunity.publicationId) throw new Refusal(neverPublished, { field: 'status' });
  if (status === 'open') checkDeadline(tx, opportunity);
  const publication = opportunity.publicationId ? {} : { publicationId: newId(tx.now), publishedAt: tx.now };
  await tx.db
    .updateTable('opportunities')
    .set({ status, closedAt: status === 'closed' ? tx.now : null, ...publication })
    .where('id', '=', opportunity.id)
    .execute();
  if (opportunity.publicationId) return;
  await listAnew(tx, opportunity.id);
  await announceOpportunity(tx, opportunity.id);
}

/** An opportunity that people applied to is archived, so that they keep their history. */
export async function removeOpportunity(tx: Transaction, id: string, hasApplications: boolean): Promise<void> {
  if (hasApplications)
    await tx.db
      .updateTable('opportunities')
      .set((eb) => ({ status: 'archived', closedAt: eb.fn.coalesce('closedAt', eb.val(tx.now)) }))
      .where('id', '=', id)
      .execute();
  else await tx.db.deleteFrom('opportunities').where('id', '=', id).execute();
  await unindexEntries(tx, [id]);
}

export function contentOf(input: Omit<OpportunityInput, 'status'>, createdAt: number): Content {
  const { timeZone } = chosenCity(input.cityId);
  const lastDay = input.deadline ?? lastUndatedDay(createdAt, timeZone);
  const replyBy = input.replyBy && input.replyBy >= lastDay ? input.replyBy : defaultReplyBy(lastDay);
  return {
    ...input,
    employmentKind: input.contractType === 'employment' ? input.employmentKind : null,
    closesAt: endOfDay(lastDay, timeZone),
    replyBy,
    replyDueAt: endOfDay(replyBy, timeZone),
    pay: input.pay && toJson(input.pay),
    entryFee: input.entryFee && toJson(input.entryFee),
    isPublic: input.isPublic ? 1 : 0,
  };
}

function checkDeadline({ now }: Transaction, { closesAt }: Content): void {
  if (closesAt <= now) throw new Refusal(deadlinePassed, { field: 'deadline' });
}
