import { saveOpportunity, saveSearch } from '@coulisses/contract/saved';
import { createTalentList, putOnList } from '@coulisses/contract/talent-lists';
import { publishOpportunity } from '../../cast.ts';
import { join } from '../../memberships.ts';

export async function leave({ world, person, marker }) {
  const other = await world.admin();
  await person.call(saveOpportunity, { params: await publishOpportunity(other) });
  await person.call(saveSearch, { body: { kind: 'people', query: { q: marker('savedSearch') } } });

  await join(world, other.orgId, person);
  const { id } = await person.call(createTalentList, { body: { orgId: other.orgId, name: marker('talentList') } });
  await person.call(putOnList, { params: { id, userId: other.id }, body: { note: marker('talentNote') } });
  await other.call(putOnList, { params: { id, userId: person.id }, body: { note: 'Has a van.' } });
}

export const stays = Object.entries({ talentList: 'talentLists', talentNote: 'talentListEntries' }).map(
  ([label, table]) => ({
    label,
    tables: [table],
    because: 'A private list is its organisation’s, and does not record who wrote in it.',
    exported: false,
  }),
);
