import {
  agreeToCredit,
  type Credit,
  changeCreditRole,
  deleteCredit,
  getCredit,
  listCollaborators,
  listPersonCredits,
  listProjectCredits,
  proposeCredit,
} from '@coulisses/contract/credits';
import { getRequests, requestsOfEachKind } from '@coulisses/contract/requests';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { diplomasAwaiting } from '../organisations/diploma-queries.ts';
import { invitationsWhere } from '../organisations/team-queries.ts';
import { holdUser, visibleUser } from '../profiles/access.ts';
import { lockCredit, lockNegotiableCredit, lockProject, ownCredit, visibleProject } from './access.ts';
import { collaboratorsOf } from './collaborators.ts';
import { creditsAwaiting, creditsOfPerson, creditsOnProject, creditsWhere } from './credit-queries.ts';
import { acceptCredit, changeRole, offerCredit, takeBackCredit } from './negotiate-credit.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Credit> {
  const { credit } = await ownCredit(read, viewer, id);
  return found((await creditsWhere(read, viewer, { id: credit.id }))[0]);
}

export const creditRoutes: Route[] = [
  route(proposeCredit, async ({ params, body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await holdUser(tx, viewer, body.userId);
      return offerCredit(tx, viewer, await lockProject(tx, viewer, params.id), body);
    });
    return show(read, viewer, id);
  }),

  route(listProjectCredits, async ({ params, viewer, read }) => ({
    items: await creditsOnProject(read, viewer, await visibleProject(read, viewer, params.id)),
    nextCursor: null,
  })),

  route(listPersonCredits, async ({ params, viewer, read }) => ({
    items: await creditsOfPerson(read, viewer, (await visibleUser(read, viewer, params.id)).id),
    nextCursor: null,
  })),

  route(getCredit, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(agreeToCredit, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => acceptCredit(tx, viewer, await lockNegotiableCredit(tx, viewer, params.id), body.role));
    return show(read, viewer, params.id);
  }),

  route(changeCreditRole, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => changeRole(tx, viewer, await lockNegotiableCredit(tx, viewer, params.id), body.role));
    return show(read, viewer, params.id);
  }),

  route(deleteCredit, ({ params, viewer, write }) =>
    write(async (tx) => takeBackCredit(tx, viewer, await lockCredit(tx, viewer, params.id))),
  ),

  route(listCollaborators, async ({ params, query, viewer, read }) =>
    collaboratorsOf(read, viewer, (await visibleUser(read, viewer, params.id)).id, query.cursor),
  ),

  route(getRequests, async ({ viewer, read }) => ({
    invitations: await invitationsWhere(read, viewer, { userId: viewer.id }, requestsOfEachKind),
    credits: await creditsAwaiting(read, viewer, requestsOfEachKind),
    diplomas: await diplomasAwaiting(read, viewer, requestsOfEachKind),
  })),
];
