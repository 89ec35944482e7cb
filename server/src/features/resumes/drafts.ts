import type { Phrase } from '@coulisses/contract/core/language';
import type { CareerKind } from '@coulisses/contract/profiles';

interface Dated {
  title: string;
  description: string;
  start: string;
  end: string;
}

/** An entry as its file words it, before any check. */
export type Draft =
  | (Dated & { section: 'career'; kind: CareerKind; employer: string })
  | (Dated & { section: 'works'; role: string; link: string; isPublication?: boolean })
  | { section: 'skills'; name: string }
  | { section: 'links'; label: string; url: string }
  | { section: 'bio'; text: string }
  | { section: 'leftOut'; what: string; why: Phrase };
