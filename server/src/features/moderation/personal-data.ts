import type { Transaction } from '../../platform/db/database.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { setRemoved } from '../visibility/removals.ts';
import { sanctionsOf } from './access.ts';
import { isModerator, removeModerator } from './moderators.ts';
import { dated, shapeSanctions } from './queries.ts';

/** They quote what is being erased. */
async function dropCasesAbout(tx: Transaction, ownerId: string): Promise<void> {
  const dropped = await tx.db.deleteFrom('cases').where('ownerId', '=', ownerId).returning('id').execute();
  await dropNotificationsAbout(
    tx,
    dropped.map(({ id }) => id),
  );
  await setRemoved(tx, ownerId, false);
}

export const moderationData: PersonalData = {
  // What they reported or decided about others stands, without their name or their words.
  async erase(tx, userId) {
    await removeModerator(tx, userId);
    await dropCasesAbout(tx, userId);
    for (const table of ['reports', 'caseSteps'] as const) {
      await tx.db.updateTable(table).set({ byId: null, note: '' }).where('byId', '=', userId).execute();
    }
  },

  eraseOrganisation: dropCasesAbout,

  async export(read, userId) {
    const { db } = read;
    const reports = db.selectFrom('reports').select(['reason', 'note', 'createdAt']).where('byId', '=', userId);
    const steps = db
      .selectFrom('caseSteps')
      .select(['action', 'reason', 'note', 'createdAt'])
      .where('byId', '=', userId);
    return {
      isModerator: await isModerator(read, userId),
      reports: (await reports.orderBy('id').execute()).map(dated),
      decisionsAndAppeals: (await steps.orderBy('id').execute()).map(dated),
      sanctions: await shapeSanctions(read, await sanctionsOf(read, userId).orderBy('id').execute()),
    };
  },
};
