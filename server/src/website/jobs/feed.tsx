import { render } from 'preact-render-to-string';
import type { PublicOpportunity } from '../../features/opportunities/public.ts';
import { publicPath } from '../../features/opportunities/queries.ts';
import { StructuredData } from '../parts/structured-data.tsx';
import type { Visit } from '../visit.ts';
import { factsOf } from './facts.ts';
import { descriptionHtml, exactPosting } from './job-posting.tsx';

export const feedPath = '/jobs.rss';

export const jobsTitle = { en: 'Opportunities in the arts', fr: 'Offres des arts et du spectacle' };

export async function jobsFeed({ origin, language, say }: Visit, opportunities: PublicOpportunity[]): Promise<string> {
  // Loaded at first use, which keeps the start quick.
  const { generateRssFeed } = await import('feedsmith');
  return generateRssFeed({
    title: 'Coulisses',
    link: `${origin}/jobs`,
    description: say(jobsTitle),
    items: opportunities.map((opportunity) => {
      const { id, listing, publishedAt } = opportunity;
      const summary = render(<p>{Object.values(factsOf(opportunity, language)).join(' · ')}</p>);
      const data = {
        ...exactPosting(opportunity),
        hiringOrganization: { '@type': 'Organization', name: opportunity.employer },
      };
      return {
        title: listing.title,
        link: origin + publicPath(id),
        guid: { value: id, isPermaLink: false },
        pubDate: new Date(publishedAt),
        description: summary,
        content: { encoded: summary + descriptionHtml(listing) + render(<StructuredData data={data} />) },
      };
    }),
  });
}
