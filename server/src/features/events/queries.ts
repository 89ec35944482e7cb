import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { EventCard, EventDetail, listManagedEvents, ManagedEvent } from '@coulisses/contract/events';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { mapPage } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { isAdmin } from '../organisations/access.ts';
import { projectsById } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { keepsDoor } from './access.ts';
import { byStart } from './by-start.ts';
import { cardsByDate, datesOf, shapeDate } from './cards.ts';
import { bookingPath, calendarPath } from './paths.ts';
import type { EventWithRun } from './tables.ts';

export async function managedEvents(
  read: Reading,
  origin: string,
  orgId: string,
  { when, cursor }: Query<typeof listManagedEvents>,
): Promise<Page<ManagedEvent>> {
  const dates = read.db
    .selectFrom('events')
    .innerJoin('runs', 'runs.id', 'events.runId')
    .select(['events.id', 'sold', 'held'])
    .where('orgId', '=', orgId)
    .where('endsAt', when === 'past' ? '<=' : '>', read.now);
  const page = await byStart(dates, { id: 'events.id', direction: when === 'past' ? 'desc' : 'asc', cursor });
  return mapPage(page, async (rows) => {
    const cards = await cardsByDate(
      read,
      origin,
      rows.map(({ id }) => id),
    );
    return rows.map(({ id, sold, held }) => ({ ...found(cards.get(id)), sold, held }));
  });
}

export async function loadCard(read: Reading, origin: string, id: string): Promise<EventCard> {
  return found((await cardsByDate(read, origin, [id])).get(id));
}

/** The website passes no viewer. */
export async function loadEvent(
  read: Reading,
  origin: string,
  viewer: Viewer | undefined,
  event: EventWithRun,
): Promise<EventDetail> {
  const { id, run } = event;
  const [card, dates, images, projects, viewerIsAdmin, isDoorKeeper] = await Promise.all([
    loadCard(read, origin, id),
    datesOf(read, [run.id], [id]),
    attachmentsByHolder(read, run.imageId ? [run.id] : []),
    projectsById(read, viewer, run.projectId ? [run.projectId] : []),
    viewer ? isAdmin(read, viewer, run.orgId) : false,
    viewer ? keepsDoor(read, viewer, event) : false,
  ]);
  const bookingUrl = run.boxOffice === 'website' ? origin + bookingPath(id) : run.outsideUrl;
  return {
    ...card,
    description: run.description,
    image: images.get(run.id)?.[0] ?? null,
    project: projects.get(run.projectId ?? '') ?? null,
    bookingUrl: card.removed ? null : bookingUrl,
    calendarUrl: origin + calendarPath(id),
    ticketTypes: fromJson(run.ticketTypes),
    dates: dates.map((date) => shapeDate(date, run, read.now)),
    viewerIsAdmin,
    viewerKeepsDoor: run.boxOffice === 'website' && (viewerIsAdmin || isDoorKeeper),
  };
}
