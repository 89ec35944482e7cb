import type { Phrase } from '@coulisses/contract/core/language';
import { webAddress } from '@coulisses/contract/core/values';
import { type DateOrder, maxImportRows, noListings, tooManyRows } from '@coulisses/contract/imports';
import { fold } from '@coulisses/contract/rules/fold';
import { Refusal } from '../../platform/refusal.ts';
import { digest } from './digest.ts';
import { type Defaults, type Draft, draftOf } from './draft.ts';
import { type Entry, excerpt } from './formats/entry.ts';
import { readEntries } from './formats/read-entries.ts';
import { evidentOrder } from './guess/dates.ts';

export interface DocumentInput {
  bytes: Uint8Array;
  charset?: string;
  /** Where it was fetched. */
  url?: string;
  defaults: Defaults;
  /** Without one, its listings may be any employer's. */
  orgId: string | null;
}

export interface Row extends Draft {
  label: Phrase;
  employer: string | null;
  url: string | null;
  /** Finds it again in a later version of the same document. */
  key: string;
  /** Finds the same job in another document, as does `link`. */
  fingerprint: string;
  link: string | null;
}

export interface ListingsDocument {
  name: string;
  rows: Row[];
  evidentOrder: DateOrder | null;
  ignoredColumns: string[];
  ignoredSheets: string[];
}

export async function understandDocument(input: DocumentInput): Promise<ListingsDocument> {
  const { name, entries, ignoredColumns = [], ignoredSheets = [] } = await readEntries(input.bytes, input.charset);
  if (entries.length === 0) throw new Refusal(noListings);
  if (entries.length > maxImportRows) throw new Refusal(tooManyRows, { values: { limit: maxImportRows } });
  const rows = tellApart(entries.map((entry) => rowOf(entry, input)));
  return {
    name: excerpt(name ?? '') || (input.url ? new URL(input.url).hostname.replace(/^www\./, '') : ''),
    rows,
    evidentOrder: evidentOrder(rows.flatMap(({ dates }) => Object.values(dates).filter(Boolean))),
    ignoredColumns: ignoredColumns.slice(0, 50),
    ignoredSheets: ignoredSheets.slice(0, 50),
  };
}

function rowOf(entry: Entry, { defaults, url: base, orgId }: DocumentInput): Row {
  const draft = draftOf(entry, defaults, orgId !== null);
  const { title, cityId, description } = draft.content;
  const employer = excerpt(entry.says.employer?.text ?? '', 120) || null;
  const own = addressOf(entry.says.url?.text, base);
  // Two theatres of one city may well seek the same trade, and one school may list them both.
  const whose = orgId ? orgId + fold(employer ?? '') : fold(employer ?? description);
  const where = draft.unknownPlace ?? cityId;
  const fingerprint = digest([fold(title), where, draft.dates.startsOn?.readings, whose || own]);
  return {
    ...draft,
    label: entry.label,
    employer,
    url: own ?? (entry.isPage && base ? base : null),
    key: entry.id ? digest(entry.id) : fingerprint,
    fingerprint,
    link: own && digest(withoutTracking(own)),
  };
}

function addressOf(written: string | undefined, base: string | undefined): string | null {
  if (!written || written.length > 2000) return null;
  const isRelative = base && !/^([a-z]+:|www\.)/i.test(written);
  return webAddress.safeParse(isRelative ? URL.parse(written, base)?.href : written).data ?? null;
}

function withoutTracking(address: string): string[] {
  const { host, pathname, searchParams, hash: fragment } = new URL(address);
  const kept = [...searchParams].filter(([name]) => !/^(utm_|fbclid$|gclid$)/.test(name));
  return [host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), ...kept.flat(), fragment];
}

/** Rows that share a key are numbered, an exact repeat is named as one, and a link that several share identifies none. */
function tellApart(rows: Row[]): Row[] {
  const byKey = Map.groupBy(rows, ({ key }) => key);
  const byLink = Map.groupBy(rows, ({ link }) => link);
  const firsts = new Map<string, Row>();
  return rows.map((row) => {
    const whole = digest([row.content, row.dates, row.employer, row.url]);
    const first = firsts.get(whole);
    if (!first) firsts.set(whole, row);
    const repeats = first && {
      en: `This repeats another: ${first.label.en}.`,
      fr: `Doublon\u00a0: ${first.label.fr}.`,
    };
    return {
      ...row,
      key: `${row.key}.${byKey.get(row.key)?.indexOf(row)}`,
      link: byLink.get(row.link)?.length === 1 ? row.link : null,
      fault: row.fault ?? repeats,
    };
  });
}
