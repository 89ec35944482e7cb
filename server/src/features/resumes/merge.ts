import type { Body } from '@coulisses/contract/core/endpoint';
import { limitReached } from '@coulisses/contract/core/problem';
import type { Profile } from '@coulisses/contract/profiles';
import {
  type importResume,
  type ResumeEntries,
  type ResumePreview,
  type ResumeSection,
  sectionLimits,
} from '@coulisses/contract/resumes';
import { fold } from '@coulisses/contract/rules/fold';
import type { Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import { loadProfile } from '../profiles/queries.ts';
import { changeProfile } from '../profiles/save-profile.ts';
import { addEntries } from '../profiles/sections.ts';
import type { UserRow } from '../profiles/tables.ts';
import type { Resume } from './check-drafts.ts';

type Entry<Section extends ResumeSection> = ResumeEntries[Section][number];

/** Folding alone would make one skill of C, C++ and C#. */
const plain = (text: string): string => fold(text.replace(/[+#]/g, encodeURIComponent)) || text;

/** What makes two entries the same. A job that has ended since the last import is still that job. */
const identities: { [Section in ResumeSection]: (entry: Entry<Section>) => unknown[] } = {
  career: ({ kind, title, employer, startYear }) => [kind, plain(title), plain(employer), startYear],
  works: ({ title, year }) => [plain(title), year],
  skills: ({ name }) => [plain(name)],
  links: ({ url }) => [url.replace(/^https?:\/\/(www\.)?|\/$/g, '').toLowerCase()],
};

const entriesOf = (profile: Profile): ResumeEntries => ({
  ...profile,
  skills: profile.skills.map((name) => ({ name })),
});

/** Each entry once, with whether the profile has it. */
function marked<Section extends ResumeSection>(
  section: Section,
  entries: Entry<Section>[] | undefined,
  profile: Profile,
): { entry: Entry<Section>; known: boolean }[] {
  const identity = (entry: Entry<Section>): string => JSON.stringify(identities[section](entry));
  const had = new Set(entriesOf(profile)[section].map(identity));
  // Two engagements in one year can differ only in what they say, or in when they ended.
  const sameness = (entry: Entry<Section>): string =>
    section === 'career' || section === 'works' ? JSON.stringify(entry) : identity(entry);
  const groups = Map.groupBy(entries ?? [], sameness);
  return [...groups.values()].flatMap(([entry]) => (entry ? { entry, known: had.has(identity(entry)) } : []));
}

const roomIn = (section: ResumeSection, profile: Profile): number => sectionLimits[section] - profile[section].length;

export function compareWithProfile(resume: Resume, profile: Profile): ResumePreview {
  const entries: ResumeEntries = resume;
  const shown = <Section extends ResumeSection>(section: Section) =>
    marked(section, entries[section], profile).map(({ entry, known }) => ({ ...entry, known }));
  const room = (section: ResumeSection): number => roomIn(section, profile);
  return {
    career: shown('career').map((entry) => ({ ...entry, endYear: entry.endYear ?? undefined })),
    works: shown('works'),
    skills: shown('skills'),
    links: shown('links'),
    bio: profile.bio ? '' : resume.bio,
    room: { career: room('career'), works: room('works'), skills: room('skills'), links: room('links') },
    leftOut: resume.leftOut,
  };
}

/** Only adds: nothing on the profile is changed or removed. Says how many things were new. */
export async function mergeIntoProfile(
  tx: Transaction,
  user: UserRow,
  chosen: Body<typeof importResume>,
): Promise<number> {
  const profile = await loadProfile(tx, user, user);
  function fresh<Section extends ResumeSection>(section: Section, given?: Entry<Section>[]): Entry<Section>[] {
    const entries = marked(section, given, profile).flatMap(({ entry, known }) => (known ? [] : [entry]));
    if (entries.length <= roomIn(section, profile)) return entries;
    throw new Refusal(limitReached, { field: section, values: { limit: sectionLimits[section] } });
  }
  const [career, works] = [fresh('career', chosen.career), fresh('works', chosen.works)];
  const [skills, links] = [fresh('skills', chosen.skills), fresh('links', chosen.links)];
  const bio = (!profile.bio && chosen.bio) || undefined;
  await addEntries(tx, user.id, career, works);
  await changeProfile(tx, user, {
    bio,
    skills: [...profile.skills, ...skills.map(({ name }) => name)],
    links: [...profile.links, ...links],
  });
  return career.length + works.length + skills.length + links.length + (bio ? 1 : 0);
}
