import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { sql } from 'kysely';
import { type Route, route } from '../../platform/http/route.ts';
import { projectCardsById } from '../projects/queries.ts';
import { findEntries } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder, organisationsById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { findPeople } from './people.ts';
import { worksInTrade } from './works-in-trade.ts';

export const routes: Route[] = [
  route(searchPeople, ({ query, viewer, read }) => findPeople(read, viewer, query)),

  route(searchOrganisations, async ({ query, viewer, read }) => {
    const found = await findEntries(read, {
      viewer,
      kind: 'organisation',
      query,
      facets: { field: query.field, type: query.type },
      worksIn: (tradeIds) => worksInTrade(read, 'matches.id', tradeIds),
    });
    const [organisations, texts] = await Promise.all([
      organisationsById(read, found.items),
      read.db.selectFrom('organisations').select(['id', 'description']).where('id', 'in', found.items).execute(),
    ]);
    const items = inOrder(found.items, organisations).map((organisation) => ({
      ...organisation,
      ...explain(found, organisation.city.id, [
        { kind: 'name', text: organisation.name },
        { kind: 'text', text: texts.find(({ id }) => id === organisation.id)?.description ?? '' },
      ]),
    }));
    return { ...found, items };
  }),

  route(searchProjects, async ({ query, viewer, read }) => {
    const found = await findEntries(read, {
      viewer,
      kind: 'project',
      query,
      facets: { field: query.field },
      textOnly: true,
      where: [
        sql`exists (select 1 from projects where projects.id = matches.id and ${visibleTo(viewer, 'projects.ownerId')})`,
      ],
    });
    const [projects, texts] = await Promise.all([
      projectCardsById(read, viewer, found.items),
      read.db.selectFrom('projects').select(['id', 'summary']).where('id', 'in', found.items).execute(),
    ]);
    const items = inOrder(found.items, projects).map((project) => ({
      ...project,
      ...explain(found, undefined, [
        { kind: 'name', text: project.title },
        { kind: 'text', text: texts.find(({ id }) => id === project.id)?.summary ?? '' },
      ]),
    }));
    return { ...found, items };
  }),
];
