import { confirmDiploma } from '@coulisses/contract/diplomas';
import { removeMember } from '@coulisses/contract/memberships';
import { createOrganisation } from '@coulisses/contract/organisations';
import { askSchool, invite, organisationInput, recruit, school } from '../../teams.ts';

export async function leave({ world, person, marker }) {
  const [head, successor, pupil] = await Promise.all([
    world.admin({ organisation: school }),
    world.member(),
    world.member(),
  ]);
  await invite(head, person);
  await askSchool(person, head.orgId, { title: marker('claimedDiploma') });
  const { id } = await askSchool(person, head.orgId, { title: marker('confirmedDiploma') });
  await head.call(confirmDiploma, { params: { id } });

  // As its founder, the person is its contact, has invited people and has confirmed a diploma.
  const body = { ...organisationInput, ...school, name: marker('foundedOrganisation') };
  const founder = { ...person, orgId: (await person.call(createOrganisation, { body })).id };
  await recruit(founder, successor, 'admin');
  await recruit(founder, head);
  await founder.call(removeMember, { params: { id: founder.orgId, userId: head.id } });
  await invite(founder, pupil);
  await founder.call(confirmDiploma, { params: { id: (await askSchool(pupil, founder.orgId)).id } });
}

export const stays = [
  {
    label: 'foundedOrganisation',
    tables: ['organisations', 'notifications', 'searchEntries', 'searchWords', 'searchText', 'searchText_data'],
    because: 'An organisation outlives an admin who is not its last.',
  },
];
