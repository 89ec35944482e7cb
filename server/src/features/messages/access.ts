import { notAMember } from '@coulisses/contract/messages';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type SeenSide, sidesOf } from './queries.ts';
import type { ConversationRow } from './tables.ts';

/** A block closes a conversation. Its history stays readable: it may be evidence. */
export async function ownConversation(read: Reading, viewer: Viewer, id: string): Promise<SeenSide> {
  const side = await sidesOf(read, viewer).where('id', '=', id).executeTakeFirst();
  if (!side) throw new Refusal(notAMember);
  return side;
}

export interface LockedConversation extends Pick<ConversationRow, 'id' | 'lastSeq'> {
  viewerName: string;
  /** The column that holds the viewer's read marker. */
  marker: 'firstReadSeq' | 'secondReadSeq';
  readSeq: number;
  /** Nobody, after a deletion or a block. */
  recipientId: string | null;
}

const lockRow = prepared((db, { id, viewerId }: Record<'id' | 'viewerId', string>) =>
  db
    .selectFrom('conversations')
    .select(['firstId', 'secondId', 'firstReadSeq', 'secondReadSeq', 'lastSeq'])
    .select((eb) => [
      eb.selectFrom('users').select('displayName').where('users.id', '=', viewerId).as('viewerName'),
      visibleTo({ id: viewerId }, 'conversations.firstId', 'conversations.secondId').as('visible'),
      // A socket that was open before a suspension has passed no gate since.
      visibleTo(undefined, 'conversations.firstId', 'conversations.secondId').as('standing'),
    ])
    .where('id', '=', id)
    .where((eb) => eb('firstId', '=', viewerId).or('secondId', '=', viewerId))
    .forNoKeyUpdate(),
);

/** The lock gives each message the next sequence number, and waits for a deletion of either account. */
export async function lockOwnConversation(tx: Transaction, viewer: Viewer, id: string): Promise<LockedConversation> {
  const [row] = await lockRow(tx, { id, viewerId: viewer.id });
  if (!row) throw new Refusal(notAMember);
  const [marker, otherId] =
    row.firstId === viewer.id ? (['firstReadSeq', row.secondId] as const) : (['secondReadSeq', row.firstId] as const);
  return {
    id,
    lastSeq: row.lastSeq,
    viewerName: row.viewerName ?? '',
    marker,
    readSeq: row[marker],
    recipientId: row.visible && row.standing ? otherId : null,
  };
}
