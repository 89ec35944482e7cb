import type { ProblemReply } from '@coulisses/contract/core/problem';
import { type EventDetail, eventCancelled } from '@coulisses/contract/events';
import { holdMinutes, maxPlacesPerOrder, salesEnded } from '@coulisses/contract/orders';
import { placesLeftLabel } from '@coulisses/contract/rules/places-left';
import { isPaidOnline, ticketPrice } from '@coulisses/contract/rules/ticket-price';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { bookingPath, eventPath } from '../../features/events/paths.ts';
import { orderPath } from '../../features/orders/access.ts';
import type { OrderRow } from '../../features/orders/tables.ts';
import { unguessableId } from '../../platform/ids.ts';
import { EventFacts } from '../parts/event-facts.tsx';
import { Action, Alert, emailLabel, TextField } from '../parts/form.tsx';
import { show } from '../parts/layout.tsx';
import { showMessage } from '../parts/message-page.tsx';
import { changeTickets, heldFor } from '../tickets/hold-page.tsx';
import type { Fields, Visit } from '../visit.ts';

/** Followed by the id of a ticket type. */
export const quantityField = 'quantity.';

const phrases = {
  title: { en: 'Book “{title}”', fr: 'Réserver « {title} »' },
  back: { en: 'Back to the event', fr: 'Retour à l’événement' },
  tickets: { en: 'Your tickets', fr: 'Vos places' },
  details: { en: 'Your details', fr: 'Vos coordonnées' },
  name: { en: 'Full name', fr: 'Prénom et nom' },
  emailHint: {
    en: 'Your tickets are sent here. {organiser} will see your name and address.',
    fr: 'Vos billets y seront envoyés. {organiser} verra votre nom et votre adresse.',
  },
  continue: { en: 'Continue', fr: 'Continuer' },
  toPayment: { en: 'Continue to payment', fr: 'Passer au paiement' },
  hold: {
    en: 'Your places are held for {minutes} minutes. No account is needed.',
    fr: 'Vos places sont retenues {minutes} minutes. Aucun compte n’est nécessaire.',
  },
  resume: { en: 'Resume my booking', fr: 'Reprendre ma réservation' },
  soldOut: { en: 'Sold out', fr: 'Complet' },
  waiting: {
    en: 'Places often come back. Join the waiting list, and we will write to you when it is your turn.',
    fr: 'Des places se libèrent souvent. Inscrivez-vous sur la liste d’attente : nous vous écrirons quand ce sera votre tour.',
  },
  join: { en: 'Join the waiting list', fr: 'M’inscrire sur la liste d’attente' },
  elsewhere: { en: 'Began booking on another device?', fr: 'Réservation commencée sur un autre appareil ?' },
  joined: { en: 'You are on the waiting list', fr: 'Vous êtes sur la liste d’attente' },
  joinedText: {
    en: 'If a place for “{title}” comes back and it is your turn, we will write to {email}.',
    fr: 'Si une place se libère pour « {title} » et que c’est votre tour, nous écrirons à {email}.',
  },
};

interface Booking {
  event: EventDetail;
  typed: Fields;
  problem: ProblemReply | undefined;
  held: OrderRow | undefined;
}

type Props = Booking & { visit: Visit };

export function showBookingPage(visit: Visit, booking: Booking): FastifyReply {
  const { say } = visit;
  const { event } = booking;
  return show(
    visit,
    { title: say(phrases.title, { title: event.title }), path: bookingPath(event.id) },
    <main class="narrow stack">
      <div class="heading">
        <p class="eyebrow muted">{event.organisation.name}</p>
        <h1>{event.title}</h1>
      </div>
      <EventFacts visit={visit} event={event} />
      <NextStep visit={visit} {...booking} />
      <a class="link" href={eventPath(event.id)}>
        {say(phrases.back)}
      </a>
    </main>,
  );
}

function NextStep(props: Props): VNode {
  const { visit, event, held } = props;
  if (event.status !== 'upcoming') {
    return <Alert message={visit.say((event.status === 'cancelled' ? eventCancelled : salesEnded).message)} />;
  }
  if (held) return <Resume visit={visit} order={held} />;
  return event.placesRemaining === 0 ? <WaitingList {...props} /> : <OrderForm {...props} />;
}

function Resume({ visit, order }: { visit: Visit; order: OrderRow }): VNode {
  const path = orderPath(visit.services.keys, order.id);
  return (
    <div class="stack">
      <p class="notice">{heldFor(visit, order)}</p>
      <a class="button" href={path}>
        {visit.say(phrases.resume)}
      </a>
      <Action to={`${path}/release`} label={visit.say(changeTickets)} quiet />
    </div>
  );
}

function OrderForm({ visit: { say, language }, event, typed, problem }: Props): VNode {
  const most = Math.min(maxPlacesPerOrder, event.placesRemaining ?? maxPlacesPerOrder);
  const places = placesLeftLabel(event, language);
  const preset = event.ticketTypes.length === 1 ? 1 : 0;
  return (
    <form class="stack" method="post" action={bookingPath(event.id)}>
      <Alert message={problem?.fields?.tickets ?? problem?.message} />
      <input type="hidden" name="once" value={unguessableId()} />
      <div class="heading">
        <h2>{say(phrases.tickets)}</h2>
        {places && <p class="accent small">{places}</p>}
      </div>
      <div class="rows">
        {event.ticketTypes.map((type) => {
          const name = quantityField + type.id;
          const chosen = Math.min(Number(typed[name] ?? preset), most);
          return (
            <div>
              <label class="lines" for={name}>
                <b>{type.name}</b> <span class="muted">{ticketPrice(type, language)}</span>
              </label>
              <select class="quantity" id={name} name={name}>
                {Array.from({ length: most + 1 }, (_, quantity) => (
                  <option selected={quantity === chosen}>{quantity}</option>
                ))}
              </select>
            </div>
          );
        })}
      </div>
      <h2>{say(phrases.details)}</h2>
      <TextField name="name" label={say(phrases.name)} value={typed.name} problem={problem} />
      <TextField
        name="email"
        label={say(emailLabel)}
        hint={say(phrases.emailHint, { organiser: event.organisation.name })}
        value={typed.email}
        problem={problem}
      />
      <button class="button" type="submit">
        {say(event.ticketTypes.every(isPaidOnline) ? phrases.toPayment : phrases.continue)}
      </button>
      <p class="muted small">{say(phrases.hold, { minutes: holdMinutes })}</p>
    </form>
  );
}

function WaitingList({ visit: { say }, event, typed, problem }: Props): VNode {
  return (
    <form class="stack" method="post" action={`${eventPath(event.id)}/waiting-list`}>
      <h2>{say(phrases.soldOut)}</h2>
      <Alert message={problem?.message} />
      <p>{say(phrases.waiting)}</p>
      <TextField name="email" label={say(emailLabel)} value={typed.email} problem={problem} />
      <button class="button" type="submit">
        {say(phrases.join)}
      </button>
      <a class="link small" href="/tickets">
        {say(phrases.elsewhere)}
      </a>
    </form>
  );
}

export function showOnWaitingList(visit: Visit, { id, title }: EventDetail, email: string): FastifyReply {
  const { say } = visit;
  const link = { label: say(phrases.back), href: eventPath(id) };
  return showMessage(visit, { title: say(phrases.joined), text: say(phrases.joinedText, { title, email }), link });
}
