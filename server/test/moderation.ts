import { createReport, decideCase, listQueue } from '@coulisses/contract/moderation';
import { addModerator } from '../src/features/moderation/moderators.ts';

export async function nameModerator(world, person) {
  await world.services.database.write((tx) => addModerator(tx, person.id));
  return person;
}

export const newModerator = async (world) => nameModerator(world, await world.member({ displayName: 'Maud Ferrand' }));

export const report = (person, kind, { id }, changes = {}) =>
  person.call(createReport, { body: { kind, id, reason: 'scam', ...changes } });

export const deciding = ({ id }, decision, changes = {}) => ({
  params: { id },
  body: { decision, reason: 'scam', ...changes },
});

export const decide = (moderator, ...decision) => moderator.call(decideCase, deciding(...decision));

export const queueOf = async (moderator) => (await moderator.call(listQueue)).items;

export const caseOf = (world, { id }) =>
  world.services.database
    .read()
    .db.selectFrom('reports')
    .select('caseId as id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/** The moderator reports it and decides at once. Gives the case. */
export async function sanction(world, moderator, kind, subject, decision = 'remove') {
  const filed = await report(moderator, kind, subject, { seq: subject.seq });
  return decide(moderator, await caseOf(world, filed), decision);
}
