import { fold, foldWords } from './fold.ts';

// The server and a door that is offline judge by the same rules.

/** A ticket's code from what was scanned or typed, or nothing if it cannot be one. */
export function ticketCodeIn(scanned: string): string | undefined {
  const code = scanned.replace(/[\s-]/g, '').toUpperCase();
  return /^[\dA-F]{20}$/.test(code) ? code : undefined;
}

export function judgeTicket(ticket: {
  cancelled: boolean;
  admittedAt: string | null;
}): 'admitted' | 'already-used' | 'cancelled' {
  if (ticket.cancelled) return 'cancelled';
  return ticket.admittedAt === null ? 'admitted' : 'already-used';
}

/** The tickets whose name holds every word typed, or whose serial number or code was typed. */
export function findByName<Ticket extends { name: string; serial: number; code: string }>(
  tickets: Ticket[],
  typed: string,
): Ticket[] {
  if (typed.trim() === '') return tickets;
  const [words, code] = [foldWords(typed), ticketCodeIn(typed)];
  return tickets.filter((ticket) => {
    if (ticket.serial === Number(typed) || ticket.code === code) return true;
    const name = fold(ticket.name);
    return words.length > 0 && words.every((word) => name.includes(word));
  });
}
