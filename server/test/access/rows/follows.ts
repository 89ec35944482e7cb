import { follow, getFollowState, listFollowers, listFollowing, unfollow } from '@coulisses/contract/follows';
import { naming } from '../../feed.ts';
import { startProject } from '../../teams.ts';
import { members } from '../callers.ts';

const person = ({ owner }) => naming(owner);

export const rows = [
  { endpoint: follow, gives: members(200, { blocked: 404, owner: 403 }), request: person },
  {
    endpoint: follow,
    about: 'an organisation',
    gives: members(200),
    request: ({ admin }) => naming({ id: admin.orgId }),
  },
  {
    endpoint: follow,
    about: 'a project',
    gives: members(200, { blocked: 404 }),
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
    gives: members(200, { blocked: 404 }),
    request: person,
  })),
];
