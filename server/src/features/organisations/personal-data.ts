import { lastAdmin } from '@coulisses/contract/account';
import type { PersonalData } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { unindexEntries } from '../search-index/entries.ts';
import { dropAttachments } from '../uploads/attachments.ts';
import { handOver } from './change-team.ts';
import { dropDiplomas } from './diplomas.ts';
import { organisationsOf } from './queries.ts';
import { invitationsWhere } from './team-queries.ts';

export const organisationsData: PersonalData = {
  async erase(tx, userId) {
    const { db } = tx;
    const joined = await db
      .selectFrom('organisations')
      .select(['id', 'name'])
      .where('id', 'in', db.selectFrom('memberships').select('orgId').where('userId', '=', userId))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await db.deleteFrom('memberships').where('userId', '=', userId).execute();
    const abandoned: string[] = [];
    for (const { id, name } of joined) if (!(await handOver(tx, id, userId))) abandoned.push(name);
    if (abandoned.length > 0) throw new Refusal(lastAdmin, { values: { names: abandoned.join(', ') } });

    await dropDiplomas(tx, { userId });
    await db.updateTable('diplomas').set({ confirmedById: null }).where('confirmedById', '=', userId).execute();
  },

  async eraseOrganisation(tx, orgId) {
    const { db } = tx;
    await dropNotificationsAbout(tx, [orgId]);
    await dropDiplomas(tx, { schoolId: orgId });
    await db.deleteFrom('memberships').where('orgId', '=', orgId).execute();
    await db.deleteFrom('organisations').where('id', '=', orgId).execute();
    await dropAttachments(tx, [orgId]);
    await unindexEntries(tx, [orgId]);
  },

  // Diplomas are exported with the career that they confirm.
  export: organisationsOf,
};

export const invitationsData: PersonalData = {
  // Those that the person sent lapse with their rights.
  async erase({ db }, userId) {
    await db.deleteFrom('invitations').where('userId', '=', userId).execute();
  },

  async eraseOrganisation(tx, orgId) {
    const dropped = await tx.db.deleteFrom('invitations').where('orgId', '=', orgId).returning('id').execute();
    await dropNotificationsAbout(
      tx,
      dropped.map(({ id }) => id),
    );
  },

  export: (read, userId) => invitationsWhere(read, { id: userId }, { userId }),
};
