import { block } from '@coulisses/contract/blocks';
import { follow, getFollowState, listFollowers, listFollowing, unfollow } from '@coulisses/contract/follows';
import { naming } from '../../feed.ts';
import { startProject } from '../../teams.ts';
import { members } from '../callers.ts';

const person = ({ owner }) => naming(owner);

async function personWhoBlocks({ owner, stranger }) {
  await owner.call(block, naming(stranger));
  return naming(owner);
}

export const rows = [
  { endpoint: follow, gives: members(200, { owner: 403 }), request: person },
  {
    endpoint: follow,
    about: 'after a block',
    gives: members(200, { owner: 403, stranger: 404 }),
    request: personWhoBlocks,
  },
  {
    endpoint: follow,
    about: 'an organisation',
    gives: members(200),
    request: ({ admin }) => naming({ id: admin.orgId }),
  },
  {
    endpoint: follow,
    about: 'a project',
    gives: members(200),
    request: async ({ owner }) => naming(await startProject(owner)),
  },
  {
    endpoint: follow,
    about: 'an account with no profile',
    gives: members(404),
    request: ({ account }) => naming(account),
  },
  ...[getFollowState, unfollow, listFollowers, listFollowing].map((endpoint) => ({
    endpoint,
    gives: members(200, { stranger: 404 }),
    about: 'of someone who blocked the stranger',
    request: personWhoBlocks,
  })),
];
