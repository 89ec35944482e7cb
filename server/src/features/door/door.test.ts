import { block } from '@coulisses/contract/blocks';
import {
  addDoorKeeper,
  getDoorList,
  listDoorKeepers,
  listMyDoors,
  removeDoorKeeper,
  reportOfflineScans,
  scanTicket,
  sellAtDoor,
  undoAdmission,
} from '@coulisses/contract/door';
import { cancelEvent, eventOver, getEvent } from '@coulisses/contract/events';
import { listNotifications } from '@coulisses/contract/notifications';
import { exportGuests, getSales, listGuests, placesGone, refundOrder } from '@coulisses/contract/orders';
import { expect } from 'vitest';
import { idsOf, refusal, times } from '../../../test/answers.ts';
import { daysLater, publishEvent } from '../../../test/events.ts';
import { buyer, invite } from '../../../test/orders.ts';
import { boxOffice, minutes } from '../../../test/selling.ts';
import { test } from '../../../test/world.ts';

/** Tonight's door, with a volunteer on it and three tickets out. */
async function tonight(world, changes) {
  const dates = { startsAt: '2027-01-15T20:00', endsAt: '2027-01-15T22:00', moreDates: [daysLater(0)] };
  const [office, volunteer] = await Promise.all([boxOffice(world, { ...dates, ...changes }), world.member()]);
  const { admin, event, params } = office;
  await admin.call(addDoorKeeper, { params: { ...params, userId: volunteer.id } });
  const { id: orderId, tickets } = await invite(admin, event, { quantity: 3, email: buyer.email });
  return {
    ...office,
    volunteer,
    orderId,
    tickets,
    scan: (id, code, keeper = volunteer) => keeper.call(scanTicket, { params, body: { id, code } }),
    report: async (scans) => (await volunteer.call(reportOfflineScans, { params, body: { scans } })).results,
    list: async (q) => (await volunteer.call(getDoorList, { params, query: { q } })).tickets,
  };
}

test('of ten doors scanning one ticket, exactly one admits it, and the others say when it was used', async ({
  world,
}) => {
  const { admin, volunteer, tickets, scan, sales } = await tonight(world);
  const results = await times(10, (n) => scan(`scan${n}`, tickets[0].code, n % 2 ? admin : volunteer));

  expect(results.map(({ outcome }) => outcome).sort()).toEqual(['admitted', ...Array(9).fill('already-used')]);
  world.travel(minutes(5));
  expect((await scan('later', tickets[0].code)).ticket).toMatchObject({
    admittedAt: '2027-01-15T10:00:00.000Z',
    extraEntries: [],
  });
  expect((await sales()).admitted).toBe(1);
});

test('a scan whose answer was lost is still an admission when it is sent again, online or in a report', async ({
  world,
}) => {
  const {
    tickets: [{ code }],
    scan,
    report,
  } = await tonight(world);
  await scan('one', code);
  expect((await scan('one', code)).outcome).toBe('admitted');
  expect(await report([{ id: 'one', code, at: '2027-01-15T09:59:00Z' }])).toMatchObject([
    { outcome: 'admitted', ticket: { extraEntries: [] } },
  ]);
});

test('the door says why a code does not admit', async ({ world }) => {
  const { admin, event, params, orderId, tickets, scan } = await tonight(world);
  const codeFor = async (date) => (await invite(admin, date)).tickets[0].code;
  const [otherDate, otherShow, ours] = [
    await codeFor(event.dates[1]),
    await codeFor(await publishEvent(admin)),
    await codeFor(event),
  ];

  expect(await scan('a', otherDate)).toMatchObject({
    outcome: 'other-date',
    ticket: null,
    otherStartsAt: event.dates[1].startsAt,
  });
  for (const code of [otherShow, '', 'https://example.test/\u0000'])
    expect((await scan('b', code)).outcome).toBe('unknown');
  await admin.call(refundOrder, { params: { id: orderId } });
  expect((await scan('c', tickets[0].code)).outcome).toBe('cancelled');
  await admin.call(cancelEvent, { params });
  expect((await scan('d', ours)).outcome).toBe('cancelled');
});

test('a door that was offline reports who went in, and every door learns of the double entries', async ({ world }) => {
  const { admin, event, tickets, scan, report, list } = await tonight(world);
  const refunded = await invite(admin, event, { name: 'Zoé' });
  await admin.call(refundOrder, { params: { id: refunded.id } });
  await scan('main-door', tickets[0].code, admin);
  world.travel(minutes(5));
  const at = '2027-01-15T10:02:00.000Z';
  const scans = [
    { id: 'a', code: tickets[0].code, at },
    { id: 'b', code: tickets[1].code, at },
    { id: 'c', code: tickets[2].code, at: '2031-01-01T00:00:00Z' },
    { id: 'd', code: refunded.tickets[0].code, at },
  ];

  for (const _ of ['first', 'repeat']) {
    expect((await report(scans)).map(({ outcome }) => outcome)).toEqual([
      'already-used',
      'admitted',
      'admitted',
      'cancelled',
    ]);
  }
  expect(await list()).toMatchObject([
    { admittedAt: '2027-01-15T10:00:00.000Z', extraEntries: [at] },
    { admittedAt: at, extraEntries: [] },
    { admittedAt: '2027-01-15T10:05:00.000Z', extraEntries: [] },
    { cancelled: true, admittedAt: null, extraEntries: [at] },
  ]);
});

test('a guest is found by name and admitted, and a slip is taken back', async ({ world }) => {
  const { admin, event, params, volunteer, scan, list } = await tonight(world);
  await invite(admin, event, { name: 'Søren Łukasik' });
  const [ticket, ...others] = await list('soren luk');
  expect([(await scan('a', ticket.code)).outcome, others]).toEqual(['admitted', []]);

  await volunteer.call(undoAdmission, { params: { ...params, ticketId: ticket.id } });
  expect((await scan('b', ticket.code)).outcome).toBe('admitted');
  const elsewhere = (await invite(admin, event.dates[1])).tickets[0];
  expect((await volunteer.send(undoAdmission, { params: { ...params, ticketId: elsewhere.id } })).status).toBe(404);
});

test('the door sells the places left, after the start too, and admits them', async ({ world }) => {
  const { event, params, volunteer, sales } = await tonight(world, { capacity: 6 });
  const sell = (quantity, key = 'other') =>
    volunteer.send(sellAtDoor, {
      params,
      body: { tickets: [{ typeId: event.ticketTypes[0].id, quantity }] },
      headers: { 'idempotency-key': key },
    });
  world.travel('2027-01-15T19:10:00Z');

  const [sale, repeat] = [await sell(2, 'first'), await sell(2, 'first')];
  expect(sale.body.tickets).toMatchObject([4, 5].map((serial) => ({ serial, admittedAt: '2027-01-15T19:10:00.000Z' })));
  expect(repeat.body).toEqual(sale.body);
  expect(await sell(2)).toMatchObject(refusal(placesGone));
  expect(await sales()).toMatchObject({ sold: 5, admitted: 2, takenAtDoor: 3600, paidOnline: 0, dueAtDoor: 0 });
  world.travel('2027-01-15T21:00:00Z');
  expect(await sell(1)).toMatchObject(refusal(eventOver));
});

test('a volunteer has the door of one date, and nothing else', async ({ world }) => {
  const { admin, event, params, orderId, volunteer, list } = await tonight(world);
  const status = async (endpoint, id = event.id) => (await volunteer.send(endpoint, { params: { id } })).status;

  expect((await volunteer.call(listNotifications)).items).toMatchObject([{ path: `/events/${event.id}/door` }]);
  expect(idsOf((await volunteer.call(listMyDoors)).items)).toEqual([event.id]);
  expect(await volunteer.call(getEvent, { params })).toMatchObject({ viewerKeepsDoor: true, viewerIsAdmin: false });
  expect(JSON.stringify(await list())).not.toContain(buyer.email);
  for (const endpoint of [getSales, listGuests, exportGuests, listDoorKeepers])
    expect(await status(endpoint)).toBe(404);
  expect([await status(getDoorList, event.dates[1].id), await status(refundOrder, orderId)]).toEqual([404, 404]);

  await admin.call(removeDoorKeeper, { params: { ...params, userId: volunteer.id } });
  expect(await status(getDoorList)).toBe(404);
});

test('a volunteer’s door closes a day after the end', async ({ world }) => {
  const { params, volunteer } = await tonight(world);
  world.travel('2027-01-16T20:59:00Z');
  expect((await volunteer.send(getDoorList, { params })).status).toBe(200);
  world.travel(minutes(1));
  expect((await volunteer.send(getDoorList, { params })).status).toBe(404);
  expect((await volunteer.call(listMyDoors)).items).toEqual([]);
});

test('nobody is given a door by someone whom they have blocked', async ({ world }) => {
  const [{ admin, params }, person] = await Promise.all([boxOffice(world), world.member()]);
  await person.call(block, { params: { id: admin.id } });
  expect((await admin.send(addDoorKeeper, { params: { ...params, userId: person.id } })).status).toBe(404);
});
