import { block } from '@coulisses/contract/blocks';

export async function leave({ world, person }) {
  const other = await world.member();
  await person.call(block, { params: { id: other.id } });
  await other.call(block, { params: { id: person.id } });
}
