import { applicationsClosed, apply } from '@coulisses/contract/applications';
import { invalidInput } from '@coulisses/contract/core/problem';
import {
  alreadyPublished,
  createOpportunity,
  deadlinePassed,
  deleteOpportunity,
  getOpportunity,
  listManagedOpportunities,
  listOpportunities,
  neverPublished,
  replaceOpportunity,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import { expect } from 'vitest';
import { idsOf, pagesOf, refusal, times } from '../../../test/answers.ts';
import { cities, opportunityInput, publishOpportunity } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

const listed = async (viewer, query) => idsOf((await viewer.call(listOpportunities, { query })).items);
const setStatus = (admin, params, status) => admin.send(setOpportunityStatus, { params, body: { status } });
const rewrite = (admin, params, changes) =>
  admin.send(replaceOpportunity, { params, body: { ...opportunityInput, ...changes } });
const create = (admin, changes) =>
  admin.send(createOpportunity, { body: { ...opportunityInput, orgId: admin.orgId, ...changes } });

test('an opportunity shows its requirements, dates, pay and entry fee', async ({ world }) => {
  const [admin, member] = await Promise.all([world.admin(), world.member()]);
  const details = {
    requirements: 'Driving licence',
    employmentKind: 'cddu',
    startsOn: '2099-04-01',
    endsOn: '2099-05-01',
    pay: { kind: 'amount', min: 1250, max: 1500, currency: 'CHF', unit: 'hour' },
    entryFee: { amount: 2000, currency: 'EUR' },
  };

  const params = await publishOpportunity(admin, details);

  expect(await member.call(getOpportunity, { params })).toMatchObject({ ...details, applicantCount: null });
  expect((await rewrite(admin, params, { contractType: 'residency', employmentKind: 'cddu' })).body).toMatchObject({
    employmentKind: null,
    entryFee: null,
  });
});

test('each filter keeps only what matches it', async ({ world }) => {
  const [admin, other] = await times(2, () => world.admin());
  await publishOpportunity(admin);
  const filters = [{ field: 'music' }, { tradeId: 'grip' }, { contractType: 'residency' }, { cityId: cities.paris }];

  for (const filter of [...filters, { orgId: other.orgId }]) {
    const { id } = await publishOpportunity(filter.orgId ? other : admin, filter);
    expect.soft(await listed(admin, filter), Object.keys(filter)[0]).toEqual([id]);
  }
  expect(await listed(admin, { field: 'music', tradeId: 'grip' })).toEqual([]);
});

test('text finds an opportunity by its current words, trade, city and organisation', async ({ world }) => {
  const [choir, other] = await Promise.all([world.admin({ organisation: { name: 'Chœur d’Été' } }), world.admin()]);
  await publishOpportunity(other);
  const { id } = await publishOpportunity(choir, { title: 'Old title' });
  await rewrite(choir, { id }, { title: 'Captation', tradeId: 'director-of-photography', cityId: cities.marseille });

  for (const q of ['capta', 'chef-op', 'marseille', "choeur d'ete captation"]) {
    expect.soft(await listed(other, { q }), q).toEqual([id]);
  }
  for (const q of ['old', '%', "'", 'captation zzz']) expect.soft(await listed(other, { q }), q).toEqual([]);
});

test('the list holds only open opportunities, by first publication, and its admins see them all', async ({ world }) => {
  const admin = await world.admin();
  const draft = await publishOpportunity(admin, { status: 'draft' });
  const older = await publishOpportunity(admin);
  await setStatus(admin, older, 'closed');
  expect(await listed(admin)).toEqual([]);
  expect(await pagesOf(admin, listManagedOpportunities, { params: { id: admin.orgId } })).toEqual([
    [older.id, draft.id],
  ]);

  await setStatus(admin, draft, 'open');
  await setStatus(admin, older, 'open');

  expect(await listed(admin)).toEqual([draft.id, older.id]);
});

test('45 opportunities of one instant, and one more after page 1, come as 20, 20 and 5', async ({ world }) => {
  const admin = await world.admin();
  const published = await times(45, () => publishOpportunity(admin));
  await times(25, () => publishOpportunity(admin, { field: 'music' }));

  const query = { field: 'performing-arts' };
  const pages = await pagesOf(admin, listOpportunities, { query }, () => publishOpportunity(admin));

  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat().sort()).toEqual(idsOf(published).sort());
});

test('a Paris deadline of 2027-03-15 accepts 22:59:59Z and refuses 23:00:00Z', async ({ world }) => {
  const [admin, early, late] = await Promise.all([world.admin(), world.member(), world.member()]);
  const { id, deadline } = await publishOpportunity(admin, { cityId: cities.paris, deadline: '2027-03-15' });
  const body = { opportunityId: id, note: '' };
  expect(deadline).toBe('2027-03-15');

  world.travel('2027-03-15T22:59:59Z');
  expect((await early.send(apply, { body })).status).toBe(201);
  expect(await listed(late)).toEqual([id]);

  world.travel('2027-03-15T23:00:00Z');
  expect(await late.send(apply, { body })).toMatchObject(refusal(applicationsClosed));
  expect(await listed(late)).toEqual([]);
  expect((await late.call(getOpportunity, { params: { id } })).acceptsApplications).toBe(false);
});

test('a deadline ends at midnight in its own city, also on the day the clocks change', async ({ world }) => {
  const admin = await world.admin();
  const endOf = async (cityId, deadline) => (await publishOpportunity(admin, { cityId, deadline })).closesAt;
  expect(await endOf(cities.montreal, '2027-03-15')).toBe('2027-03-16T04:00:00.000Z');
  expect(await endOf(cities.paris, '2027-03-28')).toBe('2027-03-28T22:00:00.000Z');
});

test('a past deadline cannot be published, and does not stop a correction', async ({ world }) => {
  const admin = await world.admin();
  const deadline = '2027-01-15';
  const open = await publishOpportunity(admin, { deadline });
  world.travel(day);
  const draft = await publishOpportunity(admin, { deadline, status: 'draft' });

  expect(await create(admin, { deadline })).toMatchObject(refusal(deadlinePassed, 'deadline'));
  expect(await setStatus(admin, draft, 'open')).toMatchObject(refusal(deadlinePassed));
  expect(await rewrite(admin, open, { deadline: '2027-01-14' })).toMatchObject(refusal(deadlinePassed));
  expect((await rewrite(admin, open, { deadline, title: 'Corrected' })).body.title).toBe('Corrected');
});

test('a draft cannot be closed, nor a published opportunity become a draft', async ({ world }) => {
  const admin = await world.admin();
  const [draft, open] = [await publishOpportunity(admin, { status: 'draft' }), await publishOpportunity(admin)];
  expect(await setStatus(admin, draft, 'closed')).toMatchObject(refusal(neverPublished));
  expect(await rewrite(admin, open, { status: 'draft' })).toMatchObject(refusal(alreadyPublished));
});

test('impossible pay and dates are refused beside their field', async ({ world }) => {
  const admin = await world.admin();
  const pay = (changes) => ({ pay: { ...opportunityInput.pay, ...changes } });
  for (const [field, changes] of [
    ['pay', { pay: undefined }],
    ['pay.min', pay({ min: 12.5 })],
    ['pay.max', pay({ max: 100 })],
    ['pay.currency', pay({ currency: 'JPY' })],
    ['deadline', { deadline: '2027-02-30' }],
    ['endsOn', { startsOn: '2099-04-02', endsOn: '2099-04-01' }],
  ]) {
    expect.soft(await create(admin, changes)).toMatchObject(refusal(invalidInput, field));
  }
});

test('an opportunity that no one applied to is deleted outright', async ({ world }) => {
  const admin = await world.admin();
  const params = await publishOpportunity(admin);
  await admin.call(deleteOpportunity, { params });
  expect((await admin.send(getOpportunity, { params })).status).toBe(404);
  expect(await listed(admin)).toEqual([]);
});
