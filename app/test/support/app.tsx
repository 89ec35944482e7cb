import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Alert } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// A real server answers when it likes, so updates cannot all be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Loaded here, because compiling them for the first time would eat into a test's time limit.
const routes = getMockContext('./src/app');
for (const path of routes.keys()) routes(path);

/** Not `renderRouter`, whose fake timers would stall requests to the real server. */
export const launch = (location = '/') => render(<ExpoRoot context={routes} location={location} />);

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();

export const tap = async (name) =>
  userEvent.press((await screen.findAllByRole(/button|link|checkbox|radio|tab/, { name }))[0]);

export const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

const alerts = jest.spyOn(Alert, 'alert');

/** Waits for the system's alert, and gives the way to press one of its buttons. */
export async function asked(title) {
  await waitFor(() => expect(alerts.mock.lastCall?.[0]).toBe(title));
  const [, , buttons] = alerts.mock.lastCall;
  return (label) => act(async () => buttons.find(({ text }) => text === label).onPress());
}
