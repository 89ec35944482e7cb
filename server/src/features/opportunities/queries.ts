import type { Page } from '@coulisses/contract/core/endpoint';
import type { ManagedOpportunity, Opportunity, OpportunityCard } from '@coulisses/contract/opportunities';
import type { OrganisationSummary } from '@coulisses/contract/summaries';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { found } from '../../platform/refusal.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { answerRatesById } from '../organisations/queries.ts';
import { organisationsById, projectsById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { SeenOpportunity } from './access.ts';
import { acceptsApplications } from './deadline.ts';
import type { OpportunityRow } from './tables.ts';

export const cardColumns = [
  'id',
  'orgId',
  'formerOrganisation',
  'source',
  'title',
  'field',
  'tradeId',
  'contractType',
  'employmentKind',
  'cityId',
  'deadline',
  'closesAt',
  'startsOn',
  'endsOn',
  'replyBy',
  'pay',
  'entryFee',
  'status',
] as const;
type CardRow = Pick<OpportunityRow, (typeof cardColumns)[number]>;

export async function managedOpportunities(
  read: Reading,
  viewerId: string,
  orgId: string,
  cursor: string | undefined,
): Promise<Page<ManagedOpportunity>> {
  const kept = read.db
    .selectFrom('opportunities')
    .select(cardColumns)
    .where('orgId', '=', orgId)
    .where('status', '!=', 'archived');
  return mapPage(await newestFirst(kept, 'id', cursor), async (rows) => {
    const counts = await applicantCounts(
      read,
      viewerId,
      rows.map(({ id }) => id),
    );
    return (await shapeCards(read, viewerId, rows)).map((card) => ({
      ...card,
      applicantCount: counts.get(card.id) ?? 0,
    }));
  });
}

export function publicPath(id: string): string {
  return `/jobs/${id}`;
}

export async function loadOpportunity(
  read: Reading,
  origin: string,
  viewerId: string,
  row: SeenOpportunity,
): Promise<Opportunity> {
  const { id, description, requirements, projectId, publishedAt, viewerIsAdmin } = row;
  const [project = null] = (await projectsById(read, { id: viewerId }, projectId ? [projectId] : [])).values();
  return {
    ...found((await shapeCards(read, viewerId, [row]))[0]),
    description,
    requirements,
    project,
    publishedAt: publishedAt === null ? null : toInstant(publishedAt),
    isPublic: Boolean(row.isPublic),
    publicUrl: row.isPublic && ['open', 'closed'].includes(row.status) ? origin + publicPath(id) : null,
    viewerIsAdmin,
    applicantCount: viewerIsAdmin ? ((await applicantCounts(read, viewerId, [id])).get(id) ?? 0) : null,
  };
}

export async function cardsById(read: Reading, viewerId: string, ids: string[]): Promise<Map<string, OpportunityCard>> {
  const rows = await read.db.selectFrom('opportunities').select(cardColumns).where('id', 'in', ids).execute();
  return new Map((await shapeCards(read, viewerId, rows)).map((card) => [card.id, card]));
}

const applicationsAmong = prepared((db, { viewerId, ids }: { viewerId: string; ids: string[] }) =>
  db
    .selectFrom('applications')
    .select(['id', 'opportunityId', 'status', 'createdAt'])
    .where('applicantId', '=', viewerId)
    .where('opportunityId', 'in', ids),
);

export async function shapeCards(read: Reading, viewerId: string, rows: CardRow[]): Promise<OpportunityCard[]> {
  const orgIds = rows.map(({ orgId }) => orgId).filter((id) => id !== null);
  const [organisations, answerRates, applications] = await Promise.all([
    organisationsById(read, orgIds),
    answerRatesById(read, orgIds),
    applicationsAmong(read, { viewerId, ids: rows.map(({ id }) => id) }),
  ]);
  return rows.flatMap((row) => {
    const organisation = row.orgId === null ? null : (organisations.get(row.orgId) ?? formerOrganisation(read, row));
    if (organisation === undefined) return [];
    const application = applications.find(({ opportunityId }) => opportunityId === row.id);
    return {
      id: row.id,
      title: row.title,
      field: row.field,
      tradeId: row.tradeId,
      contractType: row.contractType,
      employmentKind: row.employmentKind,
      status: row.status,
      deadline: row.deadline,
      startsOn: row.startsOn,
      endsOn: row.endsOn,
      replyBy: row.replyBy,
      organisation,
      answerRate: answerRates.get(row.orgId ?? '') ?? null,
      city: citySummary(row.cityId, read.language),
      closesAt: toInstant(row.closesAt),
      source: row.source && fromJson(row.source),
      pay: row.pay && fromJson(row.pay),
      entryFee: row.entryFee && fromJson(row.entryFee),
      acceptsApplications: acceptsApplications(row, read.now),
      myApplication: application ? { ...application, createdAt: toInstant(application.createdAt) } : null,
    };
  });
}

function formerOrganisation({ language }: Reading, row: CardRow): OrganisationSummary | undefined {
  if (!row.orgId || !row.formerOrganisation) return undefined;
  const { name, type, cityId } = fromJson(row.formerOrganisation);
  return { id: row.orgId, name, type, logoId: null, city: citySummary(cityId, language) };
}

async function applicantCounts({ db }: Reading, viewerId: string, ids: string[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('applications')
    .select((eb) => ['opportunityId', eb.fn.countAll<number>().as('count')])
    .where('opportunityId', 'in', ids)
    .where('status', '!=', 'withdrawn')
    .where(visibleTo({ id: viewerId }, 'applications.applicantId'))
    .groupBy('opportunityId')
    .execute();
  return new Map(rows.map(({ opportunityId, count }) => [opportunityId, count]));
}
