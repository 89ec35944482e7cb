import { randomUUID } from 'node:crypto';
import { requestCode } from '@coulisses/contract/sessions';
import { codeIn, linkIn } from './mailbox.ts';

/** Asks for a code, or has one resent, and reads the mail. The result serves as the body of either way to sign in. */
export async function askForCode(world, { email = `${randomUUID()}@example.test`, requestId } = {}) {
  const reply = await world.visitor.call(requestCode, { body: { email, requestId } });
  const mail = (await world.mailTo(email.trim().toLowerCase())).at(-1);
  return { email, requestId: reply.requestId, code: codeIn(mail), token: new URL(linkIn(mail)).hash.slice(1) };
}
