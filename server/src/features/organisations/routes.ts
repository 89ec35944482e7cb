import {
  createOrganisation,
  getOrganisation,
  type Organisation,
  replaceOrganisation,
} from '@coulisses/contract/organisations';
import type { Reading } from '../../platform/db/database.ts';
import { type Route, route, type Viewer } from '../../platform/http/route.ts';
import { lockStandingOrganisation, visibleOrganisation } from './access.ts';
import { loadOrganisation } from './queries.ts';
import { foundOrganisation, rewriteOrganisation } from './save-organisation.ts';

async function show(read: Reading, viewer: Viewer, id: string): Promise<Organisation> {
  return loadOrganisation(read, viewer, await visibleOrganisation(read, id));
}

export const routes: Route[] = [
  route(createOrganisation, async ({ body, viewer, read, create }) =>
    show(read, viewer, await create((tx) => foundOrganisation(tx, viewer.id, body))),
  ),

  route(getOrganisation, ({ params, viewer, read }) => show(read, viewer, params.id)),

  route(replaceOrganisation, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) =>
      rewriteOrganisation(tx, viewer.id, (await lockStandingOrganisation(tx, viewer, params.id)).id, body),
    );
    return show(read, viewer, params.id);
  }),
];
