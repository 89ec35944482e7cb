import type { Application, listApplicants } from '@coulisses/contract/applications';
import type { Page, Query } from '@coulisses/contract/core/endpoint';
import { waitingStatuses } from '@coulisses/contract/rules/application-status';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { freeBetween } from '../availability/queries.ts';
import { cardsById } from '../opportunities/queries.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';
import { peopleById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { mayReadContents } from './access.ts';
import { liveOffers } from './offers.ts';
import type { ApplicationRow } from './tables.ts';

export type Applications = SelectQueryBuilder<Tables, 'applications', ApplicationRow>;

export function applicationsOf({ db }: Reading, applicantId: string): Applications {
  return db.selectFrom('applications').selectAll().where('applicantId', '=', applicantId);
}

export function applicationsTo({ db }: Reading, viewer: { id: string }, opportunityId: string): Applications {
  return db
    .selectFrom('applications')
    .selectAll()
    .where('opportunityId', '=', opportunityId)
    .where(visibleTo(viewer, 'applications.applicantId'));
}

export function filterApplicants(
  applications: Applications,
  { startsOn, endsOn }: OpportunityRow,
  { status, tradeId, cityId, only }: Query<typeof listApplicants>,
): Applications {
  const tests: Expression<SqlBool>[] = [];
  const applicant = sql`select 1 from users where users.id = applications."applicantId"`;
  if (status) tests.push(sql`status = ${status}`);
  if (cityId) tests.push(sql`exists (${applicant} and "cityId" = ${cityId})`);
  if (tradeId) {
    tests.push(sql`exists (${applicant} and ("tradeId" = ${tradeId} or "furtherTradeIds" like ${`%"${tradeId}"%`}))`);
  }
  if (only === 'noted') tests.push(sql`"privateNote" != ''`);
  if (only === 'document') {
    tests.push(sql`status != 'withdrawn' and exists (select 1 from attachments where "holderId" = applications.id)`);
  }
  if (only === 'free' && startsOn) {
    tests.push(freeBetween('applications.applicantId', { from: startsOn, to: endsOn ?? startsOn }));
  }
  return applications.where((eb) => eb.and(tests));
}

export async function pageOfApplications(
  read: Reading,
  viewerId: string,
  applications: Applications,
  cursor: string | undefined,
): Promise<Page<Application>> {
  return mapPage(await newestFirst(applications, 'id', cursor), (rows) => shapeApplications(read, viewerId, rows));
}

export async function shapeApplications(
  read: Reading,
  viewerId: string,
  rows: ApplicationRow[],
): Promise<Application[]> {
  const [opportunities, applicants, documents, offers] = await Promise.all([
    cardsById(
      read,
      viewerId,
      rows.map(({ opportunityId }) => opportunityId),
    ),
    peopleById(
      read,
      rows.flatMap(({ applicantId }) => applicantId ?? []),
    ),
    attachmentsByHolder(
      read,
      rows.map(({ id }) => id),
    ),
    liveOffers(
      read,
      rows.map(({ id }) => id),
      { id: viewerId },
    ),
  ]);
  return rows.flatMap((row) => {
    const opportunity = opportunities.get(row.opportunityId);
    if (!opportunity) return [];
    const readable = mayReadContents(row, viewerId);
    return {
      id: row.id,
      status: row.status,
      opportunity,
      applicant: applicants.get(row.applicantId ?? '') ?? null,
      note: readable ? row.note : '',
      document: (readable && documents.get(row.id)?.[0]) || null,
      answer: row.answer,
      overdue: waitingStatuses.includes(row.status) && row.overdueAt !== null,
      offerId: offers.get(row.id) ?? null,
      privateNote: row.applicantId === viewerId ? null : row.privateNote,
      createdAt: toInstant(row.createdAt),
      updatedAt: toInstant(row.updatedAt),
    };
  });
}
