import { agreeToCredit, proposeCredit } from '@coulisses/contract/credits';
import { claimDiploma } from '@coulisses/contract/diplomas';
import { acceptInvitation, inviteMember } from '@coulisses/contract/memberships';
import { addCareerEntry } from '@coulisses/contract/profiles';
import { createProject } from '@coulisses/contract/projects';
import { cities } from './cast.ts';

export const projectInput = { title: 'Marée basse', status: 'active', field: 'performing-arts' };

export const organisationInput = {
  name: 'Les Films du Quai',
  type: 'production',
  cityId: cities.lyon,
  fields: ['cinema'],
};

export const courseInput = {
  kind: 'education',
  title: 'Diploma in lighting',
  employer: 'École des Cintres',
  startYear: 2016,
  endYear: 2019,
};

export const school = { name: 'École des Cintres', type: 'school' };

/** The person's own project, or with `orgId` their organisation's. */
export const startProject = (person, input = {}) => person.call(createProject, { body: { ...projectInput, ...input } });

/** An invitation, or a claim when `by` is the person. */
export const propose = (by, project, person, role = 'Lighting design') =>
  by.call(proposeCredit, { params: { id: project.id }, body: { userId: person.id, role } });

export const agree = (person, { id, role }) => person.call(agreeToCredit, { params: { id }, body: { role } });

/** A credit that both sides have agreed to. */
export const creditOn = async (lead, project, person, role) =>
  agree(person, await propose(lead, project, person, role));

export const invite = (admin, person, role = 'member') =>
  admin.call(inviteMember, { params: { id: admin.orgId }, body: { userId: person.id, role } });

/** Brings a person into the admin's organisation, and gives them back with its `orgId`. */
export async function recruit(admin, person, role) {
  await person.call(acceptInvitation, { params: { id: (await invite(admin, person, role)).id } });
  return { ...person, orgId: admin.orgId };
}

export async function askSchool(person, schoolId, changes = {}) {
  const entry = await person.call(addCareerEntry, { body: { ...courseInput, ...changes } });
  return { ...(await person.call(claimDiploma, { body: { careerEntryId: entry.id, schoolId } })), entryId: entry.id };
}
