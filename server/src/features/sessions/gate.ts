import { profileIncomplete, signedOut, suspended, tokenExpired } from '@coulisses/contract/core/problem';
import type { SqlBool } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Gate } from '../../platform/http/mount.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';

const sessionById = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.accountId')
    .select(['sessions.accountId as id', 'sessions.id as sessionId', 'users.id as profileId'])
    .select(visibleTo(undefined, 'sessions.accountId').as('standing'))
    .where('sessions.id', '=', id),
);

const holdAccountById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('accounts').select('id').where('id', '=', id).forKeyShare(),
);

/** Read on every request, so that signing out, suspension and deletion act at once. */
export async function viewerOfSession(
  read: Reading,
  sessionId: string,
): Promise<(Viewer & { profileId: string | null; standing: SqlBool }) | undefined> {
  return (await sessionById(read, { id: sessionId }))[0];
}

export const gate: Gate = {
  async admit({ keys, database }, audience, bearerToken) {
    const read = database.read();
    const claims = keys.readToken('access', bearerToken ?? '', read.now);
    if (claims === 'expired') throw new Refusal(tokenExpired);
    const viewer = claims !== 'invalid' && (await viewerOfSession(read, claims.sid ?? ''));
    if (!viewer) throw new Refusal(signedOut);
    if (audience === 'member' && !viewer.profileId) throw new Refusal(profileIncomplete);
    if (audience === 'member' && !viewer.standing) throw new Refusal(suspended);
    return viewer;
  },

  async holdAccount(tx, { id }) {
    const [account] = await holdAccountById(tx, { id });
    if (!account) throw new Refusal(signedOut);
  },
};
