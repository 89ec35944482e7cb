import { publishOpportunity } from '../../cast.ts';
import { join } from '../../memberships.ts';

const texts = { title: 'offerTitle', description: 'offerDescription', requirements: 'offerRequirements' };

export async function leave({ world, person, marker }) {
  const { orgId } = await world.admin();
  await join(world, orgId, person);
  const written = Object.entries(texts).map(([field, label]) => [field, marker(label)]);
  await publishOpportunity(person, { orgId, ...Object.fromEntries(written) });
}

export const stays = Object.values(texts).map((label) => ({
  label,
  tables: ['opportunities', 'searchEntries', 'searchWords', 'searchText', 'searchText_data'],
  because: 'An opportunity is its organisation’s, and does not record who wrote it.',
  exported: false,
}));
