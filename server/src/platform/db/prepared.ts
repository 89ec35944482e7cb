import type { Compilable, CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { Db, Engine, Reading } from './database.ts';

/** No stored text begins with NUL, so this cannot be mistaken for a constant of the query. */
const markerOf = (name: string): string => `\0${name}`;

export type Prepared<Values, Row> = (read: Reading, values: Values) => Promise<Row[]>;

interface Compiled<Values, Row> {
  query: CompiledQuery<Row>;
  parameters: ((values: Values) => unknown)[];
}

/** A tree, reached by the names of the values that are given. */
interface Variants<Values, Row> {
  compiled?: Compiled<Values, Row>;
  next: Map<string, Variants<Values, Row>>;
}

/**
 * A query that is built once, for paths where building it would cost more than running it.
 *
 * `build` is given a marker for each value, which it may place but not look at; a list may only follow `in`.
 * A value that is undefined stays so, and the query is built once for each set of those that are given.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  const queryFor = builtOnce(build);
  return async (read, values) => (await execute(read, queryFor(read, values))).rows;
}

/** Like `prepared`, and says whether a row changed, which costs less than returning it. */
export function preparedChange<Values extends object>(
  build: (db: Db, values: Values) => Compilable,
): (tx: Reading, values: Values) => Promise<boolean> {
  const queryFor = builtOnce(build);
  return async (tx, values) => Boolean((await execute(tx, queryFor(tx, values))).numAffectedRows);
}

const connections = new WeakMap<Db, DatabaseConnection>();

/** A SQLite `Db` has one connection, which is kept: borrowing it from Kysely costs as much as a short query. */
function execute<Row>({ db, engine }: Reading, query: CompiledQuery<Row>): Promise<QueryResult<Row>> {
  return (
    connections.get(db)?.executeQuery<Row>(query) ??
    db.getExecutor().provideConnection((connection) => {
      if (engine === 'sqlite') connections.set(db, connection);
      return connection.executeQuery<Row>(query);
    })
  );
}

function builtOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (read: Reading, values: Values) => CompiledQuery<Row> {
  const variants: Record<Engine, Variants<Values, Row>> = {
    sqlite: { next: new Map() },
    postgres: { next: new Map() },
  };

  function compile(db: Db, values: Values): Compiled<Values, Row> {
    const names = (Object.keys(values) as (keyof Values & string)[]).filter((name) => values[name] !== undefined);
    const markers = names.map((name) => [name, Array.isArray(values[name]) ? [markerOf(name)] : markerOf(name)]);
    const query = build(db, Object.fromEntries(markers)).compile();
    return { query, parameters: query.parameters.map((parameter) => sourceOf(parameter, names)) };
  }

  return ({ db, engine }, values) => {
    let variant = variants[engine];
    for (const name in values) {
      if (values[name] === undefined) continue;
      if (!variant.next.has(name)) variant.next.set(name, { next: new Map() });
      variant = variant.next.get(name) as typeof variant;
    }
    variant.compiled ??= compile(db, values);
    const { sql, query, queryId } = variant.compiled.query;
    const parameters = variant.compiled.parameters.map((source) => source(values));
    return { sql, query, queryId, parameters };
  };
}

/** PostgreSQL is given a list as an array, and SQLite as JSON. */
function sourceOf<Values>(parameter: unknown, names: (keyof Values & string)[]): (values: Values) => unknown {
  for (const name of names) {
    const marker = markerOf(name);
    if ((Array.isArray(parameter) ? parameter[0] : parameter) === marker) return (values) => values[name];
    if (parameter === JSON.stringify([marker])) return (values) => JSON.stringify(values[name]);
  }
  return () => parameter;
}
