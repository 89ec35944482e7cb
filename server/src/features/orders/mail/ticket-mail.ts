import { translate } from '@coulisses/contract/core/language';
import { formatMoney } from '@coulisses/contract/rules/money';
import type { Transaction } from '../../../platform/db/database.ts';
import { newId } from '../../../platform/ids.ts';
import { enqueue, type Job } from '../../../platform/jobs/job.ts';
import type { Mail } from '../../../platform/mail/mailer.ts';
import { queueMail } from '../../../platform/mail/outbox.ts';
import { bookedEvent } from '../../events/access.ts';
import { calendarFile } from '../../events/calendar-file.ts';
import { type Booking, lockOrder, orderById, orderPath } from '../access.ts';
import { loadOrder } from '../queries.ts';
import type { OrderRow } from '../tables.ts';
import { letterAbout } from './letters.ts';
import { printTickets } from './printer.ts';
import { ticketFaces } from './ticket-face.ts';

const occasions = {
  booked: {
    heading: { en: 'Your tickets', fr: 'Vos billets' },
    text: {
      en: '{name}, you have {places, plural, one {# place} other {# places}} for “{title}”.',
      fr: '{name}, vous avez {places, plural, one {# place} other {# places}} pour « {title} ».',
    },
  },
  moved: {
    heading: { en: 'New time or venue', fr: 'Changement d’horaire ou de lieu' },
    text: {
      en: '{name}, the time or the venue of “{title}” has changed. Your tickets stay valid.',
      fr: '{name}, l’horaire ou le lieu de « {title} » a changé. Vos billets restent valables.',
    },
  },
};

const phrases = {
  paid: { en: 'Paid by card: {amount}.', fr: 'Payé par carte : {amount}.' },
  due: { en: 'To pay at the door: {amount}.', fr: 'À régler sur place : {amount}.' },
  open: { en: 'Show my tickets', fr: 'Afficher mes billets' },
  attached: {
    en: 'The PDF attached has a QR code for each place, and the calendar file adds the date to your diary.',
    fr: 'Le PDF joint contient un code QR par place, et le fichier de calendrier ajoute la date à votre agenda.',
  },
  pdfName: { en: 'tickets.pdf', fr: 'billets.pdf' },
  calendarName: { en: 'event.ics', fr: 'evenement.ics' },
};

type Occasion = keyof typeof occasions;

export function mailTickets(tx: Transaction, orderId: string, occasion: Occasion): Promise<void> {
  return enqueue(tx, writeTicketMail, { orderId, occasion, mailId: newId(tx.now) });
}

const isMailable = (order: OrderRow): boolean => order.status === 'confirmed' && order.email !== '';

export const writeTicketMail: Job<{ orderId: string; occasion: Occasion; mailId: string }> = {
  name: 'write-ticket-mail',
  async run({ database, config, keys }, { orderId, occasion, mailId }) {
    const read = database.read();
    const order = await orderById(read, orderId);
    if (!order || !isMailable(order)) return;
    const { language } = order;
    const event = await bookedEvent(read, order.eventId);
    const isTest = config.mode === 'local';
    const pdf = await printTickets(
      await ticketFaces(read, event, await loadOrder(read, orderId), { language, isTest }),
    );
    const calendar = calendarFile(event, config.publicUrl, language, read.now);
    const mail = {
      ...ticketLetter({ order, event }, occasion, config.publicUrl + orderPath(keys, orderId)),
      attachments: [
        attachment(translate(phrases.pdfName, language), 'application/pdf', Buffer.from(pdf)),
        attachment(translate(phrases.calendarName, language), 'text/calendar; charset=utf-8', Buffer.from(calendar)),
      ],
    };
    // The order may have been refunded, or its buyer gone, while the PDF was being made.
    await database.write(async (tx) => {
      if (isMailable((await lockOrder(tx, order)).order)) await queueMail(tx, mail, mailId);
    });
  },
};

function attachment(filename: string, contentType: string, bytes: Buffer): NonNullable<Mail['attachments']>[number] {
  return { filename, contentType, content: bytes.toString('base64'), encoding: 'base64' };
}

function ticketLetter({ order, event }: Booking, occasion: Occasion, url: string): Mail {
  const { heading, text } = occasions[occasion];
  const amounts = [[phrases.paid, order.total] as const, [phrases.due, order.dueAtDoor] as const];
  return letterAbout(event, order, heading, (say, facts) => [
    { text: say(text, { name: order.name, places: order.places }) },
    facts,
    ...amounts
      .filter(([, amount]) => amount > 0)
      .map(([phrase, amount]) => ({
        text: say(phrase, { amount: formatMoney(amount, order.currency, order.language) }),
      })),
    { label: say(phrases.open), url },
    { note: say(phrases.attached) },
  ]);
}
