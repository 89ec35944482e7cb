import { type Language, type Phrase, translate } from '@coulisses/contract/core/language';
import { issueMessages } from '@coulisses/contract/core/problem';
import { type ResumeEntries, type ResumePreview, type ResumeSection, resumeEntries } from '@coulisses/contract/resumes';
import { normaliseText } from '@coulisses/contract/rules/text-length';
import type { Draft } from './drafts.ts';
import { yearIn } from './years.ts';

export interface Reader {
  language: Language;
  thisYear: number;
  /** The person's own, as the role in a work that names none. */
  trade: string;
}

export interface Resume extends ResumeEntries, Pick<ResumePreview, 'bio' | 'leftOut'> {}

const phrases = {
  studies: { en: 'Studies', fr: 'Études' },
  writing: { en: 'Writing', fr: 'Écriture' },
  unnamed: { en: 'An entry with no name', fr: 'Une ligne sans intitulé' },
  undated: { en: 'It has no date.', fr: 'Aucune date n’est indiquée.' },
  badDate: { en: 'The year of “{date}” is unclear.', fr: 'L’année de « {date} » est incertaine.' },
  fault: { en: '{field}: {message}', fr: '{field} : {message}' },
  partOf: { en: '{field} of “{entry}”', fr: '{field} de « {entry} »' },
};

const years = { en: 'Year', fr: 'Année' };
const link = { en: 'Link', fr: 'Lien' };
const fieldNames: Record<string, Phrase> = {
  startYear: years,
  endYear: years,
  year: years,
  link,
  url: link,
  title: { en: 'Title', fr: 'Intitulé' },
  employer: { en: 'Employer or school', fr: 'Employeur ou école' },
  description: { en: 'Description', fr: 'Description' },
  role: { en: 'Role', fr: 'Rôle' },
  name: { en: 'Skill', fr: 'Compétence' },
  label: { en: 'Name', fr: 'Nom' },
};

/** An entry is still worth having without these. */
const dispensable = ['description', 'link', 'label'];

const excerpt = (text: string): string => (text.length > 120 ? `${text.slice(0, 119).toWellFormed()}…` : text);

/** Holds each draft to the rules of the profile's own editors. What fails is listed with its reason. */
export function checkDrafts(drafts: Draft[], { language, thisYear, trade }: Reader): Resume {
  const resume: Resume = { career: [], works: [], skills: [], links: [], bio: '', leftOut: [] };
  const say = (phrase: Phrase, values?: Record<string, string>): string => translate(phrase, language, values);
  const leaveOut = (what: string, why: string): void =>
    void resume.leftOut.push({ what: excerpt(what) || say(phrases.unnamed), why });

  function admit(section: ResumeSection, name: string, entry: object): void {
    const { data, error } = resumeEntries[section].safeParse(entry, { error: issueMessages(language) });
    const issue = error?.issues.find(({ path }) => !dispensable.includes(String(path[0]))) ?? error?.issues[0];
    const key = String(issue?.path[0]);
    const field = say(fieldNames[key] ?? phrases.unnamed);
    if (!issue) (resume[section] as unknown[]).push(data);
    else if (dispensable.includes(key)) {
      leaveOut(say(phrases.partOf, { field, entry: excerpt(name) }), issue.message);
      admit(section, name, { ...entry, [key]: undefined });
    } else leaveOut(name, say(phrases.fault, { field, message: issue.message }));
  }

  function admitDated(draft: Extract<Draft, { start: string }>): void {
    const name = [draft.title, draft.section === 'career' && draft.employer].filter(Boolean).join(', ');
    const [start, end] = [yearIn(draft.start, thisYear), yearIn(draft.end, thisYear)];
    if (start === undefined || end === undefined) {
      leaveOut(name, say(phrases.badDate, { date: excerpt(start === undefined ? draft.start : draft.end) }));
    } else if (start === null && end === null) {
      leaveOut(name, say(phrases.undated));
    } else if (draft.section === 'works') {
      const role = draft.role || (draft.isPublication ? say(phrases.writing) : trade);
      admit('works', name, { ...draft, year: end ?? start, role, link: draft.link || null });
    } else {
      const title = draft.title || (draft.kind === 'education' ? say(phrases.studies) : '');
      admit('career', name, { ...draft, title, startYear: start ?? end, endYear: end });
    }
  }

  for (const draft of drafts) {
    if (draft.section === 'bio') resume.bio ||= normaliseText(draft.text);
    else if (draft.section === 'leftOut') leaveOut(draft.what, say(draft.why));
    else if (draft.section === 'links') admit('links', draft.url || draft.label, draft);
    else if (draft.section !== 'skills') admitDated(draft);
    else if (draft.name) admit('skills', draft.name, draft);
  }
  return resume;
}
