import { listEvents } from '@coulisses/contract/events';
import { type ImageSize, imageSides } from '@coulisses/contract/uploads';
import { citySummary } from '../../features/cities/gazetteer.ts';
import { visibleEvent } from '../../features/events/access.ts';
import { calendarFile } from '../../features/events/calendar-file.ts';
import { loadEvent } from '../../features/events/queries.ts';
import { teamOf } from '../../features/events/team.ts';
import { citiesWithEvents, whatsOn } from '../../features/events/whats-on.ts';
import { parse } from '../../platform/http/mount.ts';
import { found } from '../../platform/refusal.ts';
import { sendPublicImage } from '../parts/public-image.ts';
import { get, type Page } from '../visit.ts';
import { showEventPage } from './event-page.tsx';
import { showWhatsOn } from './whats-on-page.tsx';

export const eventPages: Page[] = [
  get('/whats-on', async (visit) => {
    const { read, origin, query, language } = visit;
    const given = Object.fromEntries(Object.entries(query).filter(([, value]) => value));
    const filters = parse(listEvents.query, given, language);
    const [page, cityIds] = await Promise.all([whatsOn(read, origin, filters), citiesWithEvents(read)]);
    const cities = cityIds
      .map((id) => citySummary(id, language))
      .sort((a, b) => a.name.localeCompare(b.name, language));
    return showWhatsOn(visit, { page, cities, filters });
  }),

  get('/e/:id', async (visit) => {
    const { read, origin, params } = visit;
    const event = await loadEvent(read, origin, undefined, await visibleEvent(read, params.id));
    return showEventPage(visit, event, event.project ? await teamOf(read, event.project.id) : []);
  }),

  get('/e/:id/calendar.ics', async ({ read, origin, params, language, reply }) =>
    reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(calendarFile(await visibleEvent(read, params.id), origin, language, read.now)),
  ),

  ...(Object.keys(imageSides) as ImageSize[]).map((size) =>
    get(`/e/:id/:key/${size}.jpg`, async (visit) => {
      const { imageId } = (await visibleEvent(visit.read, visit.params.id)).run;
      return sendPublicImage(visit, found(imageId === visit.params.key ? imageId : undefined), size);
    }),
  ),
];
