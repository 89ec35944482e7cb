import { Readable } from 'node:stream';
import { getCv, getPortfolio, setPortfolio, storeCv } from '@coulisses/contract/portfolios';
import { type Route, route } from '../../platform/http/route.ts';
import { prepareDocument, spendUpload, storeUpload } from '../uploads/store-upload.ts';
import { screenWords } from '../word-filter/filter.ts';
import { lockManagedOwner, managedOwner } from './access.ts';
import { cvOf } from './cv.ts';
import { loadPortfolio, savePortfolio } from './settings.ts';

export const routes: Route[] = [
  route(getPortfolio, async ({ params, viewer, services, read }) =>
    loadPortfolio(read, services.config.publicUrl, await managedOwner(read, viewer, params.id)),
  ),

  route(setPortfolio, async ({ params, body, viewer, services, read, write }) => {
    await write(async (tx) => {
      const { id } = await lockManagedOwner(tx, viewer, params.id);
      await savePortfolio(tx, id, body);
      if (body.isPublic) await screenWords(tx, { kind: id === viewer.id ? 'profile' : 'organisation', id }, body);
    });
    return loadPortfolio(read, services.config.publicUrl, await managedOwner(read, viewer, params.id));
  }),

  route(getCv, async ({ viewer, services, read }) => {
    const { name, bytes } = await cvOf(services, read, viewer.id, viewer.id);
    return { name, size: bytes.length, stream: Readable.from(bytes) };
  }),

  route(storeCv, async (call) => {
    await spendUpload(call);
    const { name, bytes } = await cvOf(call.services, call.read, call.viewer.id, call.viewer.id);
    return storeUpload(call, prepareDocument(bytes, name));
  }),
];
