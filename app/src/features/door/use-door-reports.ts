import { maxOfflineScans, reportOfflineScans } from '@coulisses/contract/door';
import { useEffect } from 'react';
import { call } from '@/platform/api/client';
import { onForeground, useIsOnline } from '@/platform/connectivity';
import { unsentStorage } from '@/platform/session/account-storage';
import { currentSession, type Session } from '@/platform/session/session';
import { unreportedEntries } from './saved-door';

async function reportAll(session: Session): Promise<void> {
  const unsent = unsentStorage(session, 'scans');
  const entries = await unreportedEntries(unsent);
  async function reportDoor(id: string): Promise<void> {
    const waiting = entries.filter(({ eventId }) => eventId === id);
    while (waiting.length > 0 && !session.ended) {
      const scans = waiting.splice(0, maxOfflineScans);
      await call(reportOfflineScans, { params: { id }, body: { scans } });
      for (const scan of scans) await unsent.remove(scan.id);
    }
  }
  // What fails waits for the next time.
  await Promise.allSettled([...new Set(entries.map(({ eventId }) => eventId))].map(reportDoor));
}

/** Above every screen, since a volunteer may never open the door again. An open door reports too, under the same ids. */
export function useDoorReports(): void {
  const online = useIsOnline();
  useEffect(() => {
    if (!online) return;
    const session = currentSession();
    void reportAll(session);
    return onForeground(() => reportAll(session));
  }, [online]);
}
