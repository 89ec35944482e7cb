import { setTimeout } from 'node:timers/promises';
import type { Field } from '@coulisses/contract/fields';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type Notice, notify } from './notify.ts';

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
  const leads = await openOpportunities(tx, Object.keys(counts));
  const members = leads[0] ? await membersAfter(tx, progress.reachedUserId, leads[0].orgId) : [];
  const concerning = ({ fields }: Member): Announced[] => leads.filter(({ field }) => fields.includes(field));
  for (const group of Map.groupBy(members, (member) =>
    concerning(member)
      .map(({ id }) => id)
      .join(),
  ).values()) {
    const theirs = group[0] ? concerning(group[0]) : [];
    const count = theirs.reduce((sum, lead) => sum + (counts[lead.id] ?? 0), 0);
    if (theirs[0])
      await notify(
        tx,
        group.map((member) => member.id),
        newOpportunities(theirs[0], count),
      );
  }

  const last = members[membersPerBatch - 1];
  if (last) {
    await db.updateTable('announcements').set({ reachedUserId: last.id }).where('id', '=', id).execute();
    await enqueue(tx, continueAnnouncement, id);
  } else {
    await db.deleteFrom('announcements').where('id', '=', id).execute();
  }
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

const one = {
  title: { en: 'New opportunity', fr: 'Nouvelle offre' },
  body: { en: '{organisation} published “{title}”.', fr: '{organisation} a publié l’offre « {title} ».' },
};
const several = {
  title: { en: 'New opportunities', fr: 'Nouvelles offres' },
  body: {
    en: '{organisation} published “{title}” and {others, number} more.',
    fr: '{organisation} a publié « {title} » et {others, plural, one {# autre offre} other {# autres offres}}.',
  },
};

function newOpportunities({ id, title, organisation }: Announced, count: number): Notice {
  return {
    ...(count > 1 ? several : one),
    type: 'opportunity',
    values: { organisation, title, others: count - 1 },
    targetId: id,
    path: count > 1 ? '/opportunities' : `/opportunities/${id}`,
  };
}
