import { lastAdmin } from '@coulisses/contract/account';
import type { PersonalData } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import { adminIdsOf, organisationsOf } from './queries.ts';

export const organisationsData: PersonalData = {
  async erase(tx, userId) {
    const { db } = tx;
    // Every change of membership locks the organisation, so two last admins cannot both see the other stay.
    const joined = await db
      .selectFrom('organisations')
      .select(['id', 'name'])
      .where('id', 'in', db.selectFrom('memberships').select('orgId').where('userId', '=', userId))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await db.deleteFrom('memberships').where('userId', '=', userId).execute();
    const abandoned: string[] = [];
    for (const { id, name } of joined) {
      const [contactId] = await adminIdsOf(tx, id);
      if (!contactId) abandoned.push(name);
      else
        await db
          .updateTable('organisations')
          .set({ contactId })
          .where('id', '=', id)
          .where('contactId', '=', userId)
          .execute();
    }
    if (abandoned.length > 0) throw new Refusal(lastAdmin, { values: { names: abandoned.join(', ') } });
  },

  export: organisationsOf,
};
