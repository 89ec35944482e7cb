import { noJobPosting } from '@coulisses/contract/imports';
import { detectFeed } from 'feedsmith';
import { readTables } from '../../../platform/reading/tables.ts';
import { decodeText } from '../../../platform/reading/text.ts';
import { Refusal } from '../../../platform/refusal.ts';
import type { Entries } from './entry.ts';
import { feedEntries } from './feed.ts';
import { jobPostingEntries } from './job-posting.ts';
import { headerScore, spreadsheetEntries } from './spreadsheet.ts';

/** The content says what format it is in. Names and declared types are too often wrong. */
export async function readEntries(bytes: Uint8Array, charset?: string): Promise<Entries> {
  const text = decodeText(bytes, charset).trimStart();
  if (!/^(<|\{|\[\s*\{)/.test(text)) return spreadsheetEntries(await readTables(bytes, headerScore, charset));
  if (detectFeed(text)) return feedEntries(text);
  const entries = jobPostingEntries(text);
  if (entries.length === 0) throw new Refusal(noJobPosting);
  return { entries };
}
