import type { Body } from '@coulisses/contract/core/endpoint';
import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { daysTaken, optionAhead, optionMoved, reasonNeeded, type setOptionStatus } from '@coulisses/contract/hiring';
import { movesFrom, type OptionSide, openStatuses } from '@coulisses/contract/rules/option-status';
import type { Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { concludeOffer, givenUpBy } from '../applications/offers.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { visibleOption } from './access.ts';
import { creditHire, uncreditHire } from './hire-credit.ts';
import type { News } from './news.ts';
import { kindOf, tell } from './notices.ts';
import { statusAt } from './queries.ts';
import { commitmentsOf, type Dated, isDated, isTaken, rankOf } from './ranks.ts';
import { lockCalendar, settleCalendar, updateOption } from './settle.ts';
import type { OptionRow } from './tables.ts';

export async function moveOption(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  { status, reason, fitsWith }: Body<typeof setOptionStatus>,
): Promise<void> {
  await lockCalendar(tx, (await visibleOption(tx, viewer, id)).option.userId);
  // Read again: it may have moved while this waited for the lock.
  const { option, side } = await visibleOption(tx, viewer, id);
  const allowedFrom = movesFrom[side][status];
  if (!allowedFrom) throw new Refusal(notAllowed);
  if (status === option.status && status !== 'accepted') return;
  if (!allowedFrom.includes(statusAt(option, tx.now))) throw new Refusal(optionMoved);

  if (status === 'accepted') await accept(tx, option, fitsWith);
  else if (status === 'confirmed') await confirm(tx, option, viewer);
  else await end(tx, option, { viewer, side }, status, reason);
  await settleCalendar(tx, option.userId);
}

async function accept(tx: Transaction, option: OptionRow, fitsWith: string[]): Promise<void> {
  await recordFits(tx, option, fitsWith);
  if (option.status !== 'requested') return;
  const accepted = await updateOption(tx, option.id, { status: 'accepted', turn: await nextTurn(tx, option.userId) });
  if (accepted.applicationId) {
    // The hirer has already said yes, and the person may choose this over the options that they hold.
    await tell(tx, 'hirer', await book(tx, accepted, accepted.authorId), 'hired');
    await concludeOffer(tx, accepted.applicationId, 'hired');
    return;
  }
  const rank = await currentRank(tx, accepted);
  await tell(tx, 'hirer', await updateOption(tx, option.id, { rank }), rank ? 'held' : 'heldBehind');
}

async function confirm(tx: Transaction, option: OptionRow, viewer: Viewer): Promise<void> {
  if (Number(await currentRank(tx, option)) > 1) throw new Refusal(optionAhead);
  await tell(tx, 'person', await book(tx, option, viewer.id), 'confirmed');
}

/** The only way to `confirmed`, and so the one guard against a double booking. */
async function book(tx: Transaction, option: OptionRow, agentId: string | null): Promise<OptionRow> {
  if (isDated(option)) {
    if (isTaken(await commitmentsOf(tx, option.userId, option.from), option)) throw new Refusal(daysTaken);
    if (option.applicationId) await replaceOwnOptions(tx, option);
  }
  const creditId = await creditHire(tx, option, agentId);
  return updateOption(tx, option.id, { status: 'confirmed', rank: null, confirmedAt: tx.now, creditId });
}

/** A hirer who held the days before making an offer has no more use for that option. */
async function replaceOwnOptions({ db, now }: Transaction, { userId, hirerId, from, to }: Dated): Promise<void> {
  await db
    .updateTable('options')
    .set({ status: 'replaced', rank: null, updatedAt: now })
    .where((eb) => eb.and({ userId, hirerId }))
    .where('applicationId', 'is', null)
    .where('status', 'in', openStatuses)
    .where('expiresAt', '>', now)
    .where('from', '>=', from)
    .where('to', '<=', to)
    .execute();
}

async function end(
  tx: Transaction,
  option: OptionRow,
  { viewer, side }: { viewer: Viewer; side: OptionSide },
  status: 'refused' | 'cancelled',
  reason: string,
): Promise<void> {
  const booked = option.status === 'confirmed';
  if (booked && reason === '') throw new Refusal(reasonNeeded, { field: 'reason' });
  // Across a block, a reason would be a message.
  const readers = side === 'hirer' ? [option.userId] : [option.hirerId, option.authorId ?? option.hirerId];
  const passes = (await Promise.all(readers.map((id) => isVisibleTo(tx, viewer, id)))).every(Boolean);
  const ended = await updateOption(tx, option.id, { status, rank: null, endedBy: side, reason: passes ? reason : '' });
  await uncreditHire(tx, ended);
  if (ended.applicationId && (booked || side === 'person')) {
    await concludeOffer(tx, ended.applicationId, givenUpBy[side]);
  }
  const news: News = booked ? 'cancelled' : `${kindOf(ended)}${status === 'refused' ? 'Refused' : 'Released'}`;
  await tell(tx, side === 'person' ? 'hirer' : 'person', ended, news);
}

async function currentRank(tx: Transaction, option: OptionRow): Promise<number | null> {
  // A booking that ended before this option begins can still set aside an option ahead of it.
  const earliest = await tx.db
    .selectFrom('options')
    .select((eb) => eb.fn.min<string>('from').as('from'))
    .where((eb) => eb.and({ userId: option.userId, status: 'accepted' }))
    .executeTakeFirstOrThrow();
  return isDated(option) ? rankOf(await commitmentsOf(tx, option.userId, earliest.from), option) : null;
}

async function nextTurn({ db }: Transaction, userId: string): Promise<number> {
  const { last } = await db
    .selectFrom('options')
    .select((eb) => eb.fn.max('turn').as('last'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

async function recordFits({ db }: Transaction, { id, userId }: OptionRow, otherIds: string[]): Promise<void> {
  if (otherIds.length === 0) return;
  const own = await db
    .selectFrom('options')
    .select('id')
    .where('userId', '=', userId)
    .where('id', 'in', otherIds)
    .execute();
  if (own.length < otherIds.length) throw new Refusal(notFound, { field: 'fitsWith' });
  const pairs = otherIds.flatMap((otherId) => [
    { optionId: id, otherId },
    { optionId: otherId, otherId: id },
  ]);
  await db
    .insertInto('optionFits')
    .values(pairs)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
