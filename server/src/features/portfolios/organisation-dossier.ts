import { type Phrase, translate } from '@coulisses/contract/core/language';
import type { EventCard } from '@coulisses/contract/events';
import { fieldLabels } from '@coulisses/contract/fields';
import { venueTime } from '@coulisses/contract/rules/venue-time';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { whatsOn } from '../events/whats-on.ts';
import { newestPublic, type PublicOpportunity } from '../opportunities/public.ts';
import { publicPath } from '../opportunities/queries.ts';
import { visibleOrganisation } from '../organisations/access.ts';
import { projectYear } from '../summaries/queries.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { shownProjects } from './access.ts';
import { type Dossier, filled, type Line, type Piece } from './dossier.ts';

const shown = { projects: 100, opportunities: 20 };

const phrases = {
  projects: { en: 'Projects', fr: 'Projets' },
  events: { en: 'What’s on', fr: 'À l’affiche' },
  opportunities: { en: 'Work with us', fr: 'Nous rejoindre' },
};

async function projectPieces(read: Reading, orgId: string): Promise<Piece[]> {
  const rows = await shownProjects(read, orgId).selectAll().orderBy('id', 'desc').limit(shown.projects).execute();
  const images = await attachmentsByHolder(
    read,
    rows.map(({ id }) => id),
  );
  const pieces = rows.map((row) => ({
    id: row.id,
    title: row.title,
    year: projectYear(row),
    caption: translate(fieldLabels[row.field], read.language),
    description: row.summary,
    link: null,
    images: (images.get(row.id) ?? []).sort((a, b) => Number(b.id === row.coverId) - Number(a.id === row.coverId)),
  }));
  return pieces.sort((a, b) => b.year - a.year);
}

export async function organisationDossier(read: Reading, origin: string, orgId: string): Promise<Dossier> {
  const { language } = read;
  const say = (phrase: Phrase): string => translate(phrase, language);
  const [organisation, pieces, events, opportunities] = await Promise.all([
    visibleOrganisation(read, orgId),
    projectPieces(read, orgId),
    whatsOn(read, origin, { orgId }),
    newestPublic(read, shown.opportunities, orgId),
  ]);

  function eventLine(event: EventCard): Line {
    const { dayOfMonth, month } = venueTime(event, language);
    const detail = `${event.venueName}, ${event.city.name}`;
    return { when: `${dayOfMonth} ${month}`, title: event.title, detail, href: event.url };
  }

  const opportunityLine = ({ id, listing }: PublicOpportunity): Line => ({
    when: '',
    title: listing.title,
    detail: citySummary(listing.cityId, language).name,
    href: publicPath(id),
  });

  const fields = fromJson(organisation.fields).map((field) => say(fieldLabels[field]));
  return {
    kind: 'organisation',
    name: organisation.name,
    calling: fields.join(', '),
    city: citySummary(organisation.cityId, language).name,
    about: organisation.description,
    pictureId: organisation.logoId,
    links: [],
    piecesTitle: say(phrases.projects),
    pieces,
    chapters: filled([
      { title: say(phrases.events), lines: events.items.map(eventLine) },
      { title: say(phrases.opportunities), lines: opportunities.map(opportunityLine) },
    ]),
  };
}
