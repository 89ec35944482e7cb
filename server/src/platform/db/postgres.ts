import { type BinaryOperationNode, Kysely, PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import pg from 'pg';
import type { Connection, Db } from './database.ts';
import { listTest } from './list-test.ts';
import { postgresBus } from './postgres-bus.ts';
import { openPool } from './postgres-pool.ts';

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

export function connectPostgres(connectionString: string): Connection {
  const pool = openPool({ connectionString });
  const db: Db = new Kysely({ dialect: new Dialect({ pool }) });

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
    openBus: (receive) => postgresBus(db, pool.options, receive),
    limitWaits: pool.limitWaits,
    scrub: async () => undefined,
    close: () => db.destroy(),
  };
}
