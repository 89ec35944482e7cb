import { block } from '@coulisses/contract/blocks';
import { naming, takeDown } from '../feed.ts';

/** Who calls each route. To add a kind of caller, make it here and give it its usual status below. */
export const callerMakers = {
  visitor: (world) => world.visitor,
  /** Signed in, with no profile. */
  account: (world) => world.account(),
  stranger: (world) => world.member(),
  /** Whose profile, work or application it is. */
  owner: (world) => world.member(),
  /** Runs the organisation concerned. */
  admin: (world) => world.admin(),
  /** Runs another organisation. */
  otherAdmin: (world) => world.admin(),
};

export async function makeCallers(world, names = Object.keys(callerMakers)) {
  const making = [...new Set(names)].map(async (name) => [name, await callerMakers[name](world)]);
  return Object.fromEntries(await Promise.all(making));
}

/** Two more callers, whom the others have shut out. */
export async function makeOutcasts(world, { owner, admin }) {
  const [blocked, suspended] = await Promise.all([world.member(), world.member()]);
  await Promise.all([
    owner.call(block, naming(blocked)),
    admin.call(block, naming(blocked)),
    takeDown(world, suspended),
  ]);
  return {
    /** By the owner and by the admin. */
    blocked,
    suspended,
  };
}

/** The statuses of a route for members. `exceptions` names the callers who get another than a stranger. */
export const members = (status, exceptions = {}) => ({
  visitor: 401,
  account: 403,
  stranger: status,
  blocked: status,
  suspended: 403,
  owner: status,
  admin: status,
  otherAdmin: status,
  ...exceptions,
});

export const signedIn = (status, exceptions = {}) =>
  members(status, { account: status, suspended: status, ...exceptions });

export const everyone = (status, exceptions = {}) => signedIn(status, { visitor: status, ...exceptions });
