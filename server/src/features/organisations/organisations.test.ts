import { createOpportunity, listManagedOpportunities } from '@coulisses/contract/opportunities';
import { getOrganisation } from '@coulisses/contract/organisations';
import { getProfile } from '@coulisses/contract/profiles';
import { expect } from 'vitest';
import { cities, opportunityInput } from '../../../test/cast.ts';
import { join, leave } from '../../../test/memberships.ts';
import { test } from '../../../test/world.ts';

test('an organisation takes its founder’s city and fields, and shows on their profile', async ({ world }) => {
  const [admin, other] = await Promise.all([world.admin({ cityId: cities.paris, fields: ['music'] }), world.member()]);
  const params = { id: admin.orgId };

  expect(await other.call(getOrganisation, { params })).toMatchObject({
    description: 'Dance, on tour.',
    city: { name: 'Paris' },
    fields: ['music'],
    viewerRole: null,
  });
  expect((await admin.call(getOrganisation, { params })).viewerRole).toBe('admin');
  expect((await other.call(getProfile, { params: { id: admin.id } })).organisations).toMatchObject([params]);
});

test('admin rights are lost at once, and a plain member has none', async ({ world }) => {
  const [{ orgId }, person] = await Promise.all([world.admin(), world.member()]);
  const attempts = async () => [
    (await person.send(createOpportunity, { body: { ...opportunityInput, orgId } })).status,
    (await person.send(listManagedOpportunities, { params: { id: orgId } })).status,
  ];

  await join(world, orgId, person);
  expect(await attempts()).toEqual([201, 200]);
  await leave(world, orgId, person);
  expect(await attempts()).toEqual([403, 404]);
  await join(world, orgId, person, 'member');
  expect(await attempts()).toEqual([403, 404]);
});
