import { requestCode } from '@coulisses/contract/sessions';

/** A sign-in under way, whose mail is still queued. */
export const leaveLast = ({ world, person }) => world.visitor.call(requestCode, { body: { email: person.email } });

export const impersonal = { signInSecrets: 'Keyed hashes of random codes, which go with their request.' };
