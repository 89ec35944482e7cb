import { expect, test } from 'vitest';
import { fileKeys } from '../../src/features/uploads/stored-files.ts';
import { audit } from './rig/audit.ts';
import { startLoad } from './rig/load.ts';
import { startSite } from './rig/site.ts';

test('short: the check finds each kind of damage', async () => {
  const site = await startSite();
  const { ledger, settle } = await startLoad(site);
  const found = await settle();
  await site.nodes[0].kill();
  const kinds = async (outside = site, heard = found.heard) =>
    new Set((await audit(ledger, { ...found, heard }, outside)).map((finding) => finding.split(':')[0]));
  expect(await kinds()).toEqual(new Set());

  const nothingLeft = { ...site, smtp: { mailTo: () => [] }, expo: { taken: [] } };
  expect(await kinds(nothingLeft, found.heard.slice(1))).toEqual(
    new Set(['messages on the phone lost', 'ticket mail lost or doubled', 'code never mailed', 'message never pushed']),
  );

  await found.files.remove(fileKeys(ledger.uploads[0].id, 'image')[1]);
  await found.store.database.write(async ({ db }) => {
    const post = await db.selectFrom('posts').selectAll().executeTakeFirst();
    const ticket = await db.selectFrom('tickets').selectAll().executeTakeFirst();
    const copies = Array.from({ length: 8 }, (_, at) => ({ ...ticket, id: `${at}`, code: `${at}`, serial: 100 + at }));
    await db
      .insertInto('posts')
      .values({ ...post, id: 'again' })
      .execute();
    await db.insertInto('tickets').values(copies).execute();
    await db.insertInto('outbox').values({ id: 'stuck', recipient: '', mail: '{}' }).execute();
    await db.insertInto('jobs').values({ id: 'dead', name: 'dead', payload: 'null', attempts: 18 }).execute();
    await db.updateTable('applications').set({ note: 'Another note' }).execute();
    for (const table of ['messages', 'bravos', 'payments']) await db.deleteFrom(table).execute();
  });
  expect([...(await kinds())].sort()).toEqual([
    'Bravos miscounted',
    'applications doubled',
    'applications lost',
    'bravos lost',
    'event oversold',
    'file lost',
    'job given up',
    'mail left in the outbox',
    'messages lost',
    'payment lost or doubled',
    'places miscounted',
    'posts doubled',
    'serial skipped',
    'tickets lost or doubled',
  ]);
});
