import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { second } from '../clock.ts';
import { Outage } from '../outage.ts';

const maxPreparedStatements = 1000;
/** Under the ten seconds that the app waits. */
const patienceMs = 8 * second;
/** PostgreSQL must give up too, or what a node abandons, or holds when it freezes, would block the other nodes. */
const serverSideLimits = `set statement_timeout = ${patienceMs}; set idle_in_transaction_session_timeout = ${2 * patienceMs}`;
/** A lost connection, a full disk, a shutdown or timeout, a failing disk; a standby; a session ended for idling. */
const outageCodes = /^(08|53|57|58|25006|25P03)/;

/** Otherwise the driver gives these as strings. */
export const numericTypes: pg.TypeOverrides = new pg.TypeOverrides();
numericTypes.setTypeParser(pg.types.builtins.INT8, Number);
numericTypes.setTypeParser(pg.types.builtins.NUMERIC, Number);

export interface Pool extends PostgresPool {
  limitWaits(): void;
}

export function openPool(settings: pg.ClientConfig): Pool {
  const pool = new pg.Pool({ ...settings, types: numericTypes, max: 16, connectionTimeoutMillis: patienceMs });
  // A lost connection fails its query and leaves the pool; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const names = new Map<string, string>();
  const limited = new WeakSet<pg.PoolClient>();
  let waitMs: number | undefined;

  /** A name makes the driver prepare the statement once per connection. */
  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < maxPreparedStatements) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  async function query(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    const name = values.length > 0 ? nameOf(text) : undefined;
    try {
      if (waitMs && !limited.has(client)) {
        await client.query({ text: serverSideLimits, query_timeout: waitMs } as pg.QueryConfig);
        limited.add(client);
      }
      return await client.query({ text, values, name, query_timeout: waitMs } as pg.QueryConfig);
    } catch (error) {
      if (!isOutage(error)) throw error;
      // The next connection may reach another server, as after a failover.
      void client.end();
      throw new Outage('The database', error);
    }
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    limitWaits() {
      waitMs = patienceMs;
    },
    async connect() {
      const client = await pool.connect().catch((error) => {
        throw new Outage('The database', error);
      });
      let lost: Outage | undefined;
      return {
        // The rollback that follows an outage reports its cause, and not that the connection is closed.
        query: (text: string, values: unknown[]) =>
          query(client, text, values).catch((error) => {
            if (error instanceof Outage) lost ??= error;
            throw lost ?? error;
          }),
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}

/** The driver reports a silent or broken connection as a plain `Error`, and a value it cannot send as a `TypeError`. */
function isOutage(error: unknown): error is Error {
  return error instanceof pg.DatabaseError ? outageCodes.test(error.code ?? '') : !(error instanceof TypeError);
}
