import { serveReads } from '../../platform/reading/bounded.ts';
import { understandDocument } from './document.ts';

serveReads(understandDocument);
