import { type DoorList, type DoorTicket, maxOfflineScans, type ScanResult } from '@coulisses/contract/door';
import { judgeTicket, ticketCodeIn } from '@coulisses/contract/rules/door';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isWithheld, Refused } from '@/platform/api/api-error';
import type { OfflineEntry, SavedDoor } from './saved-door';

export interface DoorServer {
  list(): Promise<DoorList>;
  scan(scan: { id: string; code: string }): Promise<ScanResult>;
  report(entries: OfflineEntry[]): Promise<ScanResult[]>;
  undo(ticketId: string): Promise<void>;
}

export interface DoorState {
  list?: DoorList;
  /** Not reported yet. */
  entries: OfflineEntry[];
  /** Why the server last failed to answer. Until it does again, tickets are judged from the list. */
  error: Error | null;
  /** The device refused to store the list or the entries, so a restart would lose them. */
  unsaved: Partial<Record<'list' | 'entries', boolean>>;
}

export interface Verdict extends ScanResult {
  fromSavedList: boolean;
}

export interface Door {
  store: StoreApi<DoorState>;
  /** Reports the entries made offline, then reads the list again. */
  sync(): Promise<void>;
  admit(scanned: string): Promise<Verdict>;
  undo(ticket: DoorTicket): Promise<void>;
}

/** The list as this door knows it, with those it let in offline. */
export function ticketsAt({ list, entries }: Pick<DoorState, 'list' | 'entries'>): DoorTicket[] {
  const entered = new Map(entries.map(({ code, at }) => [code, at]));
  return (list?.tickets ?? []).map((ticket) => {
    const at = entered.get(ticket.code);
    return at && !ticket.admittedAt ? { ...ticket, admittedAt: at } : ticket;
  });
}

export function openDoor(server: DoorServer, saved: SavedDoor, newId: () => string): Door {
  const store = createStore<DoorState>(() => ({ entries: [], error: null, unsaved: {} }));
  const { getState, setState } = store;
  const restored = saved.read().then(setState, () => setState({ unsaved: { list: true } }));
  /** What the server has said of single tickets since a list was asked for, which may be newer than that list. */
  const newer = new Map<string, DoorTicket>();
  let syncing: Promise<void> | undefined;

  function flag(part: 'list' | 'entries', failed: boolean): void {
    setState(({ unsaved }) => ({ unsaved: { ...unsaved, [part]: failed } }));
  }

  const watchList = (saving: Promise<void>): Promise<void> =>
    saving.then(
      () => flag('list', false),
      () => flag('list', true),
    );

  function keepList(list: DoorList): Promise<void> {
    const tickets = [...new Map([...list.tickets.map((ticket) => [ticket.id, ticket] as const), ...newer]).values()];
    setState({ list: { ...list, tickets } });
    return watchList(saved.keepList({ ...list, tickets }));
  }

  function keepEntry(entry: OfflineEntry): Promise<void> {
    setState(({ entries }) => ({ entries: [...entries, entry] }));
    return saved.keepEntry(entry).catch(() => flag('entries', true));
  }

  async function forgetEntries(done: OfflineEntry[]): Promise<void> {
    setState(({ entries }) => ({ entries: entries.filter((entry) => !done.includes(entry)) }));
    if (getState().entries.length === 0) flag('entries', false);
    await Promise.all(done.map(saved.forgetEntry));
  }

  async function learn(tickets: (DoorTicket | null)[]): Promise<void> {
    for (const ticket of tickets) if (ticket) newer.set(ticket.id, ticket);
    const { list } = getState();
    if (list) await keepList(list);
  }

  async function fail(error: Error): Promise<void> {
    setState({ error });
    if (!isWithheld(error)) return;
    setState({ list: undefined });
    await watchList(saved.forgetList());
  }

  async function catchUp(): Promise<void> {
    await restored;
    while (getState().entries.length > 0) {
      const batch = getState().entries.slice(0, maxOfflineScans);
      await learn((await server.report(batch)).map(({ ticket }) => ticket));
      await forgetEntries(batch);
    }
    newer.clear();
    const list = await server.list();
    setState({ error: null });
    await keepList(list);
  }

  async function judgeAlone(id: string, scanned: string): Promise<Verdict> {
    const code = ticketCodeIn(scanned);
    const ticket = ticketsAt(getState()).find((ticket) => ticket.code === code) ?? null;
    const outcome = ticket ? judgeTicket(ticket) : 'unknown';
    if (ticket && outcome === 'admitted') await keepEntry({ id, code: ticket.code, at: new Date().toISOString() });
    return { id, outcome, ticket, otherStartsAt: null, fromSavedList: true };
  }

  return {
    store,

    sync() {
      syncing ??= catchUp()
        .catch(fail)
        .finally(() => {
          syncing = undefined;
        });
      return syncing;
    },

    async admit(scanned) {
      await restored;
      // If a scan times out after it has arrived, reporting it under the same id is not a second entry.
      const id = newId();
      const { error, entries } = getState();
      const unreported = entries.some(({ code }) => code === ticketCodeIn(scanned));
      if (error || unreported) return judgeAlone(id, scanned);
      try {
        const result = await server.scan({ id, code: scanned });
        void learn([result.ticket]);
        return { ...result, fromSavedList: false };
      } catch (error) {
        const refused = error instanceof Refused && error.status !== 429;
        if (!refused || isWithheld(error)) await fail(error as Error);
        if (refused) throw error;
        return judgeAlone(id, scanned);
      }
    },

    async undo(ticket) {
      // An entry that is being reported must be taken back on the server.
      if (!getState().error) await syncing;
      const unreported = getState().entries.filter(({ code }) => code === ticket.code);
      if (unreported.length > 0) return forgetEntries(unreported);
      await server.undo(ticket.id);
      await learn([{ ...ticket, admittedAt: null }]);
    },
  };
}
