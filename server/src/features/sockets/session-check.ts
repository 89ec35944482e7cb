import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';

const sessionsAmong = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('sessions').select('id').where('id', 'in', ids),
);

/**
 * Says whether a session still exists. Every frame asks, in both directions, so the questions of one turn of the
 * event loop share a query. They are answered in the order asked, which keeps a socket's frames in order.
 */
export function sessionCheck(database: Database): (sessionId: string) => Promise<boolean> {
  let gathering: { ids: Set<string>; live: Promise<Set<string>> } | undefined;
  let previous: Promise<unknown> = Promise.resolve();

  async function readLive(ids: Set<string>): Promise<Set<string>> {
    await previous;
    await setImmediate();
    gathering = undefined;
    const live = await sessionsAmong(database.read(), { ids: [...ids] });
    return new Set(live.map(({ id }) => id));
  }

  return async (sessionId) => {
    if (!gathering) {
      const ids = new Set<string>();
      gathering = { ids, live: readLive(ids) };
      previous = gathering.live.catch(() => undefined);
    }
    gathering.ids.add(sessionId);
    return (await gathering.live).has(sessionId);
  };
}
