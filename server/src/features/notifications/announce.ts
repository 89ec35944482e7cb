import { setTimeout } from 'node:timers/promises';
import type { Field } from '@coulisses/contract/fields';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { enqueue, type Job } from '../../platform/jobs/job.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { type Notice, notify } from './notify.ts';

/** How many members one transaction looks at, followers of the field or not. On SQLite, requests wait while it runs. */
const membersPerBatch = 100;
/** Several times what a batch takes, so that most requests meet none. */
const pauseMs = 20;

/** Tells the people who follow its field, from the queue. Call it once, when the opportunity first opens. */
export async function announceOpportunity(tx: Transaction, opportunityId: string): Promise<void> {
  await tx.db.insertInto('announcements').values({ id: opportunityId, reachedUserId: '' }).execute();
  await enqueue(tx, continueAnnouncement, opportunityId);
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
  const opportunity = await openOpportunity(tx, id);
  const members = opportunity ? await membersAfter(tx, progress.reachedUserId, opportunity) : [];
  const followerIds = members.flatMap((member) => (member.follows ? member.id : []));
  if (opportunity) await notify(tx, followerIds, newOpportunity(opportunity));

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

/** The lock makes a deletion wait, so that it finds this batch's notifications. */
function openOpportunity({ db }: Transaction, id: string): Promise<Announced | undefined> {
  return db
    .selectFrom('opportunities')
    .select(['id', 'orgId', 'title', 'field'])
    .select((eb) => {
      const owner = eb.selectFrom('organisations').select('name').whereRef('organisations.id', '=', 'orgId');
      return owner.$asScalar().$notNull().as('organisation');
    })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .where(visibleTo(undefined, 'opportunities.id', 'opportunities.orgId'))
    .forShare()
    .executeTakeFirst();
}

async function membersAfter(
  { db }: Transaction,
  afterId: string,
  { field, orgId }: Announced,
): Promise<{ id: string; follows: boolean }[]> {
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
    follows: role !== 'admin' && fromJson(followedFields ?? fields).includes(field),
  }));
}

function newOpportunity({ id, title, organisation }: Announced): Notice {
  return {
    type: 'opportunity',
    title: { en: 'New opportunity', fr: 'Nouvelle offre' },
    body: { en: '{organisation} published “{title}”.', fr: '{organisation} a publié l’offre « {title} ».' },
    values: { organisation, title },
    targetId: id,
    path: `/opportunities/${id}`,
  };
}
