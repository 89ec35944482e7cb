import { Readable } from 'node:stream';
import { translate } from '@coulisses/contract/core/language';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { hour, toInstant } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { FileStore } from '../../platform/files/file-store.ts';
import type { Download } from '../../platform/http/route.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { jsonStream } from '../../platform/writing/json-stream.ts';
import { type ZipEntry, zipStream } from '../../platform/writing/zip-stream.ts';
import { personalData } from '../erasure/registry.ts';
import { jsonResumeOf } from '../resumes/to-json-resume.ts';
import { exportedFiles } from '../uploads/personal-data.ts';

const exportsPerAccount: Limit = { name: 'exports', max: 20, windowMs: hour };

const guide = {
  en: `Your Coulisses data, on {day}

data.json: everything stored about you, by feature.
resume.json: your profile as JSON Resume (jsonresume.org), which Coulisses and other services can import.
images and documents: your files. data.json lists them under “uploads”, and names them elsewhere by their id.
`,
  fr: `Vos données Coulisses, au {day}

data.json : tout ce qui est conservé à votre sujet, par rubrique.
resume.json : votre profil au format JSON Resume (jsonresume.org), que Coulisses et d’autres services savent importer.
images et documents : vos fichiers. data.json les énumère sous « uploads » et les désigne ailleurs par leur identifiant.
`,
};

export async function countExport(tx: Transaction, userId: string): Promise<void> {
  if ((await spend(tx, exportsPerAccount, userId)) < 0) throw new Refusal(tooManyRequests);
}

const today = ({ now }: Reading): string => toInstant(now).slice(0, 10);

/** The long lists in it are read only as the download takes them. */
async function everythingAbout(read: Reading, userId: string): Promise<Record<string, unknown>> {
  const exported: Record<string, unknown> = {};
  for (const [name, data] of Object.entries(personalData)) exported[name] = await data.export(read, userId);
  return exported;
}

export async function openData(read: Reading, userId: string): Promise<Download> {
  return { name: `coulisses-${today(read)}.json`, stream: jsonStream(await everythingAbout(read, userId)) };
}

/** Nothing is stored: the archive is written as it is downloaded, one file at a time. */
export async function openArchive(read: Reading, files: FileStore, userId: string): Promise<Download> {
  const data = await everythingAbout(read, userId);
  const resume = await jsonResumeOf(read, userId);
  async function* entries(): AsyncGenerator<ZipEntry> {
    const readme = Buffer.from(translate(guide, read.language, { day: today(read) }));
    yield { path: 'README.txt', content: Readable.from(readme), compress: true };
    yield { path: 'data.json', content: jsonStream(data), compress: true };
    if (resume) yield { path: 'resume.json', content: jsonStream(resume), compress: true };
    for await (const file of exportedFiles(read, files, userId)) yield { ...file, compress: false };
  }
  return { name: `coulisses-${today(read)}.zip`, stream: zipStream(entries(), new Date(read.now)) };
}
