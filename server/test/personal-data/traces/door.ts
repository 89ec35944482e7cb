import { addDoorKeeper } from '@coulisses/contract/door';
import { publishEvent } from '../../events.ts';

export async function leave({ world, person }) {
  const admin = await world.admin();
  await admin.call(addDoorKeeper, { params: { id: (await publishEvent(admin)).id, userId: person.id } });
}

export const impersonal = { admissions: 'When a ticket was used, and not who scanned it.' };
