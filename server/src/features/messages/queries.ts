import type { Page } from '@coulisses/contract/core/endpoint';
import { type Conversation, type Message, messagesPerPage } from '@coulisses/contract/messages';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Reading, Tables } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { nameOnly, organisationsById, peopleById } from '../summaries/queries.ts';
import { blockedBy, visibleTo } from '../visibility/visible-to.ts';
import type { MessageRow, SideRow } from './tables.ts';

export interface SeenSide extends SideRow {
  visible: SqlBool;
  blocked: SqlBool;
}

interface Person {
  id: string;
}

export function sidesOf({ db }: Reading, viewer: Person): SelectQueryBuilder<Tables, 'conversationSides', SeenSide> {
  return db
    .selectFrom('conversationSides')
    .selectAll()
    .select(visibleTo(viewer, 'conversationSides.otherId').as('visible'))
    .select(blockedBy(viewer, 'conversationSides.otherId').as('blocked'))
    .where('userId', '=', viewer.id);
}

/** It stays listed for the person blocked, or blocking first would put one's messages beyond a report. */
export async function conversationsOf(
  read: Reading,
  viewer: Person,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const listed = sidesOf(read, viewer)
    .where('activityId', 'is not', null)
    .where(visibleTo(undefined, 'conversationSides.otherId'))
    .where((eb) => eb.not(blockedBy(viewer, 'conversationSides.otherId')));
  return mapPage(await newestFirst(listed, 'activityId', cursor), (sides) => shapeConversations(read, viewer, sides));
}

export interface UnreadConversation {
  userId: string;
  conversationId: string;
  otherId: string | null;
  unread: number;
  /** When the first and the last unread message were sent. */
  oldestAt: number;
  newestAt: number;
}

/** Counted from the read markers, so no stored count can drift. `among` narrows it to these conversations. */
export function unreadConversations(
  { db }: Reading,
  userIds: string[],
  among?: string[],
): Promise<UnreadConversation[]> {
  return db
    .selectFrom('conversationSides as side')
    .innerJoin('messages', 'messages.conversationId', 'side.id')
    .select(({ fn }) => [
      'side.userId',
      'messages.conversationId',
      'side.otherId',
      fn.countAll<number>().as('unread'),
      fn.min('messages.sentAt').as('oldestAt'),
      fn.max('messages.sentAt').as('newestAt'),
    ])
    .where('side.userId', 'in', userIds)
    .$if(among !== undefined, (query) => query.where('side.id', 'in', among ?? []))
    .whereRef('side.lastSeq', '>', 'side.readSeq')
    .whereRef('messages.seq', '>', 'side.readSeq')
    .whereRef('messages.senderId', 'is distinct from', 'side.userId')
    .where(visibleTo({ id: sql.ref<string>('side.userId') }, 'side.otherId'))
    .groupBy(['side.userId', 'messages.conversationId', 'side.otherId'])
    .execute();
}

export function shapeMessage({ id, conversationId, senderId, text, seq, sentAt, removed }: MessageRow): Message {
  return { id, conversationId, senderId, text: removed ? '' : text, seq, sentAt: toInstant(sentAt) };
}

export async function messagesIn(
  { db }: Reading,
  conversationId: string,
  { cursor, after }: { cursor?: string; after?: number },
): Promise<Page<Message>> {
  const forward = after !== undefined;
  const from = cursor === undefined ? (after ?? Number.MAX_SAFE_INTEGER) : Number(cursor);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('seq', forward ? '>' : '<', from)
    .orderBy('seq', forward ? 'asc' : 'desc')
    .limit(messagesPerPage + 1)
    .execute();
  const items = rows.slice(0, messagesPerPage).map(shapeMessage);
  return { items, nextCursor: rows.length > messagesPerPage ? String(items.at(-1)?.seq) : null };
}

export async function shapeConversations(read: Reading, viewer: Person, sides: SeenSide[]): Promise<Conversation[]> {
  const idsIn = (column: 'id' | 'otherId' | 'orgId' | 'opportunityId'): string[] =>
    sides.flatMap((side) => side[column] ?? []);
  const [people, organisations, opportunities, lastMessages, unread, removed] = await Promise.all([
    peopleById(read, idsIn('otherId')),
    organisationsById(read, idsIn('orgId')),
    opportunitiesById(read, viewer, idsIn('opportunityId')),
    lastMessagesOf(read, idsIn('id')),
    unreadConversations(read, [viewer.id], idsIn('id')),
    removedIn(read, idsIn('id')),
  ]);
  const shown = (id: string | null, visible: SqlBool): Conversation['other'] => {
    const person = people.get(id ?? '') ?? null;
    return person && !visible ? nameOnly(person) : person;
  };
  return sides.map(({ id, otherId, visible, blocked, orgId, opportunityId, readSeq }) => ({
    id,
    other: shown(otherId, visible),
    open: Boolean(otherId && visible),
    blocked: Boolean(blocked),
    organisation: organisations.get(orgId ?? '') ?? null,
    opportunity: opportunities.get(opportunityId ?? '') ?? null,
    lastMessage: lastMessages.get(id) ?? null,
    readSeq,
    unread: unread.find(({ conversationId }) => conversationId === id)?.unread ?? 0,
    removedSeqs: removed.filter(({ conversationId }) => conversationId === id).map(({ seq }) => seq),
  }));
}

function removedIn({ db }: Reading, conversationIds: string[]): Promise<Pick<MessageRow, 'conversationId' | 'seq'>[]> {
  // A literal, or the partial index would not be used.
  const removed = db.selectFrom('messages').select(['conversationId', 'seq']).where('removed', '=', sql.lit(1));
  return removed.where('conversationId', 'in', conversationIds).execute();
}

async function lastMessagesOf({ db }: Reading, conversationIds: string[]): Promise<Map<string, Message>> {
  const rows = await db
    .selectFrom('conversations')
    .innerJoin('messages', (join) => join.onRef('conversationId', '=', 'conversations.id').onRef('seq', '=', 'lastSeq'))
    .selectAll('messages')
    .where('conversations.id', 'in', conversationIds)
    .execute();
  return new Map(rows.map((row) => [row.conversationId, shapeMessage(row)]));
}

async function opportunitiesById(
  { db }: Reading,
  viewer: Person,
  ids: string[],
): Promise<Map<string, Conversation['opportunity']>> {
  const rows = await db
    .selectFrom('opportunities')
    .select(['id', 'title'])
    .where('id', 'in', ids)
    .where(visibleTo(viewer, 'opportunities.id', 'opportunities.orgId'))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}
