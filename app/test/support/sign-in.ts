import { signIn } from '@/platform/session/session';

/** Signs the phone in on a session of its own. */
export async function signInAs({ email }, changes = {}) {
  const session = await world.account({ email });
  await signIn({ ...(await session.tokens()), ...changes });
}
