import { requestEmailChange } from '@coulisses/contract/account';
import { requestCode } from '@coulisses/contract/sessions';

/** A sign-in and a change of address under way, whose mail is still queued. */
export async function leaveLast({ world, person, marker }) {
  await world.visitor.call(requestCode, { body: { email: person.email } });
  await person.call(requestEmailChange, { body: { email: `${marker('wantedEmail')}@example.test` } });
}

export const impersonal = { signInSecrets: 'Keyed hashes of random codes, which go with their request.' };

export const stays = [
  {
    label: 'wantedEmail',
    tables: ['outbox'],
    because: 'Until it is sent: the address is unproven, so its mail may be someone else’s.',
  },
];
