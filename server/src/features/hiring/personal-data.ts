import type { OptionSide } from '@coulisses/contract/rules/option-status';
import { day, toInstant } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { concludeOffer, givenUpBy } from '../applications/offers.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { type Options, optionsBy, optionsOn } from './access.ts';
import { isCurrent } from './agenda.ts';
import { tellOfDeparture } from './notices.ts';
import { shapeOptions } from './queries.ts';
import { lockCalendar, settleCalendar } from './settle.ts';
import { subscriptionUrl, unsubscribe } from './subscription.ts';

/** Deletes all that one party has on one side, and tells those who were counting on it. Credits stay. */
async function leave(tx: Transaction, side: OptionSide, id: string): Promise<void> {
  const column = side === 'person' ? 'userId' : 'hirerId';
  const theirs = tx.db.selectFrom('options').where(column, '=', id);
  const people = await theirs.select('userId').distinct().orderBy('userId').execute();
  for (const { userId } of people) await lockCalendar(tx, userId);

  // Yesterday by the server's clock can still be today for someone.
  const yesterday = toInstant(tx.now - day).slice(0, 10);
  const countedOn = await theirs.selectAll().where(isCurrent(tx, yesterday)).execute();
  const deleted = await tx.db.deleteFrom('options').where(column, '=', id).returning('id').execute();
  await dropNotificationsAbout(
    tx,
    deleted.map((option) => option.id),
  );
  for (const option of countedOn) {
    if (option.applicationId && option.status === 'confirmed')
      await concludeOffer(tx, option.applicationId, givenUpBy[side]);
    await tellOfDeparture(tx, side === 'person' ? 'hirer' : 'person', option);
  }
  for (const userId of new Set(countedOn.map((option) => option.userId))) await settleCalendar(tx, userId);
}

export const hiringData: PersonalData = {
  // What the person asked in an organisation's name is the organisation's, and stays.
  async erase(tx, userId) {
    await leave(tx, 'person', userId);
    await leave(tx, 'hirer', userId);
    await tx.db.updateTable('options').set({ authorId: null }).where('authorId', '=', userId).execute();
    await unsubscribe(tx, userId);
  },

  eraseOrganisation: (tx, orgId) => leave(tx, 'hirer', orgId),

  async eraseProject({ db }, projectId) {
    await db.updateTable('options').set({ projectId: null }).where('projectId', '=', projectId).execute();
  },

  async export(read, userId) {
    const person = { id: userId };
    const shaped = (options: Options): unknown => inBatches(options, 'id', (rows) => shapeOptions(read, person, rows));
    return {
      received: shaped(optionsOn(read, person)),
      asked: shaped(optionsBy(read, person, [userId])),
      // Not the address itself: an archive can be passed around.
      hasCalendarSubscription: (await subscriptionUrl(read, '', userId)) !== null,
    };
  },
};
