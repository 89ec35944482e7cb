import { preview } from '../../imports.ts';
import { join } from '../../memberships.ts';

export async function leave({ world, person, marker }) {
  const { orgId } = await world.admin();
  await join(world, orgId, person);
  const table = `Titre;Description\n${marker('importTitle')};${marker('importDescription')}`;
  await preview({ ...person, orgId }, table, `${marker('importName')}.csv`);
}

export const impersonal = {
  sources: 'A source is its organisation’s or the operator’s, and does not record who added it.',
  gatheredItems: 'It holds only ids and hashes of an owner’s listings.',
};
