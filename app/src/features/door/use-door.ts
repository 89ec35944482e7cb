import { getDoorList, reportOfflineScans, scanTicket, undoAdmission } from '@coulisses/contract/door';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { call } from '@/platform/api/client';
import { useIsOnline } from '@/platform/connectivity';
import { newId } from '@/platform/new-id';
import { accountStorage, unsentStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';
import { type Door, type DoorServer, openDoor } from './door';
import { savedDoor } from './saved-door';

/** A queue will not wait longer for one ticket. */
const patienceMs = 3000;
const syncEveryMs = 15_000;

function serverFor(id: string): DoorServer {
  const params = { id };
  return {
    list: () => call(getDoorList, { params }),
    scan: (body) => call(scanTicket, { params, body, timeout: patienceMs }),
    report: async (scans) => (await call(reportOfflineScans, { params, body: { scans } })).results,
    undo: async (ticketId) => void (await call(undoAdmission, { params: { id, ticketId } })),
  };
}

export function useDoor(eventId: string): Door {
  const door = useMemo(() => {
    const session = currentSession();
    const saved = savedDoor(accountStorage(session), unsentStorage(session, 'scans'), eventId);
    return openDoor(serverFor(eventId), saved, newId);
  }, [eventId]);
  const online = useIsOnline();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    void door.sync();
    if (!online) return;
    const timer = setInterval(door.sync, syncEveryMs);
    return () => clearInterval(timer);
  }, [door, online, focused]);
  return door;
}
