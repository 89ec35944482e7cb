import { claimDiploma, confirmDiploma, deleteDiploma, listAlumni } from '@coulisses/contract/diplomas';
import { createOrganisation } from '@coulisses/contract/organisations';
import { addCareerEntry } from '@coulisses/contract/profiles';
import { askSchool, courseInput, organisationInput, school } from '../../teams.ts';
import { members } from '../callers.ts';

const newSchoolId = async (admin) =>
  (await admin.call(createOrganisation, { body: { ...organisationInput, ...school } })).id;

const diploma = async ({ admin, owner }) => ({ params: { id: (await askSchool(owner, await newSchoolId(admin))).id } });

export const rows = [
  {
    endpoint: claimDiploma,
    gives: members(404, { owner: 201 }),
    request: async ({ admin, owner }) => ({
      body: {
        careerEntryId: (await owner.call(addCareerEntry, { body: courseInput })).id,
        schoolId: await newSchoolId(admin),
      },
    }),
  },
  { endpoint: confirmDiploma, gives: members(404, { owner: 403, admin: 200 }), request: diploma },
  { endpoint: deleteDiploma, gives: members(404, { owner: 204, admin: 204 }), request: diploma },
  { endpoint: listAlumni, gives: members(200), request: ({ admin }) => ({ params: { id: admin.orgId } }) },
];
