import { setApplicationStatus } from '@coulisses/contract/applications';
import { deleteOpportunity } from '@coulisses/contract/opportunities';
import { applyTo, publishOpportunity } from '../../cast.ts';

export async function leave({ world, person, marker, cv }) {
  const admin = await world.admin();
  const send = async (label) =>
    applyTo(person, await publishOpportunity(admin), { note: marker(`${label}Note`), documentId: await cv(label) });

  await send('sent');
  for (const status of ['shortlisted', 'declined', 'withdrawn']) {
    const params = { id: (await send(status)).id };
    await (status === 'withdrawn' ? person : admin).call(setApplicationStatus, { params, body: { status } });
  }
  await admin.call(deleteOpportunity, { params: { id: (await send('archived')).opportunity.id } });
}
