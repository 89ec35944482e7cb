import { completeOnboarding } from '@coulisses/contract/onboarding';
import { identity } from '../../cast.ts';
import { signedIn } from '../callers.ts';

export const rows = [
  { endpoint: completeOnboarding, gives: signedIn(409, { account: 201 }), request: () => ({ body: identity }) },
];
