import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { signIn } from '@/platform/session/session';

configure({ asyncUtilTimeout: 30_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// A real server answers when it likes, so updates cannot all be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Signs the phone in on a session of its own. */
export async function signInAs({ email }, changes = {}) {
  const session = await world.account({ email });
  await signIn({ ...(await session.tokens()), ...changes });
}

/** Not `renderRouter`, whose fake timers would stall requests to the real server. */
export const launch = (location = '/') =>
  render(<ExpoRoot context={getMockContext('./src/app')} location={location} />);

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();

export const tap = async (name) =>
  userEvent.press((await screen.findAllByRole(/button|link|checkbox|radio|tab/, { name }))[0]);

export const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
