import { alreadyOnboarded, completeOnboarding } from '@coulisses/contract/onboarding';
import { type Route, route } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { foundOrganisation } from '../organisations/save-organisation.ts';
import { createProfile } from '../profiles/save-profile.ts';
import { organisationsById, personById } from '../summaries/queries.ts';

export const routes: Route[] = [
  route(completeOnboarding, async ({ body, viewer, read, create }) => {
    const { organisation, cityId, fields } = body;
    // A repeat is given this one id back, so it is the organisation's when there is one.
    const createdId = await create(async (tx) => {
      if (!(await createProfile(tx, viewer.id, body))) throw new Refusal(alreadyOnboarded);
      return organisation
        ? foundOrganisation(tx, viewer.id, { ...organisation, cityId, fields, logoId: null })
        : viewer.id;
    });
    return {
      user: await personById(read, viewer.id),
      organisation: (await organisationsById(read, [createdId])).get(createdId),
    };
  }),
];
