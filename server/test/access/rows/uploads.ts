import { createUpload } from '@coulisses/contract/uploads';
import { pdfFile } from '../../files.ts';
import { signedIn } from '../callers.ts';

export const rows = [
  {
    endpoint: createUpload,
    gives: signedIn(201, { suspended: 403 }),
    request: () => ({ query: { kind: 'document' }, file: pdfFile() }),
  },
];
