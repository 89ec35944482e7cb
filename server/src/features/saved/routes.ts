import {
  deleteSavedSearch,
  getSavedSearch,
  getSavedState,
  listForYou,
  listSavedOpportunities,
  listSavedSearches,
  type SavedSearch,
  saveOpportunity,
  saveSearch,
  setSearchAlerts,
  unsaveOpportunity,
} from '@coulisses/contract/saved';
import type { Reading } from '../../platform/db/database.ts';
import { mapPage, newestFirst } from '../../platform/db/paging.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { lockOwnProfile, visibleUser } from '../profiles/access.ts';
import { holdPublishedOpportunity, ownSearch } from './access.ts';
import { shapeSearch } from './describe-search.ts';
import { forYou } from './for-you.ts';
import { addSearch, removeSearch, switchAlerts } from './save-search.ts';
import { addSaved, isSaved, removeSaved, savedCards } from './saved-opportunities.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<SavedSearch> {
  return shapeSearch(await ownSearch(read, viewer, id), read.language);
}

export const routes: Route[] = [
  route(listForYou, async ({ query, viewer, read }) =>
    forYou(read, await visibleUser(read, viewer, viewer.id), query.cursor),
  ),

  route(listSavedOpportunities, ({ query, viewer, read }) => savedCards(read, viewer.id, query.cursor)),

  route(getSavedState, async ({ params, viewer, read }) => ({ saved: await isSaved(read, viewer.id, params.id) })),

  route(saveOpportunity, ({ params, viewer, write }) =>
    write(async (tx) => {
      await lockOwnProfile(tx, viewer);
      await holdPublishedOpportunity(tx, viewer, params.id);
      await addSaved(tx, viewer.id, params.id);
      return { saved: true };
    }),
  ),

  route(unsaveOpportunity, async ({ params, viewer, write }) => {
    await write((tx) => removeSaved(tx, viewer.id, params.id));
    return { saved: false };
  }),

  route(saveSearch, async ({ body, viewer, read, create }) =>
    show(read, viewer, await create(async (tx) => addSearch(tx, (await lockOwnProfile(tx, viewer)).id, body))),
  ),

  route(listSavedSearches, async ({ query, viewer, read }) => {
    const own = read.db.selectFrom('savedSearches').selectAll().where('userId', '=', viewer.id);
    return mapPage(await newestFirst(own, 'id', query.cursor), (rows) =>
      rows.map((row) => shapeSearch(row, read.language)),
    );
  }),

  route(getSavedSearch, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(setSearchAlerts, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => switchAlerts(tx, await ownSearch(tx, viewer, params.id), body.alerts));
    return show(read, viewer, params.id);
  }),

  route(deleteSavedSearch, ({ params, viewer, write }) =>
    write(async (tx) => removeSearch(tx, (await ownSearch(tx, viewer, params.id)).id)),
  ),
];
