import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { eventCard } from './events.ts';
import { post } from './posts.ts';
import { personSummary } from './summaries.ts';

const feedItem = z.discriminatedUnion('kind', [post, eventCard.extend({ kind: z.literal('event') })]);
export type FeedItem = z.infer<typeof feedItem>;

/** What orders an item and never changes. An event's own id is that of the date shown, which moves along its run. */
export function feedPosition(item: FeedItem): string {
  return item.kind === 'event' ? item.runId : item.id;
}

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
