import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Keys } from '../keys.ts';
import { inProcessBus, type Published } from './bus.ts';
import type { Database } from './database.ts';
import { connectPostgres } from './postgres.ts';
import { connectSqlite } from './sqlite.ts';

export function sqliteFile({ dataDir }: Config): string {
  return join(dataDir, 'coulisses.db');
}

export function openDatabase(config: Config, clock: Clock): Database {
  const connection = config.databaseUrl ? connectPostgres(config.databaseUrl) : connectSqlite(sqliteFile(config));
  const { engine } = connection;
  const subscribers = new EventEmitter().setMaxListeners(0);
  const bus = (connection.openBus ?? inProcessBus)((published) => {
    for (const [channel, message] of published) subscribers.emit(channel, message);
  });
  let keys: Keys | undefined;

  function pseudonym(subject: string): string {
    if (!keys) throw new Error('The database has not been given its keys');
    return keys.hash('pseudonym', subject);
  }

  return {
    keyWith(given) {
      keys = given;
    },
    limitWaits: () => connection.limitWaits?.(),
    read: (language = 'en') => ({ db: connection.reader, engine, now: clock(), language }),
    async write(work, language = 'en') {
      const { result, published } = await connection.transact(async (db) => {
        const published: Published[] = [];
        const publish = (channel: string, message?: unknown): void => void published.push([channel, message]);
        return { result: await work({ db, engine, now: clock(), language, publish, pseudonym }), published };
      });
      if (published.length > 0) bus.send(published);
      return result;
    },
    subscribe(channel, listener) {
      subscribers.on(channel, listener);
      return () => subscribers.off(channel, listener);
    },
    scrub: connection.scrub,
    close: () => bus.close().then(connection.close),
  };
}
