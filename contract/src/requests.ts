import * as z from 'zod';
import { endpoint } from './core/endpoint.ts';
import { credit } from './credits.ts';
import { diploma } from './diplomas.ts';
import { invitation } from './memberships.ts';

export const requestsOfEachKind = 100;

export const getRequests = endpoint({
  method: 'GET',
  path: '/me/requests',
  summary: 'Read what waits for your answer: the oldest 100 of each kind, and more as you answer them',
  audience: 'member',
  reply: z.object({ invitations: z.array(invitation), credits: z.array(credit), diplomas: z.array(diploma) }),
});
