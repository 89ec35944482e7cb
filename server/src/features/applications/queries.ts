import type { Application } from '@coulisses/contract/applications';
import type { Page } from '@coulisses/contract/core/endpoint';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { cardsById } from '../opportunities/queries.ts';
import { peopleById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { mayReadContents } from './access.ts';
import type { ApplicationRow } from './tables.ts';

type Filter = { applicantId: string } | { opportunityId: string; status?: ApplicationRow['status'] };

export async function applicationsWhere(
  read: Reading,
  viewerId: string,
  filter: Filter,
  cursor: string | undefined,
): Promise<Page<Application>> {
  const matching = read.db
    .selectFrom('applications')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where(visibleTo({ id: viewerId }, 'applications.applicantId'));
  return mapPage(await newestFirst(matching, 'id', cursor), (rows) => shapeApplications(read, viewerId, rows));
}

export async function shapeApplications(
  read: Reading,
  viewerId: string,
  rows: ApplicationRow[],
): Promise<Application[]> {
  const [opportunities, applicants, documents] = await Promise.all([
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
      createdAt: toInstant(row.createdAt),
      updatedAt: toInstant(row.updatedAt),
    };
  });
}
