import { type Language, locales, type PhraseValues } from '@coulisses/contract/core/language';
import type { OptionSide } from '@coulisses/contract/rules/option-status';
import { nameOf } from '@coulisses/contract/summaries';
import type { Transaction } from '../../platform/db/database.ts';
import { type Notice, notify } from '../notifications/notify.ts';
import { adminIdsOf } from '../organisations/queries.ts';
import { visiblePeopleById } from '../summaries/queries.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { departures, type News, namelessCancellation, newsWording } from './news.ts';
import { partiesById } from './parties.ts';
import type { OptionRow } from './tables.ts';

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

function notice(option: OptionRow, news: News, name = ''): Notice {
  const values: PhraseValues = { ...daysOf(option), name, role: option.role, rank: option.rank ?? 0 };
  const { title, sentence } = newsWording[news];
  const { en, fr } = name ? sentence : namelessCancellation;
  return {
    type: 'application',
    title,
    body: { en: `${en}: {role}{en}`, fr: `${fr} : {role}{fr}` },
    values,
    targetId: option.id,
    path: `/options/${option.id}`,
  };
}

async function hirerTeam(tx: Transaction, { hirerId, userId }: OptionRow): Promise<string[]> {
  const admins = await adminIdsOf(tx, hirerId);
  return (admins.length > 0 ? admins : [hirerId]).filter((id) => id !== userId);
}

function otherSideId(side: OptionSide, { hirerId, userId }: OptionRow): string {
  return side === 'person' ? hirerId : userId;
}

async function isAuthorVisible(tx: Transaction, { userId, authorId }: OptionRow): Promise<boolean> {
  return !authorId || isVisibleTo(tx, { id: userId }, authorId);
}

/** The people on one side, by whether a block cuts them off from the other. */
async function audienceOf(
  tx: Transaction,
  side: OptionSide,
  option: OptionRow,
): Promise<{ reachable: string[]; cutOff: string[] }> {
  const all = side === 'person' ? [option.userId] : await hirerTeam(tx, option);
  const hidden = side === 'person' && option.turn === null && !(await isAuthorVisible(tx, option));
  const reachable = hidden ? [] : [...(await visiblePeopleById(tx, { id: otherSideId(side, option) }, all)).keys()];
  return { reachable, cutOff: all.filter((id) => !reachable.includes(id)) };
}

/** Across a block only a cancelled booking is told, and it names no one: either side must know not to count on it. */
export async function tell(tx: Transaction, side: OptionSide, option: OptionRow, news: News): Promise<void> {
  const [other] = (await partiesById(tx, [otherSideId(side, option)])).values();
  if (!other) return;
  const { reachable, cutOff } = await audienceOf(tx, side, option);
  const actorId = 'displayName' in other ? other.id : undefined;
  await notify(tx, reachable, { ...notice(option, news, nameOf(other)), actorId });
  if (news === 'cancelled' && cutOff.length > 0) await notify(tx, cutOff, notice(option, news));
}

/** The other side is being deleted, with the option, so this repeats nothing that they wrote. */
export async function tellOfDeparture(tx: Transaction, side: OptionSide, option: OptionRow): Promise<void> {
  const news = option.status === 'confirmed' ? 'cancelled' : (`${kindOf(option)}Released` as const);
  const { reachable, cutOff } = await audienceOf(tx, side, option);
  const recipients = news === 'cancelled' ? [...reachable, ...cutOff] : reachable;
  await notify(tx, recipients, { ...notice(option, news), body: departures[side], path: '/agenda' });
}
