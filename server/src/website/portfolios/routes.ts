import { portfolioPath } from '@coulisses/contract/portfolios';
import { type ImageSize, imageSides } from '@coulisses/contract/uploads';
import { create as contentDisposition } from 'content-disposition';
import { publicImageId, publicPortfolio } from '../../features/portfolios/access.ts';
import { cvOf } from '../../features/portfolios/cv.ts';
import { organisationDossier } from '../../features/portfolios/organisation-dossier.ts';
import { personDossier } from '../../features/portfolios/person-dossier.ts';
import { networkOf } from '../../platform/http/network.ts';
import { found } from '../../platform/refusal.ts';
import { sendPublicImage } from '../parts/public-image.ts';
import { get, type Page, type Visit } from '../visit.ts';
import { showPiecePage } from './piece-page.tsx';
import { showPortfolioPage } from './portfolio-page.tsx';
import type { Showing } from './showing.tsx';

async function showing(visit: Visit): Promise<Showing> {
  const { read, origin, params } = visit;
  const { id, name, contactEmail } = await publicPortfolio(read, params.id);
  const dossier = (await personDossier(read, id)) ?? (await organisationDossier(read, origin, id));
  return { visit, dossier, contactEmail, path: portfolioPath(name) };
}

export const portfolioPages: Page[] = [
  ...['/@:id', '/@:id/'].map((path) => get(path, async (visit) => showPortfolioPage(await showing(visit)))),

  get('/@:id/:key', async (visit) => {
    const shown = await showing(visit);
    return showPiecePage(shown, found(shown.dossier.pieces.find(({ id }) => id === visit.params.key)));
  }),

  get('/@:id/cv.pdf', async ({ services, read, params, request, reply }) => {
    const { id } = await publicPortfolio(read, params.id);
    const { name, bytes } = await cvOf(services, read, id, networkOf(request));
    return reply
      .type('application/pdf')
      .headers({
        'content-disposition': contentDisposition(name, { type: 'inline' }),
        'cache-control': 'no-store',
        // The page says the same, and is what a search should find.
        'x-robots-tag': 'noindex',
      })
      .send(bytes);
  }),

  ...(Object.keys(imageSides) as ImageSize[]).map((size) =>
    get(`/@:id/:key/${size}.jpg`, async (visit) =>
      sendPublicImage(visit, await publicImageId(visit.read, visit.params.id, visit.params.key), size),
    ),
  ),
];
