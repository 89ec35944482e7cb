import { join } from '../../memberships.ts';

export async function leave({ world, person, marker }) {
  const { orgId } = await world.admin({ organisation: { name: marker('joinedOrganisation') } });
  await join(world, orgId, person);
}

export const stays = [
  {
    label: 'joinedOrganisation',
    tables: ['organisations', 'searchEntries', 'searchText', 'searchText_data'],
    because: 'An organisation outlives an admin who is not its last.',
  },
];
