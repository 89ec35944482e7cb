import { hash } from 'node:crypto';
import { createUpload, documentTooLarge, imagePath, imageTooLarge, maxUploadBytes } from '@coulisses/contract/uploads';
import { type Route, route } from '../../platform/http/route.ts';
import { receiveFile } from './receive-file.ts';
import { prepareDocument, prepareImage, spendUpload, storeUpload } from './store-upload.ts';

export const routes: Route[] = [
  route(createUpload, async (call) => {
    const { query, request, services } = call;
    const { kind } = query;
    await spendUpload(call);
    const file = await receiveFile(request, maxUploadBytes[kind], kind === 'image' ? imageTooLarge : documentTooLarge);
    const prepared =
      kind === 'image' ? await prepareImage(file.bytes) : prepareDocument(file.bytes, query.name ?? file.name);
    const { id, name, size, width, height } = await storeUpload(call, prepared, hash('sha256', file.bytes));
    const url = services.config.publicUrl + imagePath(id, 'full');
    return kind === 'image' ? { id, size, width, height, url } : { id, size, name };
  }),
];
