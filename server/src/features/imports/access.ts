import { notFound } from '@coulisses/contract/core/problem';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { managedOrganisation } from '../organisations/access.ts';
import type { ImportRow, SourceRow } from './tables.ts';

/** A preview is for its author, while they run the organisation. */
export async function ownImport(read: Reading, viewer: Viewer, id: string): Promise<ImportRow> {
  const own = read.db.selectFrom('imports').selectAll().where('id', '=', id).where('userId', '=', viewer.id);
  const row = found(await own.where('expiresAt', '>', read.now).executeTakeFirst());
  await managedOrganisation(read, viewer, row.orgId);
  return row;
}

export async function lockOwnImport(tx: Transaction, viewer: Viewer, id: string): Promise<ImportRow> {
  await tx.db.selectFrom('imports').select('id').where('id', '=', id).forUpdate().execute();
  return ownImport(tx, viewer, id);
}

/** The operator's sources are for the command line only. */
export async function managedSource(read: Reading, viewer: Viewer, id: string): Promise<SourceRow> {
  const source = found(await read.db.selectFrom('sources').selectAll().where('id', '=', id).executeTakeFirst());
  if (!source.orgId) throw new Refusal(notFound);
  await managedOrganisation(read, viewer, source.orgId);
  return source;
}
