import { setApplicationStatus } from '@coulisses/contract/applications';
import { replaceOpportunity } from '@coulisses/contract/opportunities';
import { applyTo, opportunityInput, publishOpportunity } from '../../cast.ts';

/** One notification that names the person, and one to them whose marker is nowhere else. */
export async function leave({ world, person, marker }) {
  const admin = await world.admin();
  const { id } = await publishOpportunity(admin);
  const application = await applyTo(person, { id });
  const retitle = (title) => admin.call(replaceOpportunity, { params: { id }, body: { ...opportunityInput, title } });
  await retitle(marker('notified'));
  await admin.call(setApplicationStatus, { params: { id: application.id }, body: { status: 'declined' } });
  await retitle(opportunityInput.title);
}
