import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { problem, saying } from './core/problem.ts';
import { organisationBasics } from './organisations.ts';
import { identityInput } from './profiles.ts';
import { organisationSummary, personSummary } from './summaries.ts';

export const alreadyOnboarded = problem(409, 'already_onboarded', {
  en: 'Your profile is already complete.',
  fr: 'Votre profil est déjà complet.',
});

export const completeOnboarding = endpoint({
  method: 'POST',
  path: '/onboarding',
  summary: 'Complete your profile, and optionally create an organisation',
  audience: 'account',
  creates: true,
  body: identityInput.extend({
    acceptTerms: z
      .boolean()
      .refine(Boolean, saying({ en: 'Accept the terms to continue.', fr: 'Acceptez les conditions pour continuer.' })),
    organisation: organisationBasics.optional(),
  }),
  reply: z.object({ user: personSummary, organisation: organisationSummary.optional() }),
});
