import { type Language, preferredLanguage } from '@coulisses/contract/core/language';
import { second } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { unguessableId } from '../../platform/ids.ts';
import type { Keys } from '../../platform/keys.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import type { Services } from '../../platform/services.ts';

const lifeMs = 30 * second;
const singleUse: Limit = { name: 'socket-ticket', max: 1, windowMs: 2 * lifeMs };

export interface TicketHolder extends Viewer {
  language: Language;
}

export function issueTicket(keys: Keys, { now, language }: Reading, viewer: Viewer): string {
  const claims = { sub: viewer.id, sid: viewer.sessionId, language, jti: unguessableId() };
  return keys.signToken('socket', claims, now + lifeMs);
}

/** Gives nothing for a ticket that is forged, too old or already used. */
export async function redeemTicket({ keys, database }: Services, ticket: string): Promise<TicketHolder | undefined> {
  const claims = keys.readToken('socket', ticket, database.read().now);
  if (typeof claims === 'string') return undefined;
  const { sub = '', sid = '', language = '', jti = '' } = claims;
  if ((await database.write((tx) => spend(tx, singleUse, jti))) < 0) return undefined;
  return { id: sub, sessionId: sid, language: preferredLanguage([language]) };
}
