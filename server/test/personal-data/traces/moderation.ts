import { appealSanction } from '@coulisses/contract/moderation';
import { publishPost } from '../../feed.ts';
import { caseOf, decide, nameModerator, newModerator, report, sanction } from '../../moderation.ts';

export async function leave({ world, person, marker }) {
  const other = await newModerator(world);
  const removed = await sanction(world, other, 'post', await publishPost(person, { text: marker('removedPost') }));
  await person.call(appealSanction, { params: { id: removed.id }, body: { note: marker('appeal') } });
  await report(other, 'profile', person);

  await nameModerator(world, person);
  const filed = await report(person, 'post', await publishPost(other), { note: marker('reportNote') });
  await decide(person, await caseOf(world, filed), 'remove', { note: marker('decisionNote') });
  // The mail that quotes the note is the author's once it has left.
  await world.runJobs();
}

export const impersonal = {
  removals: 'Only ids. A suspended person’s own goes with their account.',
  filteredWords: 'The operator writes it.',
};
