import { getMyAvailability } from '@coulisses/contract/availability';
import { askOption, getOption } from '@coulisses/contract/hiring';
import { waitFor } from '@testing-library/react-native';
import { launch, sees, tap } from './support/app';
import { signInAs } from './support/sign-in';

test('a technician accepts an option with one tap from the agenda, and marks a busy day', async () => {
  const [admin, person] = [await world.admin(), await world.member()];
  const days = { from: '2099-03-12', to: '2099-03-15', expiresAt: '2099-02-01T12:00:00Z' };
  const { id } = await admin.call(askOption, {
    body: { ...days, orgId: admin.orgId, userId: person.id, role: 'Spark' },
  });
  await signInAs(person);
  await launch('/agenda');

  await sees('12–15 March 2099');
  await tap('Accept');
  await sees('1st option');
  expect((await admin.call(getOption, { params: { id } })).status).toBe('accepted');

  await tap('Availability');
  await tap('Next month');
  await tap(/^20 .*, Free$/);
  await tap('Save');
  await waitFor(async () => expect((await person.call(getMyAvailability)).busy).toHaveLength(1));
});
