import { globSync } from 'node:fs';
import { join } from 'node:path';
import { legalTitles } from '@coulisses/contract/legal';
import { linkedScreens } from '@coulisses/contract/linked-screens';
import { expect } from 'vitest';
import { visit } from '../../test/orders.ts';
import { startProductionWorld } from '../../test/production.ts';
import { textOf } from '../../test/selling.ts';
import { startWorld, test } from '../../test/world.ts';
import { pages } from './website.ts';

const operator = {
  OPERATOR_NAME: 'Fédération des Arts',
  OPERATOR_DETAILS: '8 quai des Arts, Lyon',
  OPERATOR_HOST: 'Nuage SAS, Roubaix',
  CONTACT_EMAIL: 'aide@arts.example.test',
};

test('terms, privacy and contact name the operator, in both languages, and every page leads to them', async () => {
  const world = await startWorld(operator);
  const whatsOn = await (await visit(world, '/whats-on')).text();
  for (const [name, title] of Object.entries(legalTitles)) {
    expect(whatsOn).toContain(`href="/${name}"`);
    for (const language of ['en', 'fr']) {
      const text = await textOf(await visit(world, `/${name}?lang=${language}`));
      for (const part of [title[language], ...Object.values(operator)]) expect(text).toContain(part);
    }
  }
});

test('without those settings, the pages give the server’s name and its sender of mail', async () => {
  const text = await textOf(await visit(await startProductionWorld(), '/privacy'));
  expect(text).toContain(
    'coulisses.example.test is the controller, and can be reached at hello@coulisses.example.test.',
  );
});

const appLinkFiles = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];

test('no phone app may open the server’s links until the operator names it', async ({ world }) => {
  for (const path of appLinkFiles) expect((await visit(world, path)).status).toBe(404);
});

test('the named phone apps may open the app’s screens', async () => {
  const fingerprint = Array(32).fill('A1').join(':');
  const world = await startWorld({
    APPLE_APP_ID: 'ABCDE12345.org.example.app',
    ANDROID_PACKAGE: 'org.example.app',
    ANDROID_FINGERPRINTS: fingerprint.toLowerCase(),
  });

  const [apple, android] = await Promise.all(appLinkFiles.map((path) => visit(world, path)));

  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.app'], components: expect.arrayContaining([{ '/': '/people/*' }]) },
  ]);
  expect(await android.json()).toMatchObject([
    { target: { package_name: 'org.example.app', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('each linked screen exists in the app, and no page of the website hides a screen', () => {
  const files = globSync('**/*.tsx', { cwd: join(import.meta.dirname, '../../../app/src/app') });
  const screens = files.map((file) => /^(?:\([\w-]+\)\/)*([^/.]+)/.exec(file)[1]);

  expect(screens).toEqual(expect.arrayContaining(linkedScreens));
  expect(pages.filter(({ path }) => screens.includes(path.split('/')[1]))).toEqual([]);
});
