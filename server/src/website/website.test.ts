import { gzipSync } from 'node:zlib';
import { cancelEvent } from '@coulisses/contract/events';
import { setPortfolio } from '@coulisses/contract/portfolios';
import { describe, expect } from 'vitest';
import { times } from '../../test/answers.ts';
import { cities, uploadImage } from '../../test/cast.ts';
import { daysLater, freeEntry, fullPrice, publishEvent, soldOutside } from '../../test/events.ts';
import { takeDown } from '../../test/feed.ts';
import { linkIn } from '../../test/mailbox.ts';
import { buy, buyer, hold, invite, payAt, submit, visit } from '../../test/orders.ts';
import { boxOffice, textOf } from '../../test/selling.ts';
import { creditOn, propose, startProject } from '../../test/teams.ts';
import { attachmentOf } from '../../test/tickets.ts';
import { test } from '../../test/world.ts';

const htmlOf = async (response) => (await response).text();
const structuredData = (html) => JSON.parse(html.match(/<script type="application\/ld\+json">(.+?)<\/script>/)[1]);
const bookingForm = (event, fields) => ({ ...buyer, [`quantity.${event.ticketTypes[0].id}`]: '2', ...fields });
const cookiesOf = (response) => ({
  cookie: response.headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; '),
});

test('what’s on lists and filters events in the reader’s language, and remembers a choice of language', async ({
  world,
}) => {
  const admin = await world.admin();
  await publishEvent(admin);
  await publishEvent(admin, { title: 'Nocturnes', field: 'music', cityId: cities.paris });

  expect(await textOf(visit(world, '/whats-on?cityId=&field='))).toMatch(/What’s on.+Marée basse.+Nocturnes/);
  expect(await textOf(visit(world, `/whats-on?cityId=${cities.paris}`))).not.toContain('Marée basse');
  expect(await textOf(visit(world, '/whats-on?field=cinema', { 'accept-language': 'fr-CA' }))).toContain(
    'Aucun événement',
  );
  expect(await textOf(visit(world, '/tickets', cookiesOf(await visit(world, '/whats-on?lang=fr'))))).toContain(
    'Retrouver mes billets',
  );
});

describe('the event page', () => {
  test('gives the venue’s time with its zone, a link preview and Event data', async ({ world }) => {
    const admin = await world.admin();
    const event = await publishEvent(admin, { imageId: (await uploadImage(admin)).id });
    const html = await htmlOf(visit(world, event.url));

    expect(html).toContain('20:00–21:15, Paris time');
    expect(html).toContain('<meta property="og:title" content="Marée basse"');
    expect(structuredData(html)).toMatchObject({
      '@type': 'Event',
      name: 'Marée basse',
      startDate: '2037-06-12T20:00:00+02:00',
      location: { address: { streetAddress: '8 quai des Arts', addressLocality: 'Lyon', addressCountry: 'FR' } },
      offers: [{ price: '18.00', priceCurrency: 'EUR', availability: 'https://schema.org/InStock' }],
    });
    const picture = await visit(world, structuredData(html).image);
    expect([picture.status, picture.headers.get('x-robots-tag')]).toEqual([200, null]);
    expect((await visit(world, `${event.url}/${(await uploadImage(admin)).id}/small.jpg`)).status).toBe(404);
  });

  test('names the project’s team, but no one who has not agreed, is suspended or has no public page', async ({
    world,
  }) => {
    const admin = await world.admin();
    const project = await startProject(admin);
    const crew = await times(4, (n) => world.member({ displayName: `Crew ${'ABCD'[n]}` }));
    const [agreed, invited, suspended, discreet] = crew;
    for (const [at, person] of crew.entries()) {
      await person.call(setPortfolio, { params: person, body: { name: `crew-${at}`, isPublic: person !== discreet } });
    }
    for (const person of [agreed, suspended, discreet]) await creditOn(admin, project, person, 'Light');
    await propose(admin, project, invited, 'Sound');
    await takeDown(world, suspended);
    const text = await textOf(visit(world, (await publishEvent(admin, { projectId: project.id })).url));
    expect([text.includes('Team'), text.match(/Crew \w/g)]).toEqual([true, ['Crew A']]);
  });

  test('has a bar that follows the places left', async ({ world }) => {
    const admin = await world.admin();
    const bar = async ({ url }) => (await htmlOf(visit(world, url))).match(/<section class="bar".+?<\/section>/)?.[0];
    const [many, few, full, cancelled] = await Promise.all(
      [40, 12, 1, 40].map((capacity) => publishEvent(admin, { capacity })),
    );
    await invite(admin, full);
    await admin.call(cancelEvent, { params: { id: cancelled.id } });

    expect(await bar(many)).toMatch(/€18<\/span><\/p>.+Book my place/);
    expect(await bar(few)).toMatch(/Only 12 places left.+Book my place/);
    expect(await bar(full)).toMatch(/disabled>Sold out.+waiting list/);
    expect(await bar(cancelled)).toMatch(/disabled>Cancelled<\/button><\/section>/);
    expect(await bar(await publishEvent(admin, soldOutside))).toContain(`href="${soldOutside.bookingUrl}"`);
    expect(await bar(await publishEvent(admin, { ticketed: false }))).toBeUndefined();
  });

  test('is under 100 kB with all its fonts, at its longest, and may run no script', async ({ world }) => {
    const description = Array.from({ length: 1100 }, (_, n) => ((n * 2654435761) % 2 ** 31).toString(36)).join(' ');
    const { event } = await boxOffice(world, {
      description,
      moreDates: Array.from({ length: 99 }, (_, n) => daysLater(n + 1)),
    });
    const page = await visit(world, event.url);
    const html = await page.text();
    const fonts = await Promise.all(
      [...html.matchAll(/url\((\/fonts\/.+?)\)/g)].map(async ([, path]) => (await visit(world, path)).bytes()),
    );

    expect([page.headers.get('content-encoding'), fonts.length]).toEqual(['gzip', 4]);
    expect(fonts.reduce((sum, { length }) => sum + length, gzipSync(html).length)).toBeLessThan(100_000);
    expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*(script-src|unsafe))/);
  });
});

describe('the booking form', () => {
  test('leads through payment to the tickets, and makes one order of a double tap', async ({ world }) => {
    const { event, sales } = await boxOffice(world);
    const [, once] = (await htmlOf(visit(world, event.bookingUrl))).match(/name="once" value="(\w+)"/);
    const answers = await times(2, () => submit(world, event.bookingUrl, bookingForm(event, { once })));
    const checkout = answers[0].headers.get('location');
    expect(answers[1].headers.get('location')).toBe(checkout);
    expect(await textOf(visit(world, checkout))).toContain('no money moves');
    expect(await textOf(submit(world, checkout, { declined: 'yes' }))).toContain('declined.');

    const confirmation = await visit(world, (await payAt(world, checkout)).headers.get('location'));
    expect(confirmation.headers.get('cache-control')).toBe('no-store');
    expect((await confirmation.text()).match(/QR code of ticket/g)).toHaveLength(2);
    expect(await sales()).toMatchObject({ sold: 2, held: 0 });
  });

  test('keeps what was typed when it is refused', async ({ world }) => {
    const { admin, event } = await boxOffice(world, { capacity: 3 });
    const mistyped = await submit(world, event.bookingUrl, bookingForm(event, { email: 'maelle@' }));
    expect(mistyped.status).toBe(400);
    expect(await mistyped.text()).toMatch(
      /selected>2<.+value="Maëlle Roux".+value="maelle@".+Enter a valid e-mail address/,
    );

    await invite(admin, event, { quantity: 2 });
    expect(await htmlOf(submit(world, event.bookingUrl, bookingForm(event)))).toMatch(
      /Only 1 place is left.+value="Maëlle Roux"/,
    );
    await invite(admin, event);
    expect(await htmlOf(submit(world, event.bookingUrl, bookingForm(event)))).toMatch(
      /value="maelle@example.test".+Join the waiting list/,
    );
  });

  test('lets a buyer who holds the last places resume them, or give them back', async ({ world }) => {
    const { event, sales } = await boxOffice(world, { capacity: 2 });
    const started = await submit(world, event.bookingUrl, bookingForm(event));
    const browser = cookiesOf(started);
    expect(await textOf(visit(world, event.bookingUrl))).toContain('Sold out');

    const [, orderPage] = (await htmlOf(visit(world, event.bookingUrl, browser))).match(
      /href="([^"]+)">Resume my booking/,
    );
    expect((await submit(world, event.bookingUrl, bookingForm(event), browser)).headers.get('location')).toBe(
      orderPage,
    );
    expect((await submit(world, `${orderPage}/pay`)).headers.get('location')).toBe(started.headers.get('location'));

    await submit(world, `${orderPage}/release`);
    expect([(await sales()).placesRemaining, world.stripe.store.all('session')[0].status]).toEqual([2, 'expired']);
    expect(await htmlOf(visit(world, event.bookingUrl, browser))).toContain('value="Maëlle Roux"');
  });

  test('giving back a hold that turns out to be paid gives the tickets', async ({ world }) => {
    const { event, sales } = await boxOffice(world);
    const order = await hold(world, event);
    await payAt(world, (await submit(world, `${order.url}/pay`)).headers.get('location'), 'never');
    await submit(world, `${order.url}/release`);
    await submit(world, `${order.url}/release`);
    expect(await sales()).toMatchObject({ sold: 1, held: 0 });
  });
});

test('“find my tickets” answers alike for any address, mails the links, and is limited', async ({ world }) => {
  const order = await buy(world, (await boxOffice(world)).event);
  await world.runJobs();
  const find = (email) => submit(world, '/tickets', { email });

  const pages = [await htmlOf(find(' Maelle@Example.test ')), await htmlOf(find('nobody@example.test'))];
  expect(pages[0].replace('maelle@', 'nobody@')).toBe(pages[1]);
  expect(linkIn((await world.mailTo(buyer.email)).at(-1))).toBe(order.url);
  expect((await world.mailTo('nobody@example.test'))[0].text).toContain('no booking');
  await times(19, () => find(buyer.email));
  expect((await find(buyer.email)).status).toBe(429);
});

test('an order opens only at its own address, and bad input gets a page', async ({ world }) => {
  const { event } = await boxOffice(world);
  const [mine, theirs] = await times(2, () => hold(world, event));
  const forged = mine.url.replace(mine.id, theirs.id);
  const answers = [
    [404, await visit(world, forged)],
    [404, await submit(world, `${forged}/release`)],
    [404, await visit(world, '/e/%00')],
    [404, await submit(world, '/e/nothing/book', bookingForm(event))],
    [400, await visit(world, '/whats-on?cursor=x&field=a&field=b')],
    [400, await submit(world, event.bookingUrl, bookingForm(event, { 'quantity.x': 'many' }))],
    [413, await submit(world, '/tickets', { email: 'a'.repeat(20_000) })],
    [200, await visit(world, event.bookingUrl, { cookie: 'order=%00.x' })],
  ];
  for (const [status, answer] of answers) {
    expect([answer.url, answer.status, answer.headers.get('content-type')]).toEqual([
      answer.url,
      status,
      'text/html; charset=utf-8',
    ]);
  }
});

test('people’s text stays text in pages, structured data, mail and calendar files', async ({ world }) => {
  const text = '</script><b>"x" & {y}; z,\r\nEND:VEVENT';
  const shown = text.replace('\r\n', ' ');
  const { event } = await boxOffice(world, {
    ...{ title: text, description: text, venueName: text, address: text },
    ticketTypes: [{ ...fullPrice, name: text }, freeEntry],
  });
  const order = await buy(world, event, { name: text });
  const [mail] = await world.mailTo(buyer.email);
  const pages = await Promise.all(
    ['/whats-on', event.url, event.bookingUrl, order.url].map((url) => htmlOf(visit(world, url))),
  );

  for (const html of [...pages, mail.html]) {
    expect(html).not.toContain('</script><b>');
    expect(await textOf(new Response(html))).toContain(shown);
  }
  expect(structuredData(pages[1]).name).toBe(shown);
  expect(mail.subject).toContain(shown);
  expect(String(attachmentOf(mail, 'ics')).match(/^END:VEVENT/gm)).toHaveLength(1);
});
