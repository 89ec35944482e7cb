import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id, instant, paragraphs, setOf } from './core/values.ts';
import { organisationSource, personSource } from './follows.ts';
import { personSummary, projectSummary } from './summaries.ts';
import { image, imageDescriptions } from './uploads.ts';

export const maxPostImages = 4;

const author = z.discriminatedUnion('kind', [personSource, organisationSource]);
export type Author = z.infer<typeof author>;

const bravoState = z.object({ bravoCount: z.number(), viewerGaveBravo: z.boolean() });
export type BravoState = z.infer<typeof bravoState>;

export const post = bravoState.extend({
  kind: z.literal('post'),
  id: z.string(),
  author,
  text: z.string(),
  images: z.array(image),
  project: projectSummary.nullable(),
  /** The viewer wrote it, or runs the organisation that did: they may change it, and may not give it a Bravo. */
  viewerIsAuthor: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Post = z.infer<typeof post>;

const postInput = z.object({
  text: paragraphs({ min: 1, max: 2000 }),
  imageIds: setOf(id).max(maxPostImages).default([]),
  imageDescriptions: imageDescriptions.default({}),
  projectId: id.nullable().default(null),
});

export const ownPost = problem(403, 'own_post', {
  en: 'You cannot give a Bravo to your own post, or to your organisation’s.',
  fr: 'Vous ne pouvez pas dire Bravo à votre propre publication, ni à celle de votre structure.',
});

export const createPost = endpoint({
  method: 'POST',
  path: '/posts',
  summary: 'Publish a post, as yourself or as an organisation that you run',
  audience: 'member',
  creates: true,
  perDay: 300,
  body: postInput.extend({ orgId: id.nullable().default(null) }),
  reply: post,
});

export const listPosts = endpoint({
  method: 'GET',
  path: '/posts',
  summary: 'List the posts of a person, an organisation or a project, newest first',
  audience: 'member',
  query: pageQuery.extend({ sourceId: id }),
  reply: pageOf(post),
});

export const getPost = endpoint({
  method: 'GET',
  path: '/posts/:id',
  summary: 'Read a post',
  audience: 'member',
  reply: post,
});

export const replacePost = endpoint({
  method: 'PUT',
  path: '/posts/:id',
  summary: 'Rewrite a post; it keeps its place in the feed and its Bravos',
  audience: 'member',
  body: postInput,
  reply: post,
});

export const deletePost = endpoint({
  method: 'DELETE',
  path: '/posts/:id',
  summary: 'Delete a post',
  audience: 'member',
});

export const giveBravo = endpoint({
  method: 'PUT',
  path: '/posts/:id/bravo',
  summary: 'Give a Bravo; a repeat changes nothing',
  audience: 'member',
  reply: bravoState,
});

export const withdrawBravo = endpoint({
  method: 'DELETE',
  path: '/posts/:id/bravo',
  summary: 'Take a Bravo back; a repeat changes nothing',
  audience: 'member',
  reply: bravoState,
});

export const listBravos = endpoint({
  method: 'GET',
  path: '/posts/:id/bravos',
  summary: 'List who gave a Bravo, latest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(personSummary),
});
