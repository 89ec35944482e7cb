import type { Page } from '@coulisses/contract/core/endpoint';
import type { ListingContent } from '@coulisses/contract/opportunities';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { found } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { acceptsApplications } from './deadline.ts';
import { listingOf } from './gathered.ts';
import type { OpportunityRow } from './tables.ts';

/** What anyone may read of an opportunity whose owner has switched that on. */
export interface PublicOpportunity {
  id: string;
  orgId: string;
  employer: string;
  listing: ListingContent;
  /** The feed or the site that it was gathered from. */
  sourceName: string | null;
  publishedAt: number;
  closesAt: number;
  isOpen: boolean;
}

function switchedOn({ db }: Reading) {
  return db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .where('opportunities.isPublic', '=', 1)
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'));
}

const columns = ['organisations.name as employer', 'organisations.id as ownerId'] as const;

function open(read: Reading) {
  return switchedOn(read).where('status', '=', 'open').where('closesAt', '>', read.now);
}

function shape({ now }: Reading, row: OpportunityRow & { employer: string; ownerId: string }): PublicOpportunity {
  const { id, ownerId, employer, publishedAt, createdAt, closesAt } = row;
  const isOpen = acceptsApplications(row, now);
  return {
    id,
    orgId: ownerId,
    employer,
    listing: listingOf(row),
    sourceName: row.source && fromJson(row.source).name,
    publishedAt: publishedAt ?? createdAt,
    closesAt,
    isOpen,
  };
}

/** A closed one stays, so that a shared link says what became of it. */
export async function publicOpportunity(read: Reading, id: string): Promise<PublicOpportunity> {
  const query = switchedOn(read).where('opportunities.id', '=', id).where('status', 'in', ['open', 'closed']);
  return shape(read, found(await query.selectAll('opportunities').select(columns).executeTakeFirst()));
}

export async function publicOpportunities(read: Reading, cursor: string | undefined): Promise<Page<PublicOpportunity>> {
  const page = await newestFirst(open(read).selectAll('opportunities').select(columns), 'publicationId', cursor);
  return mapPage(page, (rows) => rows.map((row) => shape(read, row)));
}

export async function newestPublic(read: Reading, limit: number, orgId?: string): Promise<PublicOpportunity[]> {
  const query = orgId ? open(read).where('orgId', '=', orgId) : open(read);
  const rows = await query
    .selectAll('opportunities')
    .select(columns)
    .orderBy('publicationId', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => shape(read, row));
}

export async function publicOpportunityIds(read: Reading, limit: number): Promise<string[]> {
  const rows = await open(read).select('opportunities.id').orderBy('publicationId', 'desc').limit(limit).execute();
  return rows.map(({ id }) => id);
}
