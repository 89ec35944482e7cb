import type { DatabaseSync, SQLInputValue } from 'node:sqlite';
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
import type { Pause } from './give-way.ts';
import { listTest } from './list-test.ts';

class Compiler extends SqliteQueryCompiler {
  /** SQLite plans a statement again at each run if its planner has looked at a bare `?`, as it does for most. */
  protected override getCurrentParameterPlaceholder(): string {
    return '+?';
  }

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

type Statement = (values: SQLInputValue[]) => QueryResult<object>;

function prepare(database: DatabaseSync, sql: string): Statement {
  const statement = database.prepare(sql, { returnArrays: true });
  const names = statement.columns().map(({ name }) => name);
  if (names.length === 0) return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(...values).changes) });

  // The rows that `node:sqlite` makes are hash tables, several times slower to read and copy than objects of one shape.
  // Only a literal makes those quickly.
  const fields = names.map((name, column) => `${JSON.stringify(name)}: cells[${column}]`);
  const toRow = new Function('cells', `return { ${fields} }`) as (cells: unknown) => object;
  return (values) => ({ rows: statement.all(...values).map(toRow) });
}

class Driver extends DummyDriver implements DatabaseConnection {
  readonly #statements: LRUCache<string, Statement>;
  readonly #pause: Pause | undefined;

  constructor(database: DatabaseSync, pause: Pause | undefined) {
    super();
    this.#pause = pause;
    this.#statements = new LRUCache({ max: 1000, memoMethod: (sql) => prepare(database, sql) });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const paused = this.#pause?.();
    if (paused) await paused;
    return this.#statements.memo(sql)(parameters as SQLInputValue[]) as QueryResult<Row>;
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection');
  }
}

/** Kysely's own SQLite driver expects better-sqlite3, and returns no rows from `node:sqlite`. */
export function kyselyOver(database: DatabaseSync, pause?: Pause): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createDriver: () => new Driver(database, pause),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}
