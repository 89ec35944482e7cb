import type { CareerKind } from '@coulisses/contract/profiles';
import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import type { Reading } from '../../platform/db/database.ts';
import { cityById } from '../cities/gazetteer.ts';
import { loadProfile } from '../profiles/queries.ts';
import { creditsOfPerson } from '../projects/credit-queries.ts';
import { creditType } from './from-json-resume.ts';

/** A person's own profile, in version 1 of jsonresume.org's schema. Undefined for an account that has none. */
export async function jsonResumeOf(read: Reading, userId: string): Promise<object | undefined> {
  const user = await read.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) return undefined;
  const [profile, credits] = await Promise.all([loadProfile(read, user, user), creditsOfPerson(read, user, userId)]);
  const city = cityById(user.cityId, read.language);
  const career = (kind: CareerKind, names: { title: string; employer: string }): object[] =>
    profile.career
      .filter((entry) => entry.kind === kind)
      .map(({ title, employer, description, startYear, endYear }) => ({
        [names.employer]: employer,
        [names.title]: title,
        startDate: String(startYear),
        endDate: endYear?.toString(),
        summary: description || undefined,
      }));
  const project = (name: string, role: string, year: number): object => ({
    name,
    roles: [role],
    endDate: String(year),
  });
  return {
    basics: {
      name: profile.displayName,
      label: tradeLabel(profile.tradeId, read.language, profile.tradeForm),
      summary: profile.bio,
      location: city && { city: city.name, region: city.region, countryCode: city.countryCode },
      profiles: profile.links.map(({ label, url }) => ({ network: label || undefined, url })),
    },
    work: career('work', { title: 'position', employer: 'name' }),
    education: career('education', { title: 'studyType', employer: 'institution' }),
    skills: profile.skills.map((name) => ({ name })),
    projects: [
      ...profile.works.map(({ title, role, year, description, link }) => ({
        ...project(title, role, year),
        description: description || undefined,
        url: link ?? undefined,
      })),
      ...credits
        .filter(({ status }) => agreedStatuses.some((agreed) => agreed === status))
        .map(({ title, role, year }) => ({ ...project(title, role, year), type: creditType })),
    ],
    meta: { version: 'v1.0.0' },
  };
}
