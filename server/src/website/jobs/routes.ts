import { notFound } from '@coulisses/contract/core/problem';
import { id } from '@coulisses/contract/core/values';
import { newestPublic, publicOpportunities, publicOpportunity } from '../../features/opportunities/public.ts';
import { Refusal } from '../../platform/refusal.ts';
import { sendXml } from '../parts/send-xml.ts';
import { get, type Page } from '../visit.ts';
import { feedPath, jobsFeed } from './feed.tsx';
import { showJobPage, showJobsPage } from './pages.tsx';

const feedLength = 200;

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
];
