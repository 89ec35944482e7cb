import { expect, test } from 'vitest';
import { openDoor, ticketsAt } from '@/features/door/door';
import { savedDoor } from '@/features/door/saved-door';
import { Refused } from '@/platform/api/api-error';

const code = 'A'.repeat(20);
const ticket = { id: 't1', code, cancelled: false, admittedAt: null, extraEntries: [] };
const used = { ...ticket, admittedAt: '2037-06-12T17:50:00.000Z' };
const down = () => Promise.reject(new Error('Network Error'));

/** A phone's storage, and a server whose answers each test sets. */
function foyer() {
  const stored = new Map();
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
    removeItem: async (key) => void stored.delete(key),
  };
  const unsent = {
    values: async () => [...stored].flatMap(([key, value]) => (key.startsWith('scan-') ? value : [])),
    set: (id, value) => storage.setItem(id, value),
    remove: storage.removeItem,
  };
  const server = { list: async () => ({ tickets: [ticket] }), scan: down, report: down, undo: down };
  let ids = 0;
  async function open(eventId = 'e1') {
    const door = openDoor(server, savedDoor(storage, unsent, eventId), () => `scan-${++ids}`);
    await door.sync();
    return door;
  }
  return { stored, storage, server, open };
}

test('a scan whose answer is lost is judged on the spot, admits once, and is reported under its own id after a restart', async () => {
  const { server, open } = foyer();
  const door = await open();
  const verdicts = [await door.admit(code), await door.admit(code), await door.admit('a menu')];
  expect(verdicts.map(({ outcome }) => outcome)).toEqual(['admitted', 'already-used', 'unknown']);

  const reported = [];
  server.report = async (entries) => entries.map((entry) => reported.push(entry) && { ticket: used });
  server.list = down;
  const restarted = await open();
  expect(reported).toMatchObject([{ id: verdicts[0].id, code }]);
  expect(restarted.store.getState().entries).toEqual([]);
  expect((await restarted.admit(code)).outcome).toBe('already-used');
});

test('a list that was read before a scan does not make that ticket unused again', async () => {
  const { server, open } = foyer();
  const door = await open();
  server.scan = async () => ({ outcome: 'admitted', ticket: used });
  server.list = async () => {
    await door.admit(code);
    return { tickets: [ticket] };
  };
  await door.sync();
  expect(ticketsAt(door.store.getState())).toEqual([used]);
});

test('an offline entry that is undone is never reported', async () => {
  const { open } = foyer();
  const door = await open();
  await door.admit(code);
  await door.undo(ticket);
  expect((await open()).store.getState()).toMatchObject({ entries: [], error: null });
});

test('a door that was taken back admits no one, and forgets the names', async () => {
  const { server, stored, open } = foyer();
  const door = await open();
  server.scan = () => Promise.reject(new Refused(404, { code: 'not_found', message: 'Gone' }));
  await expect(door.admit(code)).rejects.toThrow('Gone');
  expect(door.store.getState().list).toBeUndefined();
  expect([...stored.values()].join()).not.toContain(code);
});

test('a full device still admits, and says that it could not save', async () => {
  const { storage, open } = foyer();
  const door = await open();
  storage.setItem = () => Promise.reject(new Error('Quota exceeded'));
  expect((await door.admit(code)).outcome).toBe('admitted');
  expect(door.store.getState()).toMatchObject({ entries: [{ code }], unsaved: { entries: true } });
});

test('the device keeps the lists of its last three doors, and every unreported entry', async () => {
  const { stored, open } = foyer();
  await (await open('e1')).admit(code);
  for (const id of ['e2', 'e3', 'e4']) await open(id);
  expect([...stored.keys()].filter((key) => key !== 'door/recent').sort()).toEqual([
    'door/e2/list',
    'door/e3/list',
    'door/e4/list',
    'scan-1',
  ]);
});
