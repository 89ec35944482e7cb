import { isDeepStrictEqual } from 'node:util';
import { notAllowed } from '@coulisses/contract/core/problem';
import { claimDiploma, confirmDiploma, deleteDiploma, listAlumni } from '@coulisses/contract/diplomas';
import { deleteCareerEntry, replaceCareerEntry } from '@coulisses/contract/profiles';
import { type Route, route } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { lockOwnCareerEntry, ownCareerEntry } from '../profiles/access.ts';
import { loadCareerEntry } from '../profiles/queries.ts';
import { removeCareerEntry, saveCareerEntry } from '../profiles/sections.ts';
import { holdOrganisation, lockDiploma, visibleOrganisation } from './access.ts';
import { alumniOf, diplomaById } from './diploma-queries.ts';
import { askSchool, askSchoolAgain, dropDiplomas, takeBackDiploma, vouchForDiploma } from './diplomas.ts';

export const diplomaRoutes: Route[] = [
  route(claimDiploma, async ({ body, viewer, read, create }) => {
    const id = await create(async (tx) =>
      askSchool(
        tx,
        await lockOwnCareerEntry(tx, viewer, body.careerEntryId),
        await holdOrganisation(tx, body.schoolId),
      ),
    );
    return diplomaById(read, viewer, id);
  }),

  route(confirmDiploma, async ({ params, viewer, read, write }) => {
    await write(async (tx) => {
      const diploma = await lockDiploma(tx, viewer, params.id);
      if (diploma.userId === viewer.id) throw new Refusal(notAllowed);
      await vouchForDiploma(tx, viewer.id, diploma);
    });
    return diplomaById(read, viewer, params.id);
  }),

  route(deleteDiploma, ({ params, viewer, write }) =>
    write(async (tx) => takeBackDiploma(tx, viewer.id, await lockDiploma(tx, viewer, params.id))),
  ),

  route(listAlumni, async ({ params, query, viewer, read }) =>
    alumniOf(read, viewer, (await visibleOrganisation(read, params.id)).id, query.cursor),
  ),

  route(replaceCareerEntry, async ({ params, body, viewer, read, write }) => {
    await write(async (tx) => {
      const before = await lockOwnCareerEntry(tx, viewer, params.id);
      const after = { ...before, ...body };
      if (isDeepStrictEqual({ ...before }, after)) return;
      await saveCareerEntry(tx, viewer.id, before.id, body);
      await askSchoolAgain(tx, after);
    });
    return loadCareerEntry(read, await ownCareerEntry(read, viewer, params.id));
  }),

  route(deleteCareerEntry, ({ params, viewer, write }) =>
    write(async (tx) => {
      const { id } = await lockOwnCareerEntry(tx, viewer, params.id);
      await dropDiplomas(tx, { careerEntryId: id });
      await removeCareerEntry(tx, viewer.id, id);
    }),
  ),
];
