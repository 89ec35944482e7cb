import type { Body } from '@coulisses/contract/core/endpoint';
import { notFound } from '@coulisses/contract/core/problem';
import { type createReport, ownSubject } from '@coulisses/contract/moderation';
import { type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Reading, Tables, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { visibleEvent } from '../events/access.ts';
import { ownConversation } from '../messages/access.ts';
import { visibleOpportunity } from '../opportunities/access.ts';
import { isAdmin, visibleOrganisation } from '../organisations/access.ts';
import { visiblePost } from '../posts/access.ts';
import { visibleUser } from '../profiles/access.ts';
import { visibleProject } from '../projects/access.ts';
import { isModerator } from './moderators.ts';
import { messageSubjectId, readSubject, type Subject } from './subjects.ts';
import type { CaseRow } from './tables.ts';

type Target = Body<typeof createReport>;
type CaseQuery = SelectQueryBuilder<Tables, 'cases', CaseRow>;

async function subjectIdOf(read: Reading, viewer: Viewer, { kind, id, seq = 0 }: Target): Promise<string> {
  switch (kind) {
    case 'profile':
      // Blocking someone first must not keep one from reporting them.
      return (await hasBlocked(read, viewer, id)) ? id : (await visibleUser(read, viewer, id)).id;
    case 'organisation':
      return (await visibleOrganisation(read, id)).id;
    case 'project':
      return (await visibleProject(read, viewer, id)).id;
    case 'post':
      return (await visiblePost(read, viewer, id)).id;
    case 'opportunity':
      return (await visibleOpportunity(read, viewer, id)).id;
    case 'event':
      return (await visibleEvent(read, id)).runId;
    case 'message':
      return messageSubjectId((await ownConversation(read, viewer, id)).id, seq);
  }
}

async function hasBlocked({ db }: Reading, viewer: Viewer, id: string): Promise<boolean> {
  const own = db.selectFrom('blocks').select('id').where('blockerId', '=', viewer.id);
  return (await own.where('blockedId', '=', id).executeTakeFirst()) !== undefined;
}

/** One can report what one can see, unless it is one's own. */
export async function reportableSubject(read: Reading, viewer: Viewer, target: Target): Promise<Subject> {
  const subject = found(await readSubject(read, target.kind, await subjectIdOf(read, viewer, target)));
  const { ownerId } = subject;
  if (ownerId && (ownerId === viewer.id || (await isAdmin(read, viewer, ownerId)))) throw new Refusal(ownSubject);
  return subject;
}

/** A moderator neither judges nor sees a case about themselves or their team. Blocks hide nothing from them. */
export function judgedBy(moderatorId: string | RawBuilder<unknown>): RawBuilder<SqlBool> {
  return sql<SqlBool>`(cases."ownerId" is null or (cases."ownerId" != ${moderatorId} and not exists (
    select 1 from memberships where memberships."orgId" = cases."ownerId" and memberships."userId" = ${moderatorId}
  )))`;
}

export async function checkModerator(read: Reading, viewer: Viewer): Promise<void> {
  if (!(await isModerator(read, viewer.id))) throw new Refusal(notFound);
}

export async function judgedCase(read: Reading, viewer: Viewer, id: string): Promise<CaseRow> {
  await checkModerator(read, viewer);
  const cases = read.db.selectFrom('cases').selectAll().where(judgedBy(viewer.id));
  return found(await cases.where('id', '=', id).executeTakeFirst());
}

/** Decisions take turns, because several cases can hold one person's suspension. */
export async function lockJudgedCase(tx: Transaction, viewer: Viewer, id: string): Promise<CaseRow> {
  await checkModerator(tx, viewer);
  await tx.db.selectFrom('moderators').select('userId').orderBy('userId').forUpdate().execute();
  await lockCase(tx, id);
  return judgedCase(tx, viewer, id);
}

/** The cases in which something of a person's, or of an organisation that they run, was taken down. */
export function sanctionsOf({ db }: Reading, userId: string): CaseQuery {
  const owners = sql<string>`(
    select "orgId" from memberships where "userId" = ${userId} and role = 'admin' union all select ${userId}
  )`;
  return db
    .selectFrom('cases')
    .selectAll()
    .where('ownerId', 'in', owners)
    .where('status', 'in', ['removed', 'suspended', 'restored']);
}

export async function ownSanction(read: Reading, viewer: Viewer, id: string): Promise<CaseRow> {
  return found(await sanctionsOf(read, viewer.id).where('id', '=', id).executeTakeFirst());
}

export async function lockOwnSanction(tx: Transaction, viewer: Viewer, id: string): Promise<CaseRow> {
  await lockCase(tx, id);
  return ownSanction(tx, viewer, id);
}

async function lockCase({ db }: Transaction, id: string): Promise<void> {
  await db.selectFrom('cases').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
