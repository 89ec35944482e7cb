import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';
import {
  type BinaryOperationNode,
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  type QueryResult,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database.ts';
import { listTest } from './list-test.ts';

class Compiler extends SqliteQueryCompiler {
  /** With one writer, a row lock has nothing to do. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const test = listTest(node);
    if (!test) {
      super.visitBinaryOperation(node);
      return;
    }
    this.visitNode(node.leftOperand);
    this.append(` ${test.operator} (select value from json_each(`);
    this.appendValue(JSON.stringify(test.values));
    this.append('))');
  }
}

class Adapter extends SqliteAdapter {
  /** Statements are synchronous, so Kysely need not queue them. */
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

class Driver extends DummyDriver implements DatabaseConnection {
  readonly #statements: LRUCache<string, { statement: StatementSync; returnsRows: boolean }>;

  constructor(database: DatabaseSync) {
    super();
    this.#statements = new LRUCache({
      max: 1000,
      memoMethod(sql) {
        const statement = database.prepare(sql);
        return { statement, returnsRows: statement.columns().length > 0 };
      },
    });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const { statement, returnsRows } = this.#statements.memo(sql);
    const values = parameters as SQLInputValue[];
    if (returnsRows) return { rows: statement.all(...values) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(...values).changes) };
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection');
  }
}

/** Kysely's own SQLite driver expects better-sqlite3, and returns no rows from `node:sqlite`. */
export function kyselyOver(database: DatabaseSync): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createDriver: () => new Driver(database),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}
