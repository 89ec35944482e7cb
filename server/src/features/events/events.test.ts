import { invalidInput, notFound } from '@coulisses/contract/core/problem';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  endsBeforeStart,
  getEvent,
  listEvents,
  listManagedEvents,
  replaceEvent,
  timePassed,
  timeSkipped,
} from '@coulisses/contract/events';
import {
  aboveCapacity,
  badSignature,
  notSoldOutside,
  renewReportKey,
  reportBooking,
  setPlacesRemaining,
} from '@coulisses/contract/outside-sales';
import { deleteProject, notInTeam } from '@coulisses/contract/projects';
import { imagePath } from '@coulisses/contract/uploads';
import { describe, expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { cities, uploadImage } from '../../../test/cast.ts';
import {
  daysLater,
  eventInput,
  fullPrice,
  placesLeft,
  publishEvent,
  signedReport,
  soldOutside,
} from '../../../test/events.ts';
import { takeDown } from '../../../test/feed.ts';
import { invite } from '../../../test/orders.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { fewRuns } from './whats-on.ts';

const tryToPublish = (admin, changes) =>
  admin.send(createEvent, { body: { ...eventInput, orgId: admin.orgId, ...changes } });
const listed = async (person, query) => (await person.call(listEvents, { query })).items;

test('an event sold here gets its booking page and its price label', async ({ world }) => {
  const [admin, reader] = await Promise.all([world.admin(), world.member({ language: 'fr' })]);
  const { id } = await publishEvent(admin, {
    ticketTypes: [fullPrice, { ...fullPrice, name: 'Reduced', price: 1200 }],
  });

  expect(await reader.call(getEvent, { params: { id } })).toMatchObject({
    boxOffice: 'website',
    bookingUrl: expect.stringMatching(`^http.+/e/${id}/book$`),
    priceLabel: 'Dès 12\u00a0€',
    placesRemaining: 40,
    timeZone: 'Europe/Paris',
    field: 'performing-arts',
    viewerIsAdmin: false,
  });
  expect(await publishEvent(admin, { ticketed: false })).toMatchObject({
    bookingUrl: null,
    priceLabel: null,
    placesRemaining: null,
    ticketTypes: [],
  });
  expect(await publishEvent(admin, { capacity: null })).toMatchObject({ placesRemaining: null });
});

test('what cannot be sold is refused beside its field', async ({ world }) => {
  const admin = await world.admin();
  const cases = [
    [{ ticketTypes: [] }, 'ticketTypes'],
    [{ ticketTypes: [{ ...fullPrice, price: 49 }] }, 'ticketTypes.0.price'],
    [{ ticketTypes: [{ ...fullPrice, price: 12.5 }] }, 'ticketTypes.0.price'],
    [{ ticketTypes: [fullPrice, { ...fullPrice, currency: 'CHF' }] }, 'ticketTypes'],
    [{ ...soldOutside, bookingUrl: 'http://tickets.example.test' }, 'bookingUrl'],
    [{ ...soldOutside, bookingUrl: 'javascript:alert(1)' }, 'bookingUrl'],
    [{ ...soldOutside, priceLabel: null }, 'priceLabel'],
    [{ ...soldOutside, ticketTypes: [fullPrice] }, 'bookingUrl'],
    [{ startsAt: '2037-02-30T20:00' }, 'startsAt'],
    [{ startsAt: '2037-06-12T20:00:00.0123456789' }, 'startsAt'],
    [{ capacity: 0 }, 'capacity'],
  ];
  for (const [changes, field] of cases)
    expect(await tryToPublish(admin, changes)).toMatchObject(refusal(invalidInput, field));
});

describe('times', () => {
  test('a time without an offset is the venue’s', async ({ world }) => {
    const admin = await world.admin();
    const evening = { startsAt: '2027-06-12T20:00', endsAt: '2027-06-12T21:15' };
    expect((await publishEvent(admin, evening)).startsAt).toBe('2027-06-12T18:00:00.000Z');
    expect((await publishEvent(admin, { ...evening, cityId: cities.montreal })).startsAt).toBe(
      '2027-06-13T00:00:00.000Z',
    );
    expect((await publishEvent(admin, { ...evening, startsAt: '2027-06-12T12:00:00-04:00' })).startsAt).toBe(
      '2027-06-12T16:00:00.000Z',
    );
  });

  test('an event in Paris at 02:30 on 2027-03-28 is refused', async ({ world }) => {
    const admin = await world.admin();
    const skipped = { startsAt: '2027-03-28T02:30', endsAt: '2027-03-28T05:00' };
    expect(await tryToPublish(admin, { ...skipped, cityId: cities.paris })).toMatchObject(
      refusal(timeSkipped, 'startsAt'),
    );
    expect(await tryToPublish(admin, { moreDates: [daysLater(1), skipped] })).toMatchObject(
      refusal(timeSkipped, 'moreDates.1.startsAt'),
    );
    expect(await listed(admin)).toEqual([]);
    expect((await tryToPublish(admin, { ...skipped, cityId: cities.montreal })).status).toBe(201);
  });

  test('a time that happens twice keeps its instant when the editor sends it back', async ({ world }) => {
    const admin = await world.admin();
    const { id, startsAt } = await publishEvent(admin, {
      startsAt: '2027-10-31T02:30:00+01:00',
      endsAt: '2027-10-31T05:00',
    });
    const body = { ...eventInput, startsAt: '2027-10-31T02:30', endsAt: '2027-10-31T05:00' };
    expect((await admin.call(replaceEvent, { params: { id }, body })).startsAt).toBe(startsAt);
  });

  test('a start in the past, or an end before the start, is refused', async ({ world }) => {
    const admin = await world.admin();
    expect(await tryToPublish(admin, { startsAt: '2027-01-15T09:59:00Z' })).toMatchObject(
      refusal(timePassed, 'startsAt'),
    );
    expect(await tryToPublish(admin, { endsAt: eventInput.startsAt })).toMatchObject(
      refusal(endsBeforeStart, 'endsAt'),
    );
  });
});

describe('a run', () => {
  test('is listed once, by its next date with places', async ({ world }) => {
    const admin = await world.admin();
    const run = await publishEvent(admin, { capacity: 1, moreDates: [daysLater(2), daysLater(1, { capacity: 7 })] });
    const [first, second, third] = run.dates;
    expect(run.dates.map(({ placesRemaining }) => placesRemaining)).toEqual([1, 7, 40]);
    expect(await listed(admin)).toMatchObject([{ id: first.id, upcomingDates: 3 }]);

    await invite(admin, first);
    expect(await listed(admin)).toMatchObject([{ id: second.id, url: expect.stringContaining(`/e/${second.id}`) }]);

    await admin.call(cancelEvent, { params: { id: second.id } });
    expect(await listed(admin)).toMatchObject([{ id: third.id, upcomingDates: 2 }]);
  });

  test('is listed by a date under way, when one that began later is over', async ({ world }) => {
    const admin = await world.admin();
    const exhibition = await publishEvent(admin, {
      startsAt: '2027-01-16T10:00',
      endsAt: '2027-06-01T18:00',
      moreDates: [{ startsAt: '2027-01-17T20:00', endsAt: '2027-01-17T22:00' }],
    });
    world.travel('2027-01-20T12:00:00Z');
    expect(await listed(admin)).toMatchObject([{ id: exhibition.id, status: 'started' }]);
  });

  test('is edited together, and each date keeps its own places', async ({ world }) => {
    const admin = await world.admin();
    const { dates, ticketTypes } = await publishEvent(admin, { moreDates: [daysLater(1), daysLater(2)] });
    const moreDates = [daysLater(1, { id: dates[1].id, capacity: 9 }), daysLater(3)];
    await admin.call(replaceEvent, {
      params: { id: dates[0].id },
      body: { ...eventInput, title: 'Marée haute', ticketTypes, moreDates },
    });

    const untouched = await admin.call(getEvent, { params: { id: dates[2].id } });
    expect(untouched).toMatchObject({ title: 'Marée haute', ticketTypes });
    expect(untouched.dates.map(({ capacity }) => capacity)).toEqual([40, 9, 40, 40]);
  });

  test('cannot take in a date of another run', async ({ world }) => {
    const [admin, other] = await Promise.all([world.admin(), world.admin()]);
    const [ours, theirs] = await Promise.all([publishEvent(admin), publishEvent(other)]);
    const body = { ...eventInput, moreDates: [daysLater(1, { id: theirs.id, capacity: 1 })] };
    expect(await admin.send(replaceEvent, { params: { id: ours.id }, body })).toMatchObject(refusal(notFound));
    expect(await placesLeft(other, theirs)).toBe(40);
  });

  test('goes, with its image, when its last date is deleted', async ({ world }) => {
    const admin = await world.admin();
    const { id: imageId } = await uploadImage(admin);
    const { dates, image } = await publishEvent(admin, {
      imageId,
      imageDescription: 'Two beams',
      moreDates: [daysLater(1)],
    });
    const imageStatus = async () => (await fetch(world.url + imagePath(imageId, 'small'))).status;
    expect(image.description).toBe('Two beams');

    await admin.call(deleteEvent, { params: { id: dates[0].id } });
    expect([idsOf(await listed(admin)), await imageStatus()]).toEqual([[dates[1].id], 200]);
    await admin.call(deleteEvent, { params: { id: dates[1].id } });
    expect([await listed(admin), await imageStatus()]).toEqual([[], 404]);
  });
});

test('what is on comes soonest first, by city, field, organisation or project, until it is over', async ({ world }) => {
  const [admin, other] = await Promise.all([world.admin(), world.admin()]);
  const project = await startProject(admin, { orgId: admin.orgId });
  const concert = await publishEvent(other, { ...daysLater(1), field: 'music', cityId: cities.paris });
  const dance = await publishEvent(admin, { projectId: project.id });
  const ids = async (query) => idsOf(await listed(admin, query));

  expect(await ids()).toEqual([dance.id, concert.id]);
  for (const query of [{ cityId: cities.paris }, { field: 'music' }, { orgId: other.orgId }])
    expect(await ids(query)).toEqual([concert.id]);
  expect(await ids({ projectId: project.id })).toEqual([dance.id]);
  expect(await tryToPublish(other, { projectId: project.id })).toMatchObject(refusal(notInTeam, 'projectId'));

  await admin.call(deleteProject, { params: { id: project.id } });
  expect((await admin.call(getEvent, { params: { id: dance.id } })).project).toBeNull();
});

test('a city with many runs lists them in order, from one that opened long ago', async ({ world }) => {
  const admin = await world.admin();
  const exhibition = await publishEvent(admin, { startsAt: '2027-01-16T10:00', endsAt: '2027-06-01T18:00' });
  await publishEvent(admin, { startsAt: '2027-01-17T20:00', endsAt: '2027-01-17T22:00' });
  await publishEvent(admin, { cityId: cities.paris });
  const later = await Promise.all(Array.from({ length: fewRuns }, () => publishEvent(admin, daysLater(1))));
  const soon = await publishEvent(admin);

  world.travel('2027-01-20T12:00:00Z');
  const pages = await pagesOf(admin, listEvents, { query: { cityId: soon.city.id } });
  expect(pages.flat()).toEqual([exhibition.id, soon.id, ...idsOf(later).sort()]);
});

test('a date moves to the organiser’s past list when it ends', async ({ world }) => {
  const admin = await world.admin();
  const { dates } = await publishEvent(admin, {
    startsAt: '2027-01-16T20:00',
    endsAt: '2027-01-16T22:00',
    moreDates: [daysLater(0)],
  });
  const managed = async (when) =>
    idsOf((await admin.call(listManagedEvents, { params: { id: admin.orgId }, query: { when } })).items);

  world.travel('2027-01-16T21:00:00Z');
  expect([await managed('past'), await managed('upcoming')]).toEqual([[dates[0].id], [dates[1].id]]);
  expect(await listed(admin)).toMatchObject([{ id: dates[1].id, upcomingDates: 1 }]);
});

test('45 events at one instant page as 20, 20 and 5', async ({ world }) => {
  const admin = await world.admin();
  const events = await times(45, () => publishEvent(admin));
  const pages = await pagesOf(admin, listEvents);
  expect(pages.map(({ length }) => length)).toEqual([20, 20, 5]);
  expect(pages.flat()).toEqual(idsOf(events).sort());
});

test('an event that a moderator removed is nowhere', async ({ world }) => {
  const admin = await world.admin();
  const { id, runId } = await publishEvent(admin);
  await takeDown(world, { id: runId });
  expect(await listed(admin)).toEqual([]);
  expect((await fetch(`${world.url}/e/${id}`)).status).toBe(404);
});

describe('an outside box office', () => {
  test('moves the count by reports that can be repeated, changed and overtaken', async ({ world }) => {
    const admin = await world.admin();
    const event = await publishEvent(admin, soldOutside);
    const report = async (details) =>
      (await world.visitor.call(reportBooking, await signedReport(world, admin, event, details))).placesRemaining;
    expect(event).toMatchObject({ bookingUrl: soldOutside.bookingUrl, priceLabel: soldOutside.priceLabel });

    expect(await times(3, () => report({ places: 4 }))).toEqual([36, 36, 36]);
    expect(await report({ reference: 'B.2', places: 1 })).toBe(35);
    expect(await report({ places: 0, at: world.now() + 5000 })).toBe(39);
    expect(await report({ places: 4 })).toBe(39);
    expect(await report({ reference: 'group', places: 50 })).toBe(0);
  });

  test('is refused with a stale time, another date’s signature or a retired key', async ({ world }) => {
    const admin = await world.admin();
    const event = await publishEvent(admin, { ...soldOutside, moreDates: [daysLater(1)] });
    const signed = await signedReport(world, admin, event);
    const stale = await signedReport(world, admin, event, { at: world.now() - 301_000 });
    const unsigned = { ...signed, body: { ...signed.body, signature: 'é' } };
    for (const request of [stale, unsigned, { ...signed, params: { id: event.dates[1].id } }]) {
      expect(await world.visitor.send(reportBooking, request)).toMatchObject(refusal(badSignature));
    }
    await admin.call(renewReportKey, { params: { id: event.id } });
    expect(await world.visitor.send(reportBooking, signed)).toMatchObject(refusal(badSignature));
    expect(await placesLeft(admin, event)).toBe(40);
  });

  test('has its count corrected by hand, which an event sold here cannot', async ({ world }) => {
    const admin = await world.admin();
    const [outside, ours] = await Promise.all([publishEvent(admin, soldOutside), publishEvent(admin)]);
    const set = ({ id }, placesRemaining) =>
      admin.send(setPlacesRemaining, { params: { id }, body: { placesRemaining } });

    expect((await set(outside, 12)).body.placesRemaining).toBe(12);
    expect(await set(outside, 41)).toMatchObject(refusal(aboveCapacity, 'placesRemaining'));
    expect(await set(ours, 12)).toMatchObject(refusal(notSoldOutside));
    expect(await world.visitor.send(reportBooking, await signedReport(world, admin, ours))).toMatchObject(
      refusal(notSoldOutside),
    );
  });
});
