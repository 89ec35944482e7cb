import { type Phrase, translate } from '@coulisses/contract/core/language';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { csvAmount, csvFile } from '../../platform/csv-file.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { Download } from '../../platform/http/route.ts';
import type { EventWithRun } from '../events/tables.ts';
import { ticketsWithAdmission } from './queries.ts';

const batchSize = 500;

const headings: Phrase[] = [
  { en: 'Number', fr: 'Numéro' },
  { en: 'Name', fr: 'Nom' },
  { en: 'E-mail', fr: 'E-mail' },
  { en: 'Category', fr: 'Tarif' },
  { en: 'Price', fr: 'Prix' },
  { en: 'Currency', fr: 'Devise' },
  { en: 'Payment', fr: 'Règlement' },
  { en: 'Status', fr: 'État' },
  { en: 'Booked', fr: 'Réservation' },
  { en: 'Admitted', fr: 'Entrée' },
];

const phrases = {
  card: { en: 'Card', fr: 'Carte' },
  door: { en: 'At the door', fr: 'Sur place' },
  free: { en: 'Free', fr: 'Gratuit' },
  valid: { en: 'Valid', fr: 'Valide' },
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
};

export function guestListFile(read: Reading, event: EventWithRun): Download {
  const date = wallTime(event.startsAt, event.run.timeZone).slice(0, 10);
  return csvFile(read.language, { title: `${event.run.title} ${date}`, headings, batches: batches(read, event) });
}

async function* batches(read: Reading, { id, run }: EventWithRun): AsyncGenerator<unknown[][]> {
  const say = (phrase: Phrase): string => translate(phrase, read.language);
  const time = (at: number | null): string => (at === null ? '' : wallTime(at, run.timeZone).replace('T', ' '));

  for (let after = 0; ; after += batchSize) {
    const tickets = await ticketsWithAdmission(read)
      .innerJoin('orders', 'orders.id', 'tickets.orderId')
      .select(['serial', 'name', 'email', 'category', 'price', 'currency', 'payAtDoor', 'status', 'createdAt', 'at'])
      .where('tickets.eventId', '=', id)
      .where('serial', '>', after)
      .orderBy('serial')
      .limit(batchSize)
      .execute();
    if (tickets.length === 0) return;
    yield tickets.map(({ serial, name, email, category, price, currency, payAtDoor, status, createdAt, at }) => [
      serial,
      name,
      email,
      category,
      csvAmount(price, read.language),
      currency,
      say(payAtDoor ? phrases.door : price > 0 ? phrases.card : phrases.free),
      say(status === 'confirmed' ? phrases.valid : phrases.cancelled),
      time(createdAt),
      time(at),
    ]);
  }
}
