import { type Language, translate } from '@coulisses/contract/core/language';
import type { GuestOrder } from '@coulisses/contract/orders';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import type { Reading } from '../../../platform/db/database.ts';
import type { EventWithRun } from '../../events/tables.ts';
import { type EventWording, wordEvent } from '../../events/wording.ts';
import { organisationsById } from '../../summaries/queries.ts';

/** All that a ticket shows, in words, for the PDF and the website alike. */
export interface TicketFace extends EventWording {
  organiser: string;
  holder: string;
  category: string;
  price: string;
  serial: string;
  code: string;
  /** The code in groups, to read aloud. */
  spelledCode: string;
  /** What to do with it, or on a local server that it is a test. */
  footnote: string;
  labels: { holder: string; category: string; price: string };
}

const phrases = {
  serial: { en: 'No. {serial}', fr: 'N° {serial}' },
  holder: { en: 'Booked by', fr: 'Au nom de' },
  category: { en: 'Category', fr: 'Tarif' },
  price: { en: 'Price', fr: 'Prix' },
  admits: {
    en: 'Admits one person, once. Show it on a phone or on paper.',
    fr: 'Valable pour une personne et une seule entrée, sur téléphone ou sur papier.',
  },
  test: { en: 'Test ticket: no money was paid.', fr: 'Billet de test : aucun argent n’a été versé.' },
};

export async function ticketFaces(
  read: Reading,
  event: EventWithRun,
  order: GuestOrder,
  { language, isTest }: { language: Language; isTest: boolean },
): Promise<TicketFace[]> {
  const { orgId } = event.run;
  const shared = {
    ...wordEvent(event, language),
    organiser: (await organisationsById(read, [orgId])).get(orgId)?.name ?? '',
    holder: order.name,
    footnote: translate(isTest && order.total > 0 ? phrases.test : phrases.admits, language),
    labels: {
      holder: translate(phrases.holder, language),
      category: translate(phrases.category, language),
      price: translate(phrases.price, language),
    },
  };
  return order.tickets.map((ticket) => ({
    ...shared,
    category: ticket.category,
    price: ticketPrice(ticket, language),
    serial: translate(phrases.serial, language, { serial: String(ticket.serial).padStart(4, '0') }),
    code: ticket.code,
    spelledCode: ticket.code.replace(/(.{4})(?=.)/g, '$1 '),
  }));
}
