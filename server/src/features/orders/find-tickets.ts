import type { Transaction } from '../../platform/db/database.ts';
import { queueMail } from '../../platform/mail/outbox.ts';
import type { Services } from '../../platform/services.ts';
import { bookedEvent } from '../events/access.ts';
import { orderPath } from './access.ts';
import { yourOrders } from './mail/letters.ts';
import { spendMail } from './mail/spend-mail.ts';

const maxOrders = 50;

/** Mails an address the links to its orders for dates to come. The caller learns nothing of whether it has any. */
export async function mailOrderLinks(
  tx: Transaction,
  { config, keys }: Services,
  email: string,
  network: string,
): Promise<void> {
  await spendMail(tx, email, network);
  const orders = await tx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .select(['orders.id', 'eventId', 'places'])
    .where('email', '=', email)
    .where('status', 'in', ['held', 'confirmed'])
    .where('endsAt', '>', tx.now)
    .orderBy('startsAt')
    .limit(maxOrders)
    .execute();
  const links = [];
  for (const { id, eventId, places } of orders) {
    links.push({ event: await bookedEvent(tx, eventId), places, url: config.publicUrl + orderPath(keys, id) });
  }
  await queueMail(tx, yourOrders({ email, language: tx.language }, links));
}
