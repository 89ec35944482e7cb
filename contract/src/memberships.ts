import * as z from 'zod';
import { endpoint, pageOf } from './core/endpoint.ts';
import { problem } from './core/problem.ts';
import { id } from './core/values.ts';
import { roles } from './organisations.ts';
import { organisationSummary, personSummary } from './summaries.ts';

const role = z.enum(roles);

const member = personSummary.extend({ role });
export type Member = z.infer<typeof member>;

export const invitation = z.object({
  id: z.string(),
  organisation: organisationSummary,
  person: personSummary,
  role,
  invitedBy: personSummary,
});
export type Invitation = z.infer<typeof invitation>;

export const alreadyMember = problem(409, 'already_member', {
  en: 'This person is already in the team.',
  fr: 'Cette personne fait déjà partie de l’équipe.',
});

export const listMembers = endpoint({
  method: 'GET',
  path: '/organisations/:id/members',
  summary: 'List an organisation’s team on one page, admins first',
  audience: 'member',
  reply: pageOf(member),
});

export const setMemberRole = endpoint({
  method: 'PUT',
  path: '/organisations/:id/members/:userId',
  summary: 'Give or take admin rights; one admin always remains',
  audience: 'member',
  body: z.object({ role }),
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/organisations/:id/members/:userId',
  summary: 'Leave an organisation or, as an admin, remove someone; one admin always remains',
  audience: 'member',
});

export const transferRights = endpoint({
  method: 'POST',
  path: '/organisations/:id/transfer',
  summary: 'Hand your admin rights to someone in the team, and stay as a member',
  // A suspended last admin needs it in order to leave.
  audience: 'account',
  body: z.object({ userId: id }),
});

export const inviteMember = endpoint({
  method: 'POST',
  path: '/organisations/:id/invitations',
  summary: 'Invite a person into the team of an organisation that you run',
  audience: 'member',
  creates: true,
  perDay: 500,
  body: z.object({ userId: id, role }),
  reply: invitation,
});

export const listInvitations = endpoint({
  method: 'GET',
  path: '/organisations/:id/invitations',
  summary: 'List on one page the unanswered invitations of an organisation that you run',
  audience: 'member',
  reply: pageOf(invitation),
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/invitations/:id/acceptance',
  summary: 'Accept an invitation, and join the team',
  audience: 'member',
});

export const deleteInvitation = endpoint({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Decline an invitation or, as an admin, cancel it',
  audience: 'member',
});
