import type { Phrase } from '@coulisses/contract/core/language';
import type { EventCard } from '@coulisses/contract/events';
import { formatMoney } from '@coulisses/contract/rules/money';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { confirmationPath, orderPath } from '../../features/orders/access.ts';
import { holdEndsAt } from '../../features/orders/order-status.ts';
import type { OrderRow } from '../../features/orders/tables.ts';
import { minute } from '../../platform/clock.ts';
import { fromJson } from '../../platform/db/json.ts';
import { EventFacts } from '../parts/event-facts.tsx';
import { Action, Alert } from '../parts/form.tsx';
import { show } from '../parts/layout.tsx';
import type { Visit } from '../visit.ts';

export const changeTickets = { en: 'Change my booking', fr: 'Modifier ma réservation' };

const phrases = {
  held: {
    en: '{places, plural, one {Your place is} other {Your # places are}} held for {minutes, plural, one {one more minute} other {# more minutes}}.',
    fr: '{places, plural, one {Votre place est retenue} other {Vos # places sont retenues}} encore {minutes, plural, one {une minute} other {# minutes}}.',
  },
  toPay: { en: 'Finish your booking', fr: 'Finalisez votre réservation' },
  pay: { en: 'Pay {total}', fr: 'Payer {total}' },
  checkMail: { en: 'Check your e-mail', fr: 'Consultez vos e-mails' },
  sentTo: {
    en: 'We have written to {email}. Follow the link in that e-mail to confirm.',
    fr: 'Nous avons écrit à {email}. Suivez le lien de cet e-mail pour confirmer.',
  },
  toConfirm: { en: 'Confirm your booking', fr: 'Confirmez votre réservation' },
  confirm: { en: 'Confirm my booking', fr: 'Confirmer ma réservation' },
  seller: { en: 'Sold by {organiser}.', fr: 'Billets vendus par {organiser}.' },
};

export interface OrderView {
  order: OrderRow;
  event: EventCard;
}

export function heldFor({ say, read }: Visit, order: OrderRow): string {
  return say(phrases.held, { places: order.places, minutes: Math.ceil((holdEndsAt(order) - read.now) / minute) });
}

/** The frame of every page about one order. */
export function showOrderPage(
  visit: Visit,
  { order }: OrderView,
  heading: Phrase,
  body: ComponentChildren,
): FastifyReply {
  const title = visit.say(heading);
  const path = visit.request.method === 'GET' ? undefined : orderPath(visit.services.keys, order.id);
  return show(
    visit,
    { title, path },
    <main class="narrow stack">
      <h1>{title}</h1>
      {body}
    </main>,
  );
}

export function OrderSummary({ visit, order, event }: OrderView & { visit: Visit }): VNode {
  return (
    <section class="stack">
      <div class="heading">
        <p class="eyebrow muted">{event.organisation.name}</p>
        <h2>{event.title}</h2>
      </div>
      <EventFacts visit={visit} event={event} />
      <ul class="rows">
        {fromJson(order.lines).map(({ category, price, payAtDoor, quantity }) => (
          <li>
            <span>{`${quantity} × ${category}`}</span>
            <b>{ticketPrice({ price: price * quantity, currency: order.currency, payAtDoor }, visit.language)}</b>
          </li>
        ))}
      </ul>
      <p class="muted small">{`${order.name} · ${order.email}`}</p>
    </section>
  );
}

/** An order on hold: to be paid for, or confirmed from its mail. */
export function showHold(visit: Visit, view: OrderView, trouble?: Phrase): FastifyReply {
  const { say, language, params, services } = visit;
  const { order, event } = view;
  const path = orderPath(services.keys, order.id);
  const mustPay = order.total > 0;
  const canConfirm = !mustPay && params.proof !== undefined;
  const awaitsMail = !mustPay && !canConfirm;
  return showOrderPage(
    visit,
    view,
    mustPay ? phrases.toPay : canConfirm ? phrases.toConfirm : phrases.checkMail,
    <>
      <Alert message={trouble && say(trouble)} />
      <p class="notice">{`${awaitsMail ? `${say(phrases.sentTo, { email: order.email })} ` : ''}${heldFor(visit, order)}`}</p>
      <OrderSummary visit={visit} {...view} />
      <div class="stack">
        {mustPay && (
          <Action
            to={`${path}/pay`}
            label={say(phrases.pay, { total: formatMoney(order.total, order.currency, language) })}
          />
        )}
        {canConfirm && <Action to={confirmationPath(services.keys, order.id)} label={say(phrases.confirm)} />}
        <Action to={`${path}/release`} label={say(changeTickets)} quiet />
        {mustPay && <p class="muted small">{say(phrases.seller, { organiser: event.organisation.name })}</p>}
      </div>
    </>,
  );
}
