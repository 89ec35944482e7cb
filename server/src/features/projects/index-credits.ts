import type { Transaction } from '../../platform/db/database.ts';
import { supplementEntries } from '../search-index/entries.ts';
import { agreedCredits, confirmedProjectIds } from './agreed-credits.ts';

/** Past this many confirmed projects, more do not rank a person higher. */
const highestStanding = 20;

/** Lets people be found by their credits, and ranks them by the confirmed ones. */
export async function indexCredits(tx: Transaction, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await supplementEntries(tx, userIds, async () => {
    const byPerson = await agreedCredits(tx, userIds);
    return (id) => {
      const credits = byPerson.get(id) ?? [];
      const project = confirmedProjectIds(credits);
      return {
        texts: credits.flatMap(({ role, title }) => [role, title ?? '']),
        facets: { project },
        standing: Math.min(project.length, highestStanding),
      };
    };
  });
}
