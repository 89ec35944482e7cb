import type { DateOrder } from '@coulisses/contract/imports';
import type { Validators } from '../../platform/fetcher.ts';
import { newId } from '../../platform/ids.ts';
import { found } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import type { ListingsDocument } from './document.ts';
import type { Defaults } from './draft.ts';
import { dropOthers, lockOwner } from './gather.ts';
import { readDocument } from './read-document.ts';
import { type Refreshed, takeDocument, writerFor } from './refresh.ts';
import { addSource, forgetSource, sourcesOf } from './sources.ts';
import type { SourceRow } from './tables.ts';

// The operator's sources, whose listings belong to no organisation here.

export interface SectorFeed {
  url: string;
  defaults: Defaults;
  document: ListingsDocument;
  validators: Validators;
}

export async function readSectorFeed({ fetcher }: Services, url: string, defaults: Defaults): Promise<SectorFeed> {
  const fetched = found(await fetcher(url));
  return {
    url,
    defaults,
    validators: fetched.validators,
    document: await readDocument({ ...fetched, defaults, orgId: null }),
  };
}

export async function keepSectorFeed(
  services: Services,
  { url, defaults, document, validators }: SectorFeed,
  { name = document.name, dateOrder = null }: { name?: string; dateOrder?: DateOrder | null },
): Promise<Refreshed & { id: string }> {
  const source = await services.database.write(async (tx) => {
    const id = newId(tx.now);
    await lockOwner(tx, null);
    // With no validators yet, so that the next check finishes the work if this is cut short.
    await addSource(tx, { id, orgId: null, url, name, dateOrder, defaults, isPublic: false, validators: {} });
    return found((await sourcesOf(tx, null)).find((kept) => kept.id === id));
  });
  return { id: source.id, ...(await takeDocument(services, source, document, validators)) };
}

/** No one else could close its listings, so they close with it. Says how many did. */
export async function removeSectorSource(services: Services, source: SourceRow): Promise<number> {
  const write = writerFor(services, source);
  const closed = await dropOthers(services.database.read(), write, source.id, []);
  await write((tx) => forgetSource(tx, source.id));
  return closed;
}
