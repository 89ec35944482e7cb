import type { Phrase } from '@coulisses/contract/core/language';
import { eventRemoved } from '@coulisses/contract/events';
import type { GuestOrder, RefundStatus } from '@coulisses/contract/orders';
import { formatMoney } from '@coulisses/contract/rules/money';
import { clockTime } from '@coulisses/contract/rules/venue-time';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { bookingPath, calendarPath, eventPath } from '../../features/events/paths.ts';
import { qrPath } from '../../features/orders/mail/qr-path.ts';
import type { TicketFace } from '../../features/orders/mail/ticket-face.ts';
import { addToCalendar } from '../events/event-page.tsx';
import type { Visit } from '../visit.ts';
import { OrderSummary, type OrderView, showOrderPage } from './hold-page.tsx';

const phrases = {
  booked: { en: 'Your tickets', fr: 'Vos billets' },
  confirmed: { en: 'Your booking is confirmed.', fr: 'Votre réservation est confirmée.' },
  mailed: { en: 'A copy goes to {email}.', fr: 'Une copie est envoyée à {email}.' },
  due: { en: '{amount} is to be paid at the door.', fr: 'Il restera {amount} à régler sur place.' },
  event: { en: 'See the event', fr: 'Voir l’événement' },
  qr: { en: 'QR code of ticket {serial}', fr: 'Code QR du billet {serial}' },
  used: { en: 'Used at {time}', fr: 'Utilisé à {time}' },
  checking: { en: 'Checking your payment', fr: 'Paiement en cours de vérification' },
  checkingText: {
    en: 'The payment service has not answered yet. If you paid, your tickets will come by e-mail: do not pay again.',
    fr: 'Le service de paiement n’a pas encore répondu. Si vous avez payé, vos billets arriveront par e-mail : ne payez pas une seconde fois.',
  },
  checkAgain: { en: 'Check again', fr: 'Vérifier de nouveau' },
  lapsed: { en: 'Your hold has ended', fr: 'Votre réservation a expiré' },
  lapsedText: { en: 'These places are no longer held for you.', fr: 'Ces places ne vous sont plus réservées.' },
  again: { en: 'Book again', fr: 'Réserver de nouveau' },
  cancelled: { en: 'Booking cancelled', fr: 'Réservation annulée' },
  dateCancelled: { en: 'Date cancelled', fr: 'Date annulée' },
  void: { en: 'These tickets are no longer valid.', fr: 'Ces billets ne sont plus valables.' },
};

const refundWords: Record<RefundStatus, Phrase> = {
  pending: { en: 'Your refund is on its way.', fr: 'Votre remboursement est en cours.' },
  done: { en: 'Your card has been refunded.', fr: 'Votre carte a été remboursée.' },
  failed: {
    en: 'The refund to your card failed, and the organiser has been told.',
    fr: 'Le remboursement sur votre carte a échoué, et la billetterie en a été avertie.',
  },
};

export function showTickets(visit: Visit, view: OrderView, { tickets }: GuestOrder, faces: TicketFace[]): FastifyReply {
  const { say, language } = visit;
  const { order, event } = view;
  const notes = [
    order.email !== '' && say(phrases.mailed, { email: order.email }),
    order.dueAtDoor > 0 && say(phrases.due, { amount: formatMoney(order.dueAtDoor, order.currency, language) }),
  ];
  return showOrderPage(
    visit,
    view,
    phrases.booked,
    <>
      <p>
        <b class="confirmed">{say(phrases.confirmed)}</b> {notes.filter(Boolean).join(' ')}
      </p>
      {event.removed && <p class="notice">{say(eventRemoved.message)}</p>}
      {faces.map((face, at) => {
        const usedAt = tickets[at]?.admittedAt;
        return <Ticket visit={visit} face={face} usedAt={usedAt && clockTime(usedAt, event.timeZone)} />;
      })}
      {!event.removed && (
        <p class="actions">
          <a class="link" href={calendarPath(event.id)}>
            {say(addToCalendar)}
          </a>
          <a class="link" href={eventPath(event.id)}>
            {say(phrases.event)}
          </a>
        </p>
      )}
    </>,
  );
}

function Ticket({ visit: { say }, face, usedAt }: { visit: Visit; face: TicketFace; usedAt?: string | null }): VNode {
  const { side, path } = qrPath(face.code);
  return (
    <article class="ticket">
      <div class="heading">
        <p class="eyebrow muted">{face.organiser}</p>
        <h2>{face.title}</h2>
        <p class="lines">
          <b>{face.day}</b> <span class="muted small">{face.hours}</span>
        </p>
        <p class="lines">
          <b>{face.venue}</b> <span class="muted small">{face.address}</span>
        </p>
      </div>
      <div class="stub">
        <div>
          <h3>{face.serial}</h3>
          {usedAt && <b class="confirmed">{say(phrases.used, { time: usedAt })}</b>}
          {(['holder', 'category', 'price'] as const).map((name) => (
            <p class="lines">
              <span class="muted small">{face.labels[name]}</span> <b>{face[name]}</b>
            </p>
          ))}
        </div>
        <figure>
          <svg
            viewBox={`0 0 ${side} ${side}`}
            role="img"
            aria-label={say(phrases.qr, { serial: face.serial })}
            shape-rendering="crispEdges"
          >
            <path d={path} />
          </svg>
          <figcaption class="muted">{face.spelledCode}</figcaption>
        </figure>
      </div>
    </article>
  );
}

/** The buyer may have paid, and the provider has not said. */
export function showChecking(visit: Visit, view: OrderView): FastifyReply {
  return showOrderPage(
    visit,
    view,
    phrases.checking,
    <>
      <p class="notice">{visit.say(phrases.checkingText)}</p>
      <OrderSummary visit={visit} {...view} />
      <a class="button" href="?paid">
        {visit.say(phrases.checkAgain)}
      </a>
    </>,
  );
}

/** An order that gives no place: it lapsed, or it or its date was cancelled. */
export function showEnded(visit: Visit, view: OrderView, { refund }: GuestOrder): FastifyReply {
  const { say } = visit;
  const { order, event } = view;
  const hadTickets = order.status === 'confirmed' || order.status === 'cancelled';
  const heading = hadTickets ? phrases.cancelled : phrases.lapsed;
  return showOrderPage(
    visit,
    view,
    event.status === 'cancelled' ? phrases.dateCancelled : heading,
    <>
      <p class="notice">{`${say(hadTickets ? phrases.void : phrases.lapsedText)} ${refund ? say(refundWords[refund]) : ''}`}</p>
      <OrderSummary visit={visit} {...view} />
      {event.status === 'upcoming' && !event.removed && (
        <a class="button" href={bookingPath(event.id)}>
          {say(phrases.again)}
        </a>
      )}
    </>,
  );
}
