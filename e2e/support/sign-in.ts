import { codeIn } from '../../server/test/mailbox.ts';
import { fill, tap } from './gestures.ts';

export async function askForCode(page, email) {
  await tap(page, 'Continue with e-mail');
  await fill(page, { 'E-mail address': email });
  await tap(page, 'Send me a code');
}

/** From the welcome screen. `nth` counts the codes that this address has been sent, this one included. */
export async function signInByTapping(page, world, email, nth) {
  await askForCode(page, email);
  await fill(page, { 'Six-digit code': codeIn(await world.nthMailTo(email, nth)) });
  await tap(page, 'Sign in');
}
