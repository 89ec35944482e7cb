import type { Phrase } from '@coulisses/contract/core/language';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import { csvFile } from '../../platform/csv-file.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { Download, Viewer } from '../../platform/http/route.ts';
import { listedPeople } from './list-queries.ts';
import type { TalentListRow } from './tables.ts';

const headings: Phrase[] = [
  { en: 'Name', fr: 'Nom' },
  { en: 'Trade', fr: 'Métier' },
  { en: 'City', fr: 'Ville' },
  { en: 'Private note', fr: 'Note privée' },
  { en: 'Link', fr: 'Lien' },
];

/** What the list's screen shows this admin, and nothing more. */
export function listFile(read: Reading, viewer: Viewer, list: TalentListRow, origin: string): Download {
  async function* batches(cursor?: string): AsyncGenerator<unknown[][]> {
    const { items, nextCursor } = await listedPeople(read, viewer, list.id, cursor);
    if (items.length === 0) return;
    yield items.map(({ id, displayName, tradeId, tradeForm, city, note }) => [
      displayName,
      tradeLabel(tradeId, read.language, tradeForm),
      city.name,
      note,
      `${origin}/people/${id}`,
    ]);
    if (nextCursor) yield* batches(nextCursor);
  }
  return csvFile(read.language, { title: list.name, headings, batches: batches() });
}
