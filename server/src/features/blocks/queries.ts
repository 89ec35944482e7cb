import type { Blocked } from '@coulisses/contract/blocks';
import type { Page } from '@coulisses/contract/core/endpoint';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { sidesOf } from '../messages/queries.ts';
import { inOrder, nameOnly, peopleById } from '../summaries/queries.ts';

export async function peopleBlockedBy(
  read: Reading,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<Blocked>> {
  const own = read.db.selectFrom('blocks').select('blockedId').where('blockerId', '=', viewer.id);
  return mapPage(await newestFirst(own, 'id', cursor), async (rows) => {
    const ids = rows.map(({ blockedId }) => blockedId);
    const conversations = await sidesOf(read, viewer).where('otherId', 'in', ids).where('lastSeq', '>', 0).execute();
    return inOrder(ids, await peopleById(read, ids)).map((person) => ({
      ...nameOnly(person),
      conversationId: conversations.find(({ otherId }) => otherId === person.id)?.id ?? null,
    }));
  });
}
