import { type Language, type Phrase, type PhraseValues, translate } from '@coulisses/contract/core/language';
import { holdMinutes } from '@coulisses/contract/orders';
import { formatMoney } from '@coulisses/contract/rules/money';
import { type Block, letter } from '../../../platform/mail/letter.tsx';
import type { Mail } from '../../../platform/mail/mailer.ts';
import type { EventWithRun } from '../../events/tables.ts';
import { wordEvent } from '../../events/wording.ts';
import type { Booking } from '../access.ts';
import type { PaymentRow } from '../tables.ts';

interface Reader {
  email: string;
  language: Language;
}

type Say = (phrase: Phrase, values?: PhraseValues) => string;

const subject = { en: '{heading}: {title}, {day}', fr: '{heading} : {title}, {day}' };
const when = { en: 'When', fr: 'Quand' };
const where = { en: 'Where', fr: 'Où' };

/** A mail about one date. `write` is given that date's time and place, as a block to put somewhere. */
export function letterAbout(
  event: EventWithRun,
  { email, language }: Reader,
  heading: Phrase,
  write: (say: Say, facts: Block) => Block[],
): Mail {
  const { title, day, shortDay, hours, venue, address } = wordEvent(event, language);
  const say: Say = (phrase, values) => translate(phrase, language, { title, ...values });
  const facts: [string, string][] = [
    [say(when), `${day}\n${hours}`],
    [say(where), `${venue}\n${address}`],
  ];
  return letter({
    to: email,
    language,
    subject: say(subject, { heading: say(heading), day: shortDay }),
    heading: say(heading),
    blocks: write(say, { facts }),
  });
}

const confirming = {
  heading: { en: 'Confirm your booking', fr: 'Confirmez votre réservation' },
  held: {
    en: 'We are holding {places, plural, one {# place} other {# places}} for “{title}” for {minutes} minutes.',
    fr: 'Nous vous gardons {places, plural, one {# place} other {# places}} pour « {title} » pendant {minutes} minutes.',
  },
  confirm: { en: 'Confirm my booking', fr: 'Confirmer ma réservation' },
  ignore: {
    en: 'If you did not ask for this, ignore this e-mail: the booking will lapse.',
    fr: 'Si vous n’avez rien demandé, ignorez cet e-mail : la réservation expirera d’elle-même.',
  },
};

export function confirmationRequest({ order, event }: Booking, url: string): Mail {
  return letterAbout(event, order, confirming.heading, (say, facts) => [
    { text: say(confirming.held, { places: order.places, minutes: holdMinutes }) },
    { label: say(confirming.confirm), url },
    facts,
    { note: say(confirming.ignore) },
  ]);
}

const paymentRefunded = { en: 'Payment refunded', fr: 'Paiement remboursé' };

const refundReasons = {
  dateCancelled: {
    heading: { en: 'Date cancelled', fr: 'Date annulée' },
    text: {
      en: 'The organiser has cancelled this date of “{title}”. We are sorry.',
      fr: 'Cette date de « {title} » est annulée. Nous en sommes désolés.',
    },
  },
  orderCancelled: {
    heading: { en: 'Booking cancelled', fr: 'Réservation annulée' },
    text: {
      en: 'The organiser has cancelled your booking for “{title}”. Its tickets are no longer valid.',
      fr: 'Votre réservation pour « {title} » a été annulée par la billetterie. Ses billets ne sont plus valables.',
    },
  },
  tooLate: {
    heading: paymentRefunded,
    text: {
      en: 'Your payment for “{title}” reached us after your hold had ended, and the places had gone. We are sorry.',
      fr: 'Votre paiement pour « {title} » nous est parvenu après la fin du délai, et les places n’étaient plus disponibles. Nous en sommes désolés.',
    },
  },
  paidTwice: {
    heading: paymentRefunded,
    text: {
      en: 'Your booking for “{title}” was paid twice. Only the second payment is refunded, and your tickets do not change.',
      fr: 'Votre réservation pour « {title} » a été payée deux fois. Seul le second paiement est remboursé, et vos billets ne changent pas.',
    },
  },
  wrongAmount: {
    heading: paymentRefunded,
    text: {
      en: 'A payment for “{title}” did not match your booking, so it bought no ticket.',
      fr: 'Un paiement pour « {title} » ne correspondait pas à votre réservation : il n’a donné lieu à aucun billet.',
    },
  },
};
export type RefundReason = keyof typeof refundReasons;

const moneyBack = {
  en: '{amount} is being refunded to your card. It can take ten working days to show.',
  fr: 'Le remboursement de {amount} sur votre carte est lancé. Il peut mettre dix jours ouvrés à apparaître.',
};

export function refundNotice({ order, event }: Booking, reason: RefundReason, payment: PaymentRow | undefined): Mail {
  const { heading, text } = refundReasons[reason];
  return letterAbout(event, order, heading, (say, facts) => [
    { text: say(text) },
    ...(payment
      ? [{ text: say(moneyBack, { amount: formatMoney(payment.amount, payment.currency, order.language) }) }]
      : []),
    facts,
  ]);
}

const failure = {
  heading: { en: 'A refund failed', fr: 'Un remboursement a échoué' },
  text: {
    en: '{name} is still owed {amount} for “{title}”. Check your Stripe account, then retry the refund from the guest list in Coulisses.',
    fr: '{name} attend toujours {amount} pour « {title} ». Vérifiez votre compte Stripe, puis relancez le remboursement depuis la liste du public dans Coulisses.',
  },
};

export function refundFailure({ order, event }: Booking, { amount, currency }: PaymentRow, admin: Reader): Mail {
  return letterAbout(event, admin, failure.heading, (say, facts) => [
    { text: say(failure.text, { name: order.name || '—', amount: formatMoney(amount, currency, admin.language) }) },
    facts,
  ]);
}

const back = {
  heading: { en: 'A place has come back', fr: 'Une place s’est libérée' },
  text: {
    en: 'You are next on the waiting list for “{title}”. The place is not held for you, so book soon.',
    fr: 'C’est votre tour sur la liste d’attente de « {title} ». La place ne vous est pas réservée : ne tardez pas.',
  },
  book: { en: 'Book my place', fr: 'Réserver ma place' },
  once: {
    en: 'We will not write again about this date, unless you rejoin its waiting list.',
    fr: 'Nous ne vous écrirons plus pour cette date, sauf nouvelle inscription sur sa liste d’attente.',
  },
};

export function placesAreBack(event: EventWithRun, reader: Reader, url: string): Mail {
  return letterAbout(event, reader, back.heading, (say, facts) => [
    { text: say(back.text) },
    { label: say(back.book), url },
    facts,
    { note: say(back.once) },
  ]);
}

const finding = {
  heading: { en: 'Your bookings', fr: 'Vos réservations' },
  some: {
    en: 'Each link opens its tickets. Keep them to yourself.',
    fr: 'Chaque lien ouvre ses billets. Gardez-les pour vous.',
  },
  none: {
    en: 'This address has no booking for a date to come. You may have used another.',
    fr: 'Cette adresse n’a aucune réservation à venir. Vous en avez peut-être utilisé une autre.',
  },
  order: {
    en: '{title}, {day}: {places, plural, one {# place} other {# places}}',
    fr: '{title}, {day} : {places, plural, one {# place} other {# places}}',
  },
};

export function yourOrders(
  { email, language }: Reader,
  orders: { event: EventWithRun; places: number; url: string }[],
): Mail {
  const heading = translate(finding.heading, language);
  const links = orders.map(({ event, places, url }) => {
    const { title, shortDay } = wordEvent(event, language);
    return { note: translate(finding.order, language, { title, day: shortDay, places }), url };
  });
  const text = translate(orders.length > 0 ? finding.some : finding.none, language);
  return letter({ to: email, language, subject: heading, heading, blocks: [{ text }, ...links] });
}
