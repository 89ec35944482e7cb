import { notAMember } from '@coulisses/contract/messages';
import { type SqlBool, sql } from 'kysely';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { needsReaching } from '../notifications/reachable.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type SeenSide, sidesOf } from './queries.ts';
import type { ConversationRow } from './tables.ts';

/** A block closes a conversation. Its history stays readable: it may be evidence. */
export async function ownConversation(read: Reading, viewer: Viewer, id: string): Promise<SeenSide> {
  const side = await sidesOf(read, viewer).where('id', '=', id).executeTakeFirst();
  if (!side) throw new Refusal(notAMember);
  return side;
}

export interface LockedConversation extends Pick<ConversationRow, 'lastSeq'> {
  /** The column that holds the viewer's read marker. */
  marker: 'firstReadSeq' | 'secondReadSeq';
  readSeq: number;
  /** Nobody, after a deletion or a block. */
  recipientId: string | null;
  /** Given only when the recipient may need a push or a reminder. */
  viewerName: string | null;
  /** It heads the lists of both people already. */
  isLatest: SqlBool;
}

const hasNewer = ['firstId', 'secondId'].flatMap((side) =>
  ['own.firstId', 'own.secondId'].map(
    (person) => sql`exists (
      select 1 from conversations where ${sql.ref(side)} = ${sql.ref(person)} and "activityId" > own."activityId"
    )`,
  ),
);

const lockRow = prepared((db, { id, viewerId }: Record<'id' | 'viewerId', string>) => {
  const own = db
    .selectFrom('conversations')
    .select(['firstId', 'secondId', 'lastSeq', 'activityId'])
    .select([
      sql<string>`case when "firstId" = ${viewerId} then "firstId" else "secondId" end`.as('viewerId'),
      sql<string | null>`case when "firstId" = ${viewerId} then "secondId" else "firstId" end`.as('otherId'),
      sql<number>`case when "firstId" = ${viewerId} then "firstReadSeq" else "secondReadSeq" end`.as('readSeq'),
    ])
    .where('id', '=', id)
    .where((eb) => eb('firstId', '=', viewerId).or('secondId', '=', viewerId))
    .forNoKeyUpdate();
  // A socket that was open before a suspension has passed no gate since.
  const isOpen = sql`${visibleTo({ id: viewerId }, 'own.otherId')} and ${visibleTo(undefined, 'own.viewerId')}`;
  const name = sql`(select "displayName" from users where id = own."viewerId")`;
  return db
    .selectFrom(own.as('own'))
    .select(['lastSeq', 'readSeq'])
    .select([
      sql<
        LockedConversation['marker']
      >`case when "firstId" = "viewerId" then 'firstReadSeq' else 'secondReadSeq' end`.as('marker'),
      sql<string | null>`case when ${isOpen} then "otherId" end`.as('recipientId'),
      sql<string | null>`case when ${needsReaching('own.otherId')} then ${name} end`.as('viewerName'),
      sql<SqlBool>`"activityId" is not null and not (${sql.join(hasNewer, sql` or `)})`.as('isLatest'),
    ]);
});

/** The lock gives each message the next sequence number, and waits for a deletion of either account. */
export async function lockOwnConversation(tx: Transaction, viewer: Viewer, id: string): Promise<LockedConversation> {
  const [row] = await lockRow(tx, { id, viewerId: viewer.id });
  if (!row) throw new Refusal(notAMember);
  return row;
}
