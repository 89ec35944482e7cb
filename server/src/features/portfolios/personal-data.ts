import type { Transaction } from '../../platform/db/database.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { portfolioOf } from './settings.ts';

async function erase({ db }: Transaction, id: string): Promise<void> {
  await db.deleteFrom('portfolios').where('id', '=', id).execute();
}

export const portfoliosData: PersonalData = {
  erase,
  eraseOrganisation: erase,
  async export(read, userId) {
    const row = await portfolioOf(read, userId);
    return row ? { ...row, isPublic: row.isPublic === 1 } : null;
  },
};
