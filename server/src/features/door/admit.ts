import type { ScanResult } from '@coulisses/contract/door';
import { judgeTicket, ticketCodeIn } from '@coulisses/contract/rules/door';
import { sql } from 'kysely';
import { toInstant } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { found } from '../../platform/refusal.ts';
import type { EventWithRun } from '../events/tables.ts';
import { doorTickets } from './queries.ts';

interface Scan {
  id: string;
  code: string;
  /** Given when the door was offline, and so let the person in whatever the outcome. */
  at?: string;
}

/** The caller has locked the date. */
export async function admit(tx: Transaction, event: EventWithRun, scan: Scan): Promise<ScanResult> {
  const { db, now } = tx;
  const code = ticketCodeIn(scan.code) ?? '';
  const [ticket] = await doorTickets(tx, event, { code });
  if (!ticket) return strayTicket(tx, event, scan.id, code);

  const key = { ticketId: ticket.id, scanId: scan.id };
  const earlier = await db
    .selectFrom('admissions')
    .select('outcome')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const outcome = earlier?.outcome ?? judgeTicket(ticket);
  const result = { id: scan.id, outcome, ticket, otherStartsAt: null };
  if (earlier || (outcome !== 'admitted' && !scan.at)) return result;
  // A device's clock can be wrong, but nobody has come in later than now.
  const at = scan.at ? Math.min(Date.parse(scan.at), now) : now;
  await db
    .insertInto('admissions')
    .values({ ...key, outcome, at })
    .execute();
  return { ...result, ticket: found((await doorTickets(tx, event, { code }))[0]) };
}

/** Only another date of the same run is recognised, so a door learns nothing of other shows. */
async function strayTicket({ db }: Transaction, event: EventWithRun, id: string, code: string): Promise<ScanResult> {
  const other = await db
    .selectFrom('tickets')
    .innerJoin('events', 'events.id', 'tickets.eventId')
    .select('startsAt')
    .where('code', '=', code)
    .where('runId', '=', event.runId)
    .executeTakeFirst();
  if (!other) return { id, outcome: 'unknown', ticket: null, otherStartsAt: null };
  return { id, outcome: 'other-date', ticket: null, otherStartsAt: toInstant(other.startsAt) };
}

export async function admitOrder(tx: Transaction, event: EventWithRun, orderId: string): Promise<void> {
  for (const { code } of await doorTickets(tx, event, { orderId })) await admit(tx, event, { id: orderId, code });
}

export async function takeBackAdmission({ db }: Transaction, event: EventWithRun, ticketId: string): Promise<void> {
  const ticket = db.selectFrom('tickets').select('id').where('id', '=', ticketId).where('eventId', '=', event.id);
  found(await ticket.executeTakeFirst());
  await db
    .deleteFrom('admissions')
    .where('ticketId', '=', ticketId)
    .where('outcome', '=', sql.lit('admitted' as const))
    .execute();
}
