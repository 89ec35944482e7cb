import { boundedReader } from '../../platform/reading/bounded.ts';
import type { DocumentInput, ListingsDocument } from './document.ts';

export const readDocument: (input: DocumentInput) => Promise<ListingsDocument> = boundedReader(
  'listings-thread',
  import.meta.url,
);
