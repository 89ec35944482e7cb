import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { id, instant, paragraphs } from './core/values.ts';
import { knownPerson, organisationSummary } from './summaries.ts';

export const maxMessageLength = 4000;
export const messagesPerPage = 50;

const message = z.object({
  /** Chosen by the sender's device, and unique for that sender alone. */
  id: z.string(),
  conversationId: z.string(),
  /** Null once the sender has deleted their account. */
  senderId: z.string().nullable(),
  /** Empty while a moderator has it removed. */
  text: z.string(),
  /** Its place in the conversation: 1, 2, 3, with no gap. */
  seq: z.number(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

const conversation = z.object({
  id: z.string(),
  /** Null once they have deleted their account. */
  other: knownPerson.nullable(),
  /** False after a deletion or a block: it can be read, but takes no more messages. */
  open: z.boolean(),
  /** Whether you have blocked them. Nothing says the reverse. */
  blocked: z.boolean(),
  /** What it was last begun from. */
  organisation: organisationSummary.nullable(),
  opportunity: z.object({ id: z.string(), title: z.string() }).nullable(),
  lastMessage: message.nullable(),
  readSeq: z.number(),
  unread: z.number(),
  /** The messages that a moderator has removed, which a device may have kept. */
  removedSeqs: z.array(z.number()),
});
export type Conversation = z.infer<typeof conversation>;

export const notAMember = problem(404, 'not_a_member', {
  en: 'This conversation is not open to you.',
  fr: 'Cette conversation ne vous est pas accessible.',
});
export const conversationClosed = problem(403, 'conversation_closed', {
  en: 'This conversation takes no more messages.',
  fr: 'Cette conversation n’accepte plus de messages.',
});
export const writingToOneself = problem(403, 'writing_to_oneself', {
  en: 'This message would come back to you.',
  fr: 'Ce message vous serait adressé.',
});
export const tooManyConversations = problem(429, 'too_many_conversations', {
  en: 'You can start {limit, number} conversations a day. Try again tomorrow.',
  fr: 'Vous pouvez ouvrir {limit, number} conversations par jour. Réessayez demain.',
});

const oneAddressee = saying({
  en: 'Name one person, one organisation or one application.',
  fr: 'Indiquez une seule personne, structure ou candidature.',
});

export const startConversation = endpoint({
  method: 'POST',
  path: '/conversations',
  summary: 'Find or start your one conversation with a person, an organisation’s contact or an applicant',
  audience: 'member',
  creates: true,
  body: z
    .object({ userId: id.optional(), orgId: id.optional(), applicationId: id.optional() })
    .refine((addressee) => Object.values(addressee).filter(Boolean).length === 1, {
      ...oneAddressee,
      path: ['userId'],
    }),
  reply: conversation,
});

export const listConversations = endpoint({
  method: 'GET',
  path: '/conversations',
  summary: 'List your conversations that hold a message, the latest first',
  audience: 'member',
  query: pageQuery,
  reply: pageOf(conversation),
});

export const countUnreadMessages = endpoint({
  method: 'GET',
  path: '/conversations/unread',
  summary: 'Count your unread messages',
  audience: 'member',
  reply: z.object({ count: z.number() }),
});

export const getConversation = endpoint({
  method: 'GET',
  path: '/conversations/:id',
  summary: 'Read one of your conversations',
  audience: 'member',
  reply: conversation,
});

const seq = z.int().min(0);

export const listMessages = endpoint({
  method: 'GET',
  path: '/conversations/:id/messages',
  summary: 'List messages, newest first; with `after`, those that follow that sequence number, oldest first',
  audience: 'member',
  query: z.object({
    /** A sequence number, itself left out. */
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
    after: z.coerce.number<number>().pipe(seq).optional(),
  }),
  reply: pageOf(message),
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/conversations/:id/messages',
  summary: 'Send a message; sending its id again gives the stored one',
  audience: 'member',
  creates: true,
  body: z.object({ id, text: paragraphs({ min: 1, max: maxMessageLength }) }),
  reply: message,
});

export const markConversationRead = endpoint({
  method: 'PUT',
  path: '/conversations/:id/read',
  summary: 'Raise your read marker to a sequence number',
  audience: 'member',
  body: z.object({ seq }),
});
