import type { Page } from '@coulisses/contract/core/endpoint';
import type { Diploma } from '@coulisses/contract/diplomas';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { diplomasSeenBy, shapeDiplomas } from '../profiles/diplomas.ts';
import { administeredIds } from './queries.ts';

export async function alumniOf(
  read: Reading,
  viewer: Viewer,
  schoolId: string,
  cursor: string | undefined,
): Promise<Page<Diploma>> {
  const confirmed = diplomasSeenBy(read, viewer).where('schoolId', '=', schoolId).where('status', '=', 'confirmed');
  return mapPage(await newestFirst(confirmed, 'diplomas.id', cursor), (rows) => shapeDiplomas(read, viewer, rows));
}

export async function diplomasAwaiting(read: Reading, viewer: Viewer, limit: number): Promise<Diploma[]> {
  const rows = await diplomasSeenBy(read, viewer)
    .where('schoolId', 'in', await administeredIds(read, viewer.id))
    .where('status', '=', 'claimed')
    .orderBy('diplomas.id')
    .limit(limit)
    .execute();
  return shapeDiplomas(read, viewer, rows);
}

export async function diplomaById(read: Reading, viewer: Viewer, id: string): Promise<Diploma> {
  const rows = await diplomasSeenBy(read, viewer).where('diplomas.id', '=', id).execute();
  return found((await shapeDiplomas(read, viewer, rows))[0]);
}
