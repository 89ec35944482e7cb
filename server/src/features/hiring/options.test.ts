import { deleteAccount } from '@coulisses/contract/account';
import { notFound } from '@coulisses/contract/core/problem';
import {
  askOption,
  countAwaitedAnswers,
  datePassed,
  daysTaken,
  getOption,
  listAgenda,
  optionAhead,
  optionMoved,
  ownDays,
  reasonNeeded,
  revokeCalendarSubscription,
  startCalendarSubscription,
} from '@coulisses/contract/hiring';
import { listNotifications } from '@coulisses/contract/notifications';
import { deleteOrganisation, getOrganisation } from '@coulisses/contract/organisations';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { ask, blockBy, book, hold, march, move, newsFor, optionBody, tryMove } from '../../../test/hiring.ts';
import { join, leave } from '../../../test/memberships.ts';
import { recruit, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

const read = (by, { id }) => by.call(getOption, { params: { id } });

function cast(world, options) {
  const admins = ['Passage', 'Quai', 'Halle'].map((name) => world.admin({ organisation: { name } }));
  return Promise.all([world.member(options), ...admins]);
}

test('options rank by acceptance, move up when one lapses, and everyone concerned is told', async ({ world }) => {
  const [person, a, b, c] = await cast(world, { language: 'fr' });
  const askedFirst = await ask(c, person, march(15, 18));
  const first = await hold(a, person, { expiresAt: '2027-01-16T09:00:00+01:00' });
  const second = await hold(b, person, march(14, 16));
  expect(await person.call(countAwaitedAnswers)).toEqual({ count: 1 });
  const third = await move(person, askedFirst, 'accepted');

  expect([first.rank, second.rank, third.rank]).toEqual([1, 2, 3]);
  expect(third.clashes).toMatchObject([{ hirerName: 'Passage' }, { hirerName: 'Quai' }]);
  expect(JSON.stringify([await read(c, third), await c.call(listNotifications)])).not.toMatch(/Passage|Quai/);
  expect(await tryMove(b, second, 'confirmed')).toMatchObject(refusal(optionAhead));

  world.travel(day);
  expect(await tryMove(a, first, 'confirmed')).toMatchObject(refusal(optionMoved));
  await world.runJobs();

  expect(await newsFor(a)).toEqual(['Option lapsed', 'Accepted: 1st option']);
  expect(await newsFor(b)).toEqual(['Now 1st option', 'Accepted: 2nd option']);
  expect(await newsFor(c)).toEqual(['Now 2nd option', 'Accepted: 3rd option']);
  expect((await newsFor(person)).slice(0, 3)).toEqual([
    'Désormais en 2e option',
    'Désormais en 1re option',
    'Option expirée',
  ]);
  expect((await person.call(listNotifications)).items[0].body).toMatch(
    /^Votre option avec Halle passe en 2e option\s: Lighting technician · 15\D+18 mars 2099$/,
  );
});

test('a booking takes its days from other options, unless the person says that both fit', async ({ world }) => {
  const [person, a, b, c] = await cast(world);
  const [first, second, third] = [
    await hold(a, person),
    await hold(b, person, march(15)),
    await hold(c, person, march(15)),
  ];

  const race = await Promise.all([tryMove(b, second, 'confirmed'), tryMove(a, first, 'confirmed')]);
  expect(statusesOf(race)).toEqual([200, 409]);
  expect(await tryMove(b, second, 'confirmed', { fitsWith: [first.id] })).toMatchObject(refusal(daysTaken));
  expect((await newsFor(b))[0]).toBe('Another booking has these days');

  expect((await move(person, second, 'accepted', { fitsWith: [first.id] })).rank).toBe(1);
  await move(b, second, 'confirmed');
  await move(person, third, 'accepted', { fitsWith: [first.id] });
  expect(await tryMove(c, third, 'confirmed')).toMatchObject(refusal(daysTaken));

  expect(await tryMove(person, second, 'cancelled')).toMatchObject(refusal(reasonNeeded, 'reason'));
  await move(person, second, 'cancelled', { reason: 'Too far to drive.' });
  expect(await read(b, second)).toMatchObject({ status: 'cancelled', endedBy: 'person', reason: 'Too far to drive.' });
  expect((await move(c, third, 'confirmed')).status).toBe('confirmed');
});

test('a request with past dates, or to oneself, is refused, and none outlasts its days', async ({ world }) => {
  const [person, admin] = await cast(world);
  const tryAsking = (changes) => admin.send(askOption, { body: optionBody(admin, person, changes) });

  expect(await tryAsking({ from: '2027-01-13', to: '2027-01-14' })).toMatchObject(refusal(datePassed, 'to'));
  expect(await tryAsking({ expiresAt: '2027-01-15T10:00:00Z' })).toMatchObject(refusal(datePassed, 'expiresAt'));
  expect(await tryAsking({ userId: admin.id })).toMatchObject(refusal(ownDays));
  expect((await tryAsking({ from: '2027-01-15', to: '2027-01-15' })).body.expiresAt).toBe('2027-01-15T23:00:00.000Z');
});

test('a block stops requests and confirmations, and leaves bookings', async ({ world }) => {
  const [person, admin] = await cast(world);
  const booking = await book(admin, person);
  const [held, asked] = [await hold(admin, person, march(20)), await ask(admin, person, march(22))];

  await blockBy(person, admin);

  expect(await admin.send(askOption, { body: optionBody(admin, person) })).toMatchObject(refusal(notFound));
  expect(await tryMove(admin, held, 'confirmed')).toMatchObject(refusal(notFound));
  expect(await tryMove(person, asked, 'accepted')).toMatchObject(refusal(notFound));
  expect(idsOf((await person.call(listAgenda)).items)).toEqual([booking.id, held.id]);
  expect(idsOf((await admin.call(listAgenda, { query: { side: 'hirer' } })).items)).toEqual([booking.id]);
  await move(person, booking, 'cancelled', { reason: 'No.' });
  const [news] = (await admin.call(listNotifications)).items;
  expect(news.title).toBe('Booking cancelled');
  expect(news.body).not.toContain(person.displayName);
});

test('a booking and its hirer’s page offer a message only while one would arrive', async ({ world }) => {
  const [person, admin] = await cast(world);
  const booking = await book(admin, person);
  const offered = async () =>
    [
      await read(person, booking),
      await person.call(getOrganisation, { params: { id: admin.orgId } }),
      await read(admin, booking),
    ].map(({ canMessage }) => canMessage);
  expect(await offered()).toEqual([true, true, true]);

  await blockBy(person, admin);
  expect(await offered()).toEqual([false, false, false]);

  await join(world, admin.orgId, await world.member());
  expect(await offered()).toEqual([true, true, false]);
});

test('when either side leaves, the other is told and the queue moves up', async ({ world }) => {
  const [person, a, b] = await cast(world);
  const owner = await world.member();
  await book(a, person);
  await hold(owner, person, { projectId: (await startProject(owner)).id });
  const last = await hold(b, person);

  await a.call(deleteOrganisation, { params: { id: a.orgId } });
  expect((await read(b, last)).rank).toBe(2);
  expect(await newsFor(person)).toContain('Booking cancelled');
  await owner.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect((await move(b, last, 'confirmed')).status).toBe('confirmed');

  await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect(await newsFor(b)).toEqual(['Booking cancelled']);
});

test('across a block, a departure is told only where it cancels a booking', async ({ world }) => {
  const [person, asker, holder, booker] = await cast(world);
  await ask(asker, person, march(1));
  await hold(holder, person, march(2));
  await book(booker, person, march(3));
  for (const admin of [asker, holder, booker]) await blockBy(person, admin);

  await asker.call(deleteOrganisation, { params: { id: asker.orgId } });
  expect(await newsFor(person)).not.toContain('Option released');

  await person.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect([await newsFor(holder), await newsFor(booker)]).toEqual([[], ['Booking cancelled']]);
});

test('the agenda pages by date, and moves what is over to the past', async ({ world }) => {
  const [person, admin] = await cast(world);
  const options = await times(22, (n) => ask(admin, person, march(28 - n)));
  const refused = await move(person, options.pop(), 'refused');
  const over = await book(admin, person, { from: '2027-01-15', to: '2027-01-15' });
  world.travel(day);

  const soonestFirst = idsOf(options).reverse();
  expect(await pagesOf(person, listAgenda)).toEqual([soonestFirst.slice(0, 20), soonestFirst.slice(20)]);
  expect(await pagesOf(admin, listAgenda, { query: { side: 'hirer', when: 'past' } })).toEqual([[over.id, refused.id]]);
  expect(await pagesOf(admin, listAgenda)).toEqual([[]]);
});

test('a calendar subscription follows both sides of the agenda until it is revoked', async ({ world }) => {
  const [person, founder] = await cast(world, { language: 'fr' });
  const admin = await recruit(founder, await world.member(), 'admin');
  await book(admin, person, { role: 'Régie; son,\nEND:VEVENT', message: 'Door code 4821' });
  await hold(admin, person, march(31));
  await ask(admin, person, march(20));
  const { url } = await person.call(startCalendarSubscription);
  const linesAt = async (address) => (await (await fetch(address)).text()).replace(/\r\n /g, '').split('\r\n');

  const lines = await linesAt(url);
  expect(lines.filter((line) => /^(DTSTART|DTEND|SUMMARY|STATUS|END:VEVENT)/.test(line))).toEqual([
    ...['DTSTART;VALUE=DATE:20990331', 'DTEND;VALUE=DATE:20990401'],
    ...['SUMMARY:Option\u00a0: Lighting technician · Passage', 'STATUS:TENTATIVE', 'END:VEVENT'],
    ...['DTSTART;VALUE=DATE:20990312', 'DTEND;VALUE=DATE:20990316'],
    ...['SUMMARY:Régie\\; son\\, END:VEVENT · Passage', 'STATUS:CONFIRMED', 'END:VEVENT'],
  ]);
  expect(lines.join()).not.toContain('4821');
  expect(world.output.join()).not.toContain(new URL(url).searchParams.get('token'));

  const { url: adminUrl } = await admin.call(startCalendarSubscription);
  expect(await linesAt(adminUrl)).toContain('SUMMARY:Option: Lighting technician · Anouk Verdier');
  await leave(world, admin.orgId, admin);
  expect(await linesAt(adminUrl)).not.toContain('BEGIN:VEVENT');

  await person.call(revokeCalendarSubscription);
  expect((await person.call(startCalendarSubscription)).url).not.toBe(url);
  expect((await fetch(url)).status).toBe(404);
});
