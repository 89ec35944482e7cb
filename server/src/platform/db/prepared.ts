import type { Compilable, CompiledQuery } from 'kysely';
import type { Db, Engine, Reading } from './database.ts';

/** No stored text begins with NUL, so this cannot be mistaken for a constant of the query. */
const marker = '\0';

/**
 * A query that is built once, for paths where building it would cost more than running it.
 * `build` is given a marker for each value: it may place them, but not look at them, and none may be a list.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (read: Reading, values: Values) => Promise<Row[]> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return async ({ db, engine }, values) => {
    compiled[engine] ??= build(
      db,
      Object.fromEntries(Object.keys(values).map((name) => [name, marker + name])) as Values,
    ).compile();
    const parameters = compiled[engine].parameters.map((parameter) =>
      typeof parameter === 'string' && parameter.startsWith(marker)
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled[engine], parameters })).rows;
  };
}
