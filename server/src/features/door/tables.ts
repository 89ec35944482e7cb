/** Someone went in. Only a door that was offline can have let in a ticket that was used or cancelled. */
export interface AdmissionRow {
  ticketId: string;
  scanId: string;
  outcome: 'admitted' | 'already-used' | 'cancelled';
  at: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    admissions: AdmissionRow;
    doorKeepers: { eventId: string; userId: string };
  }
}
