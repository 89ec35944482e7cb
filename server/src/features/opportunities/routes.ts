import {
  createOpportunity,
  getOpportunity,
  listManagedOpportunities,
  listOpportunities,
  type Opportunity,
  replaceOpportunity,
  setOpportunityStatus,
} from '@coulisses/contract/opportunities';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { managedOrganisation, representedOrganisation } from '../organisations/access.ts';
import { checkRecruitingFor, lockManagedOpportunity, visibleOpportunity } from './access.ts';
import { loadOpportunity, managedOpportunities, openOpportunities } from './queries.ts';
import { addOpportunity, changeStatus, rewriteOpportunity } from './save-opportunity.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Opportunity> {
  return loadOpportunity(read, viewer.id, await visibleOpportunity(read, viewer, id));
}

export const routes: Route[] = [
  route(listOpportunities, ({ query, viewer, read }) => openOpportunities(read, viewer.id, query)),

  route(listManagedOpportunities, async ({ params, query, viewer, read }) => {
    const organisation = await managedOrganisation(read, viewer, params.id);
    return managedOpportunities(read, viewer.id, organisation.id, query.cursor);
  }),

  route(getOpportunity, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(createOpportunity, async ({ body: { orgId, ...input }, viewer, read, create }) => {
    const id = await create(async (tx) => {
      const organisation = await representedOrganisation(tx, viewer, orgId);
      await checkRecruitingFor(tx, viewer, input.projectId);
      return addOpportunity(tx, organisation.id, input);
    });
    return show(read, viewer, id);
  }),

  route(replaceOpportunity, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => {
      const opportunity = await lockManagedOpportunity(tx, viewer, params.id);
      await checkRecruitingFor(tx, viewer, body.projectId, opportunity.projectId);
      await rewriteOpportunity(tx, opportunity, body);
    });
    return show(read, viewer, params.id);
  }),

  route(setOpportunityStatus, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => changeStatus(tx, await lockManagedOpportunity(tx, viewer, params.id), body.status));
    return show(read, viewer, params.id);
  }),
];
