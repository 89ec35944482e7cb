import { serveCalls } from '../../platform/thread.ts';
import { understandDocument } from './document.ts';

serveCalls(understandDocument);
