import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { post } from './posts.ts';
import { personSummary } from './summaries.ts';

const feedItem = z.discriminatedUnion('kind', [post]);
export type FeedItem = z.infer<typeof feedItem>;

export const getFeed = endpoint({
  method: 'GET',
  path: '/feed',
  summary: 'List the posts and events of what you follow, and your own, newest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(feedItem),
});

export const listSuggestions = endpoint({
  method: 'GET',
  path: '/feed/suggestions',
  summary: 'List a few people to follow, in your fields and your city first',
  audience: 'member',
  reply: pageOf(personSummary),
});
