import { notAllowed } from '@coulisses/contract/core/problem';
import {
  acceptInvitation,
  deleteInvitation,
  inviteMember,
  listInvitations,
  listMembers,
  removeMember,
  setMemberRole,
  transferRights,
} from '@coulisses/contract/memberships';
import { type Route, route } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { holdUser } from '../profiles/access.ts';
import {
  lockInvitation,
  lockJoinedOrganisation,
  lockManagedOrganisation,
  lockStandingOrganisation,
  managedOrganisation,
  visibleOrganisation,
} from './access.ts';
import { changeRole, transferAdminRights } from './change-team.ts';
import { dropInvitation, joinTeam, sendInvitation } from './invitations.ts';
import { invitationsWhere, membersOf } from './team-queries.ts';

export const teamRoutes: Route[] = [
  route(listMembers, async ({ params, viewer, read }) => ({
    items: await membersOf(read, viewer, (await visibleOrganisation(read, params.id)).id),
    nextCursor: null,
  })),

  route(setMemberRole, ({ params, body, viewer, write }) =>
    write(async (tx) =>
      changeRole(tx, viewer.id, await lockManagedOrganisation(tx, viewer, params.id), params.userId, body.role),
    ),
  ),

  route(removeMember, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { organisation, role } = await lockJoinedOrganisation(tx, viewer, params.id);
      if (role !== 'admin' && params.userId !== viewer.id) throw new Refusal(notAllowed);
      await changeRole(tx, viewer.id, organisation, params.userId, null);
    }),
  ),

  route(transferRights, ({ params, body, viewer, write }) =>
    write(async (tx) => {
      const organisation = await lockManagedOrganisation(tx, viewer, params.id);
      if (body.userId === viewer.id) throw new Refusal(notAllowed);
      await transferAdminRights(tx, organisation, viewer.id, body.userId);
    }),
  ),

  route(inviteMember, async ({ params, body, viewer, read, create }) => {
    const id = await create(async (tx) => {
      await holdUser(tx, viewer, body.userId);
      const organisation = await lockStandingOrganisation(tx, viewer, params.id);
      return sendInvitation(tx, organisation, { ...body, invitedById: viewer.id });
    });
    return found((await invitationsWhere(read, viewer, { id }))[0]);
  }),

  route(listInvitations, async ({ params, viewer, read }) => ({
    items: await invitationsWhere(read, viewer, { orgId: (await managedOrganisation(read, viewer, params.id)).id }),
    nextCursor: null,
  })),

  route(acceptInvitation, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { organisation, invitation } = await lockInvitation(tx, viewer, params.id);
      if (invitation.userId !== viewer.id) throw new Refusal(notAllowed);
      await joinTeam(tx, organisation, invitation);
    }),
  ),

  route(deleteInvitation, ({ params, viewer, write }) =>
    write(async (tx) => dropInvitation(tx, (await lockInvitation(tx, viewer, params.id)).invitation.id)),
  ),
];
