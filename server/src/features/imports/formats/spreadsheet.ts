import type { Phrase } from '@coulisses/contract/core/language';
import { rowOverflows } from '@coulisses/contract/core/unreadable';
import { noHeader } from '@coulisses/contract/imports';
import { fold } from '@coulisses/contract/rules/fold';
import type { Table, TableRow } from '../../../platform/reading/tables.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { type Entries, type Entry, excerpt, worded } from './entry.ts';
import { meaningOf, type Topic } from './headings.ts';

const phrases = {
  row: { en: 'Row {number}', fr: 'Ligne {number}' },
  sheetRow: { en: '{sheet}, row {number}', fr: '{sheet}, ligne {number}' },
  total: { en: 'This row is a total.', fr: 'Cette ligne est un total.' },
  lone: {
    en: 'This row has only one cell filled, so it looks like a heading or a note.',
    fr: 'Cette ligne n’a qu’une cellule remplie : elle ressemble à un intertitre ou à une note.',
  },
};

/** Each topic's column. A list of trades with no titles serves as both. */
function columnsOf(headings: string[]): Map<Topic, number> {
  const known = headings.flatMap((heading, column) => {
    const meaning = meaningOf(heading);
    return meaning ? { ...meaning, column } : [];
  });
  const columns = new Map(known.sort((a, b) => b.rank - a.rank || b.column - a.column).map((k) => [k.topic, k.column]));
  const title = columns.get('title') ?? columns.get('trade');
  return title === undefined ? new Map() : columns.set('title', title);
}

export function headerScore(cells: string[]): number {
  return new Set(columnsOf(cells).values()).size;
}

export function spreadsheetEntries(tables: Table[]): Entries {
  const read = tables.filter(({ headings }) => headings.length > 0);
  if (read.length === 0) throw new Refusal(noHeader);
  const ignoredColumns = new Set<string>();
  const entries = read.flatMap(({ sheet, headings, rows }) => {
    const columns = columnsOf(headings);
    const used = new Set(columns.values());
    for (const [column, heading] of headings.entries()) {
      if (!used.has(column) && rows.some(({ cells }) => cells[column]))
        ignoredColumns.add(excerpt(heading) || `#${column + 1}`);
    }
    return rows.map(
      (row): Entry => ({
        label: worded(read.length > 1 ? phrases.sheetRow : phrases.row, {
          sheet: excerpt(sheet),
          number: String(row.number),
        }),
        says: Object.fromEntries(
          [...columns].flatMap(([topic, column]) =>
            row.cells[column] ? [[topic, { label: headings[column], text: row.cells[column] }]] : [],
          ),
        ),
        fault: faultOf(row, headings, used.size, sheet === ''),
      }),
    );
  });
  const ignoredSheets = tables.filter((table) => !read.includes(table)).map(({ sheet }) => excerpt(sheet));
  return { entries, ignoredColumns: [...ignoredColumns], ignoredSheets };
}

function faultOf({ cells }: TableRow, headings: string[], columnsRead: number, isCsv: boolean): Phrase | undefined {
  if (isCsv && cells.slice(headings.length).some(Boolean)) return worded(rowOverflows);
  if (/^(sous |sub ?|grand )?tota(l|ux)( general)?$/.test(fold(cells.find(Boolean) ?? '')))
    return worded(phrases.total);
  return columnsRead > 2 && cells.filter(Boolean).length === 1 ? worded(phrases.lone) : undefined;
}
