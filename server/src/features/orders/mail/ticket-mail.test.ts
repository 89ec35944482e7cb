import { scanTicket } from '@coulisses/contract/door';
import { refundOrder } from '@coulisses/contract/orders';
import { expect } from 'vitest';
import { freeEntry } from '../../../../test/events.ts';
import { buy, buyer, invite, reserve, visit } from '../../../../test/orders.ts';
import { startProductionWorld } from '../../../../test/production.ts';
import { boxOffice, headingsTo, minutes, wait } from '../../../../test/selling.ts';
import { attachmentOf, codesInPdf, textsInPdf } from '../../../../test/tickets.ts';
import { test } from '../../../../test/world.ts';

const oneLine = (text) => text.replace(/\s+/g, ' ');

test('the mail carries a page with a QR code for each place, which the door admits, and a calendar file', async ({
  world,
}) => {
  const { admin, event, params } = await boxOffice(world);
  await buy(world, event, { quantity: 2 });
  const [mail] = await world.mailTo(buyer.email);
  const pdf = attachmentOf(mail, 'pdf');

  const scans = await Promise.all(
    (await codesInPdf(pdf)).map((code) => admin.call(scanTicket, { params, body: { id: 'scan', code } })),
  );
  expect(scans).toMatchObject([1, 2].map((serial) => ({ outcome: 'admitted', ticket: { serial } })));
  const page = oneLine((await textsInPdf(pdf))[1]);
  for (const text of [
    'Marée basse',
    'Friday 12 June 2037',
    '20:00–21:15, Paris time',
    'Full price',
    '€18',
    'No. 0002',
    'Test ticket',
  ]) {
    expect(page).toContain(text);
  }
  expect(page.replaceAll(' ', '')).toContain('COMPAGNIEDUPASSAGE');
  expect(mail.text).toContain('20:00–21:15, Paris time');
  expect(String(attachmentOf(mail, 'ics'))).toMatch(/DTSTART:20370612T180000Z\r?\nDTEND:20370612T191500Z/);
});

test('names in every European alphabet are printed', async ({ world }) => {
  const name = 'Łucja Dvořák Ğül Ștefan Þóra Σοφία Жанна Ґудзь Ђорђе Անի ნინო';
  const { event } = await boxOffice(world, { title: 'Чайка, Ærø' });
  await buy(world, event, { name, headers: { 'accept-language': 'fr' } });
  const [mail] = await world.mailTo(buyer.email);

  const [page] = await textsInPdf(attachmentOf(mail, 'pdf'));
  for (const word of [...name.split(' '), 'Чайка', 'Ærø', 'heure de Paris']) expect(oneLine(page)).toContain(word);
  expect(mail.subject).toBe('Vos billets\u00a0: Чайка, Ærø, ven. 12 juin');
});

test('the longest texts leave the QR code readable', async ({ world }) => {
  const [title, venueName, address, name] = [120, 120, 200, 100].map((length) => 'W'.repeat(length));
  const { event, order } = await boxOffice(world, {
    title,
    venueName,
    address,
    ticketTypes: [{ ...freeEntry, name: 'W'.repeat(60) }],
  });
  const { tickets } = await order(await reserve(world, event, { name: `${name.slice(1)}👩‍🎨` }));
  expect(await codesInPdf(attachmentOf((await world.mailTo(buyer.email)).at(-1), 'pdf'))).toEqual([tickets[0].code]);
});

test('a mail scanner that opens every link twice uses, cancels and checks in nothing', async ({ world }) => {
  const { event, guests, sales } = await boxOffice(world);
  await buy(world, event, { quantity: 2 });
  const [mail] = await world.mailTo(buyer.email);
  const before = [await guests(), await sales()];

  const linksIn = (html) =>
    [...html.matchAll(/(?:href|action)="((?:http|\/(?:e|tickets)\/)[^"]+)"/g)].map(([, link]) => link);
  const links = linksIn(mail.html);
  for (const link of [...links]) links.push(`${link}/release`, ...linksIn(await (await visit(world, link)).text()));
  for (const link of [...links, ...links]) await visit(world, link);

  expect(links.length).toBeGreaterThan(3);
  expect([await guests(), await sales()]).toEqual(before);
  expect(await world.mailTo(buyer.email)).toHaveLength(1);
});

test('while mail is down the tickets exist, and their mail follows over SMTP', async () => {
  const world = await startProductionWorld();
  const { admin, event } = await boxOffice(world, { ticketTypes: [freeEntry] });
  world.smtp.refuse('recipient', 451);
  const { tickets } = await invite(admin, event, { email: buyer.email });
  expect(await world.mailTo(buyer.email)).toEqual([]);

  world.smtp.recover();
  await wait(world, minutes(1));
  const mails = await world.mailTo(buyer.email);
  expect(mails).toHaveLength(1);
  expect(await codesInPdf(attachmentOf(mails[0], 'pdf'))).toEqual([tickets[0].code]);
});

test('an order refunded before its mail was written gets no tickets', async ({ world }) => {
  const { admin, event } = await boxOffice(world);
  await admin.call(refundOrder, { params: { id: (await buy(world, event)).id } });
  expect(await headingsTo(world, buyer.email)).toEqual(['Booking cancelled']);
});
