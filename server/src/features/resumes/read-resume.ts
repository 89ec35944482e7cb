import { maxResumeEntries, notResume, resumeTooLong } from '@coulisses/contract/resumes';
import { decodeText } from '../../platform/reading/text.ts';
import { isZip, unzip } from '../../platform/reading/zip.ts';
import { Refusal } from '../../platform/refusal.ts';
import { checkDrafts, type Reader, type Resume } from './check-drafts.ts';
import type { Draft } from './drafts.ts';
import { jsonResumeDrafts } from './from-json-resume.ts';
import { linkedInDrafts, linkedInFile } from './linkedin.ts';

export interface ResumeFile extends Reader {
  bytes: Uint8Array;
}

/** Where our own export keeps it. A Mac's zip has a `._` twin of each file. */
const resumeFile = /(^|\/)(?!\._)[^/]*resume\.json$/i;
const workbookFile = 'xl/workbook.xml';

const unknownFile = { en: 'Its columns are not LinkedIn’s.', fr: 'Ses colonnes ne sont pas celles de LinkedIn.' };

export async function readResume({ bytes, ...reader }: ResumeFile): Promise<Resume> {
  const drafts = await (isZip(bytes) ? archiveDrafts(bytes) : fileDrafts(bytes));
  if (!drafts) throw new Refusal(notResume);
  if (drafts.length > maxResumeEntries) throw new Refusal(resumeTooLong, { values: { limit: maxResumeEntries } });
  return checkDrafts(drafts, reader);
}

async function fileDrafts(bytes: Uint8Array): Promise<Draft[] | undefined> {
  // Text copied from a chat comes between fences.
  const text = decodeText(bytes)
    .trim()
    .replace(/^```\w*|```$/g, '');
  return /^\s*({|\/[/*])/.test(text) ? jsonResumeDrafts(text) : linkedInDrafts(bytes);
}

async function archiveDrafts(bytes: Uint8Array): Promise<Draft[] | undefined> {
  const files = await unzip(bytes, (path) => path === workbookFile || linkedInFile.test(path) || resumeFile.test(path));
  if (files[workbookFile]) return linkedInDrafts(bytes);
  const read: Draft[][] = [];
  for (const [path, file] of Object.entries(files))
    read.push((await fileDrafts(file)) ?? [{ section: 'leftOut', what: path, why: unknownFile }]);
  return read.length > 0 ? read.flat() : undefined;
}
