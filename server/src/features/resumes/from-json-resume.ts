import { brokenJson } from '@coulisses/contract/resumes';
import { Refusal } from '../../platform/refusal.ts';
import type { Draft } from './drafts.ts';

/** The `type` of a project that stands for a credit, in our own export. */
export const creditType = 'credit';

const reasons = {
  credit: {
    en: 'A credit is claimed on its project’s page.',
    fr: 'Un crédit se demande sur la page de son projet.',
  },
  noSection: { en: 'A profile has no section for this.', fr: 'Le profil n’a pas de rubrique pour cela.' },
};

interface Item {
  /** The first of these keys that holds something. */
  text(...keys: string[]): string;
  texts(key: string): string[];
  items(key: string): Item[];
}

// These files are written by hand, so a list may be one value, a year a number, and a key in another case.
const listOf = (value: unknown): unknown[] => [value].flat().filter((item) => item !== null && item !== undefined);
const plainKey = (key: string): string => key.toLowerCase().replace(/[ _-]/g, '');

function itemOf(value: unknown): Item {
  const entries = Object.entries(typeof value === 'object' ? (value ?? {}) : { name: value });
  const fields = new Map(entries.map(([key, field]) => [plainKey(key), field]));
  const texts = (key: string): string[] =>
    listOf(fields.get(plainKey(key)))
      .map((item) => (typeof item === 'object' ? '' : String(item).trim()))
      .filter(Boolean);
  return {
    texts,
    text: (...keys) => keys.map((key) => texts(key).join(', ')).find(Boolean) ?? '',
    items: (key) => listOf(fields.get(plainKey(key))).map(itemOf),
  };
}

const dated = (item: Item, ...summaryKeys: string[]) => ({
  description: [item.text(...summaryKeys), ...item.texts('highlights').map((line) => `• ${line}`)].join('\n'),
  start: item.text('startDate', 'releaseDate', 'date'),
  end: item.text('endDate', 'date'),
});

// `company` and `website` are the names that the schema had before its version 1.
const job = (item: Item): Draft => ({
  section: 'career',
  kind: 'work',
  ...dated(item, 'summary'),
  title: item.text('position'),
  employer: item.text('name', 'company', 'organization'),
});

const course = (item: Item): Draft => ({
  section: 'career',
  kind: 'education',
  ...dated(item, 'summary'),
  title: [item.text('studyType', 'name'), item.text('area')].filter(Boolean).join(', '),
  employer: item.text('institution', 'issuer'),
});

function work(item: Item, isPublication = false): Draft {
  const title = item.text('name');
  if (item.text('type') === creditType) return { section: 'leftOut', what: title, why: reasons.credit };
  const details = { role: item.text('roles'), link: item.text('url', 'website') };
  return { section: 'works', title, isPublication, ...details, ...dated(item, 'description', 'summary') };
}

const skills = (item: Item): Draft[] =>
  [item.text('name', 'language'), ...item.texts('keywords')].map((name) => ({ section: 'skills', name }));

const link = (item: Item): Draft => ({
  section: 'links',
  label: item.text('network'),
  url: item.text('url', 'website'),
});

function basics(item: Item): Draft[] {
  const site = item.text('url', 'website') ? [item] : [];
  return [{ section: 'bio', text: item.text('summary') }, ...[...site, ...item.items('profiles')].map(link)];
}

const unplaced = (item: Item): Draft => ({
  section: 'leftOut',
  what: item.text('title', 'name'),
  why: reasons.noSection,
});

const sections: Record<string, (item: Item) => Draft | Draft[]> = {
  basics,
  work: job,
  volunteer: job,
  education: course,
  certificates: course,
  projects: work,
  publications: (item) => work(item, true),
  skills,
  languages: skills,
  awards: unplaced,
  interests: unplaced,
  references: unplaced,
};

/** Undefined when the JSON has no section of a JSON Resume. */
export function jsonResumeDrafts(text: string): Draft[] | undefined {
  const resume = itemOf(parse(text));
  const drafts = Object.entries(sections).flatMap(([key, read]) => resume.items(key).flatMap((item) => read(item)));
  return drafts.length > 0 ? drafts : undefined;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(brokenJson, { values: { reason: (error as SyntaxError).message } });
  }
}
