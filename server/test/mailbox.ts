import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import PostalMime from 'postal-mime';

/** Reads the mail that a local server has saved. */
export function mailbox(dataDir) {
  const parsed = new Map();
  return async function mailTo(address) {
    const files = (await Array.fromAsync(glob(join(dataDir, 'mail', '*.eml')))).sort();
    for (const file of files) if (!parsed.has(file)) parsed.set(file, readFile(file).then(PostalMime.parse));
    const mails = await Promise.all(files.map((file) => parsed.get(file)));
    return mails.filter((mail) => mail.to[0].address === address);
  };
}

export const codeIn = (mail) => mail.subject.match(/\d{6}/)[0];
export const linkIn = (mail) => mail.text.match(/https?:\S+/)[0];
