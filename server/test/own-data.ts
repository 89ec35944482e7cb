import { randomUUID } from 'node:crypto';
import { createArchiveLink, followArchiveLink, requestEmailChange } from '@coulisses/contract/account';
import { listSessions } from '@coulisses/contract/sessions';
import { unzipSync } from 'fflate';
import { codeIn } from './mailbox.ts';

/** Asks to change address, and reads the mail. The result serves as the body that confirms it. */
export async function askForNewEmail(world, person, { email = `${randomUUID()}@example.test`, requestId } = {}) {
  const reply = await person.call(requestEmailChange, { body: { email, requestId } });
  const mail = (await world.mailTo(email.trim().toLowerCase())).at(-1);
  return { email, requestId: reply.requestId, code: codeIn(mail) };
}

export const sessionIdOf = async (person) => (await person.call(listSessions)).items.find(({ current }) => current).id;

export const archiveToken = async (person) => (await person.call(createArchiveLink)).path.split('token=')[1];

/** Each file's bytes, by path. */
export const unzip = (bytes) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([path, content]) => [path, Buffer.from(content)]));

export const archiveOf = async (person) =>
  unzip(await person.call(followArchiveLink, { query: { token: await archiveToken(person) } }));
