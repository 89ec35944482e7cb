import { once } from 'node:events';
import { createServer } from 'node:http';
import { keepSectorFeed, readSectorFeed } from '../../server/src/features/imports/sector-sources.ts';
import { openServices } from '../../server/src/open-services.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { createFetcher } from '../../server/src/platform/fetcher.ts';

/** Adds a feed as the operator does. From this process, since no setting lets the built server fetch from loopback. */
export async function addSectorFeed(world, feed) {
  const site = createServer((_, response) => response.end(feed));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const config = readConfig(world.settings, { local: true });
  const { services } = await openServices(config, { clock: Date.now, output: process.stderr });
  services.fetcher = createFetcher({ allowed: ['127.0.0.1'] });
  try {
    const url = `http://127.0.0.1:${site.address().port}`;
    const read = await readSectorFeed(services, url, { fields: ['performing-arts'], cityId: null });
    await keepSectorFeed(services, read, {});
  } finally {
    site.close();
    await services.database.close();
  }
}
