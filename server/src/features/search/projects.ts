import type { Query, Reply } from '@coulisses/contract/core/endpoint';
import type { searchProjects } from '@coulisses/contract/search';
import { type SqlBool, sql } from 'kysely';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { projectCardsById } from '../projects/queries.ts';
import { findEntries, type Search } from '../search-index/find.ts';
import { explain } from '../search-index/reasons.ts';
import { inOrder } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';

type ProjectQuery = Query<typeof searchProjects>;

export function projectSearch(viewer: { id: string }, query: ProjectQuery): Search {
  const ownerShown = sql<SqlBool>`exists (
    select 1 from projects where projects.id = matches.id and ${visibleTo(viewer, 'projects.ownerId')})`;
  return { viewer, kind: 'project', query, facets: { field: query.field }, textOnly: true, where: [ownerShown] };
}

export async function findProjects(
  read: Reading,
  viewer: Viewer,
  query: ProjectQuery,
): Promise<Reply<typeof searchProjects>> {
  const found = await findEntries(read, projectSearch(viewer, query));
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
}
