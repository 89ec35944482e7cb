import { type EventDate, type EventDetail, eventCancelled } from '@coulisses/contract/events';
import { fieldLabels } from '@coulisses/contract/fields';
import { portfolioPath } from '@coulisses/contract/portfolios';
import { fullAddress } from '@coulisses/contract/rules/full-address';
import { availabilityLabel, canBeBooked } from '@coulisses/contract/rules/places-left';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import { venueTime } from '@coulisses/contract/rules/venue-time';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { bookingPath, calendarPath, eventPath } from '../../features/events/paths.ts';
import type { TeamLine } from '../../features/events/team.ts';
import { EventFacts, picturePath } from '../parts/event-facts.tsx';
import { Alert } from '../parts/form.tsx';
import { show } from '../parts/layout.tsx';
import type { Visit } from '../visit.ts';
import { EventHead } from './event-head.tsx';

export const addToCalendar = { en: 'Add to calendar', fr: 'Ajouter à l’agenda' };

const phrases = {
  map: { en: 'Open in maps', fr: 'Voir le plan' },
  team: { en: 'Team', fr: 'Équipe' },
  dates: { en: 'Dates', fr: 'Dates' },
  prices: { en: 'Prices', fr: 'Tarifs' },
  booking: { en: 'Booking', fr: 'Réservation' },
  book: { en: 'Book my place', fr: 'Réserver ma place' },
  waitingList: {
    en: 'Join the waiting list, or resume a booking',
    fr: 'Liste d’attente, ou reprise d’une réservation',
  },
  outside: { en: 'Sold on {site}', fr: 'En vente sur {site}' },
};

interface Props {
  visit: Visit;
  event: EventDetail;
}

export function showEventPage(visit: Visit, event: EventDetail, team: TeamLine[]): FastifyReply {
  const { say, language } = visit;
  const dates = event.dates.filter(({ id, status }) => id === event.id || status !== 'over');
  const map = `https://www.openstreetmap.org/search?${new URLSearchParams({ query: fullAddress(event) })}`;
  return show(
    visit,
    { title: event.title, isPublic: true, head: <EventHead visit={visit} event={event} /> },
    <main class="event">
      {event.image && (
        <img class="picture" src={picturePath(event, 'medium')} alt={event.image.description} fetchpriority="high" />
      )}
      <div class="heading">
        <p class="eyebrow muted">{`${say(fieldLabels[event.field])} · ${event.organisation.name}`}</p>
        <h1>{event.title}</h1>
        <Alert message={event.status === 'cancelled' ? say(eventCancelled.message) : undefined} />
      </div>
      <div class="practical">
        <EventFacts visit={visit} event={event} />
        <p class="actions small">
          <a class="link" href={calendarPath(event.id)}>
            {say(addToCalendar)}
          </a>
          <a class="link" href={map}>
            {say(phrases.map)}
          </a>
        </p>
      </div>
      <div class="story stack">
        {event.description && <p class="description">{event.description}</p>}
        {team.length > 0 && (
          <section>
            <h2>{say(phrases.team)}</h2>
            <ul class="muted">
              {team.map(({ role, name, portfolio }) => (
                <li>
                  {role} · <a href={portfolioPath(portfolio)}>{name}</a>
                </li>
              ))}
            </ul>
          </section>
        )}
        {dates.length > 1 && (
          <section>
            <h2>{say(phrases.dates)}</h2>
            <ul class="rows">
              {dates.map((date) => (
                <DateRow visit={visit} event={event} date={date} />
              ))}
            </ul>
          </section>
        )}
        {event.ticketTypes.length > 1 && (
          <section>
            <h2>{say(phrases.prices)}</h2>
            <ul class="rows">
              {event.ticketTypes.map((type) => (
                <li>
                  <span>{type.name}</span> <b>{ticketPrice(type, language)}</b>
                </li>
              ))}
            </ul>
          </section>
        )}
      </div>
      <BookingBar visit={visit} event={event} />
    </main>,
  );
}

function DateRow({ visit: { language }, event, date }: Props & { date: EventDate }): VNode {
  const { shortDay, start } = venueTime({ ...event, ...date }, language, event.timeZone);
  return (
    <li>
      <a href={eventPath(date.id)} aria-current={date.id === event.id ? 'page' : undefined}>
        <span>
          <b>{shortDay}</b> {`· ${start}`}
        </span>
        <span class={canBeBooked({ ...event, ...date }) ? 'accent' : 'muted'}>
          {availabilityLabel({ ...event, ...date }, language)}
        </span>
      </a>
    </li>
  );
}

function BookingBar({ visit: { say, language }, event }: Props): VNode | null {
  if (!event.bookingUrl) return null;
  const isOurs = event.boxOffice === 'website';
  const href = isOurs ? bookingPath(event.id) : event.bookingUrl;
  const availability = availabilityLabel(event, language);
  const isOpen = canBeBooked(event);
  return (
    <section class="bar" aria-label={say(phrases.booking)}>
      <p class="lines">
        <span class="serif">{event.priceLabel}</span>
        {isOpen && availability && <span class="accent small">{availability}</span>}
        {!isOurs && <span class="muted small">{say(phrases.outside, { site: new URL(href).hostname })}</span>}
      </p>
      {isOpen ? (
        <a class="button" href={href} rel={isOurs ? undefined : 'nofollow ugc'}>
          {say(phrases.book)}
        </a>
      ) : (
        <button class="button" type="button" disabled>
          {availability}
        </button>
      )}
      {isOurs && !isOpen && event.status === 'upcoming' && (
        <a class="link small" href={href}>
          {say(phrases.waitingList)}
        </a>
      )}
    </section>
  );
}
