import { DatabaseSync } from 'node:sqlite';
import { Outage } from '../outage.ts';
import type { Connection } from './database.ts';
import { givingWay } from './give-way.ts';
import { groupCommit } from './group-commit.ts';
import { relieveCommit } from './long-log.ts';
import { kyselyOver } from './sqlite-dialect.ts';
import { createScrubber } from './sqlite-scrub.ts';

/** SQLite's primary result codes for a file that another program has locked, a failing disk and a full one. */
const outageCodes = [5, 10, 13];

function explain(error: Error & { errcode?: number }): never {
  throw outageCodes.includes((error?.errcode ?? 0) & 0xff) ? new Outage('The database', error) : error;
}

/** One writer, and a reader beside it that sees only what is committed. */
export function connectSqlite(path: string): Connection {
  const writer = new DatabaseSync(path, { timeout: 5000 });
  writer.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma cache_size = -16000;
  `);
  const reader = new DatabaseSync(path, { readOnly: true, timeout: 5000 });
  // Each commit empties it, so a larger one would only hold memory.
  reader.exec('pragma cache_size = -16000');

  const { pause, during } = givingWay();
  const writerDb = kyselyOver(writer, pause);
  const queue = groupCommit(writer, undefined, () => relieveCommit(path, writer));
  const scrubber = createScrubber(path, writer, queue);

  return {
    engine: 'sqlite',
    reader: kyselyOver(reader),
    transact: (work) => queue.add(() => during(() => work(writerDb))).catch(explain),
    scrub: scrubber.scrub,
    async close() {
      await queue.idle();
      reader.close();
      writer.close();
      await scrubber.close();
    },
  };
}
