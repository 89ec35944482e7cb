import { serveCalls } from '../../../platform/thread.ts';
import { ticketPdf } from './ticket-pdf.ts';

serveCalls(ticketPdf);
