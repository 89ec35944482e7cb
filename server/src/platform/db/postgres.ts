import {
  type BinaryOperationNode,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Connection, Db } from './database.ts';
import { listTest } from './list-test.ts';
import { postgresBus } from './postgres-bus.ts';

const maxPreparedStatements = 1000;
const deadlockDetected = '40P01';
const triesPerTransaction = 3;

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const test = listTest(node);
    if (!test) {
      super.visitBinaryOperation(node);
      return;
    }
    this.visitNode(node.leftOperand);
    this.append(test.operator === 'in' ? ' = any(' : ' <> all(');
    this.appendValue(test.values);
    this.append(')');
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}

/** Names each statement, which makes the driver prepare it once per connection. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < maxPreparedStatements) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}

/** Otherwise the driver gives these as strings. */
export const numericTypes: pg.TypeOverrides = new pg.TypeOverrides();
numericTypes.setTypeParser(pg.types.builtins.INT8, Number);
numericTypes.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connectPostgres(connectionString: string): Connection {
  const pool = new pg.Pool({ connectionString, types: numericTypes, max: 16, connectionTimeoutMillis: 8000 });
  // A lost connection fails its query and leaves the pool; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db: Db = new Kysely({ dialect: new Dialect({ pool: preparing(pool) }) });

  async function transact<Result>(work: (db: Db) => Promise<Result>, tries: number): Promise<Result> {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (tries > 1 && error instanceof pg.DatabaseError && error.code === deadlockDetected) {
        return transact(work, tries - 1);
      }
      throw error;
    }
  }

  return {
    engine: 'postgres',
    reader: db,
    transact: (work) => transact(work, triesPerTransaction),
    openBus: (receive) => postgresBus(pool, receive),
    scrub: async () => undefined,
    close: () => db.destroy(),
  };
}
