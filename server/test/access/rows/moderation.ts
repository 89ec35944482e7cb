import {
  appealSanction,
  createReport,
  decideCase,
  getCase,
  listModerationLog,
  listQueue,
  listSanctions,
} from '@coulisses/contract/moderation';
import { converse, say } from '../../chat.ts';
import { naming, publishPost } from '../../feed.ts';
import { caseOf, deciding, nameModerator, report, sanction } from '../../moderation.ts';
import { members, signedIn } from '../callers.ts';

const reason = 'spam';

/** The other admin is the moderator throughout. The owner is one too, which gives them no say in their own case. */
async function ownersCase({ world, owner, stranger, otherAdmin }) {
  await Promise.all([nameModerator(world, otherAdmin), nameModerator(world, owner)]);
  return caseOf(world, await report(stranger, 'post', await publishPost(owner)));
}

const contesting =
  (publish) =>
  async ({ world, otherAdmin, ...callers }) => ({
    ...naming(await sanction(world, await nameModerator(world, otherAdmin), 'post', await publish(callers))),
    body: { note: 'It is my own work.' },
  });

export const rows = [
  {
    endpoint: createReport,
    gives: members(201, { owner: 403, blocked: 404 }),
    request: async ({ owner }) => ({ body: { kind: 'post', id: (await publishPost(owner)).id, reason } }),
  },
  {
    endpoint: createReport,
    about: 'the admin’s message to the owner',
    gives: members(404, { owner: 201, admin: 403 }),
    async request({ owner, admin }) {
      const { conversationId: id, seq } = await say(admin, await converse(admin, owner));
      return { body: { kind: 'message', id, seq, reason } };
    },
  },
  ...[listQueue, listModerationLog].map((endpoint) => ({
    endpoint,
    gives: members(404, { otherAdmin: 200 }),
    request: async ({ world, otherAdmin }) => void (await nameModerator(world, otherAdmin)),
  })),
  {
    endpoint: getCase,
    gives: members(404, { otherAdmin: 200 }),
    request: async (scene) => naming(await ownersCase(scene)),
  },
  {
    endpoint: decideCase,
    gives: members(404, { otherAdmin: 201 }),
    request: async (scene) => deciding(await ownersCase(scene), 'remove'),
  },
  { endpoint: listSanctions, gives: signedIn(200) },
  {
    endpoint: appealSanction,
    gives: signedIn(404, { owner: 201 }),
    request: contesting(({ owner }) => publishPost(owner)),
  },
  {
    endpoint: appealSanction,
    about: 'for an organisation',
    gives: signedIn(404, { admin: 201 }),
    request: contesting(({ admin }) => publishPost(admin, { orgId: admin.orgId })),
  },
];
