import { deleteAccount } from '@coulisses/contract/account';
import { getApplication, offerPending, setApplicationStatus, statusMoved } from '@coulisses/contract/applications';
import { getMyAvailability } from '@coulisses/contract/availability';
import { notFound } from '@coulisses/contract/core/problem';
import { daysTaken, getOption, makeOffer } from '@coulisses/contract/hiring';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { expect } from 'vitest';
import { refusal, statusesOf } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { blockBy, book, creditsOf, hold, march, move, newsFor, offer, terms, tryMove } from '../../../test/hiring.ts';
import { creditOn, recruit, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { day } from '../../platform/clock.ts';

async function cast(world) {
  const [admin, person] = await Promise.all([world.admin(), world.member()]);
  const project = await startProject(admin, { orgId: admin.orgId });
  const applies = async (projectId = project.id) => applyTo(person, await publishOpportunity(admin, { projectId }));
  const statusOf = async ({ id }) => (await person.call(getApplication, { params: { id } })).status;
  return { admin, person, project, applies, statusOf };
}

const reason = { reason: 'The tour is off.' };

test('an accepted offer hires, books and credits, and cancelling undoes all three', async ({ world }) => {
  const { admin, person, project, applies, statusOf } = await cast(world);
  const option = await hold(admin, person);

  for (const [canceller, outcome] of [
    [admin, 'declined'],
    [person, 'withdrawn'],
  ]) {
    const application = await applies();
    const hire = await move(person, await offer(admin, application), 'accepted');

    expect(await person.call(getApplication, { params: application })).toMatchObject({
      status: 'hired',
      offerId: hire.id,
    });
    expect(await person.call(getMyAvailability)).toMatchObject({ booked: [march(12, 15)], option: [] });
    expect(await creditsOf(person)).toMatchObject([
      { role: terms.role, status: 'confirmed', project: { id: project.id } },
    ]);
    expect((await newsFor(admin))[0]).toBe('Offer accepted');
    expect(await admin.send(makeOffer, { params: application, body: terms })).toMatchObject(refusal(statusMoved));

    await move(canceller, hire, 'cancelled', reason);
    expect(await statusOf(application)).toBe(outcome);
    expect((await person.call(getMyAvailability)).booked).toEqual([]);
    expect(await creditsOf(person)).toEqual([]);
  }
  expect((await admin.call(getOption, { params: option })).status).toBe('replaced');
});

test('an open offer holds the application, which a lapse frees and a refusal withdraws', async ({ world }) => {
  const { admin, person, applies, statusOf } = await cast(world);
  const params = await applies();
  const body = { role: 'Resident artist', expiresAt: '2027-01-16T00:00:00Z' };

  const twice = await Promise.all([1, 2].map(() => admin.send(makeOffer, { params, body })));
  expect(statusesOf(twice)).toEqual([201, 409]);
  const declining = await admin.send(setApplicationStatus, { params, body: { status: 'declined' } });
  expect(declining).toMatchObject(refusal(offerPending));

  world.travel(day);
  expect(await person.call(getApplication, { params })).toMatchObject({ status: 'shortlisted', offerId: null });
  await move(person, await offer(admin, params), 'refused');
  expect(await statusOf(params)).toBe('withdrawn');
});

test('a block stops an admin’s offers, and leaves those of their colleagues', async ({ world }) => {
  const { admin, person, applies } = await cast(world);
  const colleague = await recruit(admin, await world.member(), 'admin');
  const [first, second] = [await applies(), await applies()];
  const made = await offer(admin, first);

  await blockBy(person, admin);

  expect(await admin.send(makeOffer, { params: second, body: terms })).toMatchObject(refusal(notFound));
  expect(await tryMove(person, made, 'accepted')).toMatchObject(refusal(notFound));
  expect((await person.call(getApplication, { params: first })).offerId).toBeNull();
  expect((await colleague.call(getApplication, { params: first })).offerId).toBe(made.id);

  const hire = await move(person, await offer(colleague, second), 'accepted');
  expect(hire.status).toBe('confirmed');
  expect(await newsFor(admin)).not.toContain('Offer accepted');
});

test('an offer on booked days is accepted only if both fit, and one without dates books none', async ({ world }) => {
  const { admin, person, applies, statusOf } = await cast(world);
  const elsewhere = await book(await world.admin(), person, march(15));
  const [dated, undated] = [await applies(), await applies(null)];
  const clashing = await offer(admin, dated);

  expect(await tryMove(person, clashing, 'accepted')).toMatchObject(refusal(daysTaken));
  await move(person, await offer(admin, undated, { from: null, to: null }), 'accepted');
  expect([await statusOf(dated), await statusOf(undated), await creditsOf(person)]).toEqual([
    'shortlisted',
    'hired',
    [],
  ]);

  expect((await move(person, clashing, 'accepted', { fitsWith: [elsewhere.id] })).status).toBe('confirmed');
});

test('a cancellation withdraws no credit that something else earned', async ({ world }) => {
  const { admin, person, project } = await cast(world);
  const booked = (changes) => book(admin, person, { projectId: project.id, ...changes });
  await creditOn(admin, project, person, 'Rigging');
  const [rigging, spring, summer] = [
    await booked({ role: 'Rigging', ...march(1) }),
    await booked(march(2)),
    await booked(march(3)),
  ];
  const roles = async () => (await creditsOf(person)).map(({ role }) => role).sort();

  await move(admin, rigging, 'cancelled', reason);
  await move(admin, spring, 'cancelled', reason);
  expect(await roles()).toEqual([terms.role, 'Rigging']);
  await move(admin, summer, 'cancelled', reason);
  expect(await roles()).toEqual(['Rigging']);
});

test('a hire confirms no credit on a project that its holder runs, or that the hirer does not', async ({ world }) => {
  const { admin, person, project, applies } = await cast(world);
  const colleague = await recruit(admin, await world.member(), 'admin');

  await book(admin, colleague, { projectId: project.id });
  await move(person, await offer(colleague, await applies((await startProject(admin)).id)), 'accepted');

  expect(await creditsOf(colleague)).toMatchObject([{ status: 'listed' }]);
  expect(await creditsOf(person)).toMatchObject([{ status: 'claimed' }]);
});

test('a departure undoes the hires that it cancels, and leaves those that are over', async ({ world }) => {
  const { admin, person, applies, statusOf } = await cast(world);
  const leaver = await world.member();
  const [over, coming, left] = [
    await applies(),
    await applies(),
    await applyTo(leaver, await publishOpportunity(admin)),
  ];
  await move(person, await offer(admin, over, { from: '2027-01-15', to: '2027-01-15' }), 'accepted');
  await move(person, await offer(admin, coming), 'accepted');
  await move(leaver, await offer(admin, left), 'accepted');
  world.travel(2 * day);

  await leaver.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect((await admin.call(getApplication, { params: left })).status).toBe('withdrawn');

  await admin.call(deleteOrganisation, { params: { id: admin.orgId } });
  expect([await statusOf(over), await statusOf(coming)]).toEqual(['hired', 'declined']);
});
