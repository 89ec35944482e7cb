import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { filteredWordsIn, flagWords, type Screened } from '../word-filter/filter.ts';
import { callModerators } from './notices.ts';
import { never } from './retention.ts';
import { readSubject, type Subject } from './subjects.ts';
import type { ReportRow } from './tables.ts';

const excerptWords = 30;
const wordSeparator = ', ';

/** It joins the subject's open case, or opens one. A person's second report in a case replaces what they said. */
export async function fileReport(
  tx: Transaction,
  subject: Subject,
  { byId, ...said }: Pick<ReportRow, 'byId' | 'reason' | 'note'>,
): Promise<string> {
  const { db, now } = tx;
  const caseId = await openCase(tx, subject);
  const { id } = await db
    .insertInto('reports')
    .values({ ...said, id: newId(now), caseId, byId, evidence: toJson(subject.snapshot), createdAt: now })
    .onConflict((conflict) => conflict.columns(['caseId', 'byId']).doUpdateSet(said))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function openCase(tx: Transaction, { kind, id: subjectId, ownerId, path, snapshot }: Subject): Promise<string> {
  const { db, now } = tx;
  // So that deleting the author's account cannot miss a case that quotes them.
  if (ownerId) await db.selectFrom('users').select('id').where('id', '=', ownerId).forKeyShare().execute();
  const freshId = newId(now);
  const waiting = { status: 'open', queueId: freshId, createdAt: now, expiresAt: never } as const;
  const { id } = await db
    .insertInto('cases')
    .values({
      ...waiting,
      id: freshId,
      kind,
      subjectId,
      ownerId,
      path,
      excerpt: excerptOf(snapshot.title || snapshot.text),
    })
    .onConflict((conflict) => conflict.column('subjectId').where('status', '=', sql.lit('open')).doUpdateSet({ path }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === freshId) await callModerators(tx, id, 'report');
  return id;
}

function excerptOf(text: string): string {
  const words = text.split(/\s+/);
  return words.slice(0, excerptWords).join(' ') + (words.length > excerptWords ? '…' : '');
}

/** Words that a moderator has already been shown in something do not bring it back at each edit. */
export const reportFilteredWords: Job<Screened> = {
  ...flagWords,
  run: ({ database }, { kind, id }) =>
    database.write(async (tx) => {
      const subject = await readSubject(tx, kind, id);
      if (!subject || !(await isVisibleTo(tx, undefined, id))) return;
      const earlier = await tx.db
        .selectFrom('cases')
        .innerJoin('reports', 'reports.caseId', 'cases.id')
        .select('note')
        .where('subjectId', '=', id)
        .where('reason', 'is', null)
        .execute();
      const shown = earlier.flatMap(({ note }) => note.split(wordSeparator));
      const matches = await filteredWordsIn(tx, [subject.snapshot.title, subject.snapshot.text]);
      const fresh = matches.filter((words) => !shown.includes(words));
      if (fresh.length > 0)
        await fileReport(tx, subject, { byId: null, reason: null, note: fresh.join(wordSeparator) });
    }),
};
