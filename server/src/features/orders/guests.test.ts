import { exportGuests, giveTickets, listGuests, placesGone, refundOrder } from '@coulisses/contract/orders';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { pagesOf, refusal, times } from '../../../test/answers.ts';
import { buy, hold, invite } from '../../../test/orders.ts';
import { boxOffice, headingsTo } from '../../../test/selling.ts';
import { test } from '../../../test/world.ts';

test('complimentary tickets take places, and are mailed when there is an address', async ({ world }) => {
  const { admin, event, params, sales } = await boxOffice(world, { capacity: 4 });
  await invite(admin, event, { quantity: 2, email: 'critic@example.test' });
  await buy(world, event);

  expect(await admin.send(giveTickets, { params, body: { name: 'Two more', quantity: 2 } })).toMatchObject(
    refusal(placesGone),
  );
  expect(await headingsTo(world, 'critic@example.test')).toEqual(['Your tickets']);
  expect((await sales()).byCategory).toEqual([
    { category: 'Full price', price: 1800, sold: 1 },
    { category: 'Complimentary', price: 0, sold: 2 },
  ]);
});

test('the guest list is searched by folded name or address, and leaves out holds', async ({ world }) => {
  const { admin, event, params, guests } = await boxOffice(world);
  await invite(admin, event, { name: 'Élodie Lecœur', email: 'e.l@theatre.example.test' });
  await times(22, (n) => invite(admin, event, { name: `Guest ${n}` }));
  await hold(world, event, { name: 'Élodie Pending' });
  const names = async (q) => (await guests(q)).map(({ name }) => name);

  for (const q of ['elodie', 'LECOEUR élo', 'e.l@theatre']) expect(await names(q)).toEqual(['Élodie Lecœur']);
  for (const q of ['%', '_', "'", '\u0000']) expect(await names(q)).toEqual([]);
  expect((await pagesOf(admin, listGuests, { params })).map(({ length }) => length)).toEqual([20, 3]);
});

test('the CSV has a row a ticket, opens in the reader’s spreadsheet, and keeps formulas as text', async ({ world }) => {
  const { admin, event, params } = await boxOffice(world, {
    ticketTypes: [{ name: '@réduit', price: 1250, currency: 'EUR' }],
  });
  await buy(world, event, { name: '=SUM(A1); "Łucja"', quantity: 2 });
  await admin.call(refundOrder, { params: { id: (await invite(admin, event)).id } });

  const { body, headers } = await admin.send(exportGuests, { params, headers: { 'accept-language': 'fr' } });
  const rows = Papa.parse(String(body), { delimiter: ';', skipEmptyLines: true }).data;

  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers.get('content-disposition')).toContain('maree-basse-2037-06-12.csv');
  expect(rows[1]).toEqual([
    '1',
    `'=SUM(A1); "Łucja"`,
    'maelle@example.test',
    "'@réduit",
    '12,50',
    'EUR',
    'Carte',
    'Valide',
    '2027-01-15 11:00',
    '',
  ]);
  expect(rows.map((row) => row[7])).toEqual(['État', 'Valide', 'Valide', 'Annulé']);
  expect(String(await admin.call(exportGuests, { params }))).toContain(',12.50,EUR,Card,Valid,');
});
