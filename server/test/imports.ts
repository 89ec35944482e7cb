import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { confirmImport, previewAddress, previewFile, privateAddress } from '@coulisses/contract/imports';
import { onTestFinished } from 'vitest';
import { createFetcher } from '../src/platform/fetcher.ts';
import { Refusal } from '../src/platform/refusal.ts';

/** A loopback site. A page is a text, served with an ETag, or a function that answers by itself. */
export async function startSite(pages = {}, host = '127.0.0.1') {
  const answered = [];
  const server = createServer((request, response) => {
    const page = pages[request.url];
    if (typeof page === 'function') page(response);
    else if (page === undefined) response.writeHead(404).end();
    else {
      const etag = `"${hash('sha1', page)}"`;
      response.writeHead(request.headers['if-none-match'] === etag ? 304 : 200, { etag }).end(page);
    }
    answered.push(response.statusCode);
  });
  await once(server.listen(0, host), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`, pages, answered };
}

const reachable = new WeakMap();

/** Lets a world fetch from this origin and from those allowed before. Nothing else is even looked up. */
export function allow(world, origin, options) {
  const origins = [...(reachable.get(world) ?? []), origin];
  reachable.set(world, origins);
  const fetcher = createFetcher({ allowed: ['127.0.0.1'], ...options });
  world.services.fetcher = (url, validators) =>
    origins.includes(new URL(url).origin) ? fetcher(url, validators) : Promise.reject(new Refusal(privateAddress));
}

export async function siteFor(world, pages, options) {
  const site = await startSite(pages);
  allow(world, site.url, options);
  return site;
}

function rssItem(item) {
  const { title, id = title, text = 'Lieu : Nantes' } = item;
  const link = item.link ?? `https://example.test/${encodeURI(id)}`;
  return `<item><title>${title}</title><guid isPermaLink="false">${id}</guid><link>${link}</link><description><![CDATA[${text}]]></description></item>`;
}

export const rss = (...items) =>
  `<?xml version="1.0"?><rss version="2.0"><channel><title>Scènes</title>${items.map(rssItem).join('')}</channel></rss>`;

export const fileRequest = (admin, content, name = 'offres.csv') => ({
  params: { id: admin.orgId },
  file: new File([content], name),
});
export const addressRequest = (admin, url) => ({ params: { id: admin.orgId }, body: { url } });

export const preview = (admin, content, name) => admin.call(previewFile, fileRequest(admin, content, name));
export const confirm = (admin, { id }, body = {}) => admin.call(confirmImport, { params: { id }, body });

export async function keepSource(admin, url, choices = {}) {
  const { id } = await admin.call(previewAddress, addressRequest(admin, url));
  await confirm(admin, { id }, { keep: true, ...choices });
  return { id };
}
