import type { CitySummary } from '@coulisses/contract/cities';
import type { Page, Query } from '@coulisses/contract/core/endpoint';
import type { EventCard, listEvents } from '@coulisses/contract/events';
import { fieldLabels, fields } from '@coulisses/contract/fields';
import { placesLeftLabel } from '@coulisses/contract/rules/places-left';
import { venueTime } from '@coulisses/contract/rules/venue-time';
import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { eventPath } from '../../features/events/paths.ts';
import { picturePath } from '../parts/event-facts.tsx';
import { show, sitePhrases } from '../parts/layout.tsx';
import type { Visit } from '../visit.ts';

const phrases = {
  about: {
    en: 'Shows, concerts, screenings and readings, booked from those who make them.',
    fr: 'Spectacles, concerts, projections et lectures, à réserver auprès de celles et ceux qui les font.',
  },
  city: { en: 'City', fr: 'Ville' },
  anywhere: { en: 'Anywhere', fr: 'Partout' },
  field: { en: 'Field', fr: 'Domaine' },
  allFields: { en: 'All', fr: 'Tous' },
  filter: { en: 'Show', fr: 'Voir' },
  nothing: { en: 'Nothing is on for now. Come back soon.', fr: 'Rien à l’affiche pour le moment. Revenez bientôt.' },
  noMatch: { en: 'No events match these filters.', fr: 'Aucun événement ne correspond à ces filtres.' },
  everything: { en: 'See everything', fr: 'Tout voir' },
  later: { en: 'Later dates', fr: 'Dates suivantes' },
  dates: { en: '{count} dates', fr: '{count} dates' },
};

interface Programme {
  page: Page<EventCard>;
  cities: CitySummary[];
  filters: Query<typeof listEvents>;
}

export function showWhatsOn(visit: Visit, { page, cities, filters }: Programme): FastifyReply {
  const { say } = visit;
  const title = say(sitePhrases.whatsOn);
  const isFiltered = Object.keys(filters).length > 0;
  return show(
    visit,
    { title, isPublic: true, head: <meta name="description" content={say(phrases.about)} /> },
    <main class="wide programme">
      <div class="heading">
        <h1>{title}</h1>
        <p class="muted">{say(phrases.about)}</p>
      </div>
      <form class="filters" action="/whats-on">
        <Filter
          name="cityId"
          label={say(phrases.city)}
          all={say(phrases.anywhere)}
          chosen={filters.cityId}
          options={cities}
        />
        <Filter
          name="field"
          label={say(phrases.field)}
          all={say(phrases.allFields)}
          chosen={filters.field}
          options={fields.map((id) => ({ id, name: say(fieldLabels[id]) }))}
        />
        <button class="button quiet" type="submit">
          {say(phrases.filter)}
        </button>
      </form>
      {page.items.length > 0 ? (
        <ul class="cards">
          {page.items.map((event, at) => (
            <Card visit={visit} event={event} isFirstRow={at < 3} />
          ))}
        </ul>
      ) : (
        <p class="notice">{say(isFiltered ? phrases.noMatch : phrases.nothing)}</p>
      )}
      {page.items.length === 0 && isFiltered && (
        <a class="link" href="/whats-on">
          {say(phrases.everything)}
        </a>
      )}
      {page.nextCursor && (
        <a class="link" rel="next" href={`/whats-on?${new URLSearchParams({ ...filters, cursor: page.nextCursor })}`}>
          {say(phrases.later)}
        </a>
      )}
    </main>,
  );
}

interface FilterProps {
  name: string;
  label: string;
  all: string;
  chosen: string | undefined;
  options: { id: string; name: string }[];
}

function Filter({ name, label, all, chosen, options }: FilterProps): VNode {
  return (
    <div class="field small">
      <label for={name}>{label}</label>
      <select id={name} name={name}>
        {[{ id: '', name: all }, ...options].map((option) => (
          <option value={option.id} selected={option.id === chosen}>
            {option.name}
          </option>
        ))}
      </select>
    </div>
  );
}

function Card({ visit, event, isFirstRow }: { visit: Visit; event: EventCard; isFirstRow: boolean }): VNode {
  const { say, language } = visit;
  const { month, dayOfMonth, weekday, start } = venueTime(event, language);
  const places = placesLeftLabel(event, language);
  const terms = [event.priceLabel, event.upcomingDates > 1 && say(phrases.dates, { count: event.upcomingDates })];
  return (
    <li class="card">
      {event.imageId ? (
        <img class="picture" src={picturePath(event, 'medium')} alt="" loading={isFirstRow ? 'eager' : 'lazy'} />
      ) : (
        <div class="picture serif muted" aria-hidden="true">
          {say(fieldLabels[event.field])}
        </div>
      )}
      <div class="billing">
        <time class="date-block lines" datetime={event.startsAt}>
          <span class="eyebrow accent">{month}</span> <span class="serif">{dayOfMonth}</span>
        </time>
        <div>
          <p class="eyebrow muted">{event.organisation.name}</p>
          <h2>
            <a href={eventPath(event.id)}>{event.title}</a>
          </h2>
          <p class="muted small lines">
            <span>{`${weekday} ${start}`}</span> <span>{`${event.venueName}, ${event.city.name}`}</span>
          </p>
          <p class="small">
            <b>{terms.filter(Boolean).join(' · ')}</b> {places && <span class="accent">{`· ${places}`}</span>}
          </p>
        </div>
      </div>
    </li>
  );
}
