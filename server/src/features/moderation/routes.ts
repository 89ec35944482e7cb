import {
  appealSanction,
  createReport,
  decideCase,
  getCase,
  listModerationLog,
  listQueue,
  listSanctions,
} from '@coulisses/contract/moderation';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import {
  checkModerator,
  judgedCase,
  lockJudgedCase,
  lockOwnSanction,
  ownSanction,
  reportableSubject,
  sanctionsOf,
} from './access.ts';
import { appealCase, decide } from './decide.ts';
import { loadCase, logFor, queueFor, shapeSanctions } from './queries.ts';
import { fileReport } from './report.ts';

export const routes: Route[] = [
  route(createReport, async ({ body, viewer, create }) => {
    const said = { byId: viewer.id, reason: body.reason, note: body.note };
    return { id: await create(async (tx) => fileReport(tx, await reportableSubject(tx, viewer, body), said)) };
  }),

  route(listQueue, async ({ query, viewer, read }) => {
    await checkModerator(read, viewer);
    return queueFor(read, viewer, query.cursor);
  }),

  route(listModerationLog, async ({ query, viewer, read }) => {
    await checkModerator(read, viewer);
    return logFor(read, viewer, query.cursor);
  }),

  route(getCase, async ({ params, viewer, read, services }) =>
    loadCase(read, services.keys, await judgedCase(read, viewer, params.id)),
  ),

  route(decideCase, async ({ params, body, viewer, read, create, services: { config, keys } }) => {
    await create(async (tx) => decide(tx, config.publicUrl, viewer, await lockJudgedCase(tx, viewer, params.id), body));
    return loadCase(read, keys, await judgedCase(read, viewer, params.id));
  }),

  route(listSanctions, async ({ query, viewer, read }) =>
    mapPage(await newestFirst(sanctionsOf(read, viewer.id), 'id', query.cursor), (rows) => shapeSanctions(read, rows)),
  ),

  route(appealSanction, async ({ params, body, viewer, read, create }) => {
    await create(async (tx) => appealCase(tx, viewer, await lockOwnSanction(tx, viewer, params.id), body.note));
    return found((await shapeSanctions(read, [await ownSanction(read, viewer, params.id)]))[0]);
  }),
];
