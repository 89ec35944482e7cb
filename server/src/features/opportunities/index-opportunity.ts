import { tradeNames } from '@coulisses/contract/trades/catalogue';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { indexEntry } from '../search-index/entries.ts';
import type { OpportunityRow } from './tables.ts';

export function indexOpportunity(tx: Transaction, row: OpportunityRow): Promise<void> {
  const texts = [
    row.description,
    row.requirements,
    row.employmentKind ?? '',
    (row.source && fromJson(row.source).employer) ?? '',
    ...tradeNames(row.tradeId ?? ''),
  ];
  const facets = {
    trade: row.tradeId ?? undefined,
    city: row.cityId,
    field: row.field,
    contract: row.contractType ?? undefined,
  };
  return indexEntry(tx, { id: row.id, kind: 'opportunity', name: row.title, texts, facets, ownerId: row.orgId });
}
