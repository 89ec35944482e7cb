import {
  createOpportunity,
  getOpportunity,
  listManagedOpportunities,
  listOpportunities,
  type Opportunity,
  opportunityInput,
  replaceOpportunity,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import { parse } from '../../platform/http/mount.ts';
import { type Call, type Route, route } from '../../platform/http/route.ts';
import { managedOrganisation, representedOrganisation } from '../organisations/access.ts';
import { checkRecruitingFor, lockManagedOpportunity, visibleOpportunity } from './access.ts';
import { openOpportunities } from './open-opportunities.ts';
import { loadOpportunity, managedOpportunities } from './queries.ts';
import { addOpportunity, changeStatus, rewriteOpportunity } from './save-opportunity.ts';

type Shown = Pick<Call<typeof createOpportunity>, 'read' | 'viewer' | 'services'>;

async function show({ read, viewer, services }: Shown, id: string): Promise<Opportunity> {
  return loadOpportunity(read, services.config.publicUrl, viewer.id, await visibleOpportunity(read, viewer, id));
}

export const routes: Route[] = [
  route(listOpportunities, ({ query, viewer, read }) => openOpportunities(read, viewer.id, query)),

  route(listManagedOpportunities, async ({ params, query, viewer, read }) => {
    const organisation = await managedOrganisation(read, viewer, params.id);
    return managedOpportunities(read, viewer.id, organisation.id, query.cursor);
  }),

  route(getOpportunity, (call) => show(call, call.params.id)),

  route(createOpportunity, async ({ body: { orgId, ...input }, viewer, read, services, create }) => {
    const id = await create(async (tx) => {
      const organisation = await representedOrganisation(tx, viewer, orgId);
      await checkRecruitingFor(tx, viewer, input.projectId);
      return addOpportunity(tx, organisation.id, input);
    });
    return show({ read, viewer, services }, id);
  }),

  route(replaceOpportunity, async ({ params, body, viewer, read, services, write }) => {
    await write(async (tx) => {
      const opportunity = await lockManagedOpportunity(tx, viewer, params.id);
      if (!opportunity.source) parse(opportunityInput, body, read.language);
      await checkRecruitingFor(tx, viewer, body.projectId, opportunity.projectId);
      await rewriteOpportunity(tx, opportunity, body);
    });
    return show({ read, viewer, services }, params.id);
  }),

  route(setOpportunityStatus, async ({ params, body, viewer, read, services, write }) => {
    await write(async (tx) => changeStatus(tx, await lockManagedOpportunity(tx, viewer, params.id), body.status));
    return show({ read, viewer, services }, params.id);
  }),
];
