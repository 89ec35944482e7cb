import {
  countUnreadMessages,
  getConversation,
  listConversations,
  listMessages,
  markConversationRead,
  sendMessage,
  startConversation,
} from '@coulisses/contract/messages';
import { applyTo, publishOpportunity } from '../../cast.ts';
import { converse } from '../../chat.ts';
import { members } from '../callers.ts';

const betweenOwnerAndAdmin =
  (body) =>
  async ({ owner, admin }) => ({ params: { id: (await converse(owner, admin)).id }, body });
const itsTwoPeople = (status) => members(404, { owner: status, admin: status });

export const rows = [
  {
    endpoint: startConversation,
    about: 'with a person',
    gives: members(201, { blocked: 404, owner: 403 }),
    request: ({ owner }) => ({ body: { userId: owner.id } }),
  },
  {
    endpoint: startConversation,
    about: 'with an organisation',
    gives: members(201, { blocked: 404, admin: 403 }),
    request: ({ admin }) => ({ body: { orgId: admin.orgId } }),
  },
  {
    endpoint: startConversation,
    about: 'with an applicant',
    gives: members(404, { admin: 201 }),
    request: async ({ owner, admin }) => ({
      body: { applicationId: (await applyTo(owner, await publishOpportunity(admin))).id },
    }),
  },
  { endpoint: listConversations, gives: members(200) },
  { endpoint: countUnreadMessages, gives: members(200) },
  { endpoint: getConversation, gives: itsTwoPeople(200), request: betweenOwnerAndAdmin() },
  { endpoint: listMessages, gives: itsTwoPeople(200), request: betweenOwnerAndAdmin() },
  { endpoint: sendMessage, gives: itsTwoPeople(201), request: betweenOwnerAndAdmin({ id: 'first', text: 'Hello' }) },
  { endpoint: markConversationRead, gives: itsTwoPeople(204), request: betweenOwnerAndAdmin({ seq: 1 }) },
];
