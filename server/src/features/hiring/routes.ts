import {
  askOption,
  countAwaitedAnswers,
  getCalendarSubscription,
  getOption,
  listAgenda,
  makeOffer,
  type Option,
  readCalendar,
  revokeCalendarSubscription,
  setOptionStatus,
  startCalendarSubscription,
} from '@coulisses/contract/hiring';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { visibleUser } from '../profiles/access.ts';
import { subscriber, visibleOption } from './access.ts';
import { agendaOf, awaitedAnswers } from './agenda.ts';
import { askToHold, offerWork } from './ask.ts';
import { moveOption } from './move-option.ts';
import { shapeOptions } from './queries.ts';
import { agendaFile, subscribe, subscriptionUrl, unsubscribe } from './subscription.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Option> {
  const { option } = await visibleOption(read, viewer, id);
  return found((await shapeOptions(read, viewer, [option]))[0]);
}

export const routes: Route[] = [
  route(askOption, async ({ body, viewer, read, create }) =>
    show(read, viewer, await create((tx) => askToHold(tx, viewer, body))),
  ),

  route(makeOffer, async ({ params, body, viewer, read, create }) =>
    show(read, viewer, await create((tx) => offerWork(tx, viewer, params.id, body))),
  ),

  route(getOption, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(setOptionStatus, async ({ params, body, viewer, read, write }) => {
    await write((tx) => moveOption(tx, viewer, params.id, body));
    return show(read, viewer, params.id);
  }),

  route(listAgenda, async ({ query, viewer, read }) =>
    agendaOf(read, await visibleUser(read, viewer, viewer.id), query),
  ),

  route(countAwaitedAnswers, async ({ viewer, read }) => ({ count: await awaitedAnswers(read, viewer) })),

  route(getCalendarSubscription, async ({ viewer, read, services }) => ({
    url: await subscriptionUrl(read, services.config.publicUrl, viewer.id),
  })),

  route(startCalendarSubscription, async ({ viewer, read, write, services }) => {
    await write((tx) => subscribe(tx, viewer.id));
    return { url: await subscriptionUrl(read, services.config.publicUrl, viewer.id) };
  }),

  route(revokeCalendarSubscription, ({ viewer, write }) => write((tx) => unsubscribe(tx, viewer.id))),

  // A calendar app does not say what language its user reads.
  route(readCalendar, async ({ query, read, services }) => {
    const { userId, language } = await subscriber(read, query.token);
    return agendaFile({ ...read, language }, services.config.publicUrl, userId);
  }),
];
