import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import { type Route, route } from '../../platform/http/route.ts';
import { readFeed } from './read-feed.ts';
import { suggestPeople } from './suggest-people.ts';

export const routes: Route[] = [
  route(getFeed, ({ query, viewer, read, services }) =>
    readFeed(read, services.config.publicUrl, viewer, query.cursor),
  ),

  route(listSuggestions, async ({ viewer, read }) => ({ items: await suggestPeople(read, viewer), nextCursor: null })),
];
