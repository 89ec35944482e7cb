import type { Source } from '@coulisses/contract/follows';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { sourcesById } from './queries.ts';

const tables = { person: 'users', organisation: 'organisations', project: 'projects' } as const;

export async function visibleSource(read: Reading, viewer: Viewer, id: string): Promise<Source> {
  const [sources, visible] = await Promise.all([sourcesById(read, viewer, [id]), isVisibleTo(read, viewer, id)]);
  return found(visible ? sources.get(id) : undefined);
}

/** It cannot be deleted until the transaction ends, which a foreign key cannot promise for three tables. */
export async function holdSource(tx: Transaction, viewer: Viewer, id: string): Promise<Source> {
  const source = await visibleSource(tx, viewer, id);
  found(await tx.db.selectFrom(tables[source.kind]).select('id').where('id', '=', id).forKeyShare().executeTakeFirst());
  return source;
}
