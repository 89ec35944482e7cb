import { type Language, locales, type Phrase, type PhraseValues } from '@coulisses/contract/core/language';
import type { OptionSide } from '@coulisses/contract/rules/option-status';
import type { Transaction } from '../../platform/db/database.ts';
import { type Notice, notify } from '../notifications/notify.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { visiblePeopleById } from '../summaries/queries.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { nameOf, partiesById } from './parties.ts';
import type { OptionRow } from './tables.ts';

const place = {
  en: '{rank, selectordinal, one {#st} two {#nd} few {#rd} other {#th}} option',
  fr: '{rank, plural, =1 {1re} other {#e}} option',
};

const titles = {
  asked: { en: 'Can you hold these dates?', fr: 'Pouvez-vous réserver ces dates ?' },
  offered: { en: 'You have an offer', fr: 'Vous avez une proposition d’embauche' },
  held: { en: `Accepted: ${place.en}`, fr: `Acceptée : ${place.fr}` },
  heldBehind: { en: 'Accepted, should the days come free', fr: 'Acceptée, si les dates se libèrent' },
  moved: { en: `Now ${place.en}`, fr: `Désormais en ${place.fr}` },
  taken: { en: 'Another booking has these days', fr: 'Un autre engagement occupe ces dates' },
  confirmed: { en: 'Booking confirmed', fr: 'Engagement confirmé' },
  hired: { en: 'Offer accepted', fr: 'Proposition acceptée' },
  optionRefused: { en: 'Option refused', fr: 'Option refusée' },
  offerRefused: { en: 'Offer refused', fr: 'Proposition refusée' },
  optionReleased: { en: 'Option released', fr: 'Option libérée' },
  offerReleased: { en: 'Offer withdrawn', fr: 'Proposition retirée' },
  optionLapsed: { en: 'Option lapsed', fr: 'Option expirée' },
  offerLapsed: { en: 'Offer lapsed', fr: 'Proposition expirée' },
  cancelled: { en: 'Booking cancelled', fr: 'Engagement annulé' },
} satisfies Record<string, Phrase>;
export type News = keyof typeof titles;

export function kindOf({ applicationId }: OptionRow): 'option' | 'offer' {
  return applicationId ? 'offer' : 'option';
}

/** A notice takes one set of values for every language, so the days come in each. */
function daysOf({ from, to }: OptionRow): Record<Language, string> {
  const inLanguage = (language: Language): string => {
    const format = new Intl.DateTimeFormat(locales[language], { dateStyle: 'long', timeZone: 'UTC' });
    return from && to ? ` · ${format.formatRange(new Date(from), new Date(to))}` : '';
  };
  return { en: inLanguage('en'), fr: inLanguage('fr') };
}

function notice(option: OptionRow, news: News, subject: string): Notice {
  const values: PhraseValues = { ...daysOf(option), subject, rank: option.rank ?? 0 };
  return {
    type: 'application',
    title: titles[news],
    body: { en: '{subject}{en}', fr: '{subject}{fr}' },
    values,
    targetId: option.id,
    path: `/options/${option.id}`,
  };
}

async function hirerTeam(tx: Transaction, { hirerId, userId }: OptionRow): Promise<string[]> {
  const admins = await adminIdsOf(tx, hirerId);
  return (admins.length > 0 ? admins : [hirerId]).filter((id) => id !== userId);
}

/** Across a block only a cancelled booking is told, and it names no one: either side must know not to count on it. */
export async function tell(tx: Transaction, side: OptionSide, option: OptionRow, news: News): Promise<void> {
  const [recipients, otherId] =
    side === 'person' ? [[option.userId], option.hirerId] : [await hirerTeam(tx, option), option.userId];
  const other = (await partiesById(tx, [otherId])).get(otherId);
  if (!other) return;
  const reachable = [...(await visiblePeopleById(tx, other, recipients)).keys()];
  const actorId = 'displayName' in other ? other.id : undefined;
  const hidden = side === 'person' && option.turn === null && !(await isAuthorVisible(tx, option));
  if (!hidden) await notify(tx, reachable, { ...notice(option, news, `${nameOf(other)} · ${option.role}`), actorId });
  const others = recipients.filter((id) => !reachable.includes(id));
  if (news === 'cancelled' && others.length > 0) await notify(tx, others, notice(option, news, option.role));
}

async function isAuthorVisible(tx: Transaction, { userId, authorId }: OptionRow): Promise<boolean> {
  return !authorId || isVisibleTo(tx, { id: userId }, authorId);
}

const departure = {
  person: {
    en: 'Whoever asked has left Coulisses{en}',
    fr: 'La structure ou la personne à l’origine de la demande a quitté Coulisses{fr}',
  },
  hirer: { en: '{subject}{en} · The person has left Coulisses', fr: '{subject}{fr} · La personne a quitté Coulisses' },
};

/** The other side is being deleted, with the option, so this repeats nothing that they wrote. */
export async function tellOfDeparture(tx: Transaction, side: OptionSide, option: OptionRow): Promise<void> {
  const news = option.status === 'confirmed' ? 'cancelled' : (`${kindOf(option)}Released` as const);
  const recipients = side === 'person' ? [option.userId] : await hirerTeam(tx, option);
  await notify(tx, recipients, { ...notice(option, news, option.role), body: departure[side], path: '/agenda' });
}
