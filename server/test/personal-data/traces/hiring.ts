import { answerApplicants, setPrivateNote } from '@coulisses/contract/applications';
import { startCalendarSubscription } from '@coulisses/contract/hiring';
import { applyTo, publishOpportunity } from '../../cast.ts';
import { ask, book, hold, march, move, offer, setAvailability } from '../../hiring.ts';
import { recruit, startProject } from '../../teams.ts';

export async function leave({ world, person, marker }) {
  const [admin, crew] = await Promise.all([world.admin(), world.member()]);
  await setAvailability(person, { busy: [march(1, 3)] });
  await person.call(startCalendarSubscription);

  const booking = await book(admin, person, { message: marker('optionMessage') });
  await move(person, await ask(admin, person), 'accepted', { fitsWith: [booking.id] });
  await move(person, await ask(admin, person), 'refused', { reason: marker('optionReason') });

  const opportunity = await publishOpportunity(admin);
  const application = await applyTo(person, opportunity);
  await admin.call(setPrivateNote, { params: application, body: { text: `See ${person.displayName} on Monday` } });
  const body = { to: 'left', status: 'shortlisted', message: marker('answer') };
  await admin.call(answerApplicants, { params: opportunity, body });
  await offer(admin, application, march(20));

  const projectId = (await startProject(person)).id;
  await hold(person, crew, { orgId: null, projectId, role: marker('optionRole') });
  await ask(await recruit(admin, person, 'admin'), crew);
}

export const impersonal = {
  optionFits: 'it pairs the ids of options, and goes with them',
  answerRates: 'it holds a percentage for an organisation',
};
