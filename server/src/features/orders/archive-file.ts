import type { Phrase } from '@coulisses/contract/core/language';
import { toInstant } from '../../platform/clock.ts';
import { csvAmount, csvFile } from '../../platform/csv-file.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import type { Download } from '../../platform/http/route.ts';

const batchSize = 500;

const headings: Phrase[] = [
  { en: 'Booked', fr: 'Réservation' },
  { en: 'Show', fr: 'Spectacle' },
  { en: 'Date', fr: 'Date' },
  { en: 'Name', fr: 'Nom' },
  { en: 'E-mail', fr: 'E-mail' },
  { en: 'Tickets', fr: 'Billets' },
  { en: 'First number', fr: 'Premier numéro' },
  { en: 'Paid by card', fr: 'Payé par carte' },
  { en: 'Refunded', fr: 'Remboursé' },
  { en: 'Taken at the door', fr: 'Encaissé sur place' },
  { en: 'Currency', fr: 'Devise' },
  { en: 'Stripe reference', fr: 'Référence Stripe' },
];

export function archivedSellers({ db }: Reading): Promise<{ orgId: string; seller: string }[]> {
  return db.selectFrom('archivedOrders').select(['orgId', 'seller']).distinct().orderBy('seller').execute();
}

export function archiveFile(read: Reading, orgId: string): Download {
  return csvFile(read.language, { title: orgId, headings, batches: batches(read, orgId) });
}

async function* batches({ db, language }: Reading, orgId: string): AsyncGenerator<unknown[][]> {
  const amount = (minorUnits: number): string => csvAmount(minorUnits, language);
  const all = db.selectFrom('archivedOrders').selectAll().where('orgId', '=', orgId).orderBy('id').limit(batchSize);
  let orders = await all.execute();
  while (orders.length > 0) {
    yield orders.map((order) => [
      toInstant(order.createdAt),
      order.title,
      toInstant(order.startsAt),
      order.name,
      order.email,
      fromJson(order.lines)
        .map(({ quantity, category, price }) => `${quantity} × ${category} (${amount(price)})`)
        .join(', '),
      order.firstSerial,
      ...[order.paidByCard, order.refunded, order.takenAtDoor].map(amount),
      order.currency,
      order.chargeIds,
    ]);
    orders = await all.where('id', '>', orders.at(-1)?.id ?? '').execute();
  }
}
