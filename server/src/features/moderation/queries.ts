import type { Page } from '@coulisses/contract/core/endpoint';
import type {
  CaseHead,
  Evidence,
  LogEntry,
  ModerationCase,
  QueuedCase,
  Sanction,
} from '@coulisses/contract/moderation';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { mapPage, newestFirst, oldestFirst } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { Keys } from '../../platform/keys.ts';
import { found } from '../../platform/refusal.ts';
import { organisationsById, peopleById } from '../summaries/queries.ts';
import { evidenceImagePath } from '../uploads/serve-images.ts';
import { judgedBy } from './access.ts';
import { canAppeal, decisionsFor, isInForce } from './decide.ts';
import type { CaseRow, ReportRow, StepRow } from './tables.ts';

const mostReportsShown = 100;

type Dated<Row> = Omit<Row, 'createdAt'> & { createdAt: string };

export function dated<Row extends { createdAt: number }>(row: Row): Dated<Row> {
  return { ...row, createdAt: toInstant(row.createdAt) };
}

async function headsById(read: Reading, rows: CaseRow[]): Promise<Map<string, CaseHead>> {
  const ownerIds = rows.flatMap(({ ownerId }) => ownerId ?? []);
  const [people, organisations] = await Promise.all([peopleById(read, ownerIds), organisationsById(read, ownerIds)]);
  return new Map(
    rows.map(({ id, kind, status, appeal, excerpt, ownerId, createdAt }) => {
      const owner = {
        person: people.get(ownerId ?? '') ?? null,
        organisation: organisations.get(ownerId ?? '') ?? null,
      };
      return [id, dated({ id, kind, status, appeal, excerpt, createdAt, ...owner })];
    }),
  );
}

async function signed<Row extends StepRow | ReportRow>(
  read: Reading,
  rows: Row[],
): Promise<(Dated<Row> & Pick<LogEntry, 'by'>)[]> {
  const people = await peopleById(
    read,
    rows.flatMap(({ byId }) => byId ?? []),
  );
  return rows.map((row) => ({ ...dated(row), by: people.get(row.byId ?? '') ?? null }));
}

function stepsOf({ db }: Reading, caseIds: string[]): Promise<StepRow[]> {
  return db.selectFrom('caseSteps').selectAll().where('caseId', 'in', caseIds).orderBy('id').execute();
}

export async function queueFor(read: Reading, viewer: Viewer, cursor: string | undefined): Promise<Page<QueuedCase>> {
  const waiting = read.db.selectFrom('cases').selectAll().where('queueId', 'is not', null).where(judgedBy(viewer.id));
  return mapPage(await oldestFirst(waiting, 'queueId', cursor), async (rows) => {
    const heads = await headsById(read, rows);
    const counts = await read.db
      .selectFrom('reports')
      .select(({ fn }) => ['caseId', 'reason', fn.countAll<number>().as('count')])
      .where('caseId', 'in', [...heads.keys()])
      .groupBy(['caseId', 'reason'])
      .orderBy('count', 'desc')
      .execute();
    return [...heads.values()].map((head) => {
      const own = counts.filter(({ caseId }) => caseId === head.id);
      const reportCount = own.reduce((sum, { count }) => sum + count, 0);
      return { ...head, reportCount, reasons: own.map(({ reason }) => reason) };
    });
  });
}

export async function logFor(read: Reading, viewer: Viewer, cursor: string | undefined): Promise<Page<LogEntry>> {
  const { db } = read;
  const steps = db
    .selectFrom('caseSteps')
    .innerJoin('cases', 'cases.id', 'caseSteps.caseId')
    .selectAll('caseSteps')
    .where(judgedBy(viewer.id));
  return mapPage(await newestFirst(steps, 'caseSteps.id', cursor), async (rows) => {
    const caseIds = rows.map(({ caseId }) => caseId);
    const heads = await headsById(read, await db.selectFrom('cases').selectAll().where('id', 'in', caseIds).execute());
    return (await signed(read, rows)).flatMap((step) => {
      const head = heads.get(step.caseId);
      return head ? { ...step, case: head } : [];
    });
  });
}

export async function loadCase(read: Reading, keys: Keys, row: CaseRow): Promise<ModerationCase> {
  const own = read.db.selectFrom('reports').selectAll().where('caseId', '=', row.id);
  const reports = await own.orderBy('id').limit(mostReportsShown).execute();
  return {
    ...found((await headsById(read, [row])).get(row.id)),
    path: isInForce(row.status) ? null : row.path,
    evidence: await evidenceIn(read, keys, reports),
    reports: await signed(read, reports),
    steps: await signed(read, await stepsOf(read, [row.id])),
    decisions: decisionsFor(row),
  };
}

/** An image that its owner has deleted is gone from the evidence too. */
async function evidenceIn({ db, now }: Reading, keys: Keys, reports: ReportRow[]): Promise<Evidence[]> {
  const snapshots = [...new Set(reports.map(({ evidence }) => evidence))].map(fromJson);
  const named = snapshots.flatMap(({ imageIds }) => imageIds);
  const kept = (await db.selectFrom('uploads').select('id').where('id', 'in', named).execute()).map(({ id }) => id);
  return snapshots.map(({ imageIds, ...words }) => ({
    ...words,
    imagePaths: imageIds.filter((id) => kept.includes(id)).map((id) => evidenceImagePath(keys, id, now)),
  }));
}

export async function shapeSanctions(read: Reading, rows: CaseRow[]): Promise<Sanction[]> {
  const heads = await headsById(read, rows);
  // What a moderator notes on dismissing is for the other moderators.
  const told = (await stepsOf(read, [...heads.keys()])).filter(({ action }) => action !== 'dismiss');
  return rows.map((row) => ({
    ...found(heads.get(row.id)),
    steps: told.filter(({ caseId }) => caseId === row.id).map(({ byId: _, ...step }) => dated(step)),
    canAppeal: canAppeal(row),
  }));
}
