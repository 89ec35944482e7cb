import { setApplicationStatus } from '@coulisses/contract/applications';
import { replaceOpportunity } from '@coulisses/contract/opportunities';
import { applyTo, opportunityInput, publishOpportunity } from '../../cast.ts';
import { carryPhone, choose } from '../../phones.ts';

/** One notification that names the person, and one to them whose marker is nowhere else. */
export async function leave(scene) {
  const { world, person, marker } = scene;
  const admin = await world.admin();
  const { id } = await publishOpportunity(admin);
  const application = await applyTo(person, { id });
  const retitle = (title) => admin.call(replaceOpportunity, { params: { id }, body: { ...opportunityInput, title } });
  await retitle(marker('notified'));
  await admin.call(setApplicationStatus, { params: { id: application.id }, body: { status: 'declined' } });
  await retitle(opportunityInput.title);
  await carryPhone(admin);
  scene.pushingAdmin = admin;
  await choose(person, { followedFields: ['cinema'] });
  await carryPhone(person, `ExponentPushToken[${marker('pushToken')}]`);
}

/** Two pushes still queued: one that names the person, and one for their phone. */
export async function leaveLast({ person, pushingAdmin: admin }) {
  const application = await applyTo(person, await publishOpportunity(admin));
  await admin.call(setApplicationStatus, { params: { id: application.id }, body: { status: 'shortlisted' } });
}

export const stays = [
  { label: 'offerTitle', tables: ['notifications'], because: 'The organisation announced it, and it names no one.' },
];

export const impersonal = {
  announcements: 'It marks how far an announcement has got, for the seconds that it takes.',
  pushRecipients: 'It pairs a push with a device, and goes with either.',
  pushReceipts: 'It holds the push service’s ids, and goes with its device.',
};
