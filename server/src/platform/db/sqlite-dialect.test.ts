import { constants, DatabaseSync } from 'node:sqlite';
import { expect, test, vi } from 'vitest';
import { kyselyOver } from './sqlite-dialect.ts';

test('a statement is planned once, whatever its values', async () => {
  using file = new DatabaseSync(':memory:');
  file.exec(`
    create table cues (id text primary key, show text);
    create index cues_show on cues (show, id);
    insert into cues values ('1', 'Hamlet'), ('2', 'Hamlet'), ('3', 'Phèdre');
  `);
  // SQLite asks this while it plans, and never while it runs.
  const authorise = vi.fn(() => constants.SQLITE_OK);
  file.setAuthorizer(authorise);
  const db = kyselyOver(file);
  const cuesOf = (show, count) =>
    db.selectFrom('cues').select('id').where('show', '=', show).orderBy('id').limit(count).execute();

  expect(await cuesOf('Hamlet', 5)).toEqual([{ id: '1' }, { id: '2' }]);
  expect(authorise).toHaveBeenCalled();
  authorise.mockClear();

  expect(await cuesOf('Phèdre', 1)).toEqual([{ id: '3' }]);
  expect(authorise).not.toHaveBeenCalled();
});
