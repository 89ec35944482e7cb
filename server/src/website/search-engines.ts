import { portfolioPath } from '@coulisses/contract/portfolios';
import { publicOpportunityIds } from '../features/opportunities/public.ts';
import { publicPath } from '../features/opportunities/queries.ts';
import { publicPortfolioNames } from '../features/portfolios/access.ts';
import { sendXml } from './parts/send-xml.ts';
import { get, type Page } from './visit.ts';

/** The protocol allows 50,000 addresses in one sitemap. */
const jobsInSitemap = 25_000;
const portfoliosInSitemap = 24_000;

export const searchEngineFiles: Page[] = [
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
