import type { Language } from '@coulisses/contract/core/language';
import { translate } from '@coulisses/contract/core/language';
import type { DoorTicket } from '@coulisses/contract/door';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import { eventPhrases } from '@/features/events/wording';
import { dotted } from '@/platform/format';

export const doorPhrases = {
  sell: { en: 'Sell', fr: 'Vendre' },
};

/** "No. 12 · Reduced · €10 at the door" */
export function ticketLine(ticket: DoorTicket, language: Language): string {
  const serial = translate(eventPhrases.serial, language, { serial: ticket.serial });
  return dotted(serial, ticket.category, ticket.payAtDoor && ticket.price > 0 && ticketPrice(ticket, language));
}
