import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { cvFileName, portfolioPath } from '@coulisses/contract/portfolios';
import { LRUCache } from 'lru-cache';
import { hour, minute, second } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { FileStore } from '../../platform/files/file-store.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { onThread } from '../../platform/thread.ts';
import { fileKey } from '../uploads/stored-files.ts';
import { abridge } from './abridge.ts';
import type { CvSheet } from './cv-pdf.ts';
import { plainAddress } from './dossier.ts';
import { personDossier } from './person-dossier.ts';
import { portfolioOf } from './settings.ts';

const picturedWorks = 4;

/** Everyone shares the one thread. A copy that is already set costs nothing, and is not counted. */
export const cvsPerAsker: Limit = { name: 'cvs', max: 300, windowMs: hour };

const print = onThread<CvSheet, Uint8Array>('cv-thread', import.meta.url, {
  waiting: 50,
  timeMs: 30 * second,
  heapMegabytes: 192,
});

/** Anyone can ask for a public CV, again and again. The key is all that it says, so a copy is never out of date. */
const printed = new LRUCache<string, Buffer, () => Promise<Uint8Array>>({
  maxSize: 8 * 1024 ** 2,
  sizeCalculation: (bytes) => bytes.length,
  ttl: 5 * minute,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (_key, _stale, { context }) => Buffer.from(await context()),
});

async function thumbnails(files: FileStore, ids: string[]): Promise<CvSheet['pictures']> {
  const pictures: CvSheet['pictures'] = {};
  for (const id of ids) {
    const file = await files.open(fileKey(id, 'small'));
    if (file) pictures[id] = await buffer(file.stream);
  }
  return pictures;
}

/** `asker` is an account's id, or a visitor's network. */
export async function cvOf(
  { config, database, files }: Services,
  read: Reading,
  userId: string,
  asker: string,
): Promise<{ name: string; bytes: Buffer }> {
  const [loaded, portfolio] = await Promise.all([personDossier(read, userId), portfolioOf(read, userId)]);
  const { dossier, isAbridged } = abridge(found(loaded));
  const page = portfolio?.isPublic ? [{ label: '', url: config.publicUrl + portfolioPath(portfolio.name) }] : [];
  const addresses = [
    ...(portfolio?.contactEmail ? [{ text: portfolio.contactEmail, url: `mailto:${portfolio.contactEmail}` }] : []),
    ...[...page, ...dossier.links].map(({ url }) => ({ text: plainAddress(url), url })),
  ];
  const covers = dossier.pieces.flatMap(({ images }) => images[0]?.id ?? []).slice(0, picturedWorks);
  const pictureIds = dossier.pictureId ? [dossier.pictureId, ...covers] : covers;
  const sheet = { dossier, isAbridged, addresses, language: read.language };
  const key = hash('sha256', JSON.stringify(sheet));
  if (!printed.has(key) && (await database.write((tx) => spend(tx, cvsPerAsker, asker))) < 0) {
    throw new Refusal(tooManyRequests);
  }
  const bytes = await printed.forceFetch(key, {
    context: async () => print({ ...sheet, pictures: await thumbnails(files, pictureIds) }),
  });
  return { name: cvFileName(dossier.name), bytes };
}
