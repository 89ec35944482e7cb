import type { SubjectKind } from '@coulisses/contract/moderation';
import { portfolioPath } from '@coulisses/contract/portfolios';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { portfolioOf } from '../portfolios/settings.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import type { Snapshot } from './tables.ts';

const mostImages = 24;

/** Something that can be reported, as it stands now. */
export interface Subject {
  kind: SubjectKind;
  id: string;
  ownerId: string | null;
  path: string | null;
  snapshot: Snapshot;
}

interface Contents extends Pick<Subject, 'ownerId' | 'path'> {
  title: string;
  texts: (string | null | undefined)[];
  /** Whatever else holds its images. */
  holderIds?: string[];
}

/** A message has no id that is unique across senders. */
export const messageSubjectId = (conversationId: string, seq: number): string => `${conversationId}/${seq}`;

export function messageAt(subjectId: string): { conversationId: string; seq: number } {
  const [conversationId = '', seq] = subjectId.split('/');
  return { conversationId, seq: Number(seq) };
}

const readers: Record<SubjectKind, (read: Reading, id: string) => Promise<Contents | undefined>> = {
  async profile(read, id) {
    const { db } = read;
    const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    if (!user) return undefined;
    const works = await db.selectFrom('works').selectAll().where('userId', '=', id).orderBy('id', 'desc').execute();
    const career = await db.selectFrom('careerEntries').selectAll().where('userId', '=', id).orderBy('id').execute();
    const texts = [
      user.bio,
      await publicAddresses(read, id),
      fromJson(user.skills).join(', '),
      ...fromJson(user.links).map(({ label, url }) => lines([label, url])),
      ...works.map(({ title, role, description, link }) => lines([title, role, description, link])),
      ...career.map(({ title, employer, description }) => lines([title, employer, description])),
    ];
    return {
      ownerId: id,
      path: `/people/${id}`,
      title: user.displayName,
      texts,
      holderIds: works.map((work) => work.id),
    };
  },

  async organisation(read, id) {
    const row = await read.db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row) return undefined;
    const texts = [row.description, await publicAddresses(read, id)];
    return { ownerId: id, path: `/organisations/${id}`, title: row.name, texts };
  },

  async project({ db }, id) {
    const row = await db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();
    return row && { ownerId: row.ownerId, path: `/projects/${id}`, title: row.title, texts: [row.summary] };
  },

  async post({ db }, id) {
    const row = await db.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
    return row && { ownerId: row.authorId, path: `/posts/${id}`, title: '', texts: [row.text] };
  },

  async opportunity({ db }, id) {
    const row = await db.selectFrom('opportunities').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row || row.status === 'draft') return undefined;
    const texts = [row.description, row.requirements];
    return { ownerId: row.orgId, path: `/opportunities/${id}`, title: row.title, texts };
  },

  /** A run, with all its dates. */
  async event({ db }, id) {
    const row = await db
      .selectFrom('runs')
      .innerJoin('events', 'events.runId', 'runs.id')
      .selectAll('runs')
      .select('events.id as dateId')
      .where('runs.id', '=', id)
      .orderBy('startsAt')
      .limit(1)
      .executeTakeFirst();
    if (!row) return undefined;
    const texts = [row.description, lines([row.venueName, row.address]), row.outsideUrl];
    return { ownerId: row.orgId, path: `/events/${row.dateId}`, title: row.title, texts };
  },

  /** The one message, and nothing of the conversation around it. */
  async message({ db }, id) {
    const row = await db
      .selectFrom('messages')
      .select(['senderId', 'text'])
      .where((eb) => eb.and({ ...messageAt(id), removed: 0 }))
      .executeTakeFirst();
    return row && { ownerId: row.senderId, path: null, title: '', texts: [row.text] };
  },
};

async function publicAddresses(read: Reading, ownerId: string): Promise<string> {
  const page = await portfolioOf(read, ownerId);
  return page?.isPublic ? lines([portfolioPath(page.name), page.contactEmail]) : '';
}

function lines(texts: Contents['texts'], separator: string = '\n'): string {
  return texts.filter(Boolean).join(separator);
}

/** It checks no access. */
export async function readSubject(read: Reading, kind: SubjectKind, id: string): Promise<Subject | undefined> {
  const contents = await readers[kind](read, id);
  if (!contents) return undefined;
  const { ownerId, path, title, texts, holderIds = [] } = contents;
  const held = await attachmentsByHolder(read, [id, ...holderIds]);
  const images = [id, ...holderIds].flatMap((holderId) => held.get(holderId) ?? []);
  const text = lines([...texts, ...images.map(({ description }) => description)], '\n\n');
  const imageIds = images.slice(0, mostImages).map((image) => image.id);
  return { kind, id, ownerId, path, snapshot: { title, text, imageIds } };
}
