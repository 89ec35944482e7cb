export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const desk = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** What the app leaves in a browser after signing in. */
async function signedInState(world, { email }, language) {
  const session = await world.account({ email, language });
  const { refreshToken } = await session.tokens();
  const cookie = {
    name: 'coulisses_refresh',
    value: refreshToken,
    domain: 'localhost',
    path: '/api/auth',
    expires: -1,
  };
  return {
    cookies: [{ ...cookie, httpOnly: true, secure: false, sameSite: 'Strict' }],
    origins: [{ origin: world.url, localStorage: [{ name: 'account', value: session.id }] }],
  };
}

/** A browser of its own, on which `person`, if given, is signed in. */
export async function newDevice(browser, world, person, { locale = 'en-GB', ...options }) {
  const storageState = person && (await signedInState(world, person, locale.slice(0, 2)));
  return browser.newContext({
    ...phone,
    baseURL: world.url,
    timezoneId: 'Europe/Paris',
    locale,
    // It would save the whole app for each test, and hide requests from `page.route`.
    serviceWorkers: 'block',
    storageState,
    ...options,
  });
}
