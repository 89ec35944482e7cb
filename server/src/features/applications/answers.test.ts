import {
  answerApplicants,
  countApplicantsLeft,
  exportApplicants,
  getApplication,
  listApplicants,
  setApplicationStatus,
  setPrivateNote,
} from '@coulisses/contract/applications';
import { getOpportunity, listOpportunities } from '@coulisses/contract/opportunities';
import { getOrganisation } from '@coulisses/contract/organisations';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { idsOf, times } from '../../../test/answers.ts';
import { applyTo, cities, publishOpportunity, uploadDocument } from '../../../test/cast.ts';
import { blockBy, march, newsFor, offer, setAvailability } from '../../../test/hiring.ts';
import { test } from '../../../test/world.ts';

async function applied(world, count, changes) {
  const [admin, people] = await Promise.all([world.admin(), times(count, () => world.member())]);
  const params = await publishOpportunity(admin, changes);
  const applications = await times(count, (n) => applyTo(people[n], params));
  const answer = async (to, status, message) =>
    (await admin.call(answerApplicants, { params, body: { to, status, message } })).answered;
  const seenBy = (n) => people[n].call(getApplication, { params: applications[n] });
  return { admin, people, params, applications, answer, seenBy };
}

test('a bulk answer reaches those chosen, or everyone left, and passes over the rest', async ({ world }) => {
  const { admin, people, params, applications, answer, seenBy } = await applied(world, 5);
  const elsewhere = await applyTo(people[0], await publishOpportunity(await world.admin()));
  await people[2].call(setApplicationStatus, { params: applications[2], body: { status: 'withdrawn' } });
  await offer(admin, applications[3]);
  await blockBy(people[4], admin);

  expect(await answer(idsOf([applications[0], applications[2], elsewhere]), 'shortlisted')).toBe(1);
  expect(await admin.call(countApplicantsLeft, { params })).toEqual({ toReview: 1, shortlisted: 1 });
  expect(await answer('left', 'declined', 'The post is filled.')).toBe(2);
  expect(await answer('left', 'declined')).toBe(0);

  const seen = await times(5, seenBy);
  expect(seen.map(({ status }) => status)).toEqual(['declined', 'declined', 'withdrawn', 'shortlisted', 'sent']);
  expect(seen[1].answer).toBe('The post is filled.');
  expect(await newsFor(people[0])).toEqual(['Application declined', 'You are shortlisted']);
  expect((await people[0].call(getApplication, { params: elsewhere })).status).toBe('sent');
});

test('admins keep private notes, filter by them, and export what they see', async ({ world }) => {
  const { from: startsOn, to: endsOn } = march(20, 25);
  const { admin, people, params, applications, seenBy } = await applied(world, 2, { startsOn, endsOn });
  const mixer = await world.member({ displayName: 'Éloi; "Loup"', tradeId: 'boom-operator', cityId: cities.paris });
  const last = await applyTo(mixer, params, {
    note: '=1+1\nSecond line',
    documentId: (await uploadDocument(mixer)).id,
  });
  await admin.call(setPrivateNote, { params: applications[0], body: { text: 'Ask about rigging.' } });
  await Promise.all([setAvailability(people[0], { busy: [march(25)] }), setAvailability(people[1])]);
  const matching = async (query) => (await admin.call(listApplicants, { params, query })).items;

  expect(await matching({ only: 'noted' })).toMatchObject([
    { id: applications[0].id, privateNote: 'Ask about rigging.' },
  ]);
  expect((await seenBy(0)).privateNote).toBeNull();
  expect(idsOf(await matching({ only: 'free' }))).toEqual([applications[1].id]);
  for (const query of [{ only: 'document' }, { tradeId: 'boom-operator' }, { cityId: cities.paris }]) {
    expect(idsOf(await matching(query))).toEqual([last.id]);
  }

  await blockBy(people[1], admin);
  const { body } = await admin.send(exportApplicants, { params, headers: { 'accept-language': 'fr' } });
  expect(Papa.parse(body.toString(), { delimiter: ';', header: true, skipEmptyLines: true }).data).toMatchObject([
    { Nom: 'Anouk Verdier', Statut: 'À étudier', Envoi: '2027-01-15 11:00', 'Note privée': 'Ask about rigging.' },
    { Nom: 'Éloi; "Loup"', Ville: 'Paris', 'Message de candidature': "'=1+1\nSecond line", Document: 'cv.pdf' },
  ]);
});

test('admins are reminded, the unanswered are told once, and the answer rate shows it', async ({ world }) => {
  const dates = { deadline: '2027-02-01', replyBy: '2027-02-10' };
  const { admin, people, params, applications, answer, seenBy } = await applied(world, 12, dates);
  await publishOpportunity(admin);
  const rate = async () => (await people[0].call(getOpportunity, { params })).answerRate;
  async function reach(instant) {
    world.travel(instant);
    await world.runJobs();
  }
  await people[11].call(setApplicationStatus, { params: applications[11], body: { status: 'withdrawn' } });
  await answer(idsOf(applications.slice(0, 9)), 'declined');
  expect(await rate()).toBeNull();

  await reach('2027-02-08T09:00:00Z');
  await reach('2027-02-10T22:00:00Z');
  expect((await newsFor(admin)).filter((title) => title !== 'New applicant')).toEqual(['Answers are due']);
  expect(await newsFor(people[9])).toEqual([]);

  await reach('2027-02-10T23:00:00Z');
  await reach('2027-02-12T00:00:00Z');
  expect([await newsFor(people[9]), await newsFor(people[11])]).toEqual([['No answer in time'], []]);
  expect(await seenBy(9)).toMatchObject({ status: 'sent', overdue: true });
  expect((await people[0].call(listOpportunities)).items).toMatchObject([{ answerRate: 81 }]);
  expect((await people[0].call(getOrganisation, { params: { id: admin.orgId } })).answerRate).toBe(81);

  await answer('left', 'declined');
  expect([await rate(), (await seenBy(9)).overdue]).toEqual([100, false]);
});

test('a shortlist is no final answer: those left on it are told, a week after joining it at the soonest', async ({
  world,
}) => {
  const dates = { deadline: '2027-02-01', replyBy: '2027-02-10' };
  const { admin, people, params, applications, answer, seenBy } = await applied(world, 10, dates);
  const [early, late, offered] = [0, 1, 2];
  const rate = async () => (await admin.call(getOpportunity, { params })).answerRate;
  const reminders = async () => (await newsFor(admin)).filter((title) => title === 'Answers are due').length;
  const told = async (n) => (await newsFor(people[n])).filter((title) => title.startsWith('No '));
  async function reach(instant) {
    world.travel(instant);
    await world.runJobs();
  }
  await answer(idsOf(applications.slice(3)), 'declined');
  await answer([applications[early].id], 'shortlisted');
  await offer(admin, applications[offered], { expiresAt: '2027-03-01T12:00:00Z', from: null, to: null });
  world.travel('2027-02-08T08:00:00Z');
  await answer([applications[late].id], 'shortlisted');

  await reach('2027-02-08T10:00:00Z');
  expect([await reminders(), await told(early)]).toEqual([1, []]);
  await reach('2027-02-11T00:00:00Z');
  expect(await times(3, told)).toEqual([['No decision in time'], [], []]);
  expect([await seenBy(early), await rate()]).toMatchObject([{ status: 'shortlisted', overdue: true }, 90]);

  await reach('2027-02-13T00:00:00Z');
  expect([await reminders(), await told(late)]).toEqual([2, []]);
  await reach('2027-02-16T00:00:00Z');
  expect(await times(3, told)).toEqual([['No decision in time'], ['No decision in time'], []]);

  await offer(admin, applications[early], { expiresAt: '2027-03-01T12:00:00Z', from: null, to: null });
  await answer('left', 'declined');
  expect([(await seenBy(early)).overdue, await rate()]).toEqual([false, 100]);
});
