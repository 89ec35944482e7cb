import { onThread } from '../../../platform/thread.ts';
import type { TicketFace } from './ticket-face.ts';

export const printTickets: (faces: TicketFace[]) => Promise<Uint8Array> = onThread('printer-thread', import.meta.url);
