import type { Body } from '@coulisses/contract/core/endpoint';
import {
  type confirmImport,
  dateOrderNeeded,
  type ImportOutcome,
  onlyAddressesKept,
} from '@coulisses/contract/imports';
import { fromJson, toJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { managedOrganisation } from '../organisations/access.ts';
import { lockOwnImport } from './access.ts';
import { announceNew, lockOwner, takeRows, type Write } from './gather.ts';
import { dateInQuestion } from './settle.ts';
import { addSource } from './sources.ts';
import type { ImportRow } from './tables.ts';

/** A kept source takes its import's id, so that a repeat after a failure finds what is already done. */
export async function publishPreview(
  write: Write,
  viewer: Viewer,
  { id, orgId, url, dateOrder, ...preview }: ImportRow,
  { keep, isPublic }: Body<typeof confirmImport>,
): Promise<ImportOutcome> {
  if (preview.outcome) return fromJson(preview.outcome);
  const document = fromJson(preview.document);
  const question = dateOrder ? undefined : dateInQuestion(document);
  if (question) throw new Refusal(dateOrderNeeded, { values: { written: question.written } });
  if (keep && !url) throw new Refusal(onlyAddressesKept, { field: 'keep' });

  const asAdmin: Write = (work) =>
    write(async (tx) => {
      await lockOwner(tx, orgId);
      await managedOrganisation(tx, viewer, orgId);
      return work(tx);
    });
  const origin = { id, orgId, dateOrder, isPublic, isKept: keep, name: url && document.name };
  if (keep && url) await asAdmin((tx) => addSource(tx, { ...document, ...origin, url, name: document.name }));
  const tally = await takeRows(asAdmin, origin, document.rows, fromJson(preview.corrections));

  return asAdmin(async (tx) => {
    const { outcome: earlier } = await lockOwnImport(tx, viewer, id);
    if (earlier) return fromJson(earlier);
    const published = await announceNew(tx, id);
    const taken = tally.published + tally.updated + tally.unchanged;
    const outcome = { published, updated: taken - published, skipped: document.rows.length - taken };
    await tx.db
      .updateTable('imports')
      .set({ outcome: toJson(outcome) })
      .where('id', '=', id)
      .execute();
    await tx.db
      .updateTable('sources')
      .set({ skipped: toJson(tally.skipped) })
      .where('id', '=', id)
      .execute();
    return outcome;
  });
}
