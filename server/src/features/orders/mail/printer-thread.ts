import { parentPort } from 'node:worker_threads';
import type { TicketFace } from './ticket-face.ts';
import { ticketPdf } from './ticket-pdf.ts';

parentPort?.on('message', async (faces: TicketFace[]) => parentPort?.postMessage(await ticketPdf(faces)));
