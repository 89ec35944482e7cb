import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import { renderPageAsImage } from 'unpdf';
import { readBarcodes } from 'zxing-wasm/reader';
import { publishEvent } from '../server/test/events.ts';
import { startFollowing } from '../server/test/feed.ts';
import { startSmtpReceiver } from '../server/test/smtp-receiver.ts';
import { attachmentOf, codesInPdf } from '../server/test/tickets.ts';
import { expectAccessible, heading, shown, tap } from './support/gestures.ts';
import { test as base } from './support/test.ts';

/** Chromium's camera films this file, which it reads when the camera starts. */
const film = join(tmpdir(), `coulisses-camera-${process.pid}.mjpeg`);

const test = base.extend({
  async launchOptions({ launchOptions }, use) {
    const camera = [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ];
    await use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
    await rm(film, { force: true });
  },
  async smtp({ browserName: _ }, use) {
    const smtp = await startSmtpReceiver();
    await use(smtp);
    await smtp.stop();
  },
  settings: ({ smtp }, use) => use({ SMTP_URL: smtp.url }),
  inbox: ({ smtp }, use) => use(smtp.mailTo),
});

async function holdBeforeCamera(pdf) {
  const png = await renderPageAsImage(new Uint8Array(pdf), 1, {
    width: 880,
    canvasImport: () => import('@napi-rs/canvas'),
  });
  const frame = createCanvas(880, 1248);
  frame.getContext('2d').drawImage(await loadImage(Buffer.from(png)), 0, 0);
  await writeFile(film, await frame.encode('jpeg', 90));
}

test('from Book in the feed, through payment and real mail, to the PDF scanned at the door', async ({
  world,
  open,
}) => {
  const [admin, person] = [await world.admin(), await world.member()];
  const event = await publishEvent(admin);
  await startFollowing(person, { id: admin.orgId });

  const app = await open(person);
  const opened = app.context().waitForEvent('page');
  await tap(app, 'Book, Marée basse');
  const site = await opened;
  await expect(site).toHaveURL(event.url);
  await tap(site, 'Book my place');
  await site.getByLabel('Full name').fill('Łucja Wiśniewska');
  await site.getByLabel('E-mail address').fill(person.email);
  await tap(site, /^Continue/);
  await tap(site, /^Pay/);
  await expect(heading(site, 'Your tickets')).toBeVisible();
  const pdf = attachmentOf(await world.nthMailTo(person.email, 1, /^Your tickets/), 'pdf');

  await app.bringToFront();
  await tap(app, 'What’s on');
  await tap(app, 'My tickets');
  await expect(shown(app, 'Show my ticket')).toBeVisible();
  await expect.poll(() => app.evaluate(() => Object.values(localStorage).join())).toContain('Wiśniewska');
  await app.route('**/api/**', (route) => route.abort());
  await app.reload();
  await tap(app, 'Show my ticket, Marée basse');
  const onScreen = await readBarcodes(await app.getByRole('img', { name: 'QR code of ticket 1' }).screenshot());
  expect(onScreen.map(({ text }) => text)).toEqual(await codesInPdf(pdf));
  await expectAccessible(app);

  await holdBeforeCamera(pdf);
  const door = await open(admin, `/events/${event.id}`, { permissions: ['camera'] });
  const elsewhere = [];
  await door.route(
    ({ origin }) => origin !== world.url,
    (route) => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  await tap(door, 'Door');
  await tap(door, 'Start the camera');
  await expect(door.getByRole('alert')).toHaveText(/Admitted.*Łucja Wiśniewska.*No\. 1 · Full price/);
  await expect(shown(door, '1 of 1 in')).toBeVisible();
  expect(elsewhere).toEqual([]);
});
