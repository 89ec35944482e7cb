import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { organisationSummary, personSummary, projectSummary } from './summaries.ts';

/** It bounds the work of reading a feed. */
export const maxFollowed = 5000;

export const personSource = personSummary.extend({ kind: z.literal('person') });
export const organisationSource = organisationSummary.extend({ kind: z.literal('organisation') });

/** Whatever can be followed. */
const source = z.discriminatedUnion('kind', [
  personSource,
  organisationSource,
  projectSummary.extend({ kind: z.literal('project') }),
]);
export type Source = z.infer<typeof source>;

const followState = z.object({
  viewerFollows: z.boolean(),
  followerCount: z.number(),
  /** Always 0 for an organisation or a project. */
  followingCount: z.number(),
});
export type FollowState = z.infer<typeof followState>;

export const followingOneself = problem(403, 'following_oneself', {
  en: 'You cannot follow yourself.',
  fr: 'Vous ne pouvez pas vous suivre vous-même.',
});
export const followingTooMany = problem(409, 'following_too_many', {
  en: 'You can follow at most {limit, number} people, organisations and projects.',
  fr: 'Vous ne pouvez pas suivre plus de {limit, number} personnes, structures et projets.',
});

export const getFollowState = endpoint({
  method: 'GET',
  path: '/follows/:id',
  summary: 'Count the followers of a person, an organisation or a project, and say whether you are one',
  audience: 'member',
  reply: followState,
});

export const follow = endpoint({
  method: 'PUT',
  path: '/follows/:id',
  summary: 'Follow a person, an organisation or a project; a repeat changes nothing',
  audience: 'member',
  reply: followState,
});

export const unfollow = endpoint({
  method: 'DELETE',
  path: '/follows/:id',
  summary: 'Stop following; a repeat changes nothing',
  audience: 'member',
  reply: followState,
});

export const listFollowers = endpoint({
  method: 'GET',
  path: '/follows/:id/followers',
  summary: 'List the followers of a person, an organisation or a project, latest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(personSummary),
});

export const listFollowing = endpoint({
  method: 'GET',
  path: '/users/:id/following',
  summary: 'List what a person follows, latest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(source),
});
