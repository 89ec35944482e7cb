import { serveCalls } from '../../platform/thread.ts';
import { cvPdf } from './cv-pdf.ts';

serveCalls(cvPdf);
