import { type Phrase, translate } from '@coulisses/contract/core/language';
import type { Credit } from '@coulisses/contract/credits';
import type { CareerEntry, CareerKind } from '@coulisses/contract/profiles';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import type { Reading } from '../../platform/db/database.ts';
import { loadProfile } from '../profiles/queries.ts';
import { creditsOfPerson } from '../projects/credit-queries.ts';
import { type Dossier, filled, type Line } from './dossier.ts';

const phrases = {
  works: { en: 'Works', fr: 'Réalisations' },
  credits: { en: 'Credits', fr: 'Crédits' },
  work: { en: 'Career', fr: 'Parcours' },
  education: { en: 'Education', fr: 'Formation' },
  skills: { en: 'Skills', fr: 'Compétences' },
  trades: { en: 'Further trades', fr: 'Autres métiers' },
  since: { en: 'Since {year}', fr: 'Depuis {year}' },
  confirmed: { en: 'Confirmed', fr: 'Confirmé' },
};

/** Nobody has this id, so it sees what any stranger would: no pending credit, no unconfirmed diploma. */
const stranger = { id: '' };

export async function personDossier(read: Reading, id: string): Promise<Dossier | undefined> {
  const user = await read.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) return undefined;
  const [profile, credits] = await Promise.all([
    loadProfile(read, stranger, user),
    creditsOfPerson(read, stranger, id),
  ]);
  const say = (phrase: Phrase, year?: number): string => translate(phrase, read.language, { year: String(year) });
  const trade = (tradeId: string): string => tradeLabel(tradeId, read.language, profile.tradeForm);

  const creditLine = ({ year, title, role, project, status }: Credit): Line => ({
    when: String(year),
    title,
    detail: project?.owner.type === 'org' ? `${role} · ${project.owner.organisation.name}` : role,
    confirmed: status === 'confirmed' ? say(phrases.confirmed) : undefined,
  });

  const careerLine = ({ title, employer, description, startYear, endYear, diploma }: CareerEntry): Line => ({
    when: endYear ? [...new Set([startYear, endYear])].join('–') : say(phrases.since, startYear),
    title,
    // The mark is the word of the school that gave it, whatever school the entry names.
    detail: diploma?.school.name ?? employer,
    description,
    confirmed: diploma ? say(phrases.confirmed) : undefined,
  });

  const career = (kind: CareerKind) => ({
    title: say(phrases[kind]),
    lines: profile.career.filter((entry) => entry.kind === kind).map(careerLine),
  });

  return {
    kind: 'person',
    name: profile.displayName,
    calling: trade(profile.tradeId),
    city: profile.city.name,
    about: profile.bio,
    pictureId: profile.photoId,
    links: profile.links,
    piecesTitle: say(phrases.works),
    pieces: profile.works.map(({ id, title, year, role, description, link, images }) => ({
      id,
      title,
      year,
      description,
      link,
      images,
      caption: role,
    })),
    chapters: filled([
      { title: say(phrases.credits), lines: credits.map(creditLine) },
      career('work'),
      career('education'),
      { title: say(phrases.skills), words: profile.skills },
      { title: say(phrases.trades), words: profile.furtherTradeIds.map(trade) },
    ]),
  };
}
