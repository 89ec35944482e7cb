import { block, listBlocked, unblock } from '@coulisses/contract/blocks';
import { notAllowed, notFound } from '@coulisses/contract/core/problem';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { endFollowsBetween } from '../follows/set-follow.ts';
import { sidesOf } from '../messages/queries.ts';
import { inOrder, nameOnly, peopleById } from '../summaries/queries.ts';

export const routes: Route[] = [
  route(block, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { db, now } = tx;
      if (params.id === viewer.id) throw new Refusal(notAllowed);
      const person = await db.selectFrom('users').select('id').where('id', '=', params.id).forKeyShare().execute();
      if (person.length === 0) throw new Refusal(notFound);
      await db
        .insertInto('blocks')
        .values({ id: newId(now), blockerId: viewer.id, blockedId: params.id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await endFollowsBetween(tx, viewer.id, params.id);
    }),
  ),

  route(unblock, ({ params, viewer, write }) =>
    write(({ db }) =>
      db.deleteFrom('blocks').where('blockerId', '=', viewer.id).where('blockedId', '=', params.id).execute(),
    ),
  ),

  route(listBlocked, async ({ query, viewer, read }) => {
    const own = read.db.selectFrom('blocks').select('blockedId').where('blockerId', '=', viewer.id);
    return mapPage(await newestFirst(own, 'id', query.cursor), async (rows) => {
      const ids = rows.map(({ blockedId }) => blockedId);
      const conversations = await sidesOf(read, viewer).where('otherId', 'in', ids).where('lastSeq', '>', 0).execute();
      return inOrder(ids, await peopleById(read, ids)).map((person) => ({
        ...nameOnly(person),
        conversationId: conversations.find(({ otherId }) => otherId === person.id)?.id ?? null,
      }));
    });
  }),
];
