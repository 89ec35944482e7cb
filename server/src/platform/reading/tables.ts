import { damagedFile, otherSpreadsheet, strayQuote } from '@coulisses/contract/core/unreadable';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../refusal.ts';
import { decodeText } from './text.ts';
import { isZip, unzip } from './zip.ts';

export interface TableRow {
  /** As the spreadsheet numbers it. */
  number: number;
  /** Trimmed. A date cell is `YYYY-MM-DD`. */
  cells: string[];
}

export interface Table {
  /** Empty for a CSV file. */
  sheet: string;
  /** Empty, as are the rows, when no row looks like the header. */
  headings: string[];
  rows: TableRow[];
}

/** How much a row looks like the header, such as its number of known headings. Zero means not at all. */
export type HeaderScore = (cells: string[]) => number;

const separators = [';', ',', '\t', '|'];
const rowsAboveHeader = 30;
const compoundFileSignature = 'd0cf11e0';

/** Each sheet of an xlsx file, or the one table of a CSV file, without its empty rows and what stands above its header. */
export async function readTables(bytes: Uint8Array, score: HeaderScore, charset?: string): Promise<Table[]> {
  if (isZip(bytes)) return (await sheetsOf(bytes)).map(({ sheet, grid }) => ({ sheet, ...belowHeader(grid, score) }));
  if (Buffer.from(bytes.subarray(0, 4)).toString('hex') === compoundFileSignature) throw new Refusal(otherSpreadsheet);
  return [readCsv(decodeText(bytes, charset), score)];
}

/** The separator is the one that gives the best header: a title above it would mislead a count. */
function readCsv(text: string, score: HeaderScore): Table {
  const lines = text.replace(/\r+\n|\r/g, '\n');
  const parse = (delimiter: string, preview = 0) => Papa.parse<string[]>(lines, { delimiter, newline: '\n', preview });
  const scores = separators.map((separator) =>
    Math.max(0, ...filledRows(parse(separator, 200).data).map(({ cells }) => score(cells))),
  );
  const { data, errors } = parse(separators[scores.indexOf(Math.max(...scores))] ?? ',');
  const table = belowHeader(data, score);
  // A stray quote swallows the rows after it.
  if (errors[0] && table.headings.length > 0)
    throw new Refusal(strayQuote, { values: { row: (errors[0].row ?? 0) + 1 } });
  return { sheet: '', ...table };
}

async function sheetsOf(bytes: Uint8Array): Promise<{ sheet: string; grid: string[][] }[]> {
  const parts = await unzip(bytes, (path) => /\.(xml|rels)$/i.test(path));
  if (!parts['xl/workbook.xml']) throw new Refusal(otherSpreadsheet);
  // The library unpacks without a limit, so it gets only what has been measured.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 }))).catch(() => {
    throw new Refusal(damagedFile);
  });
  return sheets.map(({ sheet, data }) => ({ sheet, grid: data.map((row) => row.map(cellText)) }));
}

function cellText(value: unknown): string {
  if (value instanceof Date && !Number.isNaN(value.getTime())) return value.toISOString().slice(0, 10);
  // As text, a third decimal would read as a group of thousands.
  return String(typeof value === 'number' ? Number(value.toFixed(2)) : (value ?? ''));
}

function filledRows(grid: string[][]): TableRow[] {
  return grid.flatMap((row, at) => {
    const cells = row.map((cell) => cell.trim());
    return cells.some((cell) => cell !== '') ? { number: at + 1, cells } : [];
  });
}

function belowHeader(grid: string[][], score: HeaderScore): Omit<Table, 'sheet'> {
  const rows = filledRows(grid);
  const scores = rows.slice(0, rowsAboveHeader).map(({ cells }) => score(cells));
  const at = scores.indexOf(Math.max(Number.MIN_VALUE, ...scores));
  const headings = rows[at]?.cells;
  if (!headings) return { headings: [], rows: [] };
  const repeatsHeader = ({ cells }: TableRow): boolean =>
    headings.every((heading, column) => cells[column] === heading);
  return { headings, rows: rows.slice(at + 1).filter((row) => !repeatsHeader(row)) };
}
