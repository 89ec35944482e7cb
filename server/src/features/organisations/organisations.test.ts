import { getMe } from '@coulisses/contract/account';
import { unknownCity } from '@coulisses/contract/cities';
import { createOpportunity, listManagedOpportunities } from '@coulisses/contract/opportunities';
import {
  contactNotAdmin,
  createOrganisation,
  getOrganisation,
  replaceOrganisation,
} from '@coulisses/contract/organisations';
import { getPortfolio, setPortfolio } from '@coulisses/contract/portfolios';
import { getProfile } from '@coulisses/contract/profiles';
import { searchOrganisations } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, refusal, times } from '../../../test/answers.ts';
import { cities, opportunityInput, uploadImage } from '../../../test/cast.ts';
import { join, leave } from '../../../test/memberships.ts';
import { decide, newModerator, sanction } from '../../../test/moderation.ts';
import { organisationInput, recruit, school } from '../../../test/teams.ts';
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

test('a person creates organisations at any time, and belongs to several', async ({ world }) => {
  const [person, other] = await times(2, () => world.admin());
  world.travel(1000);
  const created = await person.call(createOrganisation, { body: organisationInput });
  world.travel(1000);
  await recruit(other, person);

  expect(created).toMatchObject({ viewerRole: 'admin', contactId: person.id });
  expect(idsOf((await person.call(getMe)).organisations)).toEqual([person.orgId, created.id, other.orgId]);
});

test('an admin edits the page, logo, city, fields and contact, and search follows', async ({ world }) => {
  const admin = await world.admin();
  const [colleague, member] = [
    await recruit(admin, await world.member(), 'admin'),
    await recruit(admin, await world.member()),
  ];
  const body = { ...organisationInput, ...school, cityId: cities.paris, logoId: (await uploadImage(admin)).id };
  const edit = (by, changes) =>
    by.send(replaceOrganisation, { params: { id: admin.orgId }, body: { ...body, ...changes } });
  const found = async (query) => idsOf((await member.call(searchOrganisations, { query })).items);

  expect(await edit(admin, { contactId: member.id })).toMatchObject(refusal(contactNotAdmin, 'contactId'));
  expect(await edit(admin, { cityId: 'nowhere' })).toMatchObject(refusal(unknownCity, 'cityId'));
  await edit(admin, { contactId: colleague.id });

  expect((await edit(colleague, {})).body).toMatchObject({
    logoId: body.logoId,
    city: { name: 'Paris' },
    contactId: colleague.id,
  });
  expect(await found({ q: 'cintres', field: 'cinema', cityId: cities.paris, type: 'school' })).toEqual([admin.orgId]);
  expect([await found({ q: 'passage' }), await found({ type: 'company' })]).toEqual([[], []]);
});

test('a removed organisation cannot be rewritten, so a reversal brings back what was judged', async ({ world }) => {
  const [admin, moderator] = await Promise.all([world.admin(), newModerator(world)]);
  const params = { id: admin.orgId };
  const before = await admin.call(getOrganisation, { params });
  const removal = await sanction(world, moderator, 'organisation', params);

  expect((await admin.send(replaceOrganisation, { params, body: organisationInput })).status).toBe(404);
  expect((await admin.send(setPortfolio, { params, body: { name: 'passage', isPublic: true } })).status).toBe(404);

  await decide(moderator, removal, 'restore');
  expect(await admin.call(getPortfolio, { params })).toMatchObject({ isPublic: false });
  expect(await admin.call(getOrganisation, { params })).toEqual(before);
});
