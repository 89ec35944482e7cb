import type { Body } from '@coulisses/contract/core/endpoint';
import { invalidInput } from '@coulisses/contract/core/problem';
import { alreadyConfirmed, type correctImport, type ImportPreview } from '@coulisses/contract/imports';
import { day, toInstant } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { chosenCity, citySummary } from '../cities/gazetteer.ts';
import { liveItems } from './items.ts';
import { dateInQuestion, settle } from './settle.ts';
import type { Corrections, ImportRow, PreviewedDocument } from './tables.ts';

/** Each may hold megabytes, so only a person's latest few are kept. */
const previewsKept = 10;

export async function savePreview(
  { db, now }: Transaction,
  owner: Pick<ImportRow, 'orgId' | 'userId' | 'url'>,
  document: PreviewedDocument,
): Promise<string> {
  const id = newId(now);
  await db
    .insertInto('imports')
    .values({
      ...owner,
      id,
      dateOrder: document.evidentOrder,
      expiresAt: now + day,
      corrections: toJson<Corrections>({}),
      document: toJson(document),
    })
    .execute();
  const latest = db
    .selectFrom('imports')
    .select('id')
    .where('userId', '=', owner.userId)
    .orderBy('id', 'desc')
    .limit(previewsKept);
  await db.deleteFrom('imports').where('userId', '=', owner.userId).where('id', 'not in', latest).execute();
  return id;
}

export async function correctPreview(
  tx: Transaction,
  preview: ImportRow,
  { dateOrder, row }: Body<typeof correctImport>,
): Promise<void> {
  if (preview.outcome) throw new Refusal(alreadyConfirmed);
  const corrections = fromJson(preview.corrections);
  if (row) {
    const { index, ...correction } = row;
    if (index >= fromJson(preview.document).rows.length) throw new Refusal(invalidInput, { field: 'row.index' });
    if (correction.cityId) chosenCity(correction.cityId, 'row.cityId');
    corrections[index] = { ...corrections[index], ...correction };
  }
  await tx.db
    .updateTable('imports')
    .set({ dateOrder, corrections: toJson(corrections) })
    .where('id', '=', preview.id)
    .execute();
}

export async function showPreview(read: Reading, preview: ImportRow): Promise<ImportPreview> {
  const { language, now } = read;
  const document = fromJson(preview.document);
  const corrections = fromJson(preview.corrections);
  const earlier = await liveItems(read, preview.orgId)
    .select('fingerprint')
    .distinct()
    .where('originId', '!=', preview.id)
    .execute();
  const published = new Set(earlier.map(({ fingerprint }) => fingerprint));
  const question = dateInQuestion(document);
  return {
    ...preview,
    ...document,
    outcome: preview.outcome && fromJson(preview.outcome),
    dateQuestion: question
      ? {
          written: question.written,
          readings: {
            'day-first': question.readings['day-first'] ?? '',
            'month-first': question.readings['month-first'] ?? '',
          },
        }
      : null,
    rows: document.rows.map((row, index) => {
      const correction = corrections[index] ?? {};
      const { shown, closesAt, problem } = settle(row, correction, { ...preview, now });
      return {
        ...shown,
        index,
        label: row.label[language],
        city: shown.cityId ? citySummary(shown.cityId, language) : null,
        closesAt: closesAt === null ? null : toInstant(closesAt),
        problem: problem?.[language],
        guessed: row.guessed.filter((name) => !(name in correction) && shown[name]),
        leftOut: correction.leftOut ?? false,
        updates: published.has(row.fingerprint),
      };
    }),
  };
}
