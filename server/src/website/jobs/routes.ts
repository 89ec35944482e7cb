import { hash } from 'node:crypto';
import { notFound } from '@coulisses/contract/core/problem';
import { id } from '@coulisses/contract/core/values';
import { portfolioPath } from '@coulisses/contract/portfolios';
import type { FastifyReply } from 'fastify';
import {
  newestPublic,
  publicOpportunities,
  publicOpportunity,
  publicOpportunityIds,
} from '../../features/opportunities/public.ts';
import { publicPath } from '../../features/opportunities/queries.ts';
import { publicPortfolioNames } from '../../features/portfolios/access.ts';
import { Refusal } from '../../platform/refusal.ts';
import { get, type Page, type Visit } from '../visit.ts';
import { feedPath, jobsFeed } from './feed.tsx';
import { showJobPage, showJobsPage } from './pages.tsx';

const feedLength = 200;

/** The protocol allows 50,000 addresses in one sitemap. */
const jobsInSitemap = 25_000;
const portfoliosInSitemap = 24_000;

function sendXml({ request, reply }: Visit, type: string, xml: string): FastifyReply {
  const etag = `"${hash('sha256', xml, 'base64url')}"`;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-language, cookie' });
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type(`${type}; charset=utf-8`).send(xml);
}

export const jobPages: Page[] = [
  get('/jobs', async (visit) => showJobsPage(visit, await publicOpportunities(visit.read, visit.query.cursor))),

  get('/jobs/:id', async (visit) => showJobPage(visit, await publicOpportunity(visit.read, visit.params.id))),

  get(feedPath, async (visit) => {
    const { organisation } = visit.query;
    if (!id.optional().safeParse(organisation).success) throw new Refusal(notFound);
    return sendXml(
      visit,
      'application/rss+xml',
      await jobsFeed(visit, await newestPublic(visit.read, feedLength, organisation)),
    );
  }),

  get('/sitemap.xml', async (visit) => {
    const paths = [
      '/whats-on',
      '/jobs',
      ...(await publicOpportunityIds(visit.read, jobsInSitemap)).map(publicPath),
      ...(await publicPortfolioNames(visit.read, portfoliosInSitemap)).map(portfolioPath),
    ];
    const urls = paths.map((path) => `<url><loc>${visit.origin}${path}</loc></url>`).join('');
    const xml = `<?xml version="1.0" encoding="UTF-8"?><urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${urls}</urlset>`;
    return sendXml(visit, 'application/xml', xml);
  }),

  get('/robots.txt', async ({ origin, reply }) =>
    reply.type('text/plain; charset=utf-8').send(`User-agent: *\nDisallow: /api/\nSitemap: ${origin}/sitemap.xml\n`),
  ),
];
