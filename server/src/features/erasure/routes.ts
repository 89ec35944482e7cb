import { deleteOrganisation } from '@coulisses/contract/organisations';
import { deleteProject } from '@coulisses/contract/projects';
import { type Route, route } from '../../platform/http/route.ts';
import { notify } from '../notifications/notify.ts';
import { lockManagedOrganisation } from '../organisations/access.ts';
import { teamNews } from '../organisations/notices.ts';
import { lockManagedProject } from '../projects/access.ts';
import { eraseOrganisation, eraseProject } from './erase.ts';

export const routes: Route[] = [
  route(deleteProject, ({ params, viewer, write }) =>
    write(async (tx) => eraseProject(tx, (await lockManagedProject(tx, viewer, params.id)).id)),
  ),

  route(deleteOrganisation, ({ params, viewer, write }) =>
    write(async (tx) => {
      const organisation = await lockManagedOrganisation(tx, viewer, params.id);
      const team = await tx.db
        .selectFrom('memberships')
        .select('userId')
        .where('orgId', '=', organisation.id)
        .execute();
      await eraseOrganisation(tx, organisation.id);
      const others = team.map(({ userId }) => userId).filter((id) => id !== viewer.id);
      await notify(tx, others, teamNews('deleted', organisation));
    }),
  ),
];
