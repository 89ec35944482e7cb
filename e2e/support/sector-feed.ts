import { once } from 'node:events';
import { createServer } from 'node:http';
import { savePreview } from '../../server/src/features/imports/preview.ts';
import { keepSectorFeed, readSectorFeed } from '../../server/src/features/imports/sector-sources.ts';
import { openServices } from '../../server/src/open-services.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { createFetcher } from '../../server/src/platform/fetcher.ts';

const defaults = { fields: ['performing-arts'], cityId: null };

/** From this process, since no setting lets the built server fetch from loopback. */
async function withFeedRead(world, feed, use) {
  const site = createServer((_, response) => response.end(feed));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const config = readConfig(world.settings, { local: true });
  const { services } = await openServices(config, { clock: Date.now, output: process.stderr });
  services.fetcher = createFetcher({ allowed: ['127.0.0.1'] });
  try {
    const url = `http://127.0.0.1:${site.address().port}`;
    return await use(services, await readSectorFeed(services, url, defaults));
  } finally {
    site.close();
    await services.database.close();
  }
}

/** Adds a feed as the operator does. */
export const addSectorFeed = (world, feed) =>
  withFeedRead(world, feed, (services, read) => keepSectorFeed(services, read, {}));

/** Gives the id of the preview that an admin would get by reading the feed's address. */
export const previewFeed = (world, { id: userId, orgId }, feed) =>
  withFeedRead(world, feed, ({ database }, { url, document, validators }) =>
    database.write((tx) => savePreview(tx, { orgId, userId, url }, { ...document, defaults, validators })),
  );
