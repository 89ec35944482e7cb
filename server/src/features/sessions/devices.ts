import type { Device, SessionSummary } from '@coulisses/contract/sessions';
import Bowser from 'bowser';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { sessionIdleMs } from './session.ts';

const listedSessions = 100;

/** Only names from a known list are kept, never the header's own text. */
export function deviceOf(userAgent: string | undefined): Device {
  if (!userAgent) return { browser: null, system: null };
  // The phone app speaks through its system's HTTP library.
  if (userAgent.includes('CFNetwork/')) return { browser: null, system: 'iOS' };
  if (userAgent.startsWith('okhttp/')) return { browser: null, system: 'Android' };
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return { browser: known ?? null, system: os.name ?? null };
}

export async function sessionsOf(
  { db, now }: Reading,
  { id: accountId, sessionId = '' }: Pick<Viewer, 'id'> & Partial<Viewer>,
): Promise<SessionSummary[]> {
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', now)
    .orderBy((eb) => eb('id', '=', sessionId), 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(listedSessions)
    .execute();
  return rows.map(({ id, browser, system, createdAt, expiresAt }) => ({
    id,
    browser,
    system,
    current: id === sessionId,
    createdAt: toInstant(createdAt),
    // Each refresh puts the end off, and a device in use refreshes every quarter of an hour.
    lastUsedAt: toInstant(expiresAt - sessionIdleMs),
  }));
}
