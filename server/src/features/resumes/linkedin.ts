import { rowOverflows } from '@coulisses/contract/core/unreadable';
import { missingColumn } from '@coulisses/contract/resumes';
import { fold } from '@coulisses/contract/rules/fold';
import { readTables, type Table } from '../../platform/reading/tables.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Draft } from './drafts.ts';

/** LinkedIn's headings, folded, and those of someone who put them into French. */
const headings = {
  company: ['company name', 'nom de l entreprise', 'entreprise', 'employeur'],
  title: ['title', 'titre', 'poste'],
  role: ['role'],
  description: ['description', 'notes'],
  start: ['started on', 'start date', 'published on', 'date de debut', 'debut'],
  end: ['finished on', 'end date', 'date de fin', 'fin'],
  school: ['school name', 'nom de l ecole', 'ecole', 'etablissement'],
  degree: ['degree name', 'diplome'],
  name: ['name', 'nom'],
  authority: ['authority'],
  publisher: ['publisher'],
  proficiency: ['proficiency'],
  url: ['url'],
  summary: ['summary'],
  websites: ['websites'],
};
type Column = keyof typeof headings;

const columns = new Map(
  Object.entries(headings).flatMap(([column, names]) =>
    names.map((name) => [name.replaceAll(' ', ''), column as Column]),
  ),
);
const longestHeading = 100;
const columnOf = (heading: string): Column | undefined =>
  heading.length > longestHeading ? undefined : columns.get(fold(heading).replaceAll(' ', ''));

type Cell = (column: Column) => string;

const dated = (cell: Cell) => ({ description: cell('description'), start: cell('start'), end: cell('end') });

const job = (cell: Cell): Draft => ({
  section: 'career',
  kind: 'work',
  ...dated(cell),
  title: cell('title') || cell('role'),
  employer: cell('company'),
});

const course = (cell: Cell): Draft => ({
  section: 'career',
  kind: 'education',
  ...dated(cell),
  title: cell('degree'),
  employer: cell('school'),
});

// Its “Finished On” is when it expires.
const certificate = (cell: Cell): Draft => ({
  section: 'career',
  kind: 'education',
  ...dated(cell),
  end: cell('start'),
  title: cell('name'),
  employer: cell('authority'),
});

const work = (cell: Cell): Draft => ({
  section: 'works',
  ...dated(cell),
  title: cell('title') || cell('name'),
  role: cell('role'),
  link: cell('url'),
  isPublication: cell('title') === '',
});

const skill = (cell: Cell): Draft => ({ section: 'skills', name: cell('name') });

/** Sites come as `[PORTFOLIO:https://a.example,BLOG:b.example]`. */
function profile(cell: Cell): Draft[] {
  const sites = cell('websites').split(/[[\]]|,\s*(?=[A-Z_]+:|https?:|\[)/);
  const urls = sites.map((site) => site.trim().replace(/^[A-Z_]+:(?!\/\/)/, '')).filter(Boolean);
  return [
    { section: 'bio', text: cell('summary') },
    ...urls.map((url): Draft => ({ section: 'links', label: '', url })),
  ];
}

/** A file is known by its columns, since people rename it. The first kind that fits is taken. */
const kinds: { needs: Column[]; read(cell: Cell): Draft | Draft[] }[] = [
  { needs: ['company', 'title', 'start', 'end'], read: job },
  { needs: ['company', 'role', 'start', 'end'], read: job },
  { needs: ['school', 'start', 'end'], read: course },
  { needs: ['name', 'authority'], read: certificate },
  { needs: ['title', 'url', 'start'], read: work },
  { needs: ['name', 'publisher'], read: work },
  { needs: ['name', 'proficiency'], read: skill },
  { needs: ['summary', 'websites'], read: profile },
  { needs: ['summary'], read: profile },
];

/** Skills.csv has one column, so nothing in its header tells which separator it has. */
const isSkillList = (cells: string[]): boolean => /^(name|nom)$/i.test(cells.filter(Boolean).join());

/** For each kind of file, the columns that it needs and these headings lack. */
function gapsIn(cells: string[]): Column[][] {
  const present = new Set(cells.map(columnOf));
  return kinds.map(({ needs }) => needs.filter((column) => !present.has(column)));
}

const kindOf = (cells: string[]) => kinds[gapsIn(cells).findIndex(({ length }) => length === 0)];

/** The one column that a file of positions or of studies lacks. */
function lackingColumn(cells: string[]): Column | undefined {
  return gapsIn(cells).find(({ length }, at) => length === 1 && (kinds[at]?.needs.length ?? 0) > 2)?.[0];
}

function headerScore(cells: string[]): number {
  if (kindOf(cells) || isSkillList(cells)) return cells.filter(columnOf).length;
  return lackingColumn(cells) ? 0.5 : 0;
}

function draftsIn({ sheet, headings, rows }: Table): Draft[] | undefined {
  const worded = rows.map(({ cells }) => cells).filter((cells) => fold(cells.join()) !== '');
  if (isSkillList(headings)) return worded.map((cells) => skill(() => cells.filter(Boolean).join('; ')));
  const [kind, order] = [kindOf(headings), headings.map(columnOf)];
  if (!kind) return undefined;
  return worded.flatMap((cells): Draft | Draft[] =>
    // Its dates would be read from the wrong cells.
    sheet === '' && cells.slice(headings.length).some(Boolean)
      ? { section: 'leftOut', what: cells.slice(0, 2).join(', '), why: rowOverflows }
      : kind.read((column) => cells[order.indexOf(column)] ?? ''),
  );
}

/** The files of an export that make a profile. Messages, contacts and the rest are never unpacked. */
export const linkedInFile =
  /(^|\/)(profile|positions|education|skills|languages|certifications|projects|publications|volunteering)[\d ()_-]*\.csv$/i;

/** Undefined when no table of the file has LinkedIn's columns. */
export async function linkedInDrafts(bytes: Uint8Array): Promise<Draft[] | undefined> {
  const tables = await readTables(bytes, headerScore);
  const read = tables.map(draftsIn).filter((drafts) => drafts !== undefined);
  if (read.length > 0) return read.flat();
  const lacking = lackingColumn(tables[0]?.headings ?? []);
  if (lacking) throw new Refusal(missingColumn, { values: { column: headings[lacking][0] ?? '' } });
  return undefined;
}
