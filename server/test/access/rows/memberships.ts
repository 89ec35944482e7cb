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
import { createOrganisation } from '@coulisses/contract/organisations';
import { invite, organisationInput, recruit } from '../../teams.ts';
import { members, signedIn } from '../callers.ts';

const founder = async (admin) => ({
  ...admin,
  orgId: (await admin.call(createOrganisation, { body: organisationInput })).id,
});

/** The owner is a plain member of a new organisation of the admin's. */
const team = (request) => async (scene) =>
  request((await recruit(await founder(scene.admin), scene.owner)).orgId, scene);

const invitation = async ({ admin, owner }) => ({ params: { id: (await invite(await founder(admin), owner)).id } });

const page = ({ admin }) => ({ params: { id: admin.orgId } });

export const rows = [
  { endpoint: listMembers, gives: members(200), request: page },
  { endpoint: listInvitations, gives: members(404, { admin: 200 }), request: page },
  {
    endpoint: inviteMember,
    gives: members(403, { admin: 201 }),
    request: team((id, { stranger }) => ({ params: { id }, body: { userId: stranger.id, role: 'admin' } })),
  },
  { endpoint: acceptInvitation, gives: members(404, { owner: 204, admin: 403 }), request: invitation },
  { endpoint: deleteInvitation, gives: members(404, { owner: 204, admin: 204 }), request: invitation },
  {
    endpoint: setMemberRole,
    gives: members(403, { admin: 204 }),
    request: team((id, { owner }) => ({ params: { id, userId: owner.id }, body: { role: 'admin' } })),
  },
  {
    endpoint: transferRights,
    gives: signedIn(403, { admin: 204 }),
    request: team((id, { owner }) => ({ params: { id }, body: { userId: owner.id } })),
  },
  {
    endpoint: removeMember,
    gives: members(403, { owner: 204, admin: 204 }),
    request: team((id, { owner }) => ({ params: { id, userId: owner.id } })),
  },
  {
    endpoint: removeMember,
    about: 'the last admin',
    gives: members(403, { admin: 409 }),
    request: team((id, { admin }) => ({ params: { id, userId: admin.id } })),
  },
];
