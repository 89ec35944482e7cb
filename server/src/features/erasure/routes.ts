import { deleteProject } from '@coulisses/contract/projects';
import { type Route, route } from '../../platform/http/route.ts';
import { lockManagedProject } from '../projects/access.ts';
import { eraseProject } from './erase.ts';

export const routes: Route[] = [
  route(deleteProject, ({ params, viewer, write }) =>
    write(async (tx) => eraseProject(tx, (await lockManagedProject(tx, viewer, params.id)).id)),
  ),
];
