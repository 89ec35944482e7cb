import type { Compilable, CompiledQuery } from 'kysely';
import type { Db, Reading } from './database.ts';

/** No stored text begins with NUL, so this cannot be mistaken for a constant of the query. */
const markerOf = (name: string): string => `\0${name}`;

export type Prepared<Values, Row> = (read: Reading, values: Values) => Promise<Row[]>;

interface Compiled<Values, Row> {
  query: CompiledQuery<Row>;
  parameters: ((values: Values) => unknown)[];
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
  return async (read, values) => (await read.db.executeQuery(queryFor(read, values))).rows;
}

/** Like `prepared`, and says whether a row changed, which costs less than returning it. */
export function preparedChange<Values extends object>(
  build: (db: Db, values: Values) => Compilable,
): (tx: Reading, values: Values) => Promise<boolean> {
  const queryFor = builtOnce(build);
  return async (tx, values) => Boolean((await tx.db.executeQuery(queryFor(tx, values))).numAffectedRows);
}

function builtOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (read: Reading, values: Values) => CompiledQuery<Row> {
  const variants = new Map<string, Compiled<Values, Row>>();

  function compile(db: Db, values: Values, names: (keyof Values & string)[]): Compiled<Values, Row> {
    const markers = names.map((name) => [name, Array.isArray(values[name]) ? [markerOf(name)] : markerOf(name)]);
    const query = build(db, Object.fromEntries(markers)).compile();
    return { query, parameters: query.parameters.map((parameter) => sourceOf(parameter, names)) };
  }

  return ({ db, engine }, values) => {
    const names = (Object.keys(values) as (keyof Values & string)[]).filter((name) => values[name] !== undefined);
    const key = engine + names;
    let variant = variants.get(key);
    if (!variant) {
      variant = compile(db, values, names);
      variants.set(key, variant);
    }
    const { sql, query, queryId } = variant.query;
    const parameters = variant.parameters.map((source) => source(values));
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
