import type { Phrase } from '@coulisses/contract/core/language';
import { listOpportunities } from '@coulisses/contract/opportunities';
import type { Criteria } from '@coulisses/contract/saved';
import { type SearchKind, searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import type * as z from 'zod';
import { day, minute } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { opportunitySearch } from '../opportunities/open-opportunities.ts';
import { organisationSearch } from '../search/organisations.ts';
import { peopleSearch } from '../search/people.ts';
import { projectSearch } from '../search/projects.ts';
import type { Search } from '../search-index/find.ts';

interface Kind {
  endpoint: { query: z.ZodType };
  search(read: Reading, viewer: { id: string }, criteria: Criteria): Search;
  /** Between two looks. */
  everyMs: number;
  news: Phrase;
}

export const kinds: Record<SearchKind, Kind> = {
  opportunities: {
    endpoint: listOpportunities,
    search: opportunitySearch,
    everyMs: 15 * minute,
    news: {
      en: '{count, plural, one {A new opportunity} other {#{more} new opportunities}}',
      fr: '{count, plural, one {Une nouvelle offre} other {#{more} nouvelles offres}}',
    },
  },
  people: {
    endpoint: searchPeople,
    search: (_read, viewer, criteria) => peopleSearch(viewer, criteria),
    everyMs: day,
    news: {
      en: '{count, plural, one {A new profile} other {#{more} new profiles}}',
      fr: '{count, plural, one {Un nouveau profil} other {#{more} nouveaux profils}}',
    },
  },
  organisations: {
    endpoint: searchOrganisations,
    search: organisationSearch,
    everyMs: day,
    news: {
      en: '{count, plural, one {A new organisation} other {#{more} new organisations}}',
      fr: '{count, plural, one {Une nouvelle structure} other {#{more} nouvelles structures}}',
    },
  },
  projects: {
    endpoint: searchProjects,
    search: (_read, viewer, criteria) => projectSearch(viewer, criteria),
    everyMs: day,
    news: {
      en: '{count, plural, one {A new project} other {#{more} new projects}}',
      fr: '{count, plural, one {Un nouveau projet} other {#{more} nouveaux projets}}',
    },
  },
};
