import { setTimeout } from 'node:timers/promises';
import type { Field } from '@coulisses/contract/fields';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { newOpportunities } from './notices.ts';
import { notify } from './notify.ts';

/** How many members one transaction looks at, followers of the field or not. On SQLite, requests wait while it runs. */
const membersPerBatch = 100;
/** Several times what a batch takes, so that most requests meet none. */
const pauseMs = 20;

/** Tells the people who follow its field, from the queue. Call it once, when the opportunity first opens. */
export function announceOpportunity(tx: Transaction, id: string): Promise<void> {
  return beginAnnouncement(tx, id, { [id]: 1 });
}

/** Likewise for one owner's import: each person is told once, however many of its rows are in their fields. */
export async function announceOpportunities(tx: Transaction, fresh: { id: string; field: Field }[]): Promise<void> {
  const byField = [...Map.groupBy(fresh, ({ field }) => field).values()];
  const leads = Object.fromEntries(byField.map((group) => [group[0]?.id, group.length]));
  if (fresh[0]) await beginAnnouncement(tx, fresh[0].id, leads);
}

async function beginAnnouncement(tx: Transaction, id: string, leads: Record<string, number>): Promise<void> {
  await tx.db
    .insertInto('announcements')
    .values({ id, reachedUserId: '', leads: toJson(leads) })
    .execute();
  await enqueue(tx, continueAnnouncement, id);
}

/** One batch a run, so that mail and pushes take their turn between batches. */
export const continueAnnouncement: Job<string> = {
  name: 'continue-announcement',
  async run({ database }, opportunityId) {
    await setTimeout(pauseMs);
    await database.write((tx) => announceBatch(tx, opportunityId));
  },
};

/** The progress commits with the notifications, so that a repeated run tells no one twice. */
async function announceBatch(tx: Transaction, id: string): Promise<void> {
  const { db } = tx;
  const progress = await db.selectFrom('announcements').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
  if (!progress) return;
  const counts = fromJson(progress.leads);
  const announced = await openOpportunities(tx, Object.keys(counts));
  const members = announced[0] ? await membersAfter(tx, progress.reachedUserId, announced[0].orgId) : [];
  await tellMembers(tx, members, announced, counts);

  const last = members[membersPerBatch - 1];
  if (last) {
    await db.updateTable('announcements').set({ reachedUserId: last.id }).where('id', '=', id).execute();
    await enqueue(tx, continueAnnouncement, id);
  } else {
    await db.deleteFrom('announcements').where('id', '=', id).execute();
  }
}

/** Each hears of the first opportunity in their fields, and how many there are. Those told the same share a step. */
async function tellMembers(
  tx: Transaction,
  members: Member[],
  announced: Announced[],
  counts: Record<string, number>,
): Promise<void> {
  const audiences = new Map<string, { first: Announced; count: number; userIds: string[] }>();
  for (const member of members) {
    const theirs = announced.filter(({ field }) => member.fields.includes(field));
    const [first] = theirs;
    if (!first) continue;
    const count = theirs.reduce((sum, { id }) => sum + (counts[id] ?? 0), 0);
    const key = `${first.id} ${count}`;
    const audience = audiences.get(key) ?? { first, count, userIds: [] };
    audience.userIds.push(member.id);
    audiences.set(key, audience);
  }
  for (const { first, count, userIds } of audiences.values()) await notify(tx, userIds, newOpportunities(first, count));
}

interface Announced {
  id: string;
  orgId: string | null;
  title: string;
  field: Field;
  organisation: string;
}

interface Member {
  id: string;
  /** Those that they follow. */
  fields: Field[];
}

/** The lock makes a deletion wait, so that it finds this batch's notifications. */
async function openOpportunities({ db }: Transaction, ids: string[]): Promise<Announced[]> {
  const rows = await db
    .selectFrom('opportunities')
    .select(['id', 'orgId', 'title', 'field', 'source', 'status'])
    .select((eb) =>
      eb.selectFrom('organisations').select('name').whereRef('organisations.id', '=', 'orgId').as('owner'),
    )
    .where('id', 'in', ids)
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'))
    .orderBy('id')
    .forShare()
    .execute();
  // Given this test, SQLite would read every open opportunity to find these.
  return rows
    .filter(({ status }) => status === 'open')
    .map(({ owner, source, ...row }) => ({
      ...row,
      organisation: owner ?? (source && fromJson(source).name) ?? '',
    }));
}

async function membersAfter({ db }: Transaction, afterId: string, orgId: string | null): Promise<Member[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('notificationSettings', 'notificationSettings.userId', 'users.id')
    .leftJoin('memberships', (join) => join.onRef('memberships.userId', '=', 'users.id').on('orgId', '=', orgId))
    .select(['users.id', 'users.fields', 'followedFields', 'memberships.role'])
    .where('users.id', '>', afterId)
    .orderBy('users.id')
    .limit(membersPerBatch)
    .execute();
  return rows.map(({ id, fields, followedFields, role }) => ({
    id,
    fields: role === 'admin' ? [] : fromJson(followedFields ?? fields),
  }));
}
