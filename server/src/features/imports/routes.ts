import { hash } from 'node:crypto';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import {
  confirmImport,
  correctImport,
  deleteSource,
  getImport,
  importTooLarge,
  listSources,
  maxImportBytes,
  previewAddress,
  previewFile,
  refreshSource,
} from '@coulisses/contract/imports';
import { hour } from '../../platform/clock.ts';
import { fromJson } from '../../platform/db/json.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { managedOrganisation, representedOrganisation } from '../organisations/access.ts';
import { receiveFile } from '../uploads/receive-file.ts';
import { lockOwnImport, managedSource, ownImport } from './access.ts';
import { publishPreview } from './confirm.ts';
import type { Defaults } from './draft.ts';
import { excerpt } from './formats/entry.ts';
import { lockOwner, type Write } from './gather.ts';
import { correctPreview, savePreview, showPreview } from './preview.ts';
import { readDocument } from './read-document.ts';
import { refresh } from './refresh.ts';
import { forgetSource, shapeSources, sourcesOf } from './sources.ts';

/** Each read costs this server some work, and an address costs its site a request. */
const readsPerAccount: Limit = { name: 'imports-per-account', max: 300, windowMs: hour };

async function spendRead(write: Write, viewer: Viewer): Promise<void> {
  if ((await write((tx) => spend(tx, readsPerAccount, viewer.id))) < 0) throw new Refusal(tooManyRequests);
}

async function beginImport(write: Write, viewer: Viewer, orgId: string): Promise<Defaults> {
  const { fields, cityId } = await write((tx) => representedOrganisation(tx, viewer, orgId));
  await spendRead(write, viewer);
  const [first = 'performing-arts', ...others] = fromJson(fields);
  return { fields: [first, ...others], cityId };
}

export const routes: Route[] = [
  route(previewFile, async ({ params: { id: orgId }, query, viewer, request, read, write, create }) => {
    const defaults = await beginImport(write, viewer, orgId);
    const { name, bytes } = await receiveFile(request, maxImportBytes, importTooLarge);
    const document = await readDocument({ bytes, defaults, orgId });
    const id = await create(
      async (tx) => {
        await representedOrganisation(tx, viewer, orgId);
        const named = { ...document, name: excerpt(query.name ?? name), defaults, validators: {} };
        return savePreview(tx, { orgId, userId: viewer.id, url: null }, named);
      },
      hash('sha256', bytes),
    );
    return showPreview(read, await ownImport(read, viewer, id));
  }),

  route(previewAddress, async ({ params: { id: orgId }, body: { url }, viewer, services, read, write, create }) => {
    const defaults = await beginImport(write, viewer, orgId);
    const fetched = found(await services.fetcher(url));
    const document = await readDocument({ ...fetched, defaults, orgId });
    const id = await create(async (tx) => {
      await representedOrganisation(tx, viewer, orgId);
      return savePreview(
        tx,
        { orgId, userId: viewer.id, url },
        { ...document, defaults, validators: fetched.validators },
      );
    });
    return showPreview(read, await ownImport(read, viewer, id));
  }),

  route(getImport, async ({ params, viewer, read }) => showPreview(read, await ownImport(read, viewer, params.id))),

  route(correctImport, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => correctPreview(tx, await lockOwnImport(tx, viewer, params.id), body));
    return showPreview(read, await ownImport(read, viewer, params.id));
  }),

  route(confirmImport, async ({ params, body, viewer, read, write }) =>
    publishPreview(write, viewer, await ownImport(read, viewer, params.id), body),
  ),

  route(listSources, async ({ params, viewer, read }) => {
    const { id } = await managedOrganisation(read, viewer, params.id);
    return { items: await shapeSources(read, await sourcesOf(read, id)), nextCursor: null };
  }),

  route(refreshSource, async ({ params, viewer, services, read, write }) => {
    const source = await managedSource(read, viewer, params.id);
    await spendRead(write, viewer);
    await refresh(services, source);
    return found((await shapeSources(read, [await managedSource(read, viewer, source.id)]))[0]);
  }),

  route(deleteSource, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { id, orgId } = await managedSource(tx, viewer, params.id);
      await lockOwner(tx, orgId);
      await forgetSource(tx, id);
    }),
  ),
];
