import {
  alreadyPublished,
  deadlinePassed,
  neverPublished,
  type OpportunityInput,
} from '@coulisses/contract/opportunities';
import { tradeNames } from '@coulisses/contract/trades/catalogue';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { chosenCity, cityNames } from '../cities/gazetteer.ts';
import { announceOpportunity } from '../notifications/announce.ts';
import { indexEntry, unindexEntries } from '../search-index/entries.ts';
import { endOfDay } from './deadline.ts';
import type { OpportunityRow } from './tables.ts';

type Content = Omit<
  OpportunityRow,
  'id' | 'orgId' | 'formerOrganisation' | 'status' | 'publicationId' | 'publishedAt' | 'createdAt'
>;

export async function addOpportunity(
  tx: Transaction,
  orgId: string,
  { status, ...input }: OpportunityInput,
): Promise<string> {
  const draft = await tx.db
    .insertInto('opportunities')
    .values({ ...contentOf(input), id: newId(tx.now), orgId, status: 'draft', createdAt: tx.now })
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
  const content = contentOf(input);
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
  if (status === opportunity.status) return;
  if (status === 'draft') throw new Refusal(alreadyPublished, { field: 'status' });
  if (status === 'closed' && !opportunity.publicationId) throw new Refusal(neverPublished, { field: 'status' });
  if (status === 'open') checkDeadline(tx, opportunity);
  const publication = opportunity.publicationId ? {} : { publicationId: newId(tx.now), publishedAt: tx.now };
  await tx.db
    .updateTable('opportunities')
    .set({ status, ...publication })
    .where('id', '=', opportunity.id)
    .execute();
  if (!opportunity.publicationId) await announceOpportunity(tx, opportunity.id);
}

/** An opportunity that people applied to is archived, so that they keep their history. */
export async function removeOpportunity(tx: Transaction, id: string, hasApplications: boolean): Promise<void> {
  if (hasApplications)
    await tx.db.updateTable('opportunities').set({ status: 'archived' }).where('id', '=', id).execute();
  else await tx.db.deleteFrom('opportunities').where('id', '=', id).execute();
  await unindexEntries(tx, [id]);
}

function contentOf(input: Omit<OpportunityInput, 'status'>): Content {
  return {
    ...input,
    employmentKind: input.contractType === 'employment' ? input.employmentKind : null,
    closesAt: endOfDay(input.deadline, chosenCity(input.cityId).timeZone),
    pay: toJson(input.pay),
    entryFee: input.entryFee && toJson(input.entryFee),
  };
}

function checkDeadline({ now }: Transaction, { closesAt }: Content): void {
  if (closesAt <= now) throw new Refusal(deadlinePassed, { field: 'deadline' });
}

function indexOpportunity(tx: Transaction, row: OpportunityRow): Promise<void> {
  const texts = [
    row.description,
    row.requirements,
    row.employmentKind ?? '',
    ...tradeNames(row.tradeId),
    ...cityNames(row.cityId),
  ];
  return indexEntry(tx, { id: row.id, kind: 'opportunity', name: row.title, texts });
}
