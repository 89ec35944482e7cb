import type { Phrase } from '@coulisses/contract/core/language';
import type { Correction, DateOrder, ImportOutcome } from '@coulisses/contract/imports';
import type { Json } from '../../platform/db/json.ts';
import type { Validators } from '../../platform/fetcher.ts';
import type { ListingsDocument } from './document.ts';
import type { Defaults } from './draft.ts';

/** By the row's index. */
export type Corrections = Partial<Record<number, Correction>>;

export interface PreviewedDocument extends ListingsDocument {
  defaults: Defaults;
  validators: Validators;
}

/** A preview. It is its author's alone, since a file may hold more than they will publish. */
export interface ImportRow {
  id: string;
  orgId: string;
  userId: string;
  url: string | null;
  dateOrder: DateOrder | null;
  outcome: Json<ImportOutcome> | null;
  expiresAt: number;
  corrections: Json<Corrections>;
  document: Json<PreviewedDocument>;
}

export interface Skipped {
  label: Phrase;
  title: string;
  problem: Phrase;
}

export interface SourceRow {
  id: string;
  /** Null for the operator's. */
  orgId: string | null;
  url: string;
  name: string;
  /** Whether its new listings get a public page. */
  isPublic: 0 | 1;
  dateOrder: DateOrder | null;
  validators: Json<Validators>;
  checkedAt: number;
  nextCheckAt: number;
  /** In a row. */
  failures: number;
  defaults: Json<Defaults>;
  lastError: Json<Phrase> | null;
  skipped: Json<Skipped[]>;
}

/** Ties a row of a source, or of a single import, to its opportunity. Several may lead to one. */
export interface ItemRow {
  /** The source or the import. */
  originId: string;
  key: string;
  /** The organisation, or empty for the operator. */
  ownerId: string;
  /** Null when an admin left the row out. */
  opportunityId: string | null;
  fingerprint: string;
  link: string | null;
  /** `listed` while a source carries it; `lapsed` once the opportunity was closed because none does. */
  standing: 'listed' | 'unlisted' | 'lapsed';
  unannounced: 0 | 1;
  correction: Json<Correction>;
  /** Of each part as the source last gave it, to tell what has changed there. */
  digests: Json<Record<string, string>>;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    imports: ImportRow;
    sources: SourceRow;
    gatheredItems: ItemRow;
  }
}
