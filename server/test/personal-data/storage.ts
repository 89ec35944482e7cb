import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'kysely';

const tableNames = {
  sqlite: sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  postgres: sql`select tablename as name from pg_tables where schemaname = 'public'`,
};

const asText = (value) => (value instanceof Uint8Array ? Buffer.from(value).toString('latin1') : String(value));

/** The content of every table in the schema, by name. */
export async function readTables(world) {
  const { db, engine } = world.services.database.read();
  const contents = {};
  for (const { name } of (await tableNames[engine].execute(db)).rows) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.flatMap(Object.values).map(asText).join('\n');
  }
  return contents;
}

/** The name and bytes of every file in the data folder, by path. Saved mail stands for people's inboxes, and is left out. */
export async function readFiles({ settings: { DATA_DIR } }) {
  const contents = {};
  for (const entry of await readdir(DATA_DIR, { recursive: true, withFileTypes: true })) {
    const path = relative(DATA_DIR, join(entry.parentPath, entry.name));
    // Closing a file drops this process's locks on it, and the index of the log holds only page numbers.
    if (!entry.isFile() || path.startsWith('mail/') || path.endsWith('-shm')) continue;
    contents[path] = `${path}\n${await readFile(join(DATA_DIR, path), 'latin1')}`;
  }
  return contents;
}

/** Each `{ label, place }` where a needle, given by label, is found in any letter case. */
export function findings(contents, needles) {
  return Object.entries(contents).flatMap(([place, content]) => {
    const haystack = content.toLowerCase();
    const found = Object.entries(needles).filter(([, needle]) => haystack.includes(needle.toLowerCase()));
    return found.map(([label]) => ({ label, place }));
  });
}
