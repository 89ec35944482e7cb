import type { Body } from '@coulisses/contract/core/endpoint';
import { translate } from '@coulisses/contract/core/language';
import { tooManyRequests } from '@coulisses/contract/core/problem';
import { eventCancelled, eventOver } from '@coulisses/contract/events';
import { type giveTickets, notSoldHere, type TicketChoice } from '@coulisses/contract/orders';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { checkNotRemoved } from '../events/access.ts';
import { statusOf } from '../events/places.ts';
import type { EventWithRun } from '../events/tables.ts';
import { chosenLines, confirmOrder, openOrder } from './order-status.ts';

const mailedGifts: Limit = { name: 'complimentary-mails', max: 1000, windowMs: day };
const complimentary = { en: 'Complimentary', fr: 'Invitation' };

/** The organiser's own tickets need no hold, and can be issued until the date is over. */
async function issue(tx: Transaction, event: EventWithRun, buyer: Parameters<typeof openOrder>[2]): Promise<string> {
  const status = statusOf(event, tx.now);
  if (status === 'cancelled' || status === 'over') throw new Refusal(status === 'over' ? eventOver : eventCancelled);
  if (event.run.boxOffice !== 'website') throw new Refusal(notSoldHere);
  await checkNotRemoved(tx, event);
  const order = await openOrder(tx, event, buyer);
  await confirmOrder(tx, order);
  return order.id;
}

export async function issueComplimentary(
  tx: Transaction,
  viewer: Viewer,
  event: EventWithRun,
  { name, email, quantity }: Body<typeof giveTickets>,
): Promise<string> {
  if (email && (await spend(tx, mailedGifts, viewer.id)) < 0) throw new Refusal(tooManyRequests);
  const lines = [{ category: translate(complimentary, tx.language), price: 0, payAtDoor: false, quantity }];
  return issue(tx, event, { channel: 'complimentary', name, email: email ?? '', lines });
}

export function issueAtDoor(tx: Transaction, event: EventWithRun, name: string, choice: TicketChoice): Promise<string> {
  const lines = chosenLines(event.run, choice).map((line) => ({ ...line, payAtDoor: line.price > 0 }));
  return issue(tx, event, { channel: 'door', name, email: '', lines });
}
