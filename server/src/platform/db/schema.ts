import type { Engine } from './database.ts';

/** A column's SQL, on each engine. */
type Column = Record<Engine, string>;

function adding(column: Column, constraint: string): Column {
  return { sqlite: `${column.sqlite} ${constraint}`, postgres: `${column.postgres} ${constraint}` };
}

function quoted(names: string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

/** Compared byte by byte on both engines, so that ids sort alike. */
export const text: Column = { sqlite: 'text not null', postgres: 'text collate "C" not null' };
export const integer: Column = { sqlite: 'integer not null', postgres: 'bigint not null' };
export const primaryId: Column = adding(text, 'primary key');

export function optional({ sqlite, postgres }: Column): Column {
  return { sqlite: sqlite.replace(' not null', ''), postgres: postgres.replace(' not null', '') };
}

export function withDefault(column: Column, literal: string): Column {
  return adding(column, `default ${literal}`);
}

/**
 * Cascade only within one feature: across features, the owner of the rows deletes them itself.
 * It can be deferred so that a restore may load tables in any order.
 */
export function reference(table: string, onDelete: 'no action' | 'cascade' | 'set null' = 'no action'): Column {
  return adding(text, `references "${table}" ("id") on delete ${onDelete} deferrable initially immediate`);
}

interface TableKeys {
  primaryKey?: string[];
  unique?: string[][];
  indexes?: string[][];
}

/** Collects the statements of one migration. */
export class Schema {
  readonly engine: Engine;
  readonly statements: string[] = [];

  constructor(engine: Engine) {
    this.engine = engine;
  }

  table(
    name: string,
    columns: Record<string, Column>,
    { primaryKey, unique = [], indexes = [] }: TableKeys = {},
  ): void {
    const parts = Object.entries(columns).map(([column, type]) => `"${column}" ${type[this.engine]}`);
    if (primaryKey) parts.push(`primary key (${quoted(primaryKey)})`);
    const options = this.engine === 'sqlite' ? ` strict${primaryKey ? ', without rowid' : ''}` : '';
    this.raw(`create table "${name}" (${parts.join(', ')})${options}`);
    for (const key of unique) this.index(name, key, 'unique index');
    for (const key of indexes) this.index(name, key);
  }

  addColumn(table: string, name: string, column: Column): void {
    this.raw(`alter table "${table}" add column "${name}" ${column[this.engine]}`);
  }

  index(table: string, columns: string[], kind: 'index' | 'unique index' = 'index'): void {
    this.raw(`create ${kind} "${[table, ...columns].join('_')}" on "${table}" (${quoted(columns)})`);
  }

  raw(statement: string): void {
    this.statements.push(statement);
  }
}
